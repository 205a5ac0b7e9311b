import * as z from "zod";
import { type Rsvp, rsvpSchema } from "./members";
import { tripPreviewSchema } from "./tripPreview";

export const GROUP_LINK_VALIDITY_DAYS = 30;
export const GROUP_LINK_TOKEN_BYTES = 16;

const LEADING_TOKEN = new RegExp(`^[0-9a-f]{${GROUP_LINK_TOKEN_BYTES * 2}}`);

export const groupLinkSchema = z.object({
  token: z.string(),
  url: z.string(),
  expiresAt: z.string(),
});
export type GroupLink = z.infer<typeof groupLinkSchema>;

/** Answer of `GET /links/:token/join`: what joining would mean for the caller. */
export const joinPreviewSchema = tripPreviewSchema.extend({
  /** Present only when the caller has already joined. */
  tripId: z.string().optional(),
  /** Present when a guest has the caller's name: the host to ask for that guest's invite. */
  guestHostName: z.string().optional(),
});
export type JoinPreview = z.infer<typeof joinPreviewSchema>;

/** Body of `POST /links/:token/join`. */
export const linkAnswerSchema = z.object({ rsvp: rsvpSchema });

/** Returns the token that `text` starts with, because a message may add punctuation to a link. */
export function parseGroupLinkToken(text: string): string | undefined {
  return LEADING_TOKEN.exec(text.toLowerCase())?.[0];
}

/** The app's address for answering a link. It carries the answer through sign-in. */
export function buildLinkAnswerPath(token: string, rsvp: Rsvp): string {
  return `/app/link/${token}?rsvp=${rsvp}`;
}

/** The texts that the link's page and the app's version of it share. */
export const LINK_PAGE_TEXTS = {
  going: "I'm going",
  maybe: "Maybe",
  decline: "I can't make it",
  declinedTitle: "Maybe next time",
  changeAnswer: "Change my answer",
  unavailableTitle: "This link doesn't work",
  describeDecline: (organizerName: string) =>
    `Nothing was sent, so tell ${organizerName} yourself. If your plans change, open this link again.`,
} as const;
