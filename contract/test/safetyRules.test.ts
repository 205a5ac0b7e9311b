import { expect, test } from "vitest";
import {
  applyCheckOut,
  applySafetyFields,
  areTimesOutdated,
  buildBlankSafety,
} from "../src/safetyRules";

const getInstant = (hour: number) => `2027-07-11T${hour}:00:00.000Z`;

const CONTEXT = { trip: { endDate: "2027-07-11" }, memberId: "ben", now: getInstant(18) };
const FIELDS = { dueOutAt: getInstant(20), editedAt: getInstant(10) };
const SAFETY = applySafetyFields(buildBlankSafety("trip"), FIELDS, CONTEXT);
const CHECKED_OUT = applyCheckOut(SAFETY, { checkedOutAt: getInstant(15) }, CONTEXT);

function postponeDueOut(safety, editedHour: number) {
  return applySafetyFields(
    safety,
    { dueOutAt: getInstant(23), editedAt: getInstant(editedHour) },
    CONTEXT,
  );
}

test("a check-out has the time of the tap", () => {
  expect(CHECKED_OUT.checkedOutAt).toBe(getInstant(15));
});

test("a check-out from a clock that is ahead has the server's time", () => {
  expect(applyCheckOut(SAFETY, { checkedOutAt: getInstant(22) }, CONTEXT).checkedOutAt).toBe(
    CONTEXT.now,
  );
});

test("a second check-out changes nothing", () => {
  expect(applyCheckOut(CHECKED_OUT, {}, CONTEXT)).toBe(CHECKED_OUT);
});

test("a new due-out time ends an earlier check-out", () => {
  expect(postponeDueOut(CHECKED_OUT, 16).checkedOutAt).toBeNull();
});

test("a due-out time that was set before the check-out, and arrives after it, keeps it", () => {
  expect(postponeDueOut(CHECKED_OUT, 14).checkedOutAt).toBe(getInstant(15));
});

test("saving the same due-out time keeps the check-out", () => {
  const fields = { dueOutAt: SAFETY.dueOutAt, whoToCall: "The ranger" };
  expect(applySafetyFields(CHECKED_OUT, fields, CONTEXT).checkedOutAt).toBe(getInstant(15));
});

const WAITING_CHECK_OUT = { checkedOutAt: getInstant(15), expectedDueOutAt: SAFETY.dueOutAt };

test("a waiting check-out is refused if the due-out time changed after the tap", () => {
  expect(() => applyCheckOut(postponeDueOut(SAFETY, 16), WAITING_CHECK_OUT, CONTEXT)).toThrow(
    /changed when/,
  );
});

test("a waiting check-out counts if the due-out time changed before the tap", () => {
  expect(applyCheckOut(postponeDueOut(SAFETY, 14), WAITING_CHECK_OUT, CONTEXT).checkedOutBy).toBe(
    "ben",
  );
});

test("the times are outdated once the trip's last day moves", () => {
  expect(areTimesOutdated(CONTEXT.trip, SAFETY)).toBe(false);
  expect(areTimesOutdated({ endDate: "2027-07-18" }, SAFETY)).toBe(true);
});

test("times that were set offline for the old dates are outdated on arrival", () => {
  const trip = { endDate: "2027-07-18" };
  const fields = { ...FIELDS, tripEndDate: "2027-07-11" };
  expect(areTimesOutdated(trip, applySafetyFields(SAFETY, fields, { ...CONTEXT, trip }))).toBe(
    true,
  );
});

test("saving the times again confirms them for the new dates", () => {
  const trip = { endDate: "2027-07-10" };
  expect(areTimesOutdated(trip, applySafetyFields(SAFETY, FIELDS, { ...CONTEXT, trip }))).toBe(
    false,
  );
});
