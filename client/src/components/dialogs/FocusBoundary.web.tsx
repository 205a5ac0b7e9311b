import { useIsFocused } from "@react-navigation/native";
import {
  type CSSProperties,
  type FocusEvent,
  type PropsWithChildren,
  type ReactNode,
  useLayoutEffect,
  useRef,
} from "react";
import { isFocusLost } from "./isFocusLost.web";

/**
 * Takes an unfocused screen out of the tab order, and keeps its layout and scroll offset. When the
 * screen returns, so does the keyboard focus.
 */
export function FocusBoundary({ children }: PropsWithChildren): ReactNode {
  const isScreenFocused = useIsFocused();
  const lastFocusedRef = useRef<HTMLElement>(null);

  // A layout effect, so that it precedes ScreenTitle's fallback.
  useLayoutEffect(() => {
    const lastFocused = lastFocusedRef.current;
    if (isScreenFocused && lastFocused && isFocusLost()) lastFocused.focus({ preventScroll: true });
  }, [isScreenFocused]);

  function recordFocus(event: FocusEvent<HTMLElement>): void {
    lastFocusedRef.current = event.target;
  }

  return (
    <div
      onFocusCapture={recordFocus}
      style={{ ...fillStyle, visibility: isScreenFocused ? "inherit" : "hidden" }}
    >
      {children}
    </div>
  );
}

const fillStyle: CSSProperties = {
  display: "flex",
  flex: 1,
  flexDirection: "column",
  minHeight: 0,
};
