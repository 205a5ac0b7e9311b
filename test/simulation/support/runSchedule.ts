import { createTrip, joinTrip, postOrFail } from "@trailmuster/server/test/support/crew";
import { type Change, changeSchema } from "@/sync/changes";
import { COOLERS } from "../actions/gear";
import { PERMIT_IDS } from "../actions/permits";
import type { Cluster } from "./cluster";
import { DEVICE_FAULTS } from "./faults";
import type { Defect } from "./faultyNetwork";
import { assertInvariants, assertOutdatedDeviceFollows, waitForConvergence } from "./invariants";
import { DEVICE_COUNT } from "./schedule";
import { type SimulatedDevice, startDevice, waitForIdle } from "./simulatedDevice";

const UNDO_HOLD_MS = 5000;

/** Four users, each on a device, in one trip that has coolers and a linked permit. */
async function createWorld(cluster: Cluster, defect?: Defect) {
  const users = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, (_, index) => cluster.createUser(`User ${index}`)),
  );
  const [organizer, ...members] = users;
  const { id: tripId } = await createTrip(organizer);
  await Promise.all(members.map(member => joinTrip(organizer, tripId, member)));
  await postOrFail(organizer, `/trips/${tripId}/gear`, COOLERS);
  const { headers } = await organizer.put(`/trips/${tripId}/permits/${PERMIT_IDS[0]}`);
  const devices = await Promise.all(users.map(user => startDevice(cluster, user, defect)));
  await waitForIdle(...devices);
  return {
    cluster,
    devices,
    /** The shared trip, then the trips that devices created. */
    tripIds: [tripId],
    /** The stamps that precede `submissions`. */
    initialStamps: [Number(headers.get("trip-stamp"))],
    killedDevices: new Set<SimulatedDevice>(),
    /** The changes that `submit` confirmed as stored, in order. */
    submissions: [] as { id: string; device: SimulatedDevice; change: Change; isHeld: boolean }[],
    cancelledIds: new Set<string>(),
  };
}

type World = Awaited<ReturnType<typeof createWorld>>;

/** Opens the shared trip, or for one `choice` in five the newest one that the device lists. */
async function buildActionInput(world: World, device: SimulatedDevice, { choice }) {
  const listedIds = world.tripIds.filter(id => device.tripList.some(({ trip }) => trip.id === id));
  const tripId = listedIds.at(choice % 5 === 4 ? -1 : 0);
  const view = tripId && (await device.openTrip(tripId));
  const now = new Date(device.clock.now()).toISOString();
  return (
    view &&
    !world.killedDevices.has(device) && {
      view,
      choice,
      text: `change ${world.submissions.length}`,
      now,
    }
  );
}

async function submitChange(world: World, device: SimulatedDevice, step) {
  const input = await buildActionInput(world, device, step);
  const fields = input && step.action.build(input);
  if (!fields) return;
  const change = changeSchema.parse({
    type: step.action.type,
    tripId: input.view.trip.id,
    ...fields,
  });
  if (change.type === "trip.create") world.tripIds.push(change.tripId);
  if (step.fault) device.network.writeFaults.push(step.fault);

  const isHeld = step.action.hasUndo === true;
  const result = await device.engine.submit(change, isHeld ? { holdMs: UNDO_HOLD_MS } : {});
  if (!result) return;
  // Deleting a message that was never attempted resolves to the id of the cancelled change.
  const isCancellation = world.submissions.some(({ id }) => id === result.changeId);
  const isUndone = isHeld && step.choice % 3 === 0;
  if (!isCancellation) world.submissions.push({ id: result.changeId, device, change, isHeld });
  if (isUndone) await device.engine.cancel(result.changeId);
  if (!(isCancellation || isUndone) || world.killedDevices.has(device)) return;
  world.cancelledIds.add(result.changeId);
  if (isCancellation) markDependentsCancelled(world, change.messageId);
}

/** The reactions to a cancelled message, and its pin, go with it. */
function markDependentsCancelled({ submissions, cancelledIds }: World, messageId: string) {
  for (const { id, change } of submissions) {
    if (change.messageId === messageId) cancelledIds.add(id);
  }
}

/** Makes several changes offline, so that they leave as a batch, which meets `fault`. */
async function submitBacklog(world: World, device: SimulatedDevice, { actions, choice, fault }) {
  device.setConnected(false);
  for (const [index, action] of actions.entries()) {
    await submitChange(world, device, { action, choice: (choice + index) % 100 });
    await restartKilledDevices(world);
  }
  device.network.writeFaults.push(fault);
  device.setConnected(true);
}

async function runOnlineAction(world: World, device: SimulatedDevice, step) {
  const input = await buildActionInput(world, device, step);
  if (!input) return;
  const { api, refreshTrip } = device.engine;
  const otherApi = world.devices[step.choice % DEVICE_COUNT].engine.api;
  // Not awaited: its retries wait for the manual clock. A screen would display a failure.
  Promise.allSettled([step.action.run(api, input, otherApi)]).then(() =>
    refreshTrip(input.view.trip.id),
  );
}

const STEP_RUNNERS = {
  change: submitChange,
  backlog: submitBacklog,
  online: runOnlineAction,
  fault: (world, device, step) =>
    DEVICE_FAULTS[step.name](device, step.choice, world.killedDevices),
  wait: ({ devices }, _device, step) =>
    Promise.all(devices.map(({ clock }) => clock.advance(step.durationMs))),
  restartServer: ({ cluster }) => cluster.restart(),
  async restoreDatabase({ devices }, _device, _step, restoreDump) {
    await waitForIdle(...devices);
    await restoreDump();
  },
};

async function restartKilledDevices({ killedDevices }: World) {
  for (const device of killedDevices) {
    killedDevices.delete(device);
    await device.restart();
  }
}

async function endFaults(world: World) {
  for (const device of world.devices) {
    device.disk.beforeWrite = () => {};
    device.setConnected(true, false);
    device.network.clearFaults();
  }
  await restartKilledDevices(world);
  // A released repeat is a fault too, until it has been answered.
  await waitForIdle(...world.devices);
}

async function upgradeOutdatedDevices({ devices }: World) {
  const outdatedDevices = devices.filter(({ network }) => network.isFromLaterRelease);
  for (const device of outdatedDevices) {
    await assertOutdatedDeviceFollows(device);
    await device.setOutdated(false);
  }
  if (outdatedDevices.length > 0) await waitForConvergence(devices);
}

async function runSchedule(world: World, steps: object[]) {
  const isRestored = steps.some(({ kind }) => kind === "restoreDatabase");
  const restoreDump = isRestored && (await world.cluster.dumpDatabase());
  for (const step of steps) {
    await restartKilledDevices(world);
    await STEP_RUNNERS[step.kind](world, world.devices[step.deviceIndex], step, restoreDump);
    if (step.waitsForIdle) await waitForIdle(...world.devices);
  }
  await endFaults(world);
  // The watchlist and the profile have no stamp to reveal a restore, and are polled rarely.
  if (isRestored) for (const { engine } of world.devices) engine.handleForeground();
  await waitForConvergence(world.devices);
  await upgradeOutdatedDevices(world);
  await assertInvariants(world, { isRestored });
}

/** Runs `schedules` on a new crew, and throws if an invariant does not hold after one of them. */
export async function runSchedules(cluster: Cluster, schedules: object[][], defect?: Defect) {
  await cluster.deleteCrews();
  const world = await createWorld(cluster, defect);
  try {
    for (const steps of schedules) await runSchedule(world, steps);
  } finally {
    for (const { manager } of world.devices) manager.stop();
    await waitForIdle(...world.devices);
  }
}
