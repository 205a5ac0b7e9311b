import { expect, onTestFinished, test } from "vitest";
import { postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { connectSocket } from "../support/socketClient";
import { createCrew } from "../support/tripScenario";

const server = useSharedServer();
const ITEMS = Array.from({ length: 100 }, (_, index) => ({ name: `Item ${index}` }));

test.each([
  ["gzip", "gzip"],
  ["identity", null],
])("Accept-Encoding: %s gets Content-Encoding: %s", async (accepted, expected) => {
  const { member, tripPath } = await createCrew(server);
  await postOrFail(member, `${tripPath}/gear/batch`, { items: ITEMS });

  const { headers } = await member.sendRequest("GET", `${tripPath}/gear`, undefined, {
    "accept-encoding": accepted,
  });

  expect(headers.get("content-encoding")).toBe(expected);
});

test("Prefer: return=minimal gets the stamp without the record", async () => {
  const { member, tripPath } = await createCrew(server);

  const response = await member.post(`${tripPath}/gear`, ITEMS[0], { prefer: "return=minimal" });

  expect(response).toMatchObject({ status: 204, body: "" });
  expect(Number(response.headers.get("trip-stamp"))).toBe((await member.get(tripPath)).body.stamp);
});

/** Imports `ITEMS` while a socket, whose URL ends with `query`, is open. */
async function importWithSocket(query: string) {
  const { member, trip, tripPath } = await createCrew(server);
  const client = await connectSocket(server.url, member.token, trip.id + query);
  onTestFinished(() => client.socket.close());
  const { headers } = await member.post(`${tripPath}/gear/batch`, { items: ITEMS });
  return { client, stamp: Number(headers.get("trip-stamp")) };
}

test("a socket gets every event of an import by default", async () => {
  const { client } = await importWithSocket("");

  await client.waitForFrame("gear.changed", ({ item }) => item.name === "Item 99");

  expect(client.getFrames("gear.changed")).toHaveLength(100);
});

test("with skipBursts, a socket gets an import's stamp in place of its events", async () => {
  const { client, stamp } = await importWithSocket("&skipBursts=true");

  await client.waitForFrame("skipped");

  expect(client.frames.slice(1)).toEqual([{ type: "skipped", stamp }]);
});

test("with skipBursts, a message after an import still arrives as an event", async () => {
  const { client } = await importWithSocket("&skipBursts=true");
  await client.waitForFrame("skipped");

  await client.sendMessage("Hello");

  expect(await client.waitForFrame("message.new")).toMatchObject({ message: { text: "Hello" } });
});
