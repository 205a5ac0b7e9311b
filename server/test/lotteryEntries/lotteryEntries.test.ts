import { DAY_MS, HOUR_MS } from "@trailmuster/contract/durations";
import { describe, expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";
import {
  createCrew,
  fetchSnapshot,
  LINKED_PERMIT_ID,
  UNLINKED_PERMIT_ID,
} from "../support/tripScenario";

const server = useSharedServer();

async function createLinkedCrew() {
  const crew = await createCrew(server);
  const linkPath = `${crew.tripPath}/permits/${LINKED_PERMIT_ID}`;
  await crew.member.put(linkPath);
  const fetchEntries = async () => (await crew.member.get(`${crew.tripPath}/entries`)).body.items;
  return { ...crew, linkPath, entryPath: `${linkPath}/entry`, fetchEntries };
}

describe("permit links", () => {
  test("every spelling of a permit's id makes one link", async () => {
    const { member, tripPath } = await createCrew(server);

    for (const id of ["250014", "fac-250014-250014", "FAC-250014-89"]) {
      expect((await member.put(`${tripPath}/permits/${id}`)).status).toBe(204);
    }

    const { permits } = (await member.get(tripPath)).body;
    expect(permits).toMatchObject([{ id: LINKED_PERMIT_ID, addedBy: member.id }]);
  });

  test("an unknown permit answers 404", async () => {
    const { member, tripPath } = await createCrew(server);

    const response = await member.put(`${tripPath}/permits/999999999`);

    expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
  });

  test("the member who linked a permit can unlink it", async () => {
    const { member, tripPath, linkPath } = await createLinkedCrew();

    await member.delete(linkPath);

    expect((await member.get(tripPath)).body.permits).toEqual([]);
  });

  test("an unlinked permit can be linked again", async () => {
    const { organizer, tripPath, linkPath } = await createLinkedCrew();
    await organizer.delete(linkPath);

    await organizer.put(linkPath);

    expect((await organizer.get(tripPath)).body.permits).toMatchObject([{ addedBy: organizer.id }]);
  });

  test("unlinking deletes the permit's entries", async () => {
    const { organizer, member, linkPath, entryPath, fetchEntries } = await createLinkedCrew();
    await organizer.put(entryPath, { status: "applied" });

    await member.delete(linkPath);

    expect(await fetchEntries()).toEqual([]);
  });
});

describe("lottery entries", () => {
  test("a member has one entry per permit, which a later write replaces", async () => {
    const { member, entryPath, fetchEntries } = await createLinkedCrew();
    const fields = { status: "won", note: "Confirmation 0417", acceptBy: "2099-04-21" };
    await member.put(entryPath, { status: "applied" });

    const { body } = await member.put(entryPath, fields);

    expect(body).toMatchObject({ ...fields, userId: member.id, permitId: LINKED_PERMIT_ID });
    expect(await fetchEntries()).toEqual([body]);
  });

  test("an entry belongs to the latest window to have opened", async () => {
    const { member, tripPath, entryPath } = await createLinkedCrew();
    const [{ windows }] = (await member.get(tripPath)).body.permits;
    const openWindow = windows.find(window => Date.parse(window.closesAt) > server.clock.now());

    const { body } = await member.put(entryPath, { status: "applied" });

    expect(body.windowOpensAt).toBe(openWindow.opensAt);
  });

  test("an entry belongs to a window that was published after the last feed fetch", async () => {
    const { member, tripPath } = await createCrew(server);
    const linkPath = `${tripPath}/permits/233261`;
    await member.put(linkPath);
    server.clock.advance(HOUR_MS);
    const opensAt = new Date(server.clock.now()).toISOString();
    server.provider.setWindows("233261", [{ opensAt, closesAt: server.clock.now() + DAY_MS }]);

    const { body } = await member.put(`${linkPath}/entry`, { status: "applied" });

    expect(body.windowOpensAt).toBe(opensAt);
  });

  test("not even the organizer writes or deletes another member's entry", async () => {
    const { organizer, member, entryPath, fetchEntries } = await createLinkedCrew();
    const { body: memberEntry } = await member.put(entryPath, { status: "applied" });

    await organizer.put(`${entryPath}?userId=${member.id}`, { status: "lost", userId: member.id });
    await organizer.delete(`${entryPath}?userId=${member.id}`);

    expect(await fetchEntries()).toEqual([memberEntry]);
  });

  test("an entry keeps its requested dates in their order", async () => {
    const { member, entryPath, fetchEntries } = await createLinkedCrew();
    const requestedDates = ["2099-07-06", "2099-06-28", "2099-07-20"];

    await member.put(entryPath, { status: "applied", requestedDates });

    expect(await fetchEntries()).toMatchObject([{ requestedDates }]);
  });

  test.each([
    { windowId: "another-permit's-run" },
    { requestedDates: ["2099-07-06", "2099-07-06"] },
    { requestedDates: Array.from({ length: 11 }, (_, index) => `2099-07-${10 + index}`) },
    { groupSize: 0 },
  ])("an entry with %j is refused", async fields => {
    const { member, entryPath } = await createLinkedCrew();

    expect((await member.put(entryPath, { status: "applied", ...fields })).status).toBe(400);
  });

  test("an entry needs a linked permit", async () => {
    const { member, tripPath } = await createLinkedCrew();

    const response = await member.put(`${tripPath}/permits/${UNLINKED_PERMIT_ID}/entry`, {
      status: "applied",
    });

    expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
  });

  test("a deleted entry's tombstone has no content", async () => {
    const { member, trip, entryPath } = await createLinkedCrew();
    await member.put(entryPath, {
      status: "won",
      note: "Confirmation 0417",
      acceptBy: "2099-04-21",
    });

    await member.delete(entryPath);

    const { events } = await fetchSnapshot(member, trip.id);
    expect(events.findLast(event => event.entry).entry).toMatchObject({
      deleted: true,
      note: "",
      acceptBy: null,
    });
  });
});
