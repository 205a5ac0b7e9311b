import * as z from "zod";
import { createForbiddenError, createLimitError } from "./errors";
import { COUNT_LIMITS } from "./limits";
import { type Actor, isOwnerOrOrganizer } from "./members";
import { calendarDateSchema, idSchema } from "./primitives";

/** A range of dates that a member proposed for the trip. */
export const dateOptionSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  createdBy: z.string(),
  /** Null until the server has the option. */
  updatedAt: z.string().nullable().default(null),
  deleted: z.boolean(),
});
export type DateOption = z.infer<typeof dateOptionSchema>;

export const DATE_ANSWERS = ["yes", "ifNeeded", "no"] as const;
export type DateAnswer = (typeof DATE_ANSWERS)[number];

/** A trip has one per `optionId` and `memberId`. */
export const dateVoteSchema = z.object({
  tripId: z.string(),
  optionId: z.string(),
  memberId: z.string(),
  answer: z.enum(DATE_ANSWERS),
  deleted: z.boolean(),
});
export type DateVote = z.infer<typeof dateVoteSchema>;

const rangeFields = { startDate: calendarDateSchema, endDate: calendarDateSchema };

export const dateRangeSchema = z
  .object(rangeFields)
  .refine(range => range.startDate <= range.endDate, {
    path: ["endDate"],
    error: "The end date must be on or after the start date.",
  });
export type DateRange = z.infer<typeof dateRangeSchema>;

export const newDateOptionSchema = dateRangeSchema.safeExtend({ id: idSchema.optional() });
export type NewDateOption = z.infer<typeof newDateOptionSchema>;

export const dateOptionPatchSchema = z.object(rangeFields).partial();

export const dateVoteFieldsSchema = z.object({
  answer: z.enum(DATE_ANSWERS, "Answer yes, ifNeeded or no."),
});

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function assertBelowOptionLimit(optionCount: number): void {
  if (optionCount >= COUNT_LIMITS.dateOptionsPerTrip) {
    throw createLimitError(
      `A trip can have at most ${COUNT_LIMITS.dateOptionsPerTrip} proposed dates. Remove one first.`,
    );
  }
}

export function assertCanChangeOption(actor: Actor, option: Pick<DateOption, "createdBy">): void {
  if (!isOwnerOrOrganizer(actor, option.createdBy)) {
    throw createForbiddenError(
      "Only the organizer or the person who proposed these dates can change them.",
    );
  }
}
