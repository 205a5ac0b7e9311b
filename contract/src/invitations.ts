// An invitation is an invite that goes straight to an account from an earlier crew.
import * as z from "zod";
import { COUNT_LIMITS } from "./limits";
import { idSchema } from "./primitives";
import { tripPreviewSchema } from "./tripPreview";

/** Another trip of the caller, with the accounts on it that can be invited. */
export const earlierCrewSchema = z.object({
  tripId: z.string(),
  tripName: z.string(),
  people: z.array(
    z.object({ userId: z.string(), displayName: z.string(), avatarUrl: z.string().nullable() }),
  ),
});
export type EarlierCrew = z.infer<typeof earlierCrewSchema>;

/** Body of `POST /trips/:tripId/invitations`. */
export const newInvitationsSchema = z.object({
  userIds: z
    .array(idSchema)
    .min(1, "Choose at least one person.")
    .max(COUNT_LIMITS.membersPerTrip, `Choose at most ${COUNT_LIMITS.membersPerTrip} people.`),
});

/** As its recipient sees it. They answer it by its `code`. */
export const invitationSchema = tripPreviewSchema.extend({
  code: z.string(),
  senderName: z.string(),
});
export type Invitation = z.infer<typeof invitationSchema>;
