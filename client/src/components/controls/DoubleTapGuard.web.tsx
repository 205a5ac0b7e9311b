// A browser's click bypasses React Native's responder system, so a transparent element takes it.
import type { PropsWithChildren, ReactNode } from "react";
import type { GestureResponderEvent } from "react-native";
import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from "./doubleTap";

// Above react-native-web's Modal.
const Z_INDEX = 10_000;

export function guardPress({ nativeEvent }: GestureResponderEvent): void {
  const isPointerClick = nativeEvent instanceof MouseEvent && nativeEvent.detail > 0;
  if (!isPointerClick) return;
  const overlay = document.createElement("div");
  overlay.style.cssText = `position: fixed; z-index: ${Z_INDEX}; cursor: pointer;
    left: ${nativeEvent.clientX}px; top: ${nativeEvent.clientY}px;
    padding: ${DOUBLE_TAP_RADIUS}px; margin: ${-DOUBLE_TAP_RADIUS}px;
    touch-action: manipulation; -webkit-tap-highlight-color: transparent`;
  // Keeps the focus where the press put it.
  overlay.addEventListener("mousedown", event => event.preventDefault());
  document.body.append(overlay);
  // An animation's time starts at the next paint, so a slow render cannot use it up.
  overlay.animate(null, DOUBLE_TAP_MS).addEventListener("finish", () => overlay.remove());
}

export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  return children;
}
