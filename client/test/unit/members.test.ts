import { expect, test } from "vitest";
import { sortOwnFirst } from "@/core/members";
import { buildMember } from "./support/crewRecords";

test("sortOwnFirst puts a host and their guest before the others", () => {
  const members = [
    ...["Maya", "Jonas", "Priya"].map(name => buildMember(name)),
    buildMember("Ivy", { userId: null, hostId: "Jonas" }),
  ];

  expect(sortOwnFirst(members, "Jonas").map(({ id }) => id)).toEqual([
    "Jonas",
    "Ivy",
    "Maya",
    "Priya",
  ]);
});
