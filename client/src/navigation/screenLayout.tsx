import type { ReactElement } from "react";
import { FocusBoundary } from "@/components/dialogs/FocusBoundary";

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <FocusBoundary>{children}</FocusBoundary>;
}
