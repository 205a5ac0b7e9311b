import type { Actor, Member } from "@trailmuster/contract/members";

function compareSeniority(first: Member, second: Member): number {
  return (
    Number(second.role === "organizer") - Number(first.role === "organizer") ||
    (first.joinedAt ?? "").localeCompare(second.joinedAt ?? "")
  );
}

/** Returns the organizer first, then the others in the order that they joined. */
export function getJoinedMembers(members: readonly Member[]): Member[] {
  return members.filter(member => member.status === "joined").sort(compareSeniority);
}

/** A `userId` that is absent from `members` gets the role with the fewest rights. */
export function findActor(members: readonly Member[], userId: string): Actor {
  const member = members.find(member => member.userId === userId);
  return { memberId: member?.id ?? userId, role: member?.role ?? "member" };
}
