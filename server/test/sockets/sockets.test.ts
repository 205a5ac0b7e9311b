import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { describe, expect, test } from "vitest";
import { createSession } from "../../src/auth/sessions";
import { sendMessage } from "../../src/chat/service";
import { EVENTS_PER_PAGE } from "../../src/feed/repository";
import { MAX_ROOMS_PER_READ } from "../../src/sockets/room";
import { createTrip, joinTrip, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { connectSocket, openSocket } from "../support/socketClient";
import { createCrew, fetchSnapshot, LINKED_PERMIT_ID } from "../support/tripScenario";

const server = useSharedServer();

describe("handshake", () => {
  test("`ready` carries the trip's stamp", async () => {
    const { member, trip } = await createCrew(server);

    const client = await connectSocket(server.url, member.token, trip.id);

    const { stamp } = await fetchSnapshot(member, trip.id);
    expect(client.frames).toEqual([{ type: "ready", stamp }]);
  });

  test("a browser's token travels as a subprotocol and is not echoed", async () => {
    const { member, trip } = await createCrew(server);

    const client = openSocket(server.url, undefined, trip.id, {
      protocols: ["bearer", member.token],
    });

    await client.waitForFrame("ready");
    expect(client.socket.protocol).toBe("bearer");
  });

  test("a token in the URL is ignored", async () => {
    const { member, trip } = await createCrew(server);

    const client = openSocket(server.url, undefined, `${trip.id}&token=${member.token}`);

    expect((await client.closed).code).toBe(4401);
  });

  test.each(["", "not-an-id", "%00", "8b1f0c52-7a54-4c0e-9d53-1f6f3f1f2a10"])(
    "the trip id %j closes with 4404",
    async tripId => {
      const user = await server.createUser();

      expect((await openSocket(server.url, user.token, tripId).closed).code).toBe(4404);
    },
  );

  test("a new member can connect while the room is busy", async () => {
    const { organizer, trip } = await createCrew(server);
    const sender = await connectSocket(server.url, organizer.token, trip.id);
    for (let index = 0; index < 100; index++) {
      sender.socket.send(JSON.stringify({ type: "message.send", id: randomUUID(), text: "Busy" }));
    }

    for (let index = 0; index < 5; index++) {
      const user = await server.createUser();
      await joinTrip(organizer, trip.id, user);
      const client = await connectSocket(server.url, user.token, trip.id);
      expect(client.frames[0].type).toBe("ready");
    }
  });
});

describe("client frames", () => {
  test("a message is acknowledged with the stamp of its event", async () => {
    const { organizer, member, trip } = await createCrew(server);
    const sender = await connectSocket(server.url, organizer.token, trip.id);
    const receiver = await connectSocket(server.url, member.token, trip.id);

    const ack = await sender.sendMessage("Trailhead at six");

    const { message, stamp } = await receiver.waitForFrame("message.new");
    expect(message).toMatchObject({ text: "Trailhead at six", senderId: organizer.id });
    expect(ack).toEqual({ type: "ack", id: message.id, stamp });
  });

  test("a message resent after a lost ack is stored once", async () => {
    const { member, trip, tripPath } = await createCrew(server);
    const client = await connectSocket(server.url, member.token, trip.id);
    const id = randomUUID();

    const acks = [await client.sendMessage("Hi", id), await client.sendMessage("Hi", id)];

    expect(acks[1]).toEqual(acks[0]);
    expect((await member.get(`${tripPath}/messages`)).body.items).toHaveLength(1);
  });

  test("100 frames sent before `ready` are all handled, in order, after it", async () => {
    const { member, trip } = await createCrew(server);
    const ids = Array.from({ length: 100 }, () => randomUUID());
    const client = openSocket(server.url, member.token, trip.id);
    await once(client.socket, "open");

    for (const id of ids) {
      client.socket.send(JSON.stringify({ type: "message.send", id, text: "x".repeat(1000) }));
    }

    await client.waitForFrame("ack", ack => ack.id === ids.at(-1));
    await client.waitForFrame("message.new", event => event.message.id === ids.at(-1));
    expect(client.frames[0].type).toBe("ready");
    expect(client.getFrames("ack").map(ack => ack.id)).toEqual(ids);
    expect(client.getFrames("message.new").map(event => event.message.id)).toEqual(ids);
  });
});

describe("events", () => {
  test("equal those of `changes`, for every kind of record and across pages", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server);
    const client = await connectSocket(server.url, member.token, trip.id);
    const items = Array.from({ length: EVENTS_PER_PAGE + 1 }, (_, index) => ({
      name: `Item ${index}`,
    }));

    await organizer.patch(tripPath, { notes: "🏕".repeat(2000) });
    await organizer.patch("/me", { displayName: "Maya R." });
    await organizer.post(`${tripPath}/invites`, {});
    await organizer.put(`${tripPath}/permits/${LINKED_PERMIT_ID}`);
    await organizer.put(`${tripPath}/permits/${LINKED_PERMIT_ID}/entry`, { status: "applied" });
    await organizer.post(`${tripPath}/messages`, { text: "Importing the list" });
    const { headers } = await organizer.post(`${tripPath}/gear/batch`, { items });

    await client.waitForFrame(
      "gear.changed",
      ({ stamp }) => stamp === Number(headers.get("trip-stamp")),
    );
    const [ready, ...events] = client.frames;
    const firstPage = (await member.get(`${tripPath}/changes?since=${ready.stamp}`)).body;
    const secondPage = (await member.get(`${tripPath}/changes?since=${firstPage.stamp}`)).body;
    expect(events).toEqual([...firstPage.events, ...secondPage.events]);
    expect(new Set(events.map(event => event.type)).size).toBe(7);
  });

  test("stay within their trip", async () => {
    const { organizer, trip, tripPath } = await createCrew(server);
    const otherTrip = await createTrip(organizer);
    const client = await connectSocket(server.url, organizer.token, trip.id);

    await postOrFail(organizer, `/trips/${otherTrip.id}/messages`, { text: "Other trip" });
    await postOrFail(organizer, `${tripPath}/messages`, { text: "This trip" });

    expect((await client.waitForFrame("message.new")).message.text).toBe("This trip");
  });

  test("follow each trip's own stamp when one write changes more trips than a read holds", async () => {
    const user = await server.createUser();
    const clients = [];
    while (clients.length <= MAX_ROOMS_PER_READ) {
      clients.push(await connectSocket(server.url, user.token, (await createTrip(user)).id));
    }

    await user.patch("/me", { displayName: "Maya R." });

    for (const client of clients) {
      await client.waitForFrame("member.changed");
      const [ready, ...events] = client.frames;
      expect(events).toMatchObject([{ previous: ready.stamp, member: { displayName: "Maya R." } }]);
    }
  });

  test("arrive through the periodic check when their NOTIFY was never sent", async () => {
    const { member, trip } = await createCrew(server);
    await server.context.announcer.flush();
    const client = await connectSocket(server.url, member.token, trip.id);
    const announcer = { ...server.context.announcer, announce() {} };
    const caller = { userId: member.id, tokenHash: "" };

    await sendMessage({ ...server.context, announcer }, caller, trip.id, { text: "Unannounced" });

    expect((await client.waitForFrame("message.new")).message.text).toBe("Unannounced");
  });
});

describe("closing", () => {
  test("deleting the trip closes with 4404 and the reason", async () => {
    const { organizer, member, trip, tripPath } = await createCrew(server);
    const client = await connectSocket(server.url, member.token, trip.id);

    await organizer.delete(tripPath);

    expect(await client.closed).toEqual({ code: 4404, reason: "trip_deleted" });
  });

  test("signing out closes that session's sockets only", async () => {
    const { member, trip } = await createCrew(server);
    const otherToken = await createSession(server.context, member.id);
    const client = await connectSocket(server.url, member.token, trip.id);
    const otherClient = await connectSocket(server.url, otherToken, trip.id);

    await member.post("/auth/sign-out");

    expect((await client.closed).code).toBe(4401);
    expect(await otherClient.sendFrame({ type: "ping" })).toEqual({ type: "pong" });
  });
});
