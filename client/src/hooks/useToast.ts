import { atom, useSetAtom } from "jotai";

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  durationMs?: number;
}

export const toastAtom = atom<(Toast & { sequence: number }) | null>(null);

const showToastAtom = atom(null, (get, set, toast: Toast) => {
  set(toastAtom, { ...toast, sequence: (get(toastAtom)?.sequence ?? 0) + 1 });
});

export function useToast(): (toast: Toast) => void {
  return useSetAtom(showToastAtom);
}
