import { once } from "node:events";
import { DAY_MS } from "@trailmuster/contract/durations";
import { pino } from "pino";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { runMaintenanceQuery } from "../../../dev/server/localDatabase";
import { checkLotteries, runAlertJob } from "../../src/alerts/job";
import { alerts } from "../../src/alerts/models";
import { PermitSourceError } from "../../src/gateways/permitSource";
import { deleteExpiredRows } from "../../src/jobs/cleanup";
import { startJobs } from "../../src/jobs/runner";
import { createWhitneyWatcher, setWhitneyWindows } from "../support/alerts";
import { startTestServer, type TestServer } from "../support/testServer";

let server: TestServer;
let runners: { stop(): Promise<void> }[];

beforeEach(async () => {
  server = await startTestServer({ services: { logger: pino({ level: "silent" }) } });
  runners = [];
  await createWhitneyWatcher(server);
  setWhitneyWindows(server, [{ opensInMs: 0 }]);
});
afterEach(async () => {
  await stopRunners();
  await server.close();
});

async function startRunner() {
  runners.push(await startJobs(server.context));
}

function stopRunners() {
  return Promise.all(runners.map(runner => runner.stop()));
}

function waitForMail() {
  return vi.waitUntil(() => server.mailbox.mails.length > 0, { timeout: 40_000 });
}

test("servers that start together send one alert at start-up", async () => {
  await Promise.all([startRunner(), startRunner(), startRunner()]);

  await waitForMail();
  await stopRunners();

  expect(server.mailbox.mails).toHaveLength(1);
});

test("a running server retries a failed e-mail without waiting for the next hour", async () => {
  const send = vi.spyOn(server.mailbox, "send").mockRejectedValueOnce(new Error("ECONNREFUSED"));

  await startRunner();
  await waitForMail();

  expect(send).toHaveBeenCalledTimes(2);
});

test("the alert is sent after a database outage in the middle of the job", async () => {
  const { name } = server.database;
  const { permitSource, logger } = server.context;
  const logError = vi.spyOn(logger, "error");
  vi.spyOn(permitSource, "fetchLotteryFeed").mockImplementationOnce(async () => {
    await runMaintenanceQuery(`alter database ${name} allow_connections false`);
    await runMaintenanceQuery(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user",
      [name],
    );
    throw new Error("interrupted by the outage");
  });
  await startRunner();
  await vi.waitFor(
    () => expect(logError).toHaveBeenCalledWith(expect.anything(), "runScheduler failed"),
    { timeout: 20_000 },
  );

  await runMaintenanceQuery(`alter database ${name} allow_connections true`);
  await waitForMail();

  expect(server.mailbox.mails).toHaveLength(1);
});

describe("while the provider does not answer a running job", () => {
  beforeEach(async () => {
    const { permitSource } = server.context;
    vi.spyOn(permitSource, "fetchLotteryFeed").mockImplementation(async signal => {
      await once(signal, "abort");
      throw new PermitSourceError("no response");
    });
    await startRunner();
    await vi.waitFor(() => expect(permitSource.fetchLotteryFeed).toHaveBeenCalled(), {
      timeout: 20_000,
    });
  });

  test("stopping makes no further attempt", async () => {
    await stopRunners();

    expect(server.context.permitSource.fetchLotteryFeed).toHaveBeenCalledTimes(1);
  });

  test("a second run stops waiting for it when aborted", async () => {
    await expect(checkLotteries(server.context, AbortSignal.abort())).rejects.toThrow("aborted");
  });
});

test("the daily cleanup deletes an alert a year after it expires", async () => {
  await runAlertJob(server.context);

  server.clock.advance(370 * DAY_MS);
  await deleteExpiredRows(server.context);
  expect(await server.context.db.$count(alerts)).toBe(1);

  server.clock.advance(10 * DAY_MS);
  await deleteExpiredRows(server.context);
  expect(await server.context.db.$count(alerts)).toBe(0);
});
