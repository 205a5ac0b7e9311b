import type { ICalEventData } from "ical-generator";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { hashText } from "../core/hash";
import type { Executor } from "../database/connection";
import { requireTrip, requireTripAccess } from "../tripCore/access";
import { loadPermitSources } from "../trips/permitSources";
import { type EventVersion, findSequences, upsertSequences } from "./repository";
import { formatCalendar, listCalendarEvents } from "./tripCalendar";

function toEventVersion(event: ICalEventData): EventVersion {
  return { uidHash: hashText(String(event.id)), contentHash: hashText(JSON.stringify(event)) };
}

/** A calendar replaces an event only with a higher SEQUENCE. A stamp would not fit its 32 bits. */
async function addSequences(executor: Executor, events: ICalEventData[]): Promise<ICalEventData[]> {
  const versions = events.map(toEventVersion);
  const storedRows = await findSequences(executor, versions);
  const storedHashes = new Set(storedRows.map(row => row.contentHash));
  const isUnchanged = versions.every(version => storedHashes.has(version.contentHash));
  const rows = isUnchanged ? storedRows : await upsertSequences(executor, versions);
  const sequences = new Map(rows.map(row => [row.uidHash, row.sequence]));
  return events.map(event => ({
    ...event,
    sequence: sequences.get(toEventVersion(event).uidHash),
  }));
}

export async function getTripCalendar(
  { db, clock }: AppContext,
  caller: Caller,
  tripId: string,
): Promise<string> {
  await requireTripAccess(db, tripId, caller.userId);
  const sources = await loadPermitSources(db, await requireTrip(db, tripId));
  const events = await addSequences(db, listCalendarEvents(sources, clock.now()));
  return formatCalendar(sources.trip.name, events, clock.now());
}
