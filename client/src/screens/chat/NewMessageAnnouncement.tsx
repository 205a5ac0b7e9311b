import type { Member } from "@trailmuster/contract/members";
import type { Message } from "@trailmuster/contract/messages";
import { type ReactNode, useState } from "react";
import { Announcement } from "@/components/feedback/Announcement";
import { getMemberName } from "@/core/members";
import { useActor } from "@/hooks/useTrips";

interface NewMessageAnnouncementProps {
  tripId: string;
  newestMessage: Message | undefined;
  members: readonly Member[];
}

/** Announces the other members' messages that arrive while this is mounted. */
export function NewMessageAnnouncement({
  tripId,
  newestMessage: message,
  members,
}: NewMessageAnnouncementProps): ReactNode {
  const actor = useActor(tripId);
  const [initialMessageId] = useState(message?.id);
  const isIncoming =
    message?.state === "sent" &&
    message.id !== initialMessageId &&
    message.senderId !== actor?.memberId;
  return (
    <Announcement
      message={isIncoming ? `${getMemberName(members, message.senderId)}: ${message.text}` : null}
    />
  );
}
