import type { Message } from "@trailmuster/contract/messages";
import { useStore } from "jotai";
import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useOptimistic,
} from "react";
import { useEngine } from "@/contexts/SessionContext";

export interface SendingRowHandle {
  /** Must be called in the transition that submitted the message. */
  show(): void;
}

interface SendingRowProps {
  ref: Ref<SendingRowHandle>;
  tripId: string;
  renderMessage(message: Message): ReactNode;
  onShow(): void;
}

/** Shows a message from the tap on Send until the list, which is slower to render, has its row. */
export function SendingRow({ ref, tripId, renderMessage, onShow }: SendingRowProps): ReactNode {
  const store = useStore();
  const viewAtom = useEngine().selectors.getTripView(tripId);
  const [message, setMessage] = useOptimistic<Message | undefined>(undefined);
  useImperativeHandle(ref, () => ({
    show() {
      const newestMessage = store.get(viewAtom)?.messages.at(-1);
      if (newestMessage?.state === "queued") setMessage(newestMessage);
    },
  }));

  useLayoutEffect(() => {
    if (message) onShow();
  }, [message, onShow]);

  return message && renderMessage(message);
}
