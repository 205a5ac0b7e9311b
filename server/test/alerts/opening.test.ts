import { DAY_MS, HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { checkLotteries, runAlertJob } from "../../src/alerts/job";
import { alerts } from "../../src/alerts/models";
import {
  createWhitneyWatcher,
  listAlertKinds,
  setWhitneyWindows,
  WHITNEY_ID,
} from "../support/alerts";
import { useIsolatedServer } from "../support/serverFixture";
import { getMailsTo } from "../support/signIn";
import type { TestUser } from "../support/testServer";

const server = useIsolatedServer();
let watcher: TestUser;

beforeEach(async () => {
  watcher = await createWhitneyWatcher(server);
});

async function expectOpeningAlerts(user: TestUser, expectedCount: number) {
  expect(await listAlertKinds(user)).toEqual(Array(expectedCount).fill("opens"));
  expect(getMailsTo(server, user.email)).toHaveLength(expectedCount);
}

describe("exactly one alert", () => {
  test("when the job runs twice", async () => {
    setWhitneyWindows(server, [{ opensInMs: 0 }]);

    await runAlertJob(server.context);
    await runAlertJob(server.context);

    await expectOpeningAlerts(watcher, 1);
  });

  test("when several jobs run at once", async () => {
    setWhitneyWindows(server, [{ opensInMs: 0 }]);

    await Promise.all([1, 2, 3].map(() => runAlertJob(server.context)));

    await expectOpeningAlerts(watcher, 1);
  });

  test("when the server was down for five hours", async () => {
    setWhitneyWindows(server, [{ opensInMs: MINUTE_MS }]);
    server.clock.advance(5 * HOUR_MS);

    await runAlertJob(server.context);

    await expectOpeningAlerts(watcher, 1);
  });

  test("when the permit is unwatched and watched again", async () => {
    setWhitneyWindows(server, [{ opensInMs: 0 }]);
    await runAlertJob(server.context);
    await watcher.delete(`/watch/${WHITNEY_ID}`);
    await watcher.post("/watch", { permitId: WHITNEY_ID });

    await runAlertJob(server.context);

    await expectOpeningAlerts(watcher, 1);
  });

  test("when the provider is down and the window is saved", async () => {
    setWhitneyWindows(server, [{ opensInMs: HOUR_MS }]);
    await runAlertJob(server.context);
    server.provider.setOutage(true);
    server.clock.advance(HOUR_MS);

    await runAlertJob(server.context);

    await expectOpeningAlerts(watcher, 1);
  });

  test("when the watch began in the window's first hour", async () => {
    setWhitneyWindows(server, [{ opensInMs: -30 * MINUTE_MS }]);

    await runAlertJob(server.context);

    await expectOpeningAlerts(watcher, 1);
  });
});

describe("no alert", () => {
  test("when the watch is muted", async () => {
    await watcher.patch(`/watch/${WHITNEY_ID}`, { notify: false });
    setWhitneyWindows(server, [{ opensInMs: 0 }]);

    await runAlertJob(server.context);

    await expectOpeningAlerts(watcher, 0);
  });

  test("before the window opens", async () => {
    setWhitneyWindows(server, [{ opensInMs: 10 * MINUTE_MS }]);

    await runAlertJob(server.context);

    await expectOpeningAlerts(watcher, 0);
  });

  test("when the window opened hours before the watch began", async () => {
    setWhitneyWindows(server, [{ opensInMs: -2 * HOUR_MS }]);

    await runAlertJob(server.context);

    await expectOpeningAlerts(watcher, 0);
  });

  test("when the window opened and closed while the server was down", async () => {
    setWhitneyWindows(server, [{ opensInMs: HOUR_MS, closesInMs: 3 * HOUR_MS }]);
    server.clock.advance(5 * HOUR_MS);

    await runAlertJob(server.context);

    await expectOpeningAlerts(watcher, 0);
  });

  test("for a user who does not watch the permit", async () => {
    const otherUser = await server.createUser();
    setWhitneyWindows(server, [{ opensInMs: 0 }]);

    await runAlertJob(server.context);

    await expectOpeningAlerts(otherUser, 0);
  });
});

test("next year's window alerts again", async () => {
  setWhitneyWindows(server, [{ opensInMs: 0 }, { opensInMs: 365 * DAY_MS }]);
  await runAlertJob(server.context);
  server.clock.advance(365 * DAY_MS);

  await runAlertJob(server.context);

  expect(getMailsTo(server, watcher.email)).toHaveLength(2);
});

test("an alert sets lastNotifiedWindow", async () => {
  const [window] = setWhitneyWindows(server, [{ opensInMs: 0 }]);

  await runAlertJob(server.context);

  const { body } = await watcher.get("/watch");
  expect(body.items).toMatchObject([{ lastNotifiedWindow: window.opensAt }]);
});

test("a daily lottery alerts once in 30 days", async () => {
  const days = Array.from({ length: 32 }, (_, day) => day);
  setWhitneyWindows(
    server,
    days.map(day => ({ opensInMs: day * DAY_MS, closesInMs: day * DAY_MS + 12 * HOUR_MS })),
  );

  const alertedDays = [];
  for (const day of days) {
    await runAlertJob(server.context);
    if (getMailsTo(server, watcher.email).length > alertedDays.length) alertedDays.push(day);
    server.clock.advance(DAY_MS);
  }

  expect(alertedDays).toEqual([0, 30]);
});

test("watchers on several pages each get an alert from one feed request", async () => {
  const { db } = server.context;
  await db.execute(sql`
    with users as (
      insert into profiles (email, created_at)
      select n || '@example.com', now() from generate_series(1, 4000) as n
      returning id
    )
    insert into watch_items (user_id, permit_id, created_at) select id, ${WHITNEY_ID}, now() from users
  `);
  setWhitneyWindows(server, [{ opensInMs: 0 }]);
  const previousRequestCount = server.provider.requests.length;

  await checkLotteries(server.context);

  expect(await db.$count(alerts)).toBe(4001);
  expect(server.provider.requests.slice(previousRequestCount)).toEqual(["/api/lottery/available"]);
});
