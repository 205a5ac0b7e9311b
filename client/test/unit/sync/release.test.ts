import { createHash } from "node:crypto";
import { tripEventSchema } from "@trailmuster/contract/events";
import { expect, test } from "vitest";
import * as z from "zod";
import release from "../../../release.json";

// Only a new version makes devices fetch what they skipped. If this one is released, raise it in
// release.json. Then record the new digest with `vitest -u`.
test("the records change only together with the app's version", () => {
  const schema = JSON.stringify(z.toJSONSchema(tripEventSchema, { io: "input" }));
  const digest = createHash("sha256").update(schema).digest("hex").slice(0, 12);

  expect(`${release.version} ${digest}`).toMatchInlineSnapshot(`"2.0.0 03190ba2097e"`);
});
