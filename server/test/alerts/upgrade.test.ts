// The released dump holds a window, an entry in it and its opening alert, all without a run's id.
import { readFile } from "node:fs/promises";
import { getAlertKey } from "@trailmuster/contract/alerts";
import { HOUR_MS } from "@trailmuster/contract/durations";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { runAlertJob } from "../../src/alerts/job";
import { alerts } from "../../src/alerts/models";
import recorded from "../fixtures/database.v1.json";
import { listAlertKinds } from "../support/alerts";
import { createApiClient } from "../support/apiClient";
import { createTestDatabase } from "../support/testDatabase";
import { startTestServer } from "../support/testServer";

const RUN = {
  id: "provider-run",
  opensAt: Date.parse("2027-01-08T22:14:29.357Z"),
  closesAt: Date.parse("2027-01-22T22:15:29.357Z"),
  resultsAt: Date.parse("2027-01-29T22:15:29.357Z"),
};

async function startUpgradedServer(extraSql = "") {
  const database = await createTestDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  const dump = await readFile(new URL("../fixtures/database.v1.sql", import.meta.url), "utf8");
  await client.query(`${dump};${extraSql}`);
  await client.end();
  let nowMs = Date.parse(recorded.dumpedAt);
  const server = await startTestServer({
    environment: { DATABASE_URL: database.url },
    services: { clock: { now: () => nowMs } },
  });
  onTestFinished(async () => {
    await server.close();
    await database.drop();
  });
  async function runJobAt(timeMs: number, run = RUN) {
    nowMs = timeMs;
    server.provider.setWindows("445860", [run]);
    await runAlertJob(server.context);
  }
  return { db: server.context.db, user: createApiClient(server.url, recorded.token), runJobAt };
}

test("a stored opening alert is not repeated, even if the opening then moves", async () => {
  const { user, runJobAt } = await startUpgradedServer();

  await runJobAt(RUN.opensAt + HOUR_MS / 2);
  await runJobAt(RUN.opensAt + HOUR_MS, { ...RUN, opensAt: RUN.opensAt + HOUR_MS });

  expect(await listAlertKinds(user)).toEqual(["opens"]);
});

test("a stored entry stays in its run and gets its results alert", async () => {
  const { user, runJobAt } = await startUpgradedServer();

  await runJobAt(RUN.closesAt - HOUR_MS);
  await runJobAt(RUN.resultsAt);

  expect(await listAlertKinds(user)).toEqual(["opens", "results"]);
});

test("a stored run whose opening moves before the first check is still the same run", async () => {
  const { user, runJobAt } = await startUpgradedServer();
  const movedRun = { ...RUN, opensAt: RUN.opensAt + HOUR_MS };

  await runJobAt(movedRun.opensAt, movedRun);
  await runJobAt(movedRun.resultsAt, movedRun);

  expect(await listAlertKinds(user)).toEqual(["opens", "results"]);
});

test("a permit is found by its common name right after the upgrade", async () => {
  const { user } = await startUpgradedServer();

  const { items } = (await user.get("/permits?q=main+salmon")).body;

  expect(items.map(permit => permit.name)).toContain("Salmon River (4 Rivers)");
});

test("a stored alert of each kind gets the key that the rules give it", async () => {
  const { db } = await startUpgradedServer(`
    insert into public.alerts (user_id, permit_id, kind, opens_at, expires_at, title, body, created_at)
    select user_id, permit_id, unnest(array['closing', 'results', 'accept']), opens_at, expires_at,
      title, body, created_at
    from public.alerts`);

  const rows = await db.select().from(alerts);

  expect(rows).toHaveLength(4);
  expect(rows.map(row => row.key)).toEqual(rows.map(getAlertKey));
});
