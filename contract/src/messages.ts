import * as z from "zod";
import { COUNT_LIMITS, TEXT_LIMITS } from "./limits";
import { idSchema, instantSchema } from "./primitives";
import { createRequiredTextSchema } from "./text";

/** In code points. */
const MAX_QUOTE_LENGTH = 160;

export const REACTIONS = ["thumbsUp", "heart", "laugh", "party", "sad"] as const;
export const reactionSchema = z.enum(REACTIONS, `Choose one of ${REACTIONS.join(", ")}.`);
export type Reaction = z.infer<typeof reactionSchema>;

const quoteSchema = z.object({ senderId: z.string(), text: z.string() });
export type Quote = z.infer<typeof quoteSchema>;

export const messageSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  senderId: z.string(),
  text: z.string(),
  /** The message's first stamp. It never changes: order, paging and unread counts use it. */
  sentAt: z.string(),
  /** The sender's clock at the time of writing. */
  writtenAt: z.string().nullable(),
  /** `queued` exists only on the device. */
  state: z.enum(["queued", "sent", "deleted"]),
  replyToId: z.string().nullable().default(null),
  /** The start of the message `replyToId`, which may not be loaded. Null once that is deleted. */
  quote: quoteSchema.nullable().default(null),
  mentionIds: z.array(z.string()).default([]),
  mentionsEveryone: z.boolean().default(false),
  /** Member ids by reaction. A device ignores the reactions of a later release. */
  reactions: z.record(z.string(), z.array(z.string())).default({}),
});
export type Message = z.infer<typeof messageSchema>;

/** What a deleted message holds in place of its content. */
export const BLANK_CONTENT = {
  text: "",
  replyToId: null,
  quote: null,
  mentionIds: [],
  mentionsEveryone: false,
  reactions: {},
} satisfies Partial<Message>;

/** A trip has at most one. It carries the text, because the message may not be loaded. */
export const pinnedMessageSchema = z.object({
  tripId: z.string(),
  /** Null in the tombstone. */
  message: quoteSchema.extend({ id: z.string() }).nullable(),
  deleted: z.boolean(),
});
export type PinnedMessage = z.infer<typeof pinnedMessageSchema>;

export const messageTextSchema = createRequiredTextSchema("Message", TEXT_LIMITS.message);

export const newMessageSchema = z.object({
  id: idSchema.optional(),
  text: messageTextSchema,
  writtenAt: instantSchema.optional(),
  replyToId: idSchema.nullish(),
  mentionIds: z
    .array(idSchema)
    .max(COUNT_LIMITS.membersPerTrip, `Mention at most ${COUNT_LIMITS.membersPerTrip} people.`)
    .optional(),
  mentionsEveryone: z.boolean().optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

/** Returns null for a deleted message. */
export function buildQuote({ senderId, text, state }: Message): Quote | null {
  if (state === "deleted") return null;
  const excerpt = [...text].slice(0, MAX_QUOTE_LENGTH).join("");
  return { senderId, text: excerpt === text ? text : `${excerpt.trimEnd()}…` };
}

/** Adds or removes one member's reaction. Returns `reactions` itself if that changes nothing. */
export function applyReaction(
  reactions: Message["reactions"],
  { reaction, memberId, isAdded }: { reaction: string; memberId: string; isAdded: boolean },
): Message["reactions"] {
  const { [reaction]: currentIds = [], ...others } = reactions;
  if (currentIds.includes(memberId) === isAdded) return reactions;
  const memberIds = isAdded ? [...currentIds, memberId] : currentIds.filter(id => id !== memberId);
  return memberIds.length > 0 ? { ...others, [reaction]: memberIds } : others;
}
