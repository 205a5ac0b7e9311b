import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { type Cluster, startCluster } from "./support/cluster";
import type { Defect } from "./support/faultyNetwork";
import { runSchedule } from "./support/runSchedule";
import { scheduleArbitrary } from "./support/schedule";

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 40);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SCHEDULE_TIMEOUT_MS = 10_000;
const DEFECT_SCHEDULE_COUNT = 200;

let cluster: Cluster;
beforeAll(async () => {
  cluster = await startCluster();
});
afterAll(() => cluster.close());

function defineProperty(defect?: Defect) {
  return fc.asyncProperty(scheduleArbitrary, steps => runSchedule(cluster, steps, defect));
}

// The seed fixes the schedules but not the timing of real I/O, so failures are not shrunk.
const PARAMETERS = { seed: SEED, endOnFailure: true };

test(
  "devices converge, and each change is applied once and in order or is refused",
  () => fc.assert(defineProperty(), { ...PARAMETERS, numRuns: SCHEDULE_COUNT }),
  SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);

test.each([
  ["noIdempotency", "A change was applied twice"],
  ["noGapDetection", "differs from a fresh fetch"],
])(
  "the simulation detects the defect %s",
  async (defect, expectedMessage) => {
    const result = await fc.check(defineProperty(defect), {
      ...PARAMETERS,
      numRuns: DEFECT_SCHEDULE_COUNT,
    });

    expect(result.errorInstance?.message).toContain(expectedMessage);
  },
  DEFECT_SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);
