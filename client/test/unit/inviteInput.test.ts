import { describe, expect, test } from "vitest";
import {
  inviteCodeFormSchema,
  newInviteFormSchema,
  splitNames,
} from "@/screens/invites/inviteForms";
import { buildInviteText } from "@/screens/invites/inviteText";

const inviteText = buildInviteText(
  { code: "ABCD2345", expiresAt: "2027-01-15T12:00" },
  { tripName: "Whitney", publicUrl: "https://trails.example", nowMs: Date.parse("2027-01-08") },
);

test("the shared text has the link and the code, and says that it works once", () => {
  expect(inviteText).toBe(`Join our trip "Whitney" on Trailmuster:
https://trails.example/join/ABCD2345

Or enter the code ABCD2345 in the app. It works once and expires Jan 15.`);
});

describe("the invite code field", () => {
  test.each([
    "ABCD2345",
    " abcd-2345 ",
    "ABCD\u00a02345\n",
    "abcd\u20132345",
    "https://trails.example/join/abcd2345",
    "https://trails.example/join/ABCD2345/?source=chat",
    "trailmuster://join/ABCD2345",
    inviteText,
    inviteText.replaceAll("\n", ""),
  ])("reads the code from %j", code => {
    expect(inviteCodeFormSchema.parse({ code })).toEqual({ code: "ABCD2345" });
  });

  test.each(["", "ABCD234", "ABCD23456", "../../me", "https://trails.example/join/ABC"])(
    "explains why %j is refused",
    code => {
      expect(inviteCodeFormSchema.safeParse({ code }).error?.issues[0]?.message).toBe(
        "Enter the code's 8 letters and digits, or paste the invite link.",
      );
    },
  );
});

describe("the names field", () => {
  test.each([
    [" ", []],
    ["Mary Ann", ["Mary Ann"]],
    ["Sam, Priya;Theo, ", ["Sam", "Priya", "Theo"]],
    ["Sam\r\nPriya\tTheo", ["Sam", "Priya", "Theo"]],
    ["Sam, Sam", ["Sam", "Sam"]],
  ])("splits %j", (input, expected) => {
    expect(splitNames(input)).toEqual(expected);
  });

  test("may be blank", () => {
    expect(newInviteFormSchema.safeParse({ names: "" }).success).toBe(true);
  });

  test.each([
    [`Sam, ${"x".repeat(41)}`, "Name can be at most 40 characters."],
    ["Sam,".repeat(101), "Invite at most 100 people at once."],
  ])("states the limit that was exceeded (%#)", (names, expected) => {
    expect(newInviteFormSchema.safeParse({ names }).error?.issues[0]?.message).toBe(expected);
  });
});
