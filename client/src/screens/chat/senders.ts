import { DELETED_ACCOUNT_NAME, type Member } from "@trailmuster/contract/members";
import type { Message } from "@trailmuster/contract/messages";
import type { Profile } from "@trailmuster/contract/profiles";
import type { AvatarPerson } from "@/components/images/Avatar";

export function findSender(members: readonly Member[], { senderId }: Message): AvatarPerson {
  const member = members.find(({ userId }) => userId === senderId);
  return member ?? { userId: senderId, displayName: DELETED_ACCOUNT_NAME, avatarUrl: null };
}

export function excludeBlockedSenders(
  messages: readonly Message[],
  blockedUsers: Profile["blockedUsers"],
): readonly Message[] {
  if (blockedUsers.length === 0) return messages;
  const blockedIds = new Set(blockedUsers.map(user => user.id));
  return messages.filter(message => !blockedIds.has(message.senderId));
}
