import type { PropsWithChildren, ReactNode } from "react";

export interface FocusBoundaryProps extends PropsWithChildren {
  isVisible: boolean;
}

/** Native navigators already hide unfocused screens from assistive technology. */
export function FocusBoundary({ children }: FocusBoundaryProps): ReactNode {
  return children;
}
