import type { PropsWithChildren, ReactNode } from "react";
import { Portal } from "react-native-paper";
import { KeyboardAvoider } from "./KeyboardAvoider";

export interface DialogLayerProps extends PropsWithChildren {
  title: string;
  onDismiss(): void;
}

// Not a native Modal: iOS cannot present one while another is being dismissed.
export function DialogLayer({ children }: DialogLayerProps): ReactNode {
  return (
    <Portal>
      <KeyboardAvoider>{children}</KeyboardAvoider>
    </Portal>
  );
}
