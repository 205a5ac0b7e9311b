import { SAFETY_FIELDS } from "@trailmuster/server/test/safety/safetyFields";
import { expect } from "vitest";
import { getCheckOutState } from "@/sync/optimistic/checkOut";
import { test } from "./support/fixtures";
import { advanceTime, waitForIdle } from "./support/simulatedDevice";

function submitCheckOut({ device, tripId }) {
  const checkOut = { checkedOutAt: "2026-07-11T20:00:00.000Z", expectedDueOutAt: null };
  return device.engine.submit({ type: "safety.checkOut", tripId, checkOut });
}

function getStatus({ device, tripId }) {
  const submissions = device.read(device.engine.selectors.getCheckOutSubmissions(tripId));
  return getCheckOutState(device.getView(tripId).safety[0], submissions).status;
}

test("a check-out is unsent until the server has it, even on a device that seems online", async ({
  crew,
}) => {
  crew.device.network.writeFaults = ["captivePortal"];
  await submitCheckOut(crew);
  await waitForIdle(crew.device);
  expect(getStatus(crew)).toBe("unsent");

  await advanceTime(2000, crew.device);

  expect(getStatus(crew)).toBe("sent");
});

test("a waiting check-out is refused after a friend sets a new due-out time", async ({ crew }) => {
  const { jonas, device, tripUrl } = crew;
  device.setConnected(false);
  await submitCheckOut(crew);
  await jonas.put(`${tripUrl}/safety`, SAFETY_FIELDS);

  device.setConnected(true);
  await waitForIdle(device);

  expect(getStatus(crew)).toBe("refused");
});

test("a withdrawal is unsent while offline", async ({ crew }) => {
  const { device, tripId } = crew;
  await submitCheckOut(crew);
  await waitForIdle(device);
  device.setConnected(false);

  await device.engine.submit({ type: "safety.withdrawCheckOut", tripId });

  expect(getStatus(crew)).toBe("withdrawalUnsent");
});
