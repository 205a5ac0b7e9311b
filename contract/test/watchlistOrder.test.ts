import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY_MS } from "../src/durations";
import { sortWatchlist } from "../src/watch";

const NOW_MS = Date.parse("2027-03-01T00:00:00Z");
const OPTIONS = { seed: 20_270_301, numRuns: 300 };

// Whole days in a narrow range make ties and exact boundaries common.
const windowArbitrary = fc
  .tuple(fc.integer({ min: -6, max: 6 }), fc.integer({ min: 1, max: 6 }))
  .map(([opensInDays, durationDays]) => ({
    opensAt: new Date(NOW_MS + opensInDays * DAY_MS).toISOString(),
    closesAt: new Date(NOW_MS + (opensInDays + durationDays) * DAY_MS).toISOString(),
  }));

const watchlistArbitrary = fc.uniqueArray(
  fc.record({
    permit: fc.record({
      id: fc.nat(999).map(number => `FAC-${number}-${number}`),
      name: fc.constantFrom("Alpine Lakes", "bighorn Crags", "Écrins", "Half Dome", "ZION"),
      windows: fc.option(fc.array(windowArbitrary, { maxLength: 3 })),
    }),
  }),
  { selector: item => item.permit.id },
);

function listCurrentOpenings({ permit }) {
  const windows = (permit.windows ?? []).filter(window => Date.parse(window.closesAt) > NOW_MS);
  return windows.map(window => window.opensAt).sort();
}

const hasCurrentWindow = item => listCurrentOpenings(item).length > 0;

function assertForWatchlists(assertion) {
  fc.assert(
    fc.property(watchlistArbitrary, items => {
      assertion(sortWatchlist(items, NOW_MS), items);
    }),
    OPTIONS,
  );
}

test("permits with an open or future window come before the rest", () => {
  assertForWatchlists(sortedItems => {
    const flags = sortedItems.map(hasCurrentWindow);
    expect(flags).toEqual(flags.toSorted((a, b) => b - a));
  });
});

test("permits with a window are ordered by the first opening that has not closed", () => {
  assertForWatchlists(sortedItems => {
    const openings = sortedItems.filter(hasCurrentWindow).map(item => listCurrentOpenings(item)[0]);
    expect(openings).toEqual(openings.toSorted());
  });
});

test("the rest are alphabetical, whatever their case and accents", () => {
  assertForWatchlists(sortedItems => {
    const initials = sortedItems
      .filter(item => !hasCurrentWindow(item))
      .map(item => item.permit.name.normalize("NFD")[0].toLowerCase());
    expect(initials).toEqual(initials.toSorted());
  });
});

test("the order does not depend on the input's order", () => {
  assertForWatchlists((sortedItems, items) => {
    expect(sortWatchlist(items.toReversed(), NOW_MS)).toEqual(sortedItems);
  });
});

test("every item appears exactly once", () => {
  assertForWatchlists((sortedItems, items) => {
    expect(sortedItems).toHaveLength(items.length);
    expect(sortedItems).toEqual(expect.arrayContaining(items));
  });
});
