import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { FocusBoundary } from "@/components/dialogs/FocusBoundary";

function ScreenLayout({ children }: PropsWithChildren): ReactNode {
  return <FocusBoundary isVisible={useIsFocused()}>{children}</FocusBoundary>;
}

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
