import assert from "node:assert/strict";
import { createMemoryDisk } from "@trailmuster/client/test/unit/support/memoryDisk";
import { createTestDevice } from "@trailmuster/client/test/unit/support/testDevice";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import { isPagedKind, KIND_NAMES, KINDS, mapKinds, PAGE_SIZES } from "@trailmuster/contract/kinds";
import { getLaneId } from "@/sync/changes";
import { advanceTime, type SimulatedDevice } from "./simulatedDevice";
import { TRIP_INVARIANTS } from "./userActions";

/** Shorter than the socket's timeouts, so that a healthy socket has time to answer. */
const ROUND_MS = 7500;
const MAX_ROUND_COUNT = 60;

function listUnsettledSubmissions({ disk }: SimulatedDevice) {
  return [...disk.values]
    .filter(
      ([key, value]) =>
        key.includes("/outbox/") && JSON.parse(value).data.state.status !== "refused",
    )
    .map(([, value]) => value);
}

/** Lets time pass, with no other help, until the outboxes drain and every device has polled. */
export async function waitForConvergence(devices: SimulatedDevice[]) {
  const countAcceptances = () => devices.flatMap(({ network }) => network.acceptances).length;
  let quietMs = 0;
  for (let round = 0; quietMs < MINUTE_MS; round++) {
    const initialCount = countAcceptances();
    await advanceTime(ROUND_MS, ...devices);
    const unsettled = devices.flatMap(listUnsettledSubmissions);
    assert(round < MAX_ROUND_COUNT, `An outbox did not drain: ${unsettled}`);
    const isQuiet = countAcceptances() === initialCount && unsettled.length === 0;
    quietMs = isQuiet ? quietMs + ROUND_MS : 0;
  }
}

/** Reads a trip without the device's reducer, which is under test. */
async function fetchTrip(user, tripId: string) {
  const { events, stamp } = (await user.get(`/trips/${tripId}/changes`)).body;
  const listRecords = ({ event: type, deletionEvent, field }) =>
    events
      .filter(event => event.type === type || event.type === deletionEvent)
      .map(event => event[field])
      .filter(record => !record.deleted);
  const [trip] = listRecords({ event: "trip.changed", field: "trip" });
  const view = { trip, ...mapKinds(name => listRecords(KINDS[name])) };
  view.messages.sort((a, b) => a.sentAt.localeCompare(b.sentAt));
  view.activity.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const ledger = (await user.get(`/trips/${tripId}/balances`)).body;
  return { stamp, view, ledger };
}

/** A device keeps the invites that it saw end, which a fresh fetch leaves out. */
function omitEndedInvites(view, expected) {
  return view.invites.filter(
    invite => invite.status === "active" || expected.invites.some(({ id }) => id === invite.id),
  );
}

function assertViewMatches(view, expected, message: string) {
  assert.deepEqual(view?.trip, expected.trip, `${message}: trip`);
  assert.deepEqual(view.pendingIds, new Set(), `${message}: pendingIds`);
  for (const name of KIND_NAMES) {
    // A device may hold more of a paged kind than its newest page.
    const normalizeRecords = records =>
      isPagedKind(name) ? records.slice(-PAGE_SIZES[name]) : new Set(records);
    assert.deepEqual(
      normalizeRecords(name === "invites" ? omitEndedInvites(view, expected) : view[name]),
      normalizeRecords(expected[name]),
      `${message}: ${name}`,
    );
  }
}

function assertLedgerMatches({ balances, transfers }, expected, message: string) {
  const amounts = balances.map(({ memberId, amount }) => ({ memberId, amount }));
  assert.deepEqual(amounts, expected.balances, `${message}: balances`);
  assert.deepEqual(transfers, expected.transfers, `${message}: transfers`);
}

/** What a device does not know must not keep the rest from it. */
export async function assertOutdatedDeviceFollows(device: SimulatedDevice) {
  for (const { id } of (await device.user.get("/trips")).body.items) {
    const { view: expected } = await fetchTrip(device.user, id);
    const view = await device.openTrip(id);
    assert.deepEqual(
      view?.trip,
      { ...expected.trip, type: "other" },
      "An outdated device is stuck",
    );
    assert.deepEqual(view.messages, expected.messages, "An outdated device is stuck");
  }
}

/** Returns the app as it would start with no network: with only what `device` has stored. */
async function launchFromStorage(device: SimulatedDevice) {
  await device.engine.handleBackground();
  const copy = createTestDevice({ disk: createMemoryDisk(Object.fromEntries(device.disk.values)) });
  await copy.manager.start();
  return copy;
}

/** Fetches what `user` should see, and adds their trips to `serverTrips`. */
async function fetchExpectedState(user, serverTrips: Map<string, object>) {
  const [trips, watchlist, profile] = await Promise.all(
    ["/trips", "/watch", "/me"].map(url => user.get(url)),
  );
  for (const { id } of trips.body.items) {
    if (!serverTrips.has(id)) serverTrips.set(id, await fetchTrip(user, id));
  }
  return {
    summaries: trips.body.items,
    watchlist: watchlist.body,
    profile: profile.body,
    serverTrips,
  };
}

async function assertDeviceMatches(device, { summaries, watchlist, profile, serverTrips }) {
  const message = `${device.session.profile.displayName}'s device differs from a fresh fetch`;
  assert.deepEqual(
    new Map(device.tripList.map(({ trip, memberCount }) => [trip.id, memberCount])),
    new Map(summaries.map(({ id, memberCount }) => [id, memberCount])),
    `${message}: trip list`,
  );
  for (const { id } of summaries) {
    const view = device.getView(id) ?? (await device.openTrip(id));
    assertViewMatches(view, serverTrips.get(id).view, message);
    assertLedgerMatches(
      device.read(device.engine.selectors.getLedger(id)),
      serverTrips.get(id).ledger,
      message,
    );
  }
  assert.deepEqual(device.session.profile, profile, `${message}: profile`);
  const listWatches = ({ items }) => items.map(({ id, notify }) => ({ id, notify }));
  assert.deepEqual(
    listWatches(device.read(device.engine.selectors.watchlist)),
    listWatches(watchlist),
    `${message}: watchlist`,
  );
}

/** Returns the stamp at which each change was first accepted, in order of acceptance. */
function collectFirstStamps({ devices, submissions }, messages) {
  const firstStamps = new Map<string, number>();
  for (const { key, stamp } of devices.flatMap(({ network }) => network.acceptances)) {
    if (!firstStamps.has(key) || (stamp > 0 && stamp < firstStamps.get(key)))
      firstStamps.set(key, stamp);
  }
  for (const { id, change } of submissions.filter(({ change }) => change.type === "message.send")) {
    const message = messages.find(({ id }) => id === change.messageId);
    if (message) firstStamps.set(id, Date.parse(message.sentAt));
  }
  return firstStamps;
}

/** Every write takes a new stamp, so a repeat that wrote leaves a stamp that no first request did. */
function assertAppliedOnce(world, knownStamps: Set<number>, serverTrips) {
  const acceptances = world.devices.flatMap(({ network }) => network.acceptances);
  for (const [tripId, trip] of serverTrips) {
    for (const { stamp } of [trip, ...acceptances.filter(({ url }) => url.includes(tripId))]) {
      assert(stamp === 0 || knownStamps.has(stamp), "A change was applied twice");
    }
  }
}

function assertAppliedOrRefused({ id, device, change }, firstStamps, cancelledIds) {
  const refusal = device
    .read(device.engine.selectors.refusedSubmissions)
    .find(submission => submission.id === id);
  const isApplied = firstStamps.has(id);
  if (cancelledIds.has(id)) assert(!isApplied, `A cancelled ${change.type} was applied`);
  else assert(isApplied || refusal, `A ${change.type} was neither applied nor refused`);
  if (isApplied && refusal) {
    const { reason } = refusal.state;
    assert.match(reason, /may have gone through/, `A refused change was applied: ${reason}`);
  }
}

function assertAuthorOrder(submissions, firstStamps: Map<string, number>) {
  const acceptedIds = [...firstStamps.keys()];
  const lastPositions = new Map<string, number>();
  for (const { id, device, change, isHeld } of submissions) {
    if (isHeld || !firstStamps.has(id)) continue;
    const lane = `${device.user.id}/${getLaneId(change)}`;
    // Watchlist changes have no stamp.
    const position = change.tripId ? firstStamps.get(id) : acceptedIds.indexOf(id);
    assert(position >= (lastPositions.get(lane) ?? 0), `A ${change.type} was applied out of order`);
    lastPositions.set(lane, position);
  }
}

function assertHistory(world, serverTrips) {
  const messages = [...serverTrips.values()].flatMap(({ view }) => view.messages);
  const firstStamps = collectFirstStamps(world, messages);
  const messageStamps = messages.map(({ sentAt }) => Date.parse(sentAt));
  assertAppliedOnce(
    world,
    new Set([...world.initialStamps, ...firstStamps.values(), ...messageStamps]),
    serverTrips,
  );
  // A deleted trip keeps no record of its messages.
  const submissions = world.submissions.filter(
    ({ change }) => !change.tripId || serverTrips.has(change.tripId),
  );
  for (const submission of submissions)
    assertAppliedOrRefused(submission, firstStamps, world.cancelledIds);
  assertAuthorOrder(submissions, firstStamps);
}

export async function assertInvariants(world, { isRestored }) {
  const serverTrips = new Map();
  for (const device of world.devices) {
    assert.deepEqual(device.reportedErrors, []);
    const expected = await fetchExpectedState(device.user, serverTrips);
    await assertDeviceMatches(await launchFromStorage(device), expected);
    await assertDeviceMatches(device, expected);
  }
  for (const [tripId, { view }] of serverTrips) {
    for (const assertTripInvariants of TRIP_INVARIANTS) {
      assertTripInvariants(view, { isSharedTrip: tripId === world.tripIds[0] });
    }
  }
  if (!isRestored) return assertHistory(world, serverTrips);
  // A restore loses accepted changes by definition, so the history starts again.
  world.initialStamps = [...serverTrips.values()].map(({ stamp }) => stamp);
  world.submissions = [];
  for (const { network } of world.devices) network.acceptances = [];
}
