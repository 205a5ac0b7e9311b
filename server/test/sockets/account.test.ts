import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import { expect, test } from "vitest";
import { createSession } from "../../src/auth/sessions";
import { createTrip, joinTrip } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { connectSocket } from "../support/socketClient";
import type { TestUser } from "../support/testServer";

const server = useSharedServer();

/** Connects too late to be sent the announcements made so far. */
async function connectSecondDevice(user: TestUser, tripId: string | null = null) {
  server.clock.advance(REQUEST_TIMEOUT_MS);
  return connectSocket(server.url, await createSession(server.context, user.id), tripId);
}

test.each([
  ["a preference", (user: TestUser) => user.patch("/me", { emailAlerts: false })],
  ["a first password", (user: TestUser) => user.put("/me/password", { password: "granite basin" })],
  ["a new trip", (user: TestUser) => createTrip(user)],
])("%s is announced to the other devices of a user with no trip", async (_name, changeAccount) => {
  const user = await server.createUser();
  const secondDevice = await connectSecondDevice(user);

  await changeAccount(user);

  expect(await secondDevice.waitForFrame("account.changed")).toEqual({ type: "account.changed" });
});

test("a deleted trip is announced to its members", async () => {
  const [organizer, member] = [await server.createUser(), await server.createUser()];
  const trip = await createTrip(organizer);
  await joinTrip(organizer, trip.id, member);
  const device = await connectSocket(server.url, member.token, null);

  await organizer.delete(`/trips/${trip.id}`);

  expect(await device.waitForFrame("account.changed")).toEqual({ type: "account.changed" });
});

test("the author's session, trip sockets and other users get no announcement", async () => {
  const [user, stranger] = [await server.createUser(), await server.createUser()];
  const trip = await createTrip(user);
  const unaffectedClients = [
    await connectSocket(server.url, user.token, null),
    await connectSecondDevice(user, trip.id),
    await connectSecondDevice(stranger),
  ];
  const secondDevice = await connectSecondDevice(user);

  await user.patch("/me", { unitSystem: "metric" });
  await secondDevice.waitForFrame("account.changed");

  for (const client of unaffectedClients) {
    await client.sendFrame({ type: "ping" });
    expect(client.getFrames("account.changed")).toEqual([]);
  }
});

test("a change made while a device was connecting is announced after `ready`", async () => {
  const user = await server.createUser();
  const connectedDevice = await connectSecondDevice(user);
  await user.patch("/me", { unitSystem: "metric" });
  await connectedDevice.waitForFrame("account.changed");

  const token = await createSession(server.context, user.id);
  const connectingDevice = await connectSocket(server.url, token, null);

  await connectingDevice.sendFrame({ type: "ping" });
  expect(connectingDevice.getFrames("account.changed")).toHaveLength(1);
});

test("the account socket refuses a message", async () => {
  const device = await connectSecondDevice(await server.createUser());

  expect(await device.sendMessage("Hello")).toMatchObject({ type: "error", status: 400 });
});
