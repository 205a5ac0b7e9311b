import { randomUUID } from "node:crypto";
import { once } from "node:events";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { TRIP_CHANNEL } from "../../src/core/announcer";
import { useSharedServer } from "../support/serverFixture";

const server = useSharedServer();

test("events that exceed NOTIFY's payload limit are left out of the announcement", async () => {
  const listener = new pg.Client({ connectionString: server.database.url });
  await listener.connect();
  onTestFinished(() => listener.end());
  await listener.query(`listen ${TRIP_CHANNEL}`);
  const tripId = randomUUID();

  server.context.announcer.announce({ tripId, events: [{ message: { text: "🏕".repeat(2000) } }] });

  const [{ payload }] = await once(listener, "notification");
  expect(JSON.parse(payload)).toEqual({ tripId });
});
