import type { PropsWithChildren, ReactNode } from "react";
import { Modal } from "react-native";
import { Portal } from "react-native-paper";
import type { DialogLayerProps } from "./DialogLayer";

/** The web needs no host, because a Modal attaches itself to the document's body. */
export function DialogHost({ children }: PropsWithChildren): ReactNode {
  return children;
}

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
