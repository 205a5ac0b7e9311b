import fc from "fast-check";
import { expect, test } from "vitest";
import { buildChatRows } from "@/screens/chat/chatRows";

const MESSAGES = {
  message: {},
  own: { senderId: "maya" },
  deleted: { state: "deleted" },
  queued: { senderId: "maya", state: "queued", sentAt: new Date(0).toISOString() },
};
const ACTIONS = {
  line: { type: "member.joined" },
  other: { type: "text.replaced" },
  unknown: null,
};

/** The record at `index` has the stamp `index + 1`. */
function buildRows(
  names: string[],
  { afterStamp = names.length, untilStamp = 1000, ...fields } = {},
) {
  const records = names.map((name, index) => ({
    name,
    id: `r${index}`,
    at: new Date(index + 1).toISOString(),
  }));
  return buildChatRows({
    messages: records
      .filter(({ name }) => name in MESSAGES)
      .map(({ name, id, at }) => ({
        id,
        sentAt: at,
        senderId: "jonas",
        state: "sent",
        ...MESSAGES[name],
      })),
    activity: records
      .filter(({ name }) => name in ACTIONS)
      .map(({ name, id, at }) => ({ id, createdAt: at, actorId: "jonas", action: ACTIONS[name] })),
    hasOlderMessages: false,
    ownMemberId: "maya",
    unreadRange: { afterStamp, untilStamp },
    expandedKeys: [],
    ...fields,
  });
}

function describeRows(names: string[], options?: object) {
  return buildRows(names, options).map(row => (row.count ? `${row.count} ${row.type}` : row.type));
}

test("only quiet lines appear between the messages", () => {
  expect(describeRows(["message", "line", "other", "unknown", "message"])).toEqual([
    "message",
    "quietLine",
    "message",
  ]);
});

test("a queued message follows every quiet line", () => {
  expect(describeRows(["queued", "line"])).toEqual(["quietLine", "message"]);
});

test("a run of quiet lines folds all but its newest two", () => {
  expect(describeRows(Array(5).fill("line"))).toEqual(["3 foldedLines", "quietLine", "quietLine"]);
});

test("an expanded run shows every line", () => {
  const names = Array(5).fill("line");
  const expandedKeys = [buildRows(names)[0].key];

  expect(describeRows(names, { expandedKeys })).toEqual(Array(5).fill("quietLine"));
});

test("deleted messages fold from two in a row", () => {
  expect(describeRows(["deleted", "message", "deleted", "deleted"])).toEqual([
    "message",
    "message",
    "2 deletedMessages",
  ]);
});

test("the unread line precedes unseen quiet lines, and counts other people's messages", () => {
  expect(describeRows(["message", "line", "message", "own"], { afterStamp: 1 })).toEqual([
    "message",
    "1 unread",
    "quietLine",
    "message",
    "message",
  ]);
});

test("a message that arrives while the chat is in view gets no unread line", () => {
  expect(describeRows(["own", "message"], { afterStamp: 0, untilStamp: 1 })).toEqual([
    "message",
    "message",
  ]);
});

test("the unread count is partial if the oldest loaded message is unread", () => {
  const rows = buildRows(["message", "message"], { afterStamp: 0, hasOlderMessages: true });

  expect(rows[1]).toMatchObject({ type: "unread", count: 2, isPartial: true });
});

test("every message and quiet line is listed once or counted in a fold", () => {
  const names = fc.array(fc.constantFrom("message", "own", "deleted", "line", "line"), {
    maxLength: 40,
    size: "max",
  });
  fc.assert(
    fc.property(names, fc.nat(40), (generatedNames, afterStamp) => {
      const rows = buildRows(generatedNames, { afterStamp }).filter(row => row.type !== "unread");
      expect(rows.reduce((sum, row) => sum + (row.count ?? 1), 0)).toBe(generatedNames.length);
      expect(new Set(rows.map(row => row.key)).size).toBe(rows.length);
    }),
    { seed: 1 },
  );
});
