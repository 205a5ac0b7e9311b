import { expect, test } from "vitest";
import { pickHighlight } from "@/screens/overview/highlight/pickHighlight";
import { listReminders } from "@/screens/overview/reminders";
import { buildWindowEntry } from "../permits/crewLottery";
import { buildItem, buildSources, buildTask, EXPENSE, PERMITS, TENTATIVE } from "./overviewRecords";

function listTitles(date: string, fields) {
  const sources = buildSources(fields);
  const nowMs = Date.parse(`${date}T12:00`);
  const stage = pickHighlight(sources, nowMs)?.stage;
  return listReminders(sources, stage, nowMs).map(reminder => reminder.title);
}

test("only the three most pressing reminders are listed", () => {
  const fields = {
    tasks: [buildTask("Buy a map"), buildTask("Print the permit", { dueDate: "2027-07-04" })],
    vehicles: [{ kind: "car", driverId: "Jonas", riderIds: [] }],
    gear: [buildItem({ assigneeId: "Maya" })],
    expenses: [EXPENSE],
  };
  expect(listTitles("2027-07-03", fields)).toEqual([
    "Print the permit",
    "Find a seat in a car",
    "1 item left to pack",
  ]);
});

test("other people's tasks and gear are left out", () => {
  const fields = {
    tasks: [buildTask("Buy a map", { assigneeId: "Jonas" })],
    gear: [buildItem({ assigneeId: "Jonas" })],
  };
  expect(listTitles("2027-07-03", fields)).toEqual([]);
});

test("a host is reminded of a guest's seat", () => {
  const vehicles = [{ kind: "boat", driverId: "Maya", riderIds: [] }];
  expect(listTitles("2027-06-01", { vehicles })).toEqual(["Find a seat in a boat"]);
});

test("packing is not mentioned before the last week", () => {
  expect(listTitles("2027-06-01", { gear: [buildItem({ assigneeId: "Maya" })] })).toEqual([]);
});

test("only the holder is reminded to accept a win", () => {
  const listForHolder = (holder: string) =>
    listTitles("2027-03-01", {
      permits: PERMITS,
      entries: [buildWindowEntry(holder, { status: "won", acceptBy: "2027-03-15" })],
    });
  expect(listForHolder("Maya")).toEqual(["Accept your permit by Mar 15"]);
  expect(listForHolder("Jonas")).toEqual([]);
});

test("an applicant is reminded of the result once the card no longer asks for it", () => {
  const fields = { permits: PERMITS, entries: [buildWindowEntry("Maya")] };
  expect(listTitles("2027-02-19", fields)).toEqual([]);
  expect(listTitles("2027-02-20", fields)).toEqual([]);
  expect(listTitles("2027-03-08", fields)).toEqual(["Record your lottery result"]);
});

test("nobody is asked for a result once the trip goes on a friend's win", () => {
  const fields = {
    trip: { chosenPermitId: PERMITS[0].permitId },
    permits: PERMITS,
    entries: [buildWindowEntry("Maya"), buildWindowEntry("Jonas", { status: "accepted" })],
  };
  expect(listTitles("2027-06-01", fields)).toEqual([]);
});

test("the date poll is a reminder only while another card is on top", () => {
  expect(listTitles("2027-02-13", { trip: TENTATIVE, permits: PERMITS })).toEqual([
    "Which dates work?",
  ]);
  expect(listTitles("2027-02-13", { trip: TENTATIVE })).toEqual([]);
});

test("the balance is a reminder until it becomes the card", () => {
  expect(listTitles("2027-07-11", { expenses: [EXPENSE] })).toEqual(["You owe $84.00"]);
  expect(listTitles("2027-07-12", { expenses: [EXPENSE] })).toEqual([]);
});

test("tasks that prepared the trip are dropped once it starts", () => {
  const tasks = [
    buildTask("Print the permit", { dueDate: "2027-07-04" }),
    buildTask("Return the raft", { dueDate: "2027-07-12" }),
  ];
  expect(listTitles("2027-07-08", { tasks })).toEqual(["Return the raft"]);
});
