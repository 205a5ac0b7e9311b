import {
  type CSSProperties,
  type FocusEvent,
  type ReactNode,
  useLayoutEffect,
  useRef,
} from "react";
import type { FocusBoundaryProps } from "./FocusBoundary";
import { isFocusLost } from "./isFocusLost.web";

/**
 * Takes a covered screen out of the tab order, and keeps its styles, layout and scroll offset. When
 * the screen returns, so does the keyboard focus.
 */
export function FocusBoundary({ isVisible, children }: FocusBoundaryProps): ReactNode {
  const lastFocusedRef = useRef<HTMLElement>(null);

  // A layout effect, so that it precedes ScreenTitle's fallback.
  useLayoutEffect(() => {
    const lastFocused = lastFocusedRef.current;
    if (isVisible && lastFocused && isFocusLost()) lastFocused.focus({ preventScroll: true });
  }, [isVisible]);

  function recordFocus(event: FocusEvent<HTMLElement>): void {
    lastFocusedRef.current = event.target;
  }

  return (
    <div
      data-covered={!isVisible}
      onFocusCapture={recordFocus}
      style={isVisible ? visibleStyle : hiddenStyle}
    >
      {children}
    </div>
  );
}

const visibleStyle: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "flex",
  flexDirection: "column",
  // Hiding implies this, and would otherwise discard the layout.
  contain: "strict",
};
const hiddenStyle: CSSProperties = {
  ...visibleStyle,
  zIndex: -1,
  contentVisibility: "hidden",
  // For Safari before 18. Elsewhere it would restyle every element of the screen.
  visibility: CSS.supports("content-visibility", "hidden") ? undefined : "hidden",
};
