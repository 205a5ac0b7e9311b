// Heavy but legitimate use, under the default limits.
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createTrip, postOrFail } from "../../server/test/support/crew";
import { useSharedServer } from "../../server/test/support/serverFixture";
import { createEmailAddress, signInByCode } from "../../server/test/support/signIn";
import { connectSocket } from "../../server/test/support/socketClient";

const server = useSharedServer();

test("a crew of 25 behind one address signs in, joins and chats at the same time", async () => {
  const [organizer, ...members] = await Promise.all(
    Array.from({ length: 25 }, () => signInByCode(server, createEmailAddress())),
  );
  const trip = await createTrip(organizer);
  const { items: invites } = await postOrFail(organizer, `/trips/${trip.id}/invites/batch`, {
    labels: members.map((_, index) => `Paddler ${index}`),
  });

  await Promise.all(
    members.map(async (member, index) => {
      await member.get(`/invites/${invites[index].code}`);
      await postOrFail(member, `/invites/${invites[index].code}/accept`);
    }),
  );
  const clients = await Promise.all(
    [organizer, ...members].map(({ token }) => connectSocket(server.url, token, trip.id)),
  );
  await Promise.all(clients.map(client => client.sendMessage("At the put-in")));

  await expect
    .poll(() => clients.map(client => client.getFrames("message.new").length), { timeout: 30_000 })
    .toEqual(Array(25).fill(25));
});

test("a week's outbox of 100 changes a day is replayed without a refusal", async () => {
  const user = await server.createUser();
  const trip = await createTrip(user);
  const gearPath = `/trips/${trip.id}/gear`;
  const client = await connectSocket(server.url, user.token, trip.id);
  const createKeyHeader = () => ({ "idempotency-key": randomUUID() });

  for (let changeCount = 0; changeCount < 700; changeCount += 4) {
    const id = randomUUID();
    const claim = { claimedAt: new Date().toISOString() };
    const outcomes = [
      (await user.post(gearPath, { id, name: "Dry bag" }, createKeyHeader())).status,
      (await user.post(`${gearPath}/${id}/claim`, claim, createKeyHeader())).status,
      (await user.patch(`${gearPath}/${id}`, { packed: true }, createKeyHeader())).status,
      (await client.sendMessage("Packed another")).type,
    ];
    expect(outcomes).toEqual([201, 200, 200, "ack"]);
  }
});
