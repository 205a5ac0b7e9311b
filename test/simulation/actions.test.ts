import { expect, test } from "vitest";
import { changeSchema } from "@/sync/changes";
import { CHANGE_ACTIONS } from "./support/userActions";

test("the simulation has an action for every type of change", () => {
  expect(new Set(CHANGE_ACTIONS.map(({ type }) => type))).toEqual(
    new Set(changeSchema.options.map(({ shape }) => shape.type.value)),
  );
});
