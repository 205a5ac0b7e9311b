import * as z from "zod";
import type { ChangeDefinition, TripChangeDefinition } from "./changeDefinition";
import * as preferences from "./kinds/preferences";
import { CLIENT_KINDS } from "./kinds/registry";
import * as trip from "./kinds/trip";
import * as watchlist from "./kinds/watchlist";

const CHANGE_MODULES = [trip, ...Object.values(CLIENT_KINDS), watchlist, preferences];
type Definition = (typeof CHANGE_MODULES)[number]["changes"][number];

const DEFINITIONS = CHANGE_MODULES.flatMap<Definition>(({ changes }) => changes);
const DEFINITIONS_BY_TYPE = new Map<string, object>(
  DEFINITIONS.map(definition => [definition.type, definition]),
);

/** A user action that the outbox stores and replays. */
export const changeSchema = z.discriminatedUnion(
  "type",
  DEFINITIONS.map(({ schema }) => schema) as [Definition["schema"], ...Definition["schema"][]],
);

export type Change = z.infer<typeof changeSchema>;
export type TripChange = Extract<Change, { tripId: string }>;
type AccountChange = Exclude<Change, TripChange>;

export function getDefinition(change: TripChange): TripChangeDefinition<TripChange>;
export function getDefinition(
  change: AccountChange,
): ChangeDefinition<Change> & { queueId: string };
export function getDefinition(change: Change): ChangeDefinition<Change>;
export function getDefinition({ type }: Change): object | undefined {
  return DEFINITIONS_BY_TYPE.get(type);
}

/** Returns the id of the trip, or of the part of the account, that `change` alters. */
export function getQueueId(change: Change): string {
  return "tripId" in change ? change.tripId : getDefinition(change).queueId;
}

/** The server applies the changes of one lane in order. */
export function getLaneId(change: Change): string {
  return `${getQueueId(change)}/${getDefinition(change).lane ?? "main"}`;
}

export function getSubjectIds(change: Change): string[] {
  return getDefinition(change).getSubjectIds(change);
}

/** Returns the text that the user typed for `change`, one field a line, or "" if there is none. */
export function getTypedText(change: Change): string {
  return getDefinition(change).listTypedText(change).filter(Boolean).join("\n");
}
