import {
  type Actor,
  DELETED_ACCOUNT_NAME,
  isGuest,
  type Member,
  normalizeName,
} from "@trailmuster/contract/members";

export function compareJoiningOrder(first: Member, second: Member): number {
  return (
    Number(second.status === "joined") - Number(first.status === "joined") ||
    (first.joinedAt ?? "").localeCompare(second.joinedAt ?? "")
  );
}

function compareSeniority(first: Member, second: Member): number {
  return (
    Number(second.role === "organizer") - Number(first.role === "organizer") ||
    compareJoiningOrder(first, second)
  );
}

/** Returns the organizer first, then the others in the order that they joined. */
export function getJoinedMembers(members: readonly Member[]): Member[] {
  return members.filter(member => member.status === "joined").sort(compareSeniority);
}

/** Returns the joined guests of `hostId`. For the organizer, that is fewer than `Actor.guestIds`. */
export function getHostedGuests(members: readonly Member[], hostId: string): Member[] {
  return members.filter(member => member.status === "joined" && member.hostId === hostId);
}

/** Returns the joined members who are not guests. */
export function getAccountMembers(members: readonly Member[]): Member[] {
  return getJoinedMembers(members).filter(member => !isGuest(member));
}

/** Returns the joined members, each guest after their host. */
export function listHostsWithGuests(members: readonly Member[]): Member[] {
  return getAccountMembers(members).flatMap(host => [host, ...getHostedGuests(members, host.id)]);
}

/** Returns `memberId`, then the ids of the guests that this member hosts. */
export function listOwnIds(members: readonly Member[], memberId: string): string[] {
  return [memberId, ...getHostedGuests(members, memberId).map(guest => guest.id)];
}

/** Moves `ownMemberId` and that member's guests to the front. */
export function sortOwnFirst(members: readonly Member[], ownMemberId: string): Member[] {
  const isOwn = ({ id, hostId }: Member): boolean => id === ownMemberId || hostId === ownMemberId;
  return [...members].sort((first, second) => Number(isOwn(second)) - Number(isOwn(first)));
}

/** A `userId` that is absent from `members` gets the role with the fewest rights. */
export function findActor(members: readonly Member[], userId: string): Actor {
  const ownMember = members.find(member => member.userId === userId);
  const memberId = ownMember?.id ?? userId;
  const role = ownMember?.role ?? "member";
  const guests =
    role === "organizer"
      ? members.filter(member => member.status === "joined" && isGuest(member))
      : getHostedGuests(members, memberId);
  return { memberId, role, guestIds: guests.map(guest => guest.id) };
}

/** Returns a function that numbers a name if it was seen before: "Sam", then "Sam 2". */
export function createNameAllocator(takenNames: readonly string[] = []): (name: string) => string {
  const normalizedNames = new Set(takenNames.map(normalizeName));
  return name => {
    let uniqueName = name;
    for (let ordinal = 2; normalizedNames.has(normalizeName(uniqueName)); ordinal++) {
      uniqueName = `${name} ${ordinal}`;
    }
    normalizedNames.add(normalizeName(uniqueName));
    return uniqueName;
  };
}

function buildMemberNames(members: readonly Member[]): Map<string, string> {
  const normalizedNames = members.map(member => normalizeName(member.displayName));

  function qualifyName({ displayName, hostId, status }: Member): string {
    const name = normalizeName(displayName);
    if (normalizedNames.indexOf(name) === normalizedNames.lastIndexOf(name)) return displayName;
    if (status === "left") return `${displayName} (left)`;
    const host = members.find(({ id }) => id === hostId);
    return host ? `${displayName} (with ${host.displayName})` : displayName;
  }

  const allocateName = createNameAllocator();
  const sortedMembers = [...members].sort(compareJoiningOrder);
  return new Map(sortedMembers.map(member => [member.id, allocateName(qualifyName(member))]));
}

const memberNamesCache = new WeakMap<readonly Member[], ReadonlyMap<string, string>>();

/**
 * Returns, by member id, a name that no other member has: "Sam", "Sam 2", "Sam (with Maya)" or
 * "Sam (left)". Pass all of the trip's `members`. The result is cached for that array.
 */
export function getMemberNames(members: readonly Member[]): ReadonlyMap<string, string> {
  const names = memberNamesCache.get(members) ?? buildMemberNames(members);
  memberNamesCache.set(members, names);
  return names;
}

export function getMemberName(members: readonly Member[], memberId: string): string {
  return getMemberNames(members).get(memberId) ?? DELETED_ACCOUNT_NAME;
}

/** Returns a `getMemberName` that gives "you" for `ownMemberId`. */
export function createNameGetter(
  members: readonly Member[],
  ownMemberId: string,
): (memberId: string) => string {
  return memberId => (memberId === ownMemberId ? "you" : getMemberName(members, memberId));
}
