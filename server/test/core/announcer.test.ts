import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { sql } from "drizzle-orm";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { findTripChannel } from "../../src/core/announcer";
import { useSharedServer } from "../support/serverFixture";

const server = useSharedServer();

test("events that exceed NOTIFY's payload limit are left out of the announcement", async () => {
  const listener = new pg.Client({ connectionString: server.database.url });
  await listener.connect();
  onTestFinished(() => listener.end());
  await listener.query(`listen "${await findTripChannel(server.context.db)}"`);
  const tripId = randomUUID();

  server.context.announcer.announce({ tripId, events: [{ message: { text: "🏕".repeat(2000) } }] });

  const [{ payload }] = await once(listener, "notification");
  expect(JSON.parse(payload)).toEqual({ tripId });
});

test("other database roles cannot read the channel's random name", async () => {
  const { rows } = await server.context.db.execute(
    sql`select name, has_table_privilege('public', 'trip_channel', 'select') as is_public from trip_channel`,
  );

  expect(rows).toEqual([{ name: expect.stringMatching(/^[0-9a-f-]{36}$/), is_public: false }]);
});
