import * as z from "zod";
import { idSchema } from "./primitives";

export const MEMBER_ROLES = ["organizer", "member"] as const;
export const MEMBER_STATUSES = ["invited", "joined", "declined", "left"] as const;

/** A person on a trip. Status `left` is the tombstone. */
export const memberSchema = z.object({
  /** Names the person in the trip's other records. It is the user id of whoever joined themselves. */
  id: z.string(),
  tripId: z.string(),
  /** The person's account, if they have one. It has at most one membership in a trip. */
  userId: z.string().nullable(),
  role: z.enum(MEMBER_ROLES),
  status: z.enum(MEMBER_STATUSES),
  joinedAt: z.string().nullable(),
  /** The invite that the user last opened. An `invited` member is listed while it is active. */
  inviteId: z.string().nullable(),
  /** `DELETED_ACCOUNT_NAME` after the account is deleted. */
  displayName: z.string(),
  /** A path relative to the API's origin. */
  avatarUrl: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const DELETED_ACCOUNT_NAME = "Former member";

/** The joined member who makes a change. */
export interface Actor {
  memberId: string;
  role: Member["role"];
}

export function isOwnerOrOrganizer(actor: Actor, ownerId: string): boolean {
  return actor.memberId === ownerId || actor.role === "organizer";
}

/** Body of `PUT /trips/:tripId/organizer`. */
export const organizerTransferSchema = z.object({ userId: idSchema });
