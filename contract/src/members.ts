import * as z from "zod";
import { idSchema } from "./primitives";

export const MEMBER_ROLES = ["organizer", "member"] as const;
export const MEMBER_STATUSES = ["invited", "joined", "declined", "left"] as const;

/** A trip has one membership per `userId`. Status `left` is its tombstone. */
export const memberSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  userId: z.string(),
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
export type Actor = Pick<Member, "userId" | "role">;

export function isOwnerOrOrganizer(actor: Actor, ownerId: string): boolean {
  return actor.userId === ownerId || actor.role === "organizer";
}

/** Body of `PUT /trips/:tripId/organizer`. */
export const organizerTransferSchema = z.object({ userId: idSchema });
