import { expect } from "vitest";
import { CLAIM, fetchItems, test } from "./support/fixtures";
import { waitForIdle } from "./support/simulatedDevice";

/** Restarts with a stored rename to a name that this release refuses, and a claim after it. */
async function restartWithInvalidName({ device, tripId, itemId }) {
  device.setConnected(false);
  await device.engine.submit({ type: "gear.edit", tripId, itemId, patch: { name: "Burner" } });
  await device.engine.submit({ type: "gear.claim", tripId, itemId, claim: CLAIM });
  const [key, value] = [...device.disk.values].find(([, value]) => value.includes("Burner"));
  device.disk.values.set(key, value.replace("Burner", "\u200b"));
  device.setConnected(true, false);
  await device.restart();
  await waitForIdle(device);
}

test("a stored change that breaks a newer rule is listed as refused", async ({ crew }) => {
  await restartWithInvalidName(crew);

  expect(crew.device.read(crew.device.engine.selectors.refusedSubmissions)).toMatchObject([
    { change: { type: "gear.edit" }, state: { reason: expect.stringMatching(/name/i) } },
  ]);
});

test("a stored change that breaks a newer rule does not hold back its trip", async ({ crew }) => {
  const { maya, tripUrl } = crew;

  await restartWithInvalidName(crew);

  expect(await fetchItems(maya, `${tripUrl}/gear`)).toMatchObject([{ assigneeId: maya.id }]);
});
