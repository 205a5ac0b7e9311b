import type { Message } from "@trailmuster/contract/messages";
import { describe, expect, test } from "vitest";
import {
  formatDaySeparator,
  formatWrittenTime,
  getMessageLayout,
} from "@/screens/chat/messageLayout";
import { excludeBlockedSenders, findSender } from "@/screens/chat/senders";
import { buildMember } from "./support/crewRecords";

// Times without an offset are local, so these tests hold in every time zone.
const NOW_MS = Date.parse("2027-08-05T09:00");

function buildMessage(sentAt: string, fields: Partial<Message> = {}): Message {
  return {
    id: sentAt,
    tripId: "trip",
    senderId: "Maya",
    text: "Hello",
    sentAt,
    writtenAt: null,
    state: "sent",
    ...fields,
  };
}

describe("getMessageLayout", () => {
  const first = buildMessage("2027-08-04T10:00");

  test("the first message starts a day and a group", () => {
    expect(getMessageLayout(undefined, first)).toEqual({ startsDay: true, startsGroup: true });
  });

  test("one sender's messages up to five minutes apart form a group", () => {
    const layout = getMessageLayout(first, buildMessage("2027-08-04T10:05"));
    expect(layout).toEqual({ startsDay: false, startsGroup: false });
  });

  test("a longer gap starts a group", () => {
    expect(getMessageLayout(first, buildMessage("2027-08-04T10:06")).startsGroup).toBe(true);
  });

  test("another sender starts a group", () => {
    const reply = buildMessage("2027-08-04T10:01", { senderId: "Jonas" });
    expect(getMessageLayout(first, reply).startsGroup).toBe(true);
  });

  test("local midnight starts a day and a group", () => {
    const layout = getMessageLayout(
      buildMessage("2027-08-04T23:59"),
      buildMessage("2027-08-05T00:00"),
    );
    expect(layout).toEqual({ startsDay: true, startsGroup: true });
  });

  test("a queued message from an earlier day does not start a day", () => {
    const queued = buildMessage("2027-08-01T08:00", { state: "queued" });
    expect(getMessageLayout(first, queued).startsDay).toBe(false);
  });
});

test.each([
  ["2027-08-05T00:00", "Today"],
  ["2027-08-04T23:59", "Yesterday"],
  ["2027-08-03T23:59", "Tue, Aug 3"],
  ["2026-12-31T12:00", "Thu, Dec 31, 2026"],
])("the day separator for %s is %s", (sentAt, expected) => {
  expect(formatDaySeparator(sentAt, NOW_MS)).toBe(expected);
});

describe("formatWrittenTime", () => {
  test.each([
    ["days earlier", "2027-08-01T19:12", "Written Aug 1, 7:12 PM"],
    ["15 minutes earlier", "2027-08-05T07:45", "Written 7:45 AM"],
    ["14 minutes earlier", "2027-08-05T07:46", null],
    ["by a clock that is ahead", "2027-08-06T08:00", null],
    ["at an unknown time", null, null],
  ])("a message written %s", (_description, writtenAt, expected) => {
    expect(formatWrittenTime(buildMessage("2027-08-05T08:00", { writtenAt }), NOW_MS)).toBe(
      expected,
    );
  });
});

describe("senders", () => {
  const message = buildMessage("2027-08-04T10:00");

  test("a sender who left keeps their name", () => {
    expect(findSender([buildMember("Maya", { status: "left" })], message).displayName).toBe("Maya");
  });

  test("a sender without a membership is a former member", () => {
    expect(findSender([], message).displayName).toBe("Former member");
  });

  test("only a blocked sender's messages are excluded", () => {
    const blockedMessage = buildMessage("2027-08-04T10:01", { senderId: "Theo" });
    const blockedUsers = [{ id: "account", displayName: "Theo" }];
    const members = [buildMember("Theo", { userId: "account" })];
    expect(excludeBlockedSenders([message, blockedMessage], members, blockedUsers)).toEqual([
      message,
    ]);
  });
});
