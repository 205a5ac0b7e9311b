import { randomUUID } from "node:crypto";
import {
  assertBelowOptionLimit,
  assertCanChangeOption,
  type DateAnswer,
  type DateRange,
  dateRangeSchema,
  isSameRange,
  type NewDateOption,
} from "@trailmuster/contract/datePolls";
import { createIdConflictError, createNotFoundError } from "@trailmuster/contract/errors";
import { appendActivity } from "../activity/repository";
import { parseInput } from "../core/errors";
import type { TripWrite } from "../tripCore/tripTransaction";
import type { DateOptionRow } from "./models";
import {
  countDateOptions,
  findDateOption,
  insertDateOption,
  markVotesDeleted,
  updateDateOption,
  upsertDateVote,
} from "./repository";

const NOT_FOUND_MESSAGE = "Those dates are no longer proposed.";

async function requireDateOption(write: TripWrite, optionId: string): Promise<DateOptionRow> {
  const row = await findDateOption(write, optionId);
  if (!row || row.deleted) throw createNotFoundError(NOT_FOUND_MESSAGE);
  return row;
}

/** Deletes the votes for `option`, and tells their authors and its proposer. */
async function withdrawRange(write: TripWrite, option: DateOptionRow): Promise<void> {
  const voterIds = await markVotesDeleted(write, { optionId: option.id });
  await appendActivity(write, write.actor.memberId, {
    type: "dateOption.removed",
    startDate: option.startDate,
    endDate: option.endDate,
    affectedIds: [...new Set([option.createdBy, ...voterIds])],
  });
}

export async function proposeDates(
  write: TripWrite,
  { id = randomUUID(), ...range }: NewDateOption,
): Promise<void> {
  const { memberId } = write.actor;
  if ((await findDateOption(write, id))?.createdBy === memberId) return;
  assertBelowOptionLimit(await countDateOptions(write));
  const isInserted = await insertDateOption(write, { ...range, id, createdBy: memberId });
  if (!isInserted) throw createIdConflictError();
  await appendActivity(write, memberId, { type: "dateOption.proposed", ...range });
}

/** The option's votes were for its old dates, so they are deleted. */
export async function editDateOption(
  write: TripWrite,
  optionId: string,
  patch: Partial<DateRange>,
): Promise<void> {
  const option = await requireDateOption(write, optionId);
  assertCanChangeOption(write.actor, option);
  const range = parseInput(dateRangeSchema, { ...option, ...patch });
  if (isSameRange(option, range)) return;
  await withdrawRange(write, option);
  await updateDateOption(write, optionId, range);
  await appendActivity(write, write.actor.memberId, { type: "dateOption.proposed", ...range });
}

export async function removeDateOption(write: TripWrite, optionId: string): Promise<void> {
  const option = await findDateOption(write, optionId);
  if (!option) throw createNotFoundError(NOT_FOUND_MESSAGE);
  assertCanChangeOption(write.actor, option);
  if (option.deleted) return;
  await withdrawRange(write, option);
  await updateDateOption(write, optionId, { deleted: true });
}

export async function saveDateVote(
  write: TripWrite,
  optionId: string,
  answer: DateAnswer,
): Promise<void> {
  await requireDateOption(write, optionId);
  const { memberId } = write.actor;
  await upsertDateVote(write, { optionId, memberId, answer, deleted: false });
}
