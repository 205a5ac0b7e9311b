import { DAY_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import type { ServerServices } from "@trailmuster/server/core/context";
import { sendDueNews } from "@trailmuster/server/news/delivery";
import { profiles } from "@trailmuster/server/profiles/models";
import { startServer } from "@trailmuster/server/server";
import { createMailbox } from "../mailbox";
import { addDemoTrip } from "./demoTrip";
import { createDemoCrew, type DemoName } from "./demoUsers";
import { ENCHANTMENTS_TRIP } from "./trips/enchantments";
import { BALANCE_STAGE_TRIP, CHECK_OUT_STAGE_TRIP } from "./trips/endingTrips";
import { GRAND_CANYON_TRIP } from "./trips/grandCanyon";
import {
  DATES_STAGE_TRIP,
  INVITE_STAGE_TRIP,
  LOTTERY_STAGE_TRIP,
  WIN_STAGE_TRIP,
} from "./trips/planningTrips";

/** One for each stage of Overview's top card. Maya is in all of them. */
const DEMO_TRIPS = [
  INVITE_STAGE_TRIP,
  DATES_STAGE_TRIP,
  LOTTERY_STAGE_TRIP,
  WIN_STAGE_TRIP,
  ENCHANTMENTS_TRIP,
  GRAND_CANYON_TRIP,
  CHECK_OUT_STAGE_TRIP,
  BALANCE_STAGE_TRIP,
];

const WATCHED_PERMIT_IDS = ["234623", "233273", "445860", "234652", "233261"];

interface DemoMessage {
  tripPath: string;
  minutesAgo: number;
  sender: DemoName;
  text: string;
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
    const messages: DemoMessage[] = [];
    for (const trip of DEMO_TRIPS) {
      const tripPath = await addDemoTrip(crew, hasSamplePermits ? trip : { ...trip, permits: [] });
      for (const [minutesAgo, sender, text] of trip.messages ?? []) {
        messages.push({ tripPath, minutesAgo, sender, text });
      }
    }
    // Oldest first across all trips, so that the clock never goes back.
    messages.sort((first, second) => second.minutesAgo - first.minutesAgo);
    for (const { tripPath, minutesAgo, sender, text } of messages) {
      clockLagMs = minutesAgo * MINUTE_MS;
      await crew[sender].post(`${tripPath}/messages`, { text });
    }
    // Sent to the temporary mailbox, so that the first start does not print the demo's own mail.
    clockLagMs = 0;
    await sendDueNews(server.context);
    if (!hasSamplePermits) return;
    for (const permitId of WATCHED_PERMIT_IDS) await crew.Maya.post("/watch", { permitId });
  } finally {
    await server.close();
  }
}
