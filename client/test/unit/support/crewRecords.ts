import { BLANK_ENTRY, type LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import { type Member, memberSchema } from "@trailmuster/contract/members";

export const PERMIT_ID = "FAC-100-100";

/** The member's `id` and `userId` equal `displayName`. */
export function buildMember(displayName: string, fields: Partial<Member> = {}): Member {
  return memberSchema.parse({
    id: displayName,
    tripId: "trip",
    userId: displayName,
    role: "member",
    status: "joined",
    joinedAt: "2027-01-01T00:00:00.000Z",
    inviteId: null,
    displayName,
    avatarUrl: null,
    ...fields,
  });
}

export function buildEntry(userId: string, fields: Partial<LotteryEntry> = {}): LotteryEntry {
  return {
    tripId: "trip",
    permitId: PERMIT_ID,
    userId,
    ...BLANK_ENTRY,
    updatedAt: "2027-01-01T00:00:00.000Z",
    deleted: false,
    ...fields,
  };
}
