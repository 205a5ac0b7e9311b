import fc from "fast-check";
import { expect, test } from "vitest";
import {
  findMentionQuery,
  findMentions,
  insertMention,
  listMentionTargets,
  splitAtMentions,
  suggestTargets,
} from "@/screens/chat/mentions";
import { buildMember } from "../support/crewRecords";

const MEMBERS = [
  buildMember("Maya"),
  buildMember("Dan"),
  buildMember("Dana Ruiz"),
  buildMember("Zoë"),
  buildMember("Ivy", { userId: null, hostId: "Maya" }),
  buildMember("Theo", { status: "left" }),
];

function listTargets(role = "member") {
  return listMentionTargets(MEMBERS, { memberId: "Maya", role, guestIds: [] });
}

test.each([
  ["@Dana Ruiz, got room?", ["Dana Ruiz"]],
  ["ask @dana or @Dan.", ["Dana Ruiz", "Dan"]],
  ["(@Zoë) and @Zoë", ["Zoë"]],
  ["@Daniel", []],
  ["mail me@dan.example or see https://example.com/@Dan", []],
  ["@Ivy @Theo @Maya", []],
])("%s mentions %j", (text, expectedIds) => {
  expect(findMentions(text, listTargets()).mentionIds).toEqual(expectedIds);
});

test.each([
  ["organizer", true],
  ["member", false],
])("@everyone from the %s sets mentionsEveryone to %s", (role, expected) => {
  expect(findMentions("@Everyone, it's on", listTargets(role)).mentionsEveryone).toBe(expected);
});

test("of two members with one name, only the chosen one is mentioned", () => {
  const members = [...MEMBERS, buildMember("second", { displayName: "Dan", joinedAt: "2999" })];
  const targets = listMentionTargets(members, { memberId: "Maya", role: "member", guestIds: [] });

  expect(findMentions("@Dan 2 has it", targets).mentionIds).toEqual(["second"]);
});

test.each([
  ["Hi @", ["Dan", "Dana Ruiz", "Zoë"]],
  ["Hi @ru", ["Dana Ruiz"]],
  ["Hi @zoe", ["Zoë"]],
  ["Hi @Dana ", []],
])("%s suggests %j", (text, expectedNames) => {
  const suggestions = suggestTargets(listTargets(), findMentionQuery(text, text.length));

  expect(suggestions.map(({ name }) => name)).toEqual(expectedNames);
});

test("a chosen name replaces the query and keeps the text after the caret", () => {
  const text = "Ask @z about it";

  const result = insertMention(text, findMentionQuery(text, 6), listTargets().at(-1));

  expect(result).toEqual({ text: "Ask @Zoë about it", caretIndex: 9 });
});

test("splitting at mentions loses no text", () => {
  const part = fc.constantFrom("@", "@Dan", "@dana ruiz", "@Zoë", " ", "\n", "a", "🌲", "(");
  fc.assert(
    fc.property(fc.array(part), parts => {
      const segments = splitAtMentions(parts.join(""), listTargets());
      expect(segments.map(({ text }) => text).join("")).toBe(parts.join(""));
    }),
    { seed: 1 },
  );
});
