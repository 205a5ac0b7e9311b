import type { Member } from "@trailmuster/contract/members";
import type { Message } from "@trailmuster/contract/messages";
import { type ReactNode, useState } from "react";
import { Announcement } from "@/components/feedback/Announcement";
import { useProfile } from "@/hooks/useSession";
import { findSender } from "./senders";

interface NewMessageAnnouncementProps {
  newestMessage: Message | undefined;
  members: readonly Member[];
}

/** Announces the other members' messages that arrive while this is mounted. */
export function NewMessageAnnouncement({
  newestMessage: message,
  members,
}: NewMessageAnnouncementProps): ReactNode {
  const profile = useProfile();
  const [initialMessageId] = useState(message?.id);
  const isIncoming =
    message?.state === "sent" && message.id !== initialMessageId && message.senderId !== profile.id;
  return (
    <Announcement
      message={isIncoming ? `${findSender(members, message).displayName}: ${message.text}` : null}
    />
  );
}
