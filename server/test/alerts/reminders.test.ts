import { DAY_MS, HOUR_MS } from "@trailmuster/contract/durations";
import { beforeEach, describe, expect, test } from "vitest";
import { runAlertJob } from "../../src/alerts/job";
import { refetchLotteryFeedWithRetries } from "../../src/permits/refreshJob";
import { listAlertKinds, setWhitneyWindows, WHITNEY_ID } from "../support/alerts";
import { createTrip, joinTrip } from "../support/crew";
import { useIsolatedServer } from "../support/serverFixture";
import { getMailsTo } from "../support/signIn";
import type { TestUser } from "../support/testServer";

const OPEN_WINDOW = { opensInMs: -5 * DAY_MS, closesInMs: 5 * DAY_MS, resultsInMs: 15 * DAY_MS };

const server = useIsolatedServer();
let member: TestUser;
let tripId: string;

beforeEach(async () => {
  const organizer = await server.createUser("Maya");
  member = await server.createUser("Jonas");
  tripId = (await createTrip(organizer)).id;
  await joinTrip(organizer, tripId, member);
  await saveWindows([OPEN_WINDOW]);
  await organizer.put(`/trips/${tripId}/permits/${WHITNEY_ID}`);
});

async function saveWindows(offsets) {
  setWhitneyWindows(server, offsets);
  await refetchLotteryFeedWithRetries(server.context);
}

async function saveEntry(fields, entryTripId = tripId) {
  const response = await member.put(`/trips/${entryTripId}/permits/${WHITNEY_ID}/entry`, fields);
  expect(response.status).toBeLessThan(300);
}

function watchWhitney() {
  return member.post("/watch", { permitId: WHITNEY_ID });
}

/** Runs the job twice, an hour apart, so that a repeated reminder would be listed. */
async function runJobTwiceAfter(delayMs: number) {
  server.clock.advance(delayMs);
  await runAlertJob(server.context);
  server.clock.advance(HOUR_MS);
  await runAlertJob(server.context);
}

async function expectAlerts(expectedKinds: string[]) {
  expect(await listAlertKinds(member)).toEqual(expectedKinds);
  expect(getMailsTo(server, member.email)).toHaveLength(expectedKinds.length);
}

describe("the closing reminder", () => {
  test("goes to a watcher once in the last 24 hours", async () => {
    await watchWhitney();
    await runJobTwiceAfter(4 * DAY_MS);
    await expectAlerts(["closing"]);
  });

  test("is not sent earlier", async () => {
    await watchWhitney();
    await runJobTwiceAfter(4 * DAY_MS - 2 * HOUR_MS);
    await expectAlerts([]);
  });

  test("is not sent for a window of two days", async () => {
    await saveWindows([{ opensInMs: -DAY_MS, closesInMs: DAY_MS }]);
    await watchWhitney();
    await runJobTwiceAfter(HOUR_MS);
    await expectAlerts([]);
  });

  test("skips a watcher who has applied", async () => {
    await watchWhitney();
    await saveEntry({ status: "applied" });
    await runJobTwiceAfter(4 * DAY_MS);
    await expectAlerts([]);
  });

  test("is not suppressed by an entry for last month's window", async () => {
    await saveWindows([
      { opensInMs: -5 * DAY_MS, closesInMs: 5 * DAY_MS },
      { opensInMs: 25 * DAY_MS, closesInMs: 35 * DAY_MS },
    ]);
    await saveEntry({ status: "applied" });
    server.clock.advance(30 * DAY_MS);
    await watchWhitney();
    await runJobTwiceAfter(4 * DAY_MS);
    await expectAlerts(["closing"]);
  });
});

describe("the results alert", () => {
  test("goes once to an applicant who has no watch", async () => {
    await saveEntry({ status: "applied" });
    await runJobTwiceAfter(15 * DAY_MS);
    await expectAlerts(["results"]);
  });

  test("goes once to an applicant with entries on two trips", async () => {
    const secondTrip = await createTrip(member);
    await member.put(`/trips/${secondTrip.id}/permits/${WHITNEY_ID}`);
    await saveEntry({ status: "applied" });
    await saveEntry({ status: "applied" }, secondTrip.id);
    await runJobTwiceAfter(15 * DAY_MS);
    await expectAlerts(["results"]);
  });

  test("is sent when many daily windows have closed since the entry's window", async () => {
    const dailyWindows = [6, 7, 8, 9, 10, 11, 12, 13, 14].map(day => ({
      opensInMs: day * DAY_MS,
      closesInMs: day * DAY_MS + 12 * HOUR_MS,
    }));
    await saveWindows([OPEN_WINDOW, ...dailyWindows]);
    await saveEntry({ status: "applied" });
    await runJobTwiceAfter(15 * DAY_MS);
    await expectAlerts(["results"]);
  });

  test("waits for the season's results although a daily run is open too", async () => {
    await saveWindows([
      OPEN_WINDOW,
      { opensInMs: -HOUR_MS, closesInMs: HOUR_MS, resultsInMs: 2 * HOUR_MS },
    ]);
    await saveEntry({ status: "applied" });
    await runJobTwiceAfter(3 * HOUR_MS);
    await expectAlerts([]);
    await runJobTwiceAfter(15 * DAY_MS);
    await expectAlerts(["results"]);
  });

  test("names the run, and links to the trip's entry and the booking site", async () => {
    await saveWindows([{ ...OPEN_WINDOW, name: "Overnight Lottery" }]);
    await saveEntry({ status: "applied" });
    await runJobTwiceAfter(15 * DAY_MS);
    const [{ text }] = getMailsTo(server, member.email);
    expect(text).toContain("Overnight Lottery");
    expect(text).toContain(`/app/trips/${tripId}/permits/${WHITNEY_ID}`);
    expect(text).toContain("https://www.recreation.gov/permits/445860");
  });

  test("goes to someone who applied before the feed listed the run", async () => {
    await saveWindows([]);
    await saveEntry({ status: "applied" });
    await saveWindows([{ ...OPEN_WINDOW, opensInMs: DAY_MS }]);
    await runJobTwiceAfter(15 * DAY_MS);
    await expectAlerts(["results"]);
  });

  test("is for the daily run that an outage hid, not for the next one", async () => {
    const nextRun = { opensInMs: DAY_MS, closesInMs: DAY_MS + HOUR_MS };
    await saveWindows([nextRun]);
    server.provider.setOutage(true);
    server.clock.advance(HOUR_MS);
    await saveEntry({ status: "applied" });
    server.provider.setOutage(false);
    await saveWindows([
      { opensInMs: -HOUR_MS / 2, closesInMs: HOUR_MS, resultsInMs: HOUR_MS },
      nextRun,
    ]);
    await runJobTwiceAfter(HOUR_MS);
    await expectAlerts(["results"]);
  });

  test("is not sent before the results are out", async () => {
    await saveEntry({ status: "applied" });
    await runJobTwiceAfter(14 * DAY_MS);
    await expectAlerts([]);
  });

  test("skips a watcher who did not apply", async () => {
    await watchWhitney();
    await runJobTwiceAfter(15 * DAY_MS);
    await expectAlerts([]);
  });

  test("is stopped by a muted watch", async () => {
    await saveEntry({ status: "applied" });
    await watchWhitney();
    await member.patch(`/watch/${WHITNEY_ID}`, { notify: false });
    await runJobTwiceAfter(15 * DAY_MS);
    await expectAlerts([]);
  });

  test("skips an applicant who has left the trip", async () => {
    await saveEntry({ status: "applied" });
    await member.delete(`/trips/${tripId}/members/${member.id}`);
    await runJobTwiceAfter(15 * DAY_MS);
    await expectAlerts([]);
  });
});

describe("the accept reminder", () => {
  let acceptBy: string;
  /** From now until noon Pacific Standard Time on the day before `acceptBy`. */
  let untilDayBeforeMs: number;

  beforeEach(() => {
    acceptBy = new Date(server.clock.now() + 25 * DAY_MS).toISOString().slice(0, 10);
    untilDayBeforeMs = Date.parse(`${acceptBy}T12:00-08:00`) - DAY_MS - server.clock.now();
  });

  test("goes to a winner once, the day before the deadline", async () => {
    await saveEntry({ status: "won", acceptBy });
    await runJobTwiceAfter(untilDayBeforeMs);
    await expectAlerts(["accept"]);
  });

  test("is sent although the watch is muted", async () => {
    await watchWhitney();
    await member.patch(`/watch/${WHITNEY_ID}`, { notify: false });
    await saveEntry({ status: "won", acceptBy });
    await runJobTwiceAfter(untilDayBeforeMs);
    await expectAlerts(["accept"]);
  });

  test("is sent again for a deadline that moves after it", async () => {
    await saveEntry({ status: "won", acceptBy });
    await runJobTwiceAfter(untilDayBeforeMs);
    const laterDate = new Date(Date.parse(acceptBy) + 5 * DAY_MS).toISOString().slice(0, 10);
    await saveEntry({ status: "won", acceptBy: laterDate });
    await runJobTwiceAfter(5 * DAY_MS);
    await expectAlerts(["accept", "accept"]);
  });

  test("is not sent two days before the deadline", async () => {
    await saveEntry({ status: "won", acceptBy });
    await runJobTwiceAfter(untilDayBeforeMs - DAY_MS);
    await expectAlerts([]);
  });

  test("is sent on the day of the deadline if the server was down the day before", async () => {
    await saveEntry({ status: "won", acceptBy });
    await runJobTwiceAfter(untilDayBeforeMs + DAY_MS);
    await expectAlerts(["accept"]);
  });

  test("is not sent after the deadline", async () => {
    await saveEntry({ status: "won", acceptBy });
    await runJobTwiceAfter(untilDayBeforeMs + 2 * DAY_MS);
    await expectAlerts([]);
  });

  test("skips a winner who has accepted", async () => {
    await saveEntry({ status: "won", acceptBy });
    await saveEntry({ status: "accepted", acceptBy });
    await runJobTwiceAfter(untilDayBeforeMs);
    await expectAlerts([]);
  });

  test("goes to the winner of a lottery that the feed does not list", async () => {
    await saveWindows([]);
    await saveEntry({ status: "won", acceptBy });
    await runJobTwiceAfter(untilDayBeforeMs);
    await expectAlerts(["accept"]);
  });
});
