import type { PropsWithChildren, ReactNode } from "react";

/** Native navigators already hide unfocused screens from assistive technology. */
export function FocusBoundary({ children }: PropsWithChildren): ReactNode {
  return children;
}
