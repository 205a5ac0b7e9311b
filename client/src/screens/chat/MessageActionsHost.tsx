import { useNavigation } from "@react-navigation/native";
import type { Message } from "@trailmuster/contract/messages";
import { createContext, type PropsWithChildren, type ReactNode, useState } from "react";
import { getMemberName } from "@/core/members";
import { useIsWide } from "@/hooks/useIsWide";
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
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [message, setMessage] = useState<Message | null>(null);

  // A rotation may have moved the chat from the side pane to a covered tab.
  function showChat(): void {
    if (!isWide) navigation.navigate("Trip", { tripId, screen: "Chat" });
  }

  return (
    <SelectMessageContext value={setMessage}>
      {children}
      {message && members && actor && (
        <MessageActions
          message={message}
          senderName={getMemberName(members, message.senderId)}
          members={members}
          ownMemberId={actor.memberId}
          onReply={showChat}
          onDismiss={() => setMessage(null)}
        />
      )}
    </SelectMessageContext>
  );
}
