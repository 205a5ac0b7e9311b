import * as z from "zod";
import { COUNT_LIMITS, TEXT_LIMITS } from "./limits";
import { type Actor, isOwnerOrOrganizer } from "./members";
import { idSchema } from "./primitives";
import { createRequiredTextSchema, createTextSchema } from "./text";

export const INVITE_CODE_LENGTH = 8;
export const INVITE_VALIDITY_DAYS = 7;
export const INVITE_STATUSES = ["active", "used", "revoked", "expired"] as const;

/** An invite as trip events carry it: without its code. */
export const inviteSummarySchema = z.object({
  id: z.string(),
  tripId: z.string(),
  label: z.string(),
  createdBy: z.string(),
  /** Orders the invites of one batch, which share `expiresAt`. Earlier releases saved none. */
  createdAt: z.string().default(""),
  expiresAt: z.string(),
  status: z.enum(INVITE_STATUSES),
  usedBy: z.string().nullable(),
  /** The guest that whoever accepts becomes. */
  guestId: z.string().nullable().default(null),
});
export type InviteSummary = z.infer<typeof inviteSummarySchema>;

export const inviteSchema = inviteSummarySchema.extend({ code: z.string() });
export type Invite = z.infer<typeof inviteSchema>;

export const newInviteSchema = z.object({
  label: createTextSchema("Name", TEXT_LIMITS.inviteLabel).default(""),
  guestId: idSchema.nullable().default(null),
});
export type NewInvite = z.infer<typeof newInviteSchema>;

/** Body of `POST /trips/:tripId/invites/batch`, which answers with a list of invites. */
export const newInviteBatchSchema = z.object({
  labels: z
    .array(createRequiredTextSchema("Name", TEXT_LIMITS.inviteLabel))
    .min(1, "Enter at least one name.")
    .max(
      COUNT_LIMITS.openInvitesPerTrip,
      `Invite at most ${COUNT_LIMITS.openInvitesPerTrip} people at once.`,
    ),
});

export const invitePreviewSchema = z.object({
  tripName: z.string(),
  organizerName: z.string(),
  /** Present only when the caller has already joined. */
  tripId: z.string().optional(),
  /** Present if accepting takes over this guest. */
  guestName: z.string().optional(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const inviteAnswerSchema = z.object({ tripId: z.string() });

export function normalizeInviteCode(input: string): string {
  return input.replace(/[\s\u2010-\u2015-]/g, "").toUpperCase();
}

/** Expiry is never written, so it is derived from `expiresAt`. */
export function getInviteStatus(
  invite: Pick<InviteSummary, "status" | "expiresAt">,
  nowMs: number,
): InviteSummary["status"] {
  return invite.status === "active" && Date.parse(invite.expiresAt) <= nowMs
    ? "expired"
    : invite.status;
}

/** Who can revoke or replace an invite: the organizer, and its guest's host or else its creator. */
export function canManageInvite(
  actor: Actor,
  invite: Pick<InviteSummary, "createdBy" | "guestId">,
): boolean {
  return isOwnerOrOrganizer(actor, invite.guestId ?? invite.createdBy);
}
