import { randomUUID } from "node:crypto";
import { MAX_BATCH_REQUESTS } from "@trailmuster/contract/batch";
import { expect, test } from "vitest";
import { useSharedServer } from "../support/serverFixture";
import { createCrew } from "../support/tripScenario";

const RATE_LIMIT_PER_MINUTE = 20;
const server = useSharedServer({
  environment: { RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT_PER_MINUTE) },
});

function buildAdditions(tripPath: string, names: string[]) {
  const url = `${tripPath}/gear`;
  return names.map(name => ({ method: "POST", url, key: randomUUID(), body: { name } }));
}

async function sendBatch(user, requests: object[]) {
  return (await user.post("/batch", { requests })).body.answers;
}

async function fetchGearNames(user, tripPath: string) {
  return (await user.get(`${tripPath}/gear`)).body.items.map(({ name }) => name);
}

test("a batch applies its requests in order", async () => {
  const { member, tripPath } = await createCrew(server);

  await sendBatch(member, buildAdditions(tripPath, ["Tarp", "Rope", "Stove"]));

  expect(await fetchGearNames(member, tripPath)).toEqual(["Tarp", "Rope", "Stove"]);
});

test("an answer has the trip's stamp and no record", async () => {
  const { member, tripPath } = await createCrew(server);

  const answers = await sendBatch(member, buildAdditions(tripPath, ["Tarp"]));

  expect(answers).toEqual([{ status: 204, stamp: (await member.get(tripPath)).body.stamp }]);
});

test("a key that was used outside a batch marks a repeat inside one", async () => {
  const { member, tripPath } = await createCrew(server);
  const requests = buildAdditions(tripPath, ["Tarp", "Rope"]);
  await member.post(requests[0].url, requests[0].body, { "idempotency-key": requests[0].key });

  await sendBatch(member, requests);

  expect(await fetchGearNames(member, tripPath)).toEqual(["Tarp", "Rope"]);
});

test("a batch ends at its first error", async () => {
  const { member, tripPath } = await createCrew(server);

  const answers = await sendBatch(member, buildAdditions(tripPath, ["Tarp", "", "Rope"]));

  expect(answers).toMatchObject([{ status: 204 }, { status: 400, code: "invalid_input" }]);
  expect(await fetchGearNames(member, tripPath)).toEqual(["Tarp"]);
});

test("a batch gives no access that its caller lacks", async () => {
  const { tripPath } = await createCrew(server);

  const answers = await sendBatch(await server.createUser(), buildAdditions(tripPath, ["Tarp"]));

  expect(answers).toMatchObject([{ status: 404, code: "not_a_member" }]);
});

test("each request counts against the rate limit", async () => {
  const { member, tripPath } = await createCrew(server);
  const names = Array.from({ length: RATE_LIMIT_PER_MINUTE }, (_, index) => `Item ${index}`);

  const answers = await sendBatch(member, buildAdditions(tripPath, names));

  expect(answers.at(-1)).toMatchObject({ status: 429, retryAfterSeconds: expect.any(Number) });
});

test.each(["/batch", "/trips/../batch"])("a batch inside a batch, at %s, is refused", async url => {
  const { member, tripPath } = await createCrew(server);
  const body = { requests: buildAdditions(tripPath, ["Tarp"]) };

  const answers = await sendBatch(member, [{ method: "POST", url, body }]);

  expect(answers).toMatchObject([{ status: 400, message: "A batch can't hold a batch." }]);
});

test.each([
  ["no request", []],
  ["a read", [{ method: "GET", url: "/me" }]],
  ["a URL that is not a path", [{ method: "PATCH", url: "//127.0.0.1/me" }]],
  ["too many requests", Array(MAX_BATCH_REQUESTS + 1).fill({ method: "PATCH", url: "/me" })],
])("a batch with %s answers 400", async (_description, requests) => {
  const user = await server.createUser();

  expect((await user.post("/batch", { requests })).status).toBe(400);
});
