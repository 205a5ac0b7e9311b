import { atom, useSetAtom } from "jotai";

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface Toast {
  message: string;
  action?: ToastAction;
  durationMs?: number;
  /** Stays beside later toasts. By default, the next toast replaces this one. */
  isStacked?: boolean;
}

/** Oldest first. */
export const toastsAtom = atom<readonly (Toast & { sequence: number })[]>([]);

/** The bars on the focused screen, which toasts must not cover. */
export const bottomBarsAtom = atom<readonly { height: number; isAboveTabBar: boolean }[]>([]);

const sequenceAtom = atom(0);

const showToastAtom = atom(null, (get, set, toast: Toast) => {
  const sequence = get(sequenceAtom) + 1;
  set(sequenceAtom, sequence);
  set(toastsAtom, toasts => [...toasts.filter(other => other.isStacked), { ...toast, sequence }]);
});

export function useToast(): (toast: Toast) => void {
  return useSetAtom(showToastAtom);
}
