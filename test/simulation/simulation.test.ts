import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { type Cluster, startCluster } from "./support/cluster";
import type { Defect } from "./support/faultyNetwork";
import { runSchedules } from "./support/runSchedule";
import { crewSchedulesArbitrary, SCHEDULES_PER_CREW } from "./support/schedule";

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 100);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SCHEDULE_TIMEOUT_MS = 10_000;
const DEFECT_SCHEDULE_COUNT = 500;

let cluster: Cluster;
beforeAll(async () => {
  cluster = await startCluster();
});
afterAll(() => cluster.close());

function defineProperty(defect?: Defect) {
  return fc.asyncProperty(crewSchedulesArbitrary, schedules =>
    runSchedules(cluster, schedules, defect),
  );
}

/** The seed fixes the schedules but not the timing of real I/O, so failures are not shrunk. */
function buildParameters(scheduleCount: number) {
  return { seed: SEED, numRuns: Math.ceil(scheduleCount / SCHEDULES_PER_CREW), endOnFailure: true };
}

test(
  "devices converge, and each change is applied once and in order or is refused",
  () => fc.assert(defineProperty(), buildParameters(SCHEDULE_COUNT)),
  SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);

test.each([
  ["noIdempotency", /A change was applied twice|A refused change was applied/],
  ["noGapDetection", /differs from a fresh fetch/],
])(
  "the simulation detects the defect %s",
  async (defect, expectedMessage) => {
    const result = await fc.check(defineProperty(defect), buildParameters(DEFECT_SCHEDULE_COUNT));

    expect(result.errorInstance?.message).toMatch(expectedMessage);
  },
  DEFECT_SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);
