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

export function excludeBlockedSenders(
  messages: readonly Message[],
  members: readonly Member[],
  blockedUsers: Profile["blockedUsers"],
): readonly Message[] {
  const blockedMembers = members.filter(({ userId }) =>
    blockedUsers.some(({ id }) => id === userId),
  );
  if (blockedMembers.length === 0) return messages;
  const blockedIds = new Set(blockedMembers.map(({ id }) => id));
  return messages.filter(message => !blockedIds.has(message.senderId));
}
