import { type PropsWithChildren, type ReactNode, useDeferredValue } from "react";

/** Mounts `children` after the screen's first paint. For what starts out of sight or empty. */
export function AfterPaint({ children }: PropsWithChildren): ReactNode {
  const isFirstRender = useDeferredValue(false, true);
  return !isFirstRender && children;
}
