import type { KeyboardEvent } from "react";

/** The keys that react-native-web omits: it handles Space only on buttons, and no key on links. */
const PRESS_KEYS_BY_ROLE: Record<string, string> = {
  checkbox: " ",
  radio: " ",
  switch: " ",
  tab: " ",
  menuitem: " ",
  link: "Enter",
};

const STEPS_BY_KEY: Record<string, number> = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
};

/** Returns the control that the arrow `key` leads to within the group of `control`, if any. */
function findAdjacentControl(control: HTMLElement, key: string): HTMLElement | undefined {
  const step = STEPS_BY_KEY[key];
  const group = control.closest("[role=radiogroup], [role=tablist], [role=menu]");
  if (!step || !group) return undefined;
  const controls = Array.from(
    group.querySelectorAll<HTMLElement>("[role=radio], [role=tab], [role=menuitem]"),
  );
  return controls.at((controls.indexOf(control) + step) % controls.length);
}

// Arrow keys move the focus without selecting, because some selections navigate or close a dialog.
function handleKeyDown(event: KeyboardEvent): void {
  if (event.altKey || event.ctrlKey || event.metaKey) return;
  const control = event.target as HTMLElement;
  const adjacentControl = findAdjacentControl(control, event.key);
  if (adjacentControl) {
    event.preventDefault();
    adjacentControl.focus();
  } else if (event.key === PRESS_KEYS_BY_ROLE[control.getAttribute("role") ?? ""]) {
    event.preventDefault();
    if (!event.repeat) control.click();
  }
}

export const KEYBOARD_PROPS = { onKeyDown: handleKeyDown };
