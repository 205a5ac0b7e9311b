import { type PropsWithChildren, type ReactNode, useRef } from "react";
import { Modal } from "react-native";
import { Portal } from "react-native-paper";
import type { DialogLayerProps } from "./DialogLayer";

/** The web needs no host, because a Modal attaches itself to the document's body. */
export function DialogHost({ children }: PropsWithChildren): ReactNode {
  return children;
}

// Modal adds the focus trap, the Escape key and the dialog role, which Paper lacks on the web.
export function DialogLayer({ title, onDismiss, children }: DialogLayerProps): ReactNode {
  const contentRef = useRef<HTMLDivElement>(null);

  // The focus would otherwise start on the backdrop, where Enter dismisses the dialog.
  function focusHeading(): void {
    const heading = contentRef.current?.querySelector("h2");
    if (!heading) return;
    heading.tabIndex = -1;
    heading.style.outline = "none";
    heading.focus();
  }

  return (
    <Portal>
      <Modal transparent aria-label={title} onShow={focusHeading} onRequestClose={onDismiss}>
        <div ref={contentRef}>{children}</div>
      </Modal>
    </Portal>
  );
}
