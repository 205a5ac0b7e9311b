import { DAY_MS } from "@trailmuster/contract/durations";
import type { ICalEventData } from "ical-generator";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { hashText } from "../core/hash";
import { requireTrip, requireTripAccess } from "../tripCore/access";
import { loadPermitSources } from "../trips/permitSources";
import {
  deleteSequencesBelow,
  type EventVersion,
  findSequences,
  upsertSequences,
} from "./repository";
import { formatCalendar, listCalendarEvents } from "./tripCalendar";

const SEQUENCE_RETENTION_DAYS = 360;

function toEpochDay(epochMs: number): number {
  return Math.floor(epochMs / DAY_MS);
}

function toEventVersion(event: ICalEventData): EventVersion {
  return { uidHash: hashText(String(event.id)), contentHash: hashText(JSON.stringify(event)) };
}

/** A calendar replaces an event only with a higher SEQUENCE. A stamp would not fit its 32 bits. */
async function addSequences(
  { db, clock }: AppContext,
  events: ICalEventData[],
): Promise<ICalEventData[]> {
  const versions = events.map(toEventVersion);
  const storedRows = await findSequences(db, versions);
  const storedHashes = new Set(storedRows.map(row => row.contentHash));
  const isUnchanged = versions.every(version => storedHashes.has(version.contentHash));
  const rows = isUnchanged
    ? storedRows
    : await upsertSequences(db, versions, toEpochDay(clock.now()));
  const sequences = new Map(rows.map(row => [row.uidHash, row.sequence]));
  return events.map(event => ({
    ...event,
    sequence: sequences.get(toEventVersion(event).uidHash),
  }));
}

export async function getTripCalendar(
  context: AppContext,
  caller: Caller,
  tripId: string,
): Promise<string> {
  const { db, clock } = context;
  await requireTripAccess(db, tripId, caller.userId);
  const sources = await loadPermitSources(db, await requireTrip(db, tripId));
  const events = await addSequences(context, listCalendarEvents(sources, clock.now()));
  return formatCalendar(sources.trip.name, events, clock.now());
}

export function deleteOldSequences({ db, clock }: AppContext): Promise<void> {
  return deleteSequencesBelow(db, toEpochDay(clock.now()) - SEQUENCE_RETENTION_DAYS);
}
