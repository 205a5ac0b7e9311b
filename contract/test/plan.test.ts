import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";
import { getDayNumber } from "../src/calendarDays";
import { getLocalDate } from "../src/dates";
import { ApiError } from "../src/errors";
import { countPlanMoveDays, shiftPlanItems } from "../src/planItemRules";
import { getDayPlan, listCamps } from "../src/planItems";
import { isOverdue, listOpenTasks } from "../src/tasks";
import { applyRiderAddition, applyRiderRemoval, applyVehiclePatch } from "../src/vehicleRules";
import { countFreeSeats, listOccupantIds, listUnseatedMembers } from "../src/vehicles";

const listIds = records => records.map(({ id }) => id);

afterEach(() => vi.unstubAllEnvs());

// Santiago's clocks change at midnight, and Lord Howe's by half an hour.
describe.each([
  "America/Los_Angeles",
  "Pacific/Auckland",
  "America/Santiago",
  "Australia/Lord_Howe",
])("in %s", timeZone => {
  test.each([
    { startDate: "2027-03-13", thirdDate: "2027-03-15" },
    { startDate: "2027-04-03", thirdDate: "2027-04-05" },
    { startDate: "2027-09-04", thirdDate: "2027-09-06" },
    { startDate: "2027-11-06", thirdDate: "2027-11-08" },
    { startDate: "2028-02-28", thirdDate: "2028-03-01" },
  ])("day 3 of a plan moved to $startDate is $thirdDate", ({ startDate, thirdDate }) => {
    vi.stubEnv("TZ", timeZone);
    const dayCount = countPlanMoveDays({ startDate: "2027-07-06" }, { startDate, movePlan: true });

    expect(shiftPlanItems([{ date: "2027-07-08" }], dayCount)).toEqual([{ date: thirdDate }]);
    expect(getDayNumber({ startDate }, thirdDate)).toBe(3);
  });

  test("a task that is due February 3 is overdue from February 4", () => {
    vi.stubEnv("TZ", timeZone);
    const isOverdueAt = time =>
      isOverdue({ dueDate: "2027-02-03" }, getLocalDate(Date.parse(time)));

    expect(["2027-02-03T23:59", "2027-02-04T00:00"].map(isOverdueAt)).toEqual([false, true]);
  });
});

describe("a plan", () => {
  const items = [
    { id: "Survey Creek", date: "2027-07-09", kind: "camp", time: null },
    { id: "Big Loon", date: "2027-07-08", kind: "camp", time: null },
    { id: "Curry", date: "2027-07-08", kind: "dinner", time: null },
    { id: "Soak", date: "2027-07-08", kind: "other", time: "10:30" },
    { id: "Burritos", date: "2027-07-08", kind: "breakfast", time: null },
  ];

  test("has each day in order, ending with its camp", () => {
    const day = getDayPlan(items, "2027-07-08");

    expect(listIds(day.items)).toEqual(["Burritos", "Soak", "Curry", "Big Loon"]);
    expect(listIds([...day.meals, day.camp])).toEqual(["Burritos", "Curry", "Big Loon"]);
  });

  test("lists its camps by night", () => {
    expect(listIds(listCamps(items))).toEqual(["Big Loon", "Survey Creek"]);
  });
});

test("a person's open tasks are theirs and everyone's, soonest due first", () => {
  const tasks = [
    { id: "undated", assigneeId: "sam" },
    { id: "everyone's", everyone: true, doneBy: ["maya"], dueDate: "2027-07-01" },
    { id: "own part done", everyone: true, doneBy: ["sam"] },
    { id: "done", assigneeId: "sam", done: true },
    { id: "Maya's", assigneeId: "maya" },
    { id: "nobody's", assigneeId: null },
  ];

  expect(listIds(listOpenTasks(tasks, ["sam"]))).toEqual(["everyone's", "undated"]);
});

describe("seats", () => {
  const members = ["maya", "sam", "priya", "theo", "jonas"].map(id => ({
    id,
    displayName: id,
    status: "joined",
    rsvp: id === "jonas" ? "maybe" : "going",
  }));
  const cars = ["maya", "sam"].map(id => ({
    id,
    kind: "car",
    seats: 2,
    driverId: id,
    riderIds: [],
  }));

  test("are missing for those going who have none", () => {
    expect(listIds(listUnseatedMembers(cars, "car", members))).toEqual(["priya", "theo"]);
  });

  test("in a boat are missing for nobody on a trip with no boat", () => {
    expect(listUnseatedMembers(cars, "boat", members)).toEqual([]);
  });

  test("are never overbooked or held twice, whatever members do", () => {
    const memberId = fc.constantFrom(...listIds(members));
    const patch = fc.record(
      { seats: fc.integer({ min: 1, max: 4 }), driverId: memberId },
      { requiredKeys: [] },
    );
    const transition = fc.oneof(
      fc.tuple(fc.constantFrom(applyRiderAddition, applyRiderRemoval), memberId),
      fc.tuple(fc.constant(applyVehiclePatch), patch),
    );
    function applyStep(vehicles, [index, [applyRule, argument]]) {
      try {
        const changed = applyRule({ vehicles, members }, vehicles[index], argument);
        return vehicles.map(vehicle => changed.find(({ id }) => id === vehicle.id) ?? vehicle);
      } catch (error) {
        if (error instanceof ApiError) return vehicles;
        throw error;
      }
    }

    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(1), transition), { minLength: 20 }), steps => {
        const vehicles = steps.reduce(applyStep, cars);
        const seatedIds = vehicles.flatMap(listOccupantIds);
        expect(seatedIds).toEqual([...new Set(seatedIds)]);
        expect(Math.min(...vehicles.map(countFreeSeats))).toBeGreaterThanOrEqual(0);
      }),
      { seed: 1 },
    );
  });
});
