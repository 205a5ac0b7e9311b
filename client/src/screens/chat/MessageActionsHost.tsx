import type { Message } from "@trailmuster/contract/messages";
import { createContext, type PropsWithChildren, type ReactNode, useState } from "react";
import { getMemberName } from "@/core/members";
import { useActor, useTripField } from "@/hooks/useTrips";
import { MessageActions } from "./MessageActions";

export const SelectMessageContext = createContext<(message: Message) => void>(() => {});

/** Holds the selected message's dialogs outside the chat, which a rotation can mount again. */
export function MessageActionsHost({
  tripId,
  children,
}: PropsWithChildren<{ tripId: string }>): ReactNode {
  const members = useTripField(tripId, "members");
  const actor = useActor(tripId);
  const [message, setMessage] = useState<Message | null>(null);
  return (
    <SelectMessageContext value={setMessage}>
      {children}
      {message && members && actor && (
        <MessageActions
          message={message}
          senderName={getMemberName(members, message.senderId)}
          members={members}
          ownMemberId={actor.memberId}
          onDismiss={() => setMessage(null)}
        />
      )}
    </SelectMessageContext>
  );
}
