import laughIcon from "@iconify-icons/mdi/emoticon-excited";
import sadIcon from "@iconify-icons/mdi/emoticon-sad";
import heartIcon from "@iconify-icons/mdi/heart";
import partyIcon from "@iconify-icons/mdi/party-popper";
import thumbsUpIcon from "@iconify-icons/mdi/thumb-up";
import { type Message, REACTIONS, type Reaction } from "@trailmuster/contract/messages";
import type { IconData } from "@/core/iconData";
import type { ColorName } from "@/core/theme";
import type { Change } from "@/sync/changes";

export const REACTION_STYLES: Record<
  Reaction,
  { label: string; icon: IconData; color: ColorName }
> = {
  thumbsUp: { label: "Thumbs up", icon: thumbsUpIcon, color: "warning" },
  heart: { label: "Heart", icon: heartIcon, color: "error" },
  laugh: { label: "Laugh", icon: laughIcon, color: "warning" },
  party: { label: "Celebrate", icon: partyIcon, color: "success" },
  sad: { label: "Sad", icon: sadIcon, color: "accent" },
};

export function listUsedReactions({
  reactions,
}: Message): { reaction: Reaction; memberIds: string[] }[] {
  return REACTIONS.flatMap(reaction => {
    const memberIds = reactions[reaction];
    return memberIds ? { reaction, memberIds } : [];
  });
}

export function hasReacted({ reactions }: Message, reaction: Reaction, memberId: string): boolean {
  return reactions[reaction]?.includes(memberId) ?? false;
}

export function buildReactionToggle(
  message: Message,
  reaction: Reaction,
  memberId: string,
): Change {
  const { tripId, id: messageId } = message;
  const isAdded = !hasReacted(message, reaction, memberId);
  return { type: "message.react", tripId, messageId, reaction, isAdded };
}
