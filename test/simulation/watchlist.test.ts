import { expect } from "vitest";
import { test } from "./support/fixtures";

const PERMIT_ID = "FAC-445860-445860";

test("a permit watched on another device is saved with its rules", async ({
  cluster,
  openDevice,
}) => {
  const maya = await cluster.createUser("Maya");
  await maya.post("/watch", { permitId: PERMIT_ID });

  const device = await openDevice(maya);

  const permit = device.read(device.engine.selectors.permits).get(PERMIT_ID);
  expect(permit.lotteryRules).toContain("Each person may apply once");
});
