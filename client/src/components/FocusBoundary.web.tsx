import { useIsFocused } from "@react-navigation/native";
import type { CSSProperties, PropsWithChildren, ReactNode } from "react";

/** Takes an unfocused screen out of the tab order, and keeps its layout and scroll offset. */
export function FocusBoundary({ children }: PropsWithChildren): ReactNode {
  return (
    <div style={{ ...fillStyle, visibility: useIsFocused() ? "inherit" : "hidden" }}>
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
