import { DAY_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import type { GearItem } from "@trailmuster/contract/gear";
import type { Invite } from "@trailmuster/contract/invites";
import type { Trip } from "@trailmuster/contract/trips";
import type { ServerServices } from "@trailmuster/server/core/context";
import { profiles } from "@trailmuster/server/profiles/models";
import { startServer } from "@trailmuster/server/server";
import { format } from "date-fns/format";
import { createMailbox } from "../mailbox";
import { addDemoCosts } from "./demoCosts";
import { addDemoPlan, MAIN_TRIP_PLAN } from "./demoPlan";
import {
  type DemoGearItem,
  type DemoTrip,
  MAIN_TRIP,
  MAIN_TRIP_GEAR,
  MAIN_TRIP_MESSAGES,
  MAIN_TRIP_PERMIT,
  OTHER_TRIPS,
  WATCHED_PERMITS,
} from "./demoTrips";
import { createDemoCrew, type DemoCrew } from "./demoUsers";

function getDateInDays(dayCount: number): string {
  return format(Date.now() + dayCount * DAY_MS, "yyyy-MM-dd");
}

/** Returns the trip's API path. */
async function createTrip(
  crew: DemoCrew,
  { organizer, members, startsInDays, endsInDays, ...fields }: DemoTrip,
): Promise<string> {
  const dates = { startDate: getDateInDays(startsInDays), endDate: getDateInDays(endsInDays) };
  const { data: trip } = await crew[organizer].post<Trip>("/trips", { ...fields, ...dates });
  for (const member of members) {
    const { data: invite } = await crew[organizer].post<Invite>(`/trips/${trip.id}/invites`, {});
    await crew[member].post(`/invites/${invite.code}/accept`, {});
  }
  return `/trips/${trip.id}`;
}

async function addGearItem(
  crew: DemoCrew,
  tripPath: string,
  { assignee, packedBy = [], ...fields }: DemoGearItem,
): Promise<void> {
  const { data: item } = await crew.Maya.post<GearItem>(`${tripPath}/gear`, fields);
  const itemPath = `${tripPath}/gear/${item.id}`;
  if (assignee) await crew[assignee].post(`${itemPath}/claim`, { claimedAt: item.createdAt });
  for (const name of packedBy) await crew[name].patch(itemPath, { packed: true });
}

async function addPermits(crew: DemoCrew, tripPath: string): Promise<void> {
  const permitPath = `${tripPath}/permits/${MAIN_TRIP_PERMIT}`;
  await crew.Maya.put(permitPath, {});
  await crew.Maya.put(`${permitPath}/entry`, {
    status: "applied",
    note: "Core zone, then Colchuck",
  });
  for (const permitId of WATCHED_PERMITS) await crew.Maya.post("/watch", { permitId });
}

/** Creates the demo crew through the API of a temporary server, whose clock dates the chat. */
export async function seedEmptyDatabase(
  services: ServerServices,
  { hasSamplePermits }: { hasSamplePermits: boolean },
): Promise<void> {
  let clockLagMs = 3 * DAY_MS;
  const mailbox = createMailbox();
  const server = await startServer({
    ...services,
    settings: { ...services.settings, HOST: "127.0.0.1", PORT: 0 },
    clock: { now: () => Date.now() - clockLagMs },
    mailer: mailbox,
  });
  try {
    if ((await server.context.db.$count(profiles)) > 0) return;
    const crew = await createDemoCrew(server.url, mailbox);
    for (const trip of OTHER_TRIPS) await createTrip(crew, trip);
    const tripPath = await createTrip(crew, MAIN_TRIP);
    for (const [category, items] of Object.entries(MAIN_TRIP_GEAR)) {
      for (const item of items) await addGearItem(crew, tripPath, { ...item, category });
    }
    await addDemoCosts(crew, tripPath);
    await addDemoPlan(crew, tripPath, MAIN_TRIP_PLAN);
    for (const [minutesAgo, sender, text] of MAIN_TRIP_MESSAGES) {
      clockLagMs = minutesAgo * MINUTE_MS;
      await crew[sender].post(`${tripPath}/messages`, { text });
    }
    await crew.Maya.post(`${tripPath}/invites`, { label: "Sam" });
    if (hasSamplePermits) await addPermits(crew, tripPath);
  } finally {
    await server.close();
  }
}
