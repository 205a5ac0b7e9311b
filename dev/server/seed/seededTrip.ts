import { randomUUID } from "node:crypto";
import { addCalendarDays } from "@trailmuster/contract/calendarDays";
import { getLocalDate } from "@trailmuster/contract/dates";
import type { GroupLink } from "@trailmuster/contract/groupLinks";
import type { Member } from "@trailmuster/contract/members";
import type { Trip, TripFields } from "@trailmuster/contract/trips";
import type { DemoCrew, DemoName } from "./demoUsers";

export interface DemoTripOutline extends Partial<TripFields> {
  startsInDays: number;
  dayCount: number;
  organizer: DemoName;
  going?: DemoName[];
  maybe?: DemoName[];
}

export interface SeededTrip {
  crew: DemoCrew;
  organizer: DemoName;
  /** The trip's API path. */
  path: string;
  /** Day 1 is the trip's first, so 0 is the day before it. */
  getDate(day: number): string;
  getMemberId(name: DemoName | undefined): string | undefined;
  /** Returns the record's API path. */
  addRecord(author: DemoName, collection: string, fields: object): Promise<string>;
}

export function getDateInDays(dayCount: number): string {
  return addCalendarDays(getLocalDate(Date.now()), dayCount);
}

export async function createTrip(
  crew: DemoCrew,
  { startsInDays, dayCount, organizer, going = [], maybe = [], ...fields }: DemoTripOutline,
): Promise<SeededTrip> {
  const getDate = (day: number): string => getDateInDays(startsInDays + day - 1);
  const dates = { startDate: getDate(1), endDate: getDate(dayCount) };
  const { data: trip } = await crew[organizer].post<Trip>("/trips", { ...fields, ...dates });
  const path = `/trips/${trip.id}`;
  if (going.length + maybe.length > 0) {
    const { data: link } = await crew[organizer].put<GroupLink>(`${path}/link`, {});
    for (const [rsvp, names] of Object.entries({ going, maybe })) {
      for (const name of names) await crew[name].post(`/links/${link.token}/join`, { rsvp });
    }
  }
  const { members } = (await crew[organizer].get<{ members: Member[] }>(path)).data;
  return {
    crew,
    organizer,
    path,
    getDate,
    getMemberId: name => members.find(member => member.displayName === name)?.id,
    async addRecord(author, collection, recordFields) {
      const id = randomUUID();
      await crew[author].post(`${path}/${collection}`, { ...recordFields, id });
      return `${path}/${collection}/${id}`;
    },
  };
}
