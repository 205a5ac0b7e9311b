import fc from "fast-check";
import { DEVICE_FAULTS } from "./faults";
import { REQUEST_FAULTS } from "./faultyNetwork";
import { CHANGE_ACTIONS, ONLINE_ACTIONS } from "./userActions";

export const DEVICE_COUNT = 4;

function defineStep(kind: string, weight: number, fields: object = {}) {
  const arbitrary = fc.record({
    kind: fc.constant(kind),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    choice: fc.nat(99),
    /** If false, the next step starts while this one's requests are in flight. */
    waitsForIdle: fc.boolean(),
    ...fields,
  });
  return { weight, arbitrary };
}

/** A counterexample then prints the action's type in place of its source. */
function nameAction(action) {
  return { ...action, [fc.toStringMethod]: () => action.type };
}

const changeActionArbitrary = fc.constantFrom(...CHANGE_ACTIONS.map(nameAction));

const stepArbitrary = fc.oneof(
  defineStep("change", 280, {
    action: changeActionArbitrary,
    fault: fc.option(fc.constantFrom(...REQUEST_FAULTS), { freq: 2 }),
  }),
  defineStep("backlog", 25, {
    actions: fc.array(changeActionArbitrary, { minLength: 3, maxLength: 6 }),
    fault: fc.constantFrom("loseReply", "loseReplyHalfway", "repeatLater"),
  }),
  defineStep("fault", 140, { name: fc.constantFrom(...Object.keys(DEVICE_FAULTS)) }),
  defineStep("wait", 50, { durationMs: fc.constantFrom(20, 600, 2000, 6000, 40_000) }),
  ...ONLINE_ACTIONS.map(action =>
    defineStep("online", action.weight, { action: fc.constant(action) }),
  ),
  defineStep("restoreDatabase", 3),
  defineStep("restartServer", 1),
);

const scheduleArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 20, size: "max" });

/** Creating a crew costs more than a schedule does, so one crew runs several in a row. */
export const SCHEDULES_PER_CREW = 10;

export const crewSchedulesArbitrary = fc.noBias(
  fc.array(scheduleArbitrary, { minLength: SCHEDULES_PER_CREW, maxLength: SCHEDULES_PER_CREW }),
);
