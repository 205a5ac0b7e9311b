import * as z from "zod";
import { TEXT_LIMITS } from "./limits";
import { idSchema } from "./primitives";
import { createRequiredTextSchema, createTextSchema } from "./text";

export const MEMBER_ROLES = ["organizer", "member"] as const;
export const MEMBER_STATUSES = ["invited", "joined", "declined", "left"] as const;
export const RSVPS = ["going", "maybe"] as const;

export const rsvpSchema = z.enum(RSVPS, "Choose Going or Maybe.");
export type Rsvp = z.infer<typeof rsvpSchema>;

/** A person on a trip. Status `left` is the tombstone, which keeps the name, host and `paysOwnWay`. */
export const memberSchema = z.object({
  /** Names the person in the trip's other records. It is the user id of whoever joined themselves. */
  id: z.string(),
  tripId: z.string(),
  /** The person's account, if they have one. It has at most one membership in a trip. */
  userId: z.string().nullable(),
  role: z.enum(MEMBER_ROLES),
  status: z.enum(MEMBER_STATUSES),
  joinedAt: z.string().nullable(),
  /** The invite that the user last opened or answered. */
  inviteId: z.string().nullable(),
  /** `DELETED_ACCOUNT_NAME` after the account is deleted. */
  displayName: z.string(),
  /** A path relative to the API's origin. */
  avatarUrl: z.string().nullable(),
  /** Set only on a guest: the member who answers for them. A takeover clears it. */
  hostId: z.string().nullable().default(null),
  /** True if a guest settles their own costs. Otherwise their host does. */
  paysOwnWay: z.boolean().default(false),
  rsvp: rsvpSchema.default("going"),
  phone: z.string().default(""),
  foodNeeds: z.string().default(""),
  emergencyContact: z.string().default(""),
  payTo: z.string().default(""),
  /** True once a joined membership has ended. Someone who only opened an invite never had one. */
  hasDeparted: z.boolean().default(false),
  /** True from the organizer's removal until a new invite readmits the person. */
  isRemoved: z.boolean().default(false),
});
export type Member = z.infer<typeof memberSchema>;

export const DELETED_ACCOUNT_NAME = "Former member";

/** What a person tells one crew about themselves. */
export const memberDetailsSchema = z.object({
  phone: createTextSchema("Phone", TEXT_LIMITS.phone),
  foodNeeds: createTextSchema("Food needs", TEXT_LIMITS.memberDetail),
  emergencyContact: createTextSchema("Emergency contact", TEXT_LIMITS.memberDetail),
  payTo: createTextSchema("How to pay", TEXT_LIMITS.memberDetail),
});
export type MemberDetails = z.infer<typeof memberDetailsSchema>;

export const MEMBER_DETAIL_FIELDS = memberDetailsSchema.keyof().options;
export const EMPTY_MEMBER_DETAILS: MemberDetails = {
  phone: "",
  foodNeeds: "",
  emergencyContact: "",
  payTo: "",
};

export const guestFieldsSchema = z.object({
  displayName: createRequiredTextSchema("Name", TEXT_LIMITS.displayName),
  paysOwnWay: z.boolean(),
});

/** Body of `POST /trips/:tripId/guests`. */
export const newGuestSchema = guestFieldsSchema.extend({
  id: idSchema,
  paysOwnWay: z.boolean().default(false),
});
export type NewGuest = z.infer<typeof newGuestSchema>;

/** Body of `PATCH /trips/:tripId/members/:memberId`. */
export const memberPatchSchema = z
  .object({ rsvp: rsvpSchema, ...memberDetailsSchema.shape, ...guestFieldsSchema.shape })
  .partial();
export type MemberPatch = z.infer<typeof memberPatchSchema>;

/** Query of `DELETE /trips/:tripId/members/:userId`. */
export const removalOptionsSchema = z.object({
  replaceLink: z.stringbool().default(false),
  /** The status that the device showed, so that clearing a row never removes someone who has since joined. */
  expectedStatus: z.enum(MEMBER_STATUSES).optional(),
});
export type RemovalOptions = z.infer<typeof removalOptionsSchema>;

/** Body of `PUT /trips/:tripId/organizer`. */
export const organizerTransferSchema = z.object({ userId: idSchema });

/** The joined member who makes a change. */
export interface Actor {
  memberId: string;
  role: Member["role"];
  /** The joined guests that the actor acts for: their own or, for the organizer, all. */
  guestIds: readonly string[];
}

/** True for the actor and their `guestIds`. Nobody acts for another person who has an account. */
export function canActFor(actor: Actor, memberId: string): boolean {
  return actor.memberId === memberId || actor.guestIds.includes(memberId);
}

/** A host counts as the owner of what is their guest's. */
export function isOwnerOrOrganizer(actor: Actor, ownerId: string): boolean {
  return actor.role === "organizer" || canActFor(actor, ownerId);
}

export function isGuest<Person extends Pick<Member, "hostId">>(
  member: Person,
): member is Person & { hostId: string } {
  return member.hostId !== null;
}

/** Returns those whom headcounts, everyone-brings progress and default splits count, with guests. */
export function getGoingMembers<Person extends Pick<Member, "status" | "rsvp">>(
  members: readonly Person[],
): Person[] {
  return members.filter(({ status, rsvp }) => status === "joined" && rsvp === "going");
}

/** Returns the id of the member whose balance includes `member`'s costs, even after either left. */
export function getSettlingMemberId(member: Pick<Member, "id" | "hostId" | "paysOwnWay">): string {
  return isGuest(member) && !member.paysOwnWay ? member.hostId : member.id;
}

/** Returns the same text for names that differ only in case, spacing or Unicode form. */
export function normalizeName(name: string): string {
  return name.normalize("NFKC").trim().replace(/\s+/g, " ").toLowerCase();
}
