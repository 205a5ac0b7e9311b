import { DELETED_ACCOUNT_NAME, type Member } from "@trailmuster/contract/members";
import type { Message } from "@trailmuster/contract/messages";
import type { Profile } from "@trailmuster/contract/profiles";
import type { AvatarPerson } from "@/components/images/Avatar";

export function findSender(
  members: readonly Member[],
  { senderId }: Pick<Message, "senderId">,
): AvatarPerson {
  const member = members.find(({ id }) => id === senderId);
  return member ?? { id: senderId, displayName: DELETED_ACCOUNT_NAME, avatarUrl: null };
}

export function listBlockedMemberIds(
  members: readonly Member[],
  blockedUsers: Profile["blockedUsers"],
): string[] {
  return members
    .filter(({ userId }) => blockedUsers.some(({ id }) => id === userId))
    .map(({ id }) => id);
}

/** Also removes the quotes of the blocked senders' messages. */
export function excludeBlockedSenders(
  messages: readonly Message[],
  members: readonly Member[],
  blockedUsers: Profile["blockedUsers"],
): readonly Message[] {
  const blockedIds = new Set(listBlockedMemberIds(members, blockedUsers));
  if (blockedIds.size === 0) return messages;
  return messages
    .filter(message => !blockedIds.has(message.senderId))
    .map(message => {
      const quotesBlockedSender = message.quote && blockedIds.has(message.quote.senderId);
      return quotesBlockedSender ? { ...message, replyToId: null, quote: null } : message;
    });
}
