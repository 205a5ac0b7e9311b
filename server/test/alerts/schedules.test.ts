// A seeded property over whole lottery calendars, run through the API and the hourly job.
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { SAMPLE_PERMITS } from "../../../dev/server/permitProvider/samplePermits";
import { checkLotteries } from "../../src/alerts/job";
import { findAlerts } from "../../src/alerts/repository";
import { toInstant } from "../../src/database/columns";
import { PermitSourceError } from "../../src/gateways/permitSource";
import { createTrip } from "../support/crew";
import { useIsolatedServer } from "../support/serverFixture";

const DAILY = { openMs: 12 * HOUR_MS, drawMs: HOUR_MS };
const SEASON = { openMs: 30 * DAY_MS, drawMs: 12 * DAY_MS };

function repeatRun(run: typeof DAILY, intervalDays: number, count: number) {
  return Array.from({ length: count }, (_, index) => ({
    ...run,
    startMs: index * intervalDays * DAY_MS,
  }));
}

const SCHEDULES = {
  yearly: repeatRun(SEASON, 365, 2),
  monthly: repeatRun({ openMs: 30 * DAY_MS - MINUTE_MS, drawMs: 9 * HOUR_MS }, 30, 3),
  weekly: repeatRun({ openMs: 7 * DAY_MS - MINUTE_MS, drawMs: 36 * HOUR_MS }, 7, 3),
  daily: repeatRun(DAILY, 1, 4),
  mixed: [{ ...SEASON, startMs: 0 }, ...repeatRun(DAILY, 1, 3)],
};

/** What happens to one run, its one watcher and its one applicant. */
const runPlan = fc.record({
  isHiddenUntilOpen: fc.boolean(),
  hasOutageAtOpening: fc.boolean(),
  isOpeningMoved: fc.boolean(),
  isClosingMoved: fc.boolean(),
  isKnownToApplicant: fc.boolean(),
  isEntrySentAfterClose: fc.boolean(),
});

const server = useIsolatedServer();

/** Collects timed steps. `play` runs them in order, and the job after each. */
function createTimeline(permitId: string) {
  const steps: { atMs: number; run(): unknown }[] = [];
  const feed = new Map<string, { opensAt: number; closesAt: number; resultsAt: number }>();
  const outageIds = new Set<string>();
  vi.spyOn(server.context.permitSource, "fetchLotteryFeed").mockImplementation(async () => {
    // The job does not retry a 404, so an outage costs the test no backoff.
    if (outageIds.size > 0) throw new PermitSourceError("outage", 404);
    const items = [...feed].map(([id, { opensAt, closesAt, resultsAt }]) => ({
      id,
      permitId,
      name: id,
      opensAt: toInstant(opensAt),
      closesAt: toInstant(closesAt),
      resultsAt: toInstant(resultsAt),
    }));
    return { items, problems: [] };
  });
  return {
    feed,
    outageIds,
    addStep: (atMs: number, run = (): unknown => undefined) => steps.push({ atMs, run }),
    async play() {
      for (const { atMs, run } of steps.sort((a, b) => a.atMs - b.atMs)) {
        server.clock.advance(Math.max(0, atMs - server.clock.now()));
        await run();
        await checkLotteries(server.context);
      }
    },
  };
}

/** Adds what the provider does to one run, and returns the run's final times. */
function addProviderSteps({ feed, outageIds, addStep }, windowId: string, run, plan) {
  const { opensAt, openMs, drawMs } = run;
  const times = { opensAt, closesAt: opensAt + openMs, resultsAt: opensAt + openMs + drawMs };
  const delayMs = plan.isClosingMoved && openMs > DAY_MS ? DAY_MS : 0;
  const finalTimes = { closesAt: times.closesAt + delayMs, resultsAt: times.resultsAt + delayMs };
  const moveRun = (fields: object) => feed.set(windowId, { ...feed.get(windowId), ...fields });

  if (!plan.isHiddenUntilOpen) feed.set(windowId, times);
  addStep(opensAt, () => {
    feed.set(windowId, times);
    if (plan.hasOutageAtOpening) outageIds.add(windowId);
  });
  addStep(opensAt + 5 * HOUR_MS, () => {
    outageIds.delete(windowId);
    if (plan.isOpeningMoved) moveRun({ opensAt: opensAt + HOUR_MS });
  });
  addStep(times.closesAt - 3 * HOUR_MS);
  if (delayMs > 0) {
    addStep(times.closesAt - 2 * HOUR_MS, () => moveRun(finalTimes));
    addStep(finalTimes.closesAt - 3 * HOUR_MS);
  }
  const closingCount = openMs > DAY_MS ? 1 + Number(delayMs > 0) : 0;
  return { windowId, opensAt, ...finalTimes, closingCount };
}

/** Someone watches this run alone while offline, and syncs three hours after it opens. */
function addWatcher({ addStep }, permitId: string, { windowId, opensAt, closingCount }) {
  const kinds = ["opens", ...Array(closingCount).fill("closing")];
  const person = { userId: "", expectedAlerts: kinds.map(kind => ({ kind, windowId })) };
  addStep(opensAt + 3 * HOUR_MS, async () => {
    const user = await server.createUser();
    person.userId = user.id;
    await user.post("/watch", { permitId, watchedAt: toInstant(opensAt - HOUR_MS) });
    await user.patch(`/watch/${permitId}`, { windowIds: [windowId] });
  });
  return person;
}

/** Someone applies in this run, may sync only after it closes, and adds a note before the draw. */
function addApplicant(
  { addStep },
  permitId: string,
  run,
  plan,
  fields: { windowId?: string | null },
) {
  const person = { userId: "", expectedAlerts: [{ kind: "results", windowId: run.windowId }] };
  // A device can know the run only after any outage has ended.
  const recordedAtMs = run.opensAt + (fields.windowId ? 6 : 2) * HOUR_MS;
  let saveEntry: (body: object) => Promise<void>;
  addStep(plan.isEntrySentAfterClose ? run.closesAt + 10 * MINUTE_MS : recordedAtMs, async () => {
    const user = await server.createUser();
    person.userId = user.id;
    const linkPath = `/trips/${(await createTrip(user)).id}/permits/${permitId}`;
    await user.put(linkPath);
    saveEntry = async body => {
      const response = await user.put(`${linkPath}/entry`, { status: "applied", ...body });
      expect(response.status).toBe(200);
    };
    await saveEntry({ ...fields, recordedAt: toInstant(recordedAtMs) });
  });
  addStep(run.closesAt + 30 * MINUTE_MS, () => saveEntry({ note: "Confirmation 0417" }));
  addStep(run.resultsAt + 6 * HOUR_MS);
  return person;
}

/** The app sends the id of a run that it knows, null for an unlisted season, and otherwise none. */
function getEntryFields(scheduleName: string, windowId: string, isDaily: boolean, plan) {
  if (plan.isKnownToApplicant || (isDaily && scheduleName === "mixed")) return { windowId };
  return isDaily ? {} : { windowId: null };
}

test.each(Object.entries(SCHEDULES))(
  "in a %s schedule, each person gets just the reminders for their run, once",
  async (scheduleName, runs) => {
    let sampleIndex = 0;
    const plans = fc.array(runPlan, { minLength: runs.length, maxLength: runs.length });
    const property = fc.asyncProperty(plans, async runPlans => {
      // Each sample has its own permit, so that the samples share a server and nothing else.
      const { facilityId } = SAMPLE_PERMITS[sampleIndex++];
      const permitId = `FAC-${facilityId}-${facilityId}`;
      const timeline = createTimeline(permitId);
      const startMs = server.clock.now() + DAY_MS;
      timeline.addStep(server.clock.now());
      const people = runs.flatMap((shape, index) => {
        const plan = runPlans[index];
        const windowId = `run-${index}`;
        const run = addProviderSteps(
          timeline,
          windowId,
          { ...shape, opensAt: startMs + shape.startMs },
          plan,
        );
        const fields = getEntryFields(scheduleName, windowId, shape.openMs < DAY_MS, plan);
        return [
          addWatcher(timeline, permitId, run),
          addApplicant(timeline, permitId, run, plan, fields),
        ];
      });

      await timeline.play();

      for (const { userId, expectedAlerts } of people) {
        const alerts = await findAlerts(server.context.db, userId);
        expect(alerts.reverse()).toMatchObject(expectedAlerts);
      }
    });
    const numRuns = Number(process.env.SCHEDULE_SAMPLES ?? 4);
    await fc.assert(property, { seed: 17, numRuns, endOnFailure: true });
  },
  120_000,
);
