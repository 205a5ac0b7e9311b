import type { ReactNode } from "react";
import { Modal } from "react-native";
import { Portal } from "react-native-paper";
import type { DialogLayerProps } from "./DialogLayer";

// Modal adds the focus trap, the Escape key and the dialog role, which Paper lacks on the web.
export function DialogLayer({ title, onDismiss, children }: DialogLayerProps): ReactNode {
  return (
    <Portal>
      <Modal transparent aria-label={title} onRequestClose={onDismiss}>
        {children}
      </Modal>
    </Portal>
  );
}
