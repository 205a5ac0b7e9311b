import { MINUTE_MS } from "@trailmuster/contract/durations";
import { expect, test } from "vitest";
import { listInboxEntries, planNoticeNotifications } from "@/core/inboxEntries";

const NOTICE = {
  id: "notice",
  kind: "departure",
  title: "Granite Basin was deleted",
  body: "",
  path: null,
  isSeen: false,
  createdAt: "2027-07-01T12:00:00.000Z",
  expiresAt: "2027-07-08T12:00:00.000Z",
};
const CREATED_AT_MS = Date.parse(NOTICE.createdAt);

function planNotifications({ notice = {}, seenAt = null, knownIds = [], ageMs = MINUTE_MS } = {}) {
  const inbox = { items: [], notices: [{ ...NOTICE, ...notice }], seenAt };
  const options = { knownIds, maxAgeMs: 3 * MINUTE_MS, nowMs: CREATED_AT_MS + ageMs };
  return planNoticeNotifications(inbox, options);
}

test("alerts and notices form one list, newest first", () => {
  const items = [
    { id: "newer", permitId: "FAC-1-1", tripId: null, createdAt: "2027-07-02T00:00:00.000Z" },
    { id: "older", permitId: "FAC-1-1", tripId: null, createdAt: "2027-06-30T00:00:00.000Z" },
  ];

  const entries = listInboxEntries({ items, notices: [NOTICE], seenAt: null });

  expect(entries.map(({ id }) => id)).toEqual(["newer", "notice", "older"]);
});

test("the notification of a notice without a screen opens the inbox", () => {
  expect(planNotifications()).toMatchObject([{ title: NOTICE.title, path: "/app/alerts" }]);
});

test.each([
  ["the device has shown", { knownIds: [NOTICE.id] }],
  ["was read in its trip", { notice: { isSeen: true } }],
  ["was seen in the inbox", { seenAt: NOTICE.createdAt }],
  ["is too old", { ageMs: 4 * MINUTE_MS }],
  ["is muted, on a slow clock", { notice: { expiresAt: NOTICE.createdAt }, ageMs: -MINUTE_MS }],
])("a notice that %s gets no notification", (_description, input) => {
  expect(planNotifications(input)).toEqual([]);
});
