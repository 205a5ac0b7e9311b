import type { ReactElement } from "react";
import { FocusBoundary } from "@/components/FocusBoundary";

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <FocusBoundary>{children}</FocusBoundary>;
}
