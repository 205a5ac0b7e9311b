import fc from "fast-check";
import { expect, test } from "vitest";
import { getLotteryStatus } from "../src/lottery";

const RUN_PARAMETERS = { seed: 1, numRuns: 500 };

function buildWindow(opensAtMs: number, closesAtMs: number, resultsAtMs: number | null) {
  return {
    permitId: "FAC-1-1",
    opensAt: new Date(opensAtMs).toISOString(),
    closesAt: new Date(closesAtMs).toISOString(),
    resultsAt: resultsAtMs === null ? null : new Date(resultsAtMs).toISOString(),
    fetchedAt: new Date(0).toISOString(),
  };
}

// The range is small so that `nowMs` often equals a boundary.
const timeMs = fc.integer({ min: 0, max: 30 });
const windowList = fc.array(
  fc
    .tuple(timeMs, fc.integer({ min: 1, max: 8 }), fc.option(fc.nat(8)))
    .map(([opensAtMs, durationMs, delayMs]) =>
      buildWindow(
        opensAtMs,
        opensAtMs + durationMs,
        delayMs === null ? null : opensAtMs + durationMs + delayMs,
      ),
    ),
  { maxLength: 4 },
);

test.each([
  [999, "upcoming"],
  [1000, "open"],
  [1999, "open"],
  [2000, "closed"],
  [2999, "closed"],
  [3000, "none"],
])("at %i, a window of 1000 to 2000 with results at 3000 is %s", (nowMs, expectedKind) => {
  expect(getLotteryStatus([buildWindow(1000, 2000, 3000)], nowMs).kind).toBe(expectedKind);
});

test("the status is open exactly when some window has opensAt <= now < closesAt", () => {
  fc.assert(
    fc.property(windowList, timeMs, (windows, nowMs) => {
      const isOpen = windows.some(
        ({ opensAt, closesAt }) => Date.parse(opensAt) <= nowMs && nowMs < Date.parse(closesAt),
      );
      expect(getLotteryStatus(windows, nowMs).kind === "open").toBe(isOpen);
    }),
    RUN_PARAMETERS,
  );
});

test("with no open window, the status names the next one to open", () => {
  fc.assert(
    fc.property(windowList, timeMs, (windows, nowMs) => {
      const status = getLotteryStatus(windows, nowMs);
      const [nextOpensAt] = windows
        .map(window => window.opensAt)
        .filter(opensAt => Date.parse(opensAt) > nowMs)
        .sort();
      fc.pre(status.kind !== "open" && nextOpensAt !== undefined);
      expect(status).toMatchObject({ kind: "upcoming", window: { opensAt: nextOpensAt } });
    }),
    RUN_PARAMETERS,
  );
});

test("the status does not depend on the order of the windows", () => {
  fc.assert(
    fc.property(windowList, timeMs, (windows, nowMs) => {
      expect(getLotteryStatus([...windows].reverse(), nowMs).kind).toBe(
        getLotteryStatus(windows, nowMs).kind,
      );
    }),
    RUN_PARAMETERS,
  );
});

test("an unread feed is distinct from a feed with no window", () => {
  expect(getLotteryStatus(null, 0).kind).toBe("unknown");
  expect(getLotteryStatus([], 0).kind).toBe("none");
});
