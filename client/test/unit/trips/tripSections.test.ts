import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildTripSections } from "@/screens/trips/list/tripSections";

const TODAY = "2027-07-10";
const SEED = { seed: 20270710 };

function buildItem(id: string, startDate: string, endDate = startDate) {
  return { trip: { id, startDate, endDate } };
}

function getIdsBySection(items) {
  return Object.fromEntries(
    buildTripSections(items, TODAY).map(({ key, data }) => [key, data.map(item => item.trip.id)]),
  );
}

function getTrips(items, ...sectionKeys: string[]) {
  return buildTripSections(items, TODAY)
    .filter(section => sectionKeys.includes(section.key))
    .flatMap(section => section.data.map(item => item.trip));
}

describe("examples", () => {
  test("features the soonest trip, then lists later and past trips", () => {
    const items = [
      buildItem("march", "2027-03-01"),
      buildItem("october", "2027-10-01"),
      buildItem("may", "2027-05-01"),
      buildItem("august", "2027-08-01"),
      buildItem("september", "2027-09-01"),
    ];
    expect(getIdsBySection(items)).toEqual({
      next: ["august"],
      later: ["september", "october"],
      past: ["may", "march"],
    });
  });

  test("trips that have started are under their own heading", () => {
    const items = [
      buildItem("august", "2027-08-01"),
      buildItem("dayHike", TODAY),
      buildItem("river", "2027-07-08", "2027-07-12"),
    ];
    expect(buildTripSections(items, TODAY)).toEqual([
      { key: "next", title: "Underway", data: [items[2]] },
      { key: "underway", data: [items[1]] },
      { key: "later", title: "Upcoming", data: [items[0]] },
    ]);
  });

  test("a trip is featured through its last day", () => {
    expect(getIdsBySection([buildItem("trip", "2027-07-01", TODAY)])).toEqual({ next: ["trip"] });
  });

  test("a trip that ended yesterday is past", () => {
    expect(getIdsBySection([buildItem("trip", "2027-07-09")])).toEqual({ past: ["trip"] });
  });
});

describe("properties", () => {
  const dateArbitrary = fc
    .integer({ min: 1, max: 20 })
    .map(day => `2027-07-${String(day).padStart(2, "0")}`);
  const itemsArbitrary = fc
    .array(fc.tuple(dateArbitrary, dateArbitrary))
    .map(ranges => ranges.map((range, index) => buildItem(`trip-${index}`, ...range.sort())));

  test("every trip appears exactly once", () => {
    fc.assert(
      fc.property(itemsArbitrary, items => {
        const listedIds = Object.values(getIdsBySection(items)).flat();
        expect(listedIds.sort()).toEqual(items.map(item => item.trip.id).sort());
      }),
      SEED,
    );
  });

  test("trips that have not ended ascend by start date", () => {
    fc.assert(
      fc.property(itemsArbitrary, items => {
        const startDates = getTrips(items, "next", "underway", "later").map(trip => trip.startDate);
        expect(startDates).toEqual([...startDates].sort());
      }),
      SEED,
    );
  });

  test("past trips descend by start date", () => {
    fc.assert(
      fc.property(itemsArbitrary, items => {
        const startDates = getTrips(items, "past").map(trip => trip.startDate);
        expect(startDates).toEqual([...startDates].sort().reverse());
      }),
      SEED,
    );
  });

  test("the result does not depend on the input order", () => {
    fc.assert(
      fc.property(itemsArbitrary, items => {
        expect(getIdsBySection([...items].reverse())).toEqual(getIdsBySection(items));
      }),
      SEED,
    );
  });
});

test("a trip underway comes before a tentative one whose range began earlier", () => {
  const items = [
    {
      trip: {
        id: "tentative",
        startDate: "2027-06-15",
        endDate: "2027-08-15",
        datesTentative: true,
      },
    },
    {
      trip: {
        id: "underway",
        startDate: "2027-07-06",
        endDate: "2027-07-11",
        datesTentative: false,
      },
    },
  ];
  expect(buildTripSections(items, "2027-07-08")[0].data[0].trip.id).toBe("underway");
});
