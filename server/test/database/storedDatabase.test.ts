// Every release must open this dump. Never regenerate it: add a new version beside it.

import { DAY_MS } from "@trailmuster/contract/durations";
import { afterAll, beforeAll, expect, test } from "vitest";
import { sendDueNews } from "../../src/news/delivery";
import recorded from "../fixtures/database.v1.json";
import { createApiClient } from "../support/apiClient";
import { startDumpedServer } from "../support/dumpedServer";
import type { TestServer } from "../support/testServer";

const profile = recorded.responses["/me"];

let server: TestServer;
let api: ReturnType<typeof createApiClient>;

beforeAll(async () => {
  server = await startDumpedServer("database.v1.sql", recorded.dumpedAt);
  api = createApiClient(server.url, recorded.token);
});

afterAll(() => server.close());

/** The one intended change to a stored record: a member's id becomes their user id. */
function migrateMemberIds(body: object) {
  return JSON.parse(JSON.stringify(body), (key, value) =>
    key === "member" ? { ...value, id: value.userId } : value,
  );
}

test.each(Object.entries(recorded.responses))(
  "GET %s returns the records that were dumped",
  async (path, expectedBody) => {
    expect((await api.get(path)).body).toMatchObject(migrateMemberIds(expectedBody));
  },
);

test("the stored password still signs in", async () => {
  const credentials = { email: profile.email, password: recorded.password };

  const response = await server.signedOut.post("/auth/verify", credentials);

  expect(response.body.profile.id).toBe(profile.id);
});

test("the stored avatar is still served", async () => {
  const response = await server.signedOut.get(profile.avatarUrl);

  expect(response.headers.get("content-type")).toBe("image/jpeg");
});

test("a stored idempotency key still deduplicates its request", async () => {
  const gearPath = `/trips/${recorded.tripId}/gear`;

  const response = await api.post(
    gearPath,
    { name: "Stove" },
    { "idempotency-key": "fixture-key" },
  );

  expect(response.body).toMatchObject({ name: "Stove", category: "Kitchen", weightGrams: 73.5 });
});

test("the first catch-up after the upgrade holds no stored message", async () => {
  await api.post(`/trips/${recorded.tripId}/messages`, { text: "Written after the upgrade" });
  const clock = { now: () => Date.parse(recorded.dumpedAt) + DAY_MS };

  await sendDueNews({ ...server.context, clock });

  const quotedLines = server.mailbox.mails.flatMap(mail => mail.text.match(/^> .*/gm));
  expect(new Set(quotedLines)).toEqual(new Set(["> Written after the upgrade"]));
});

test("a member has read up to their own last stored message", async () => {
  const messages = (await api.get(`/trips/${recorded.tripId}/messages`)).body.items;
  const { sentAt } = messages.find(({ text }) => text === "Trailhead at six?");

  const { items } = (await api.get("/trips")).body;

  expect(items.find(({ id }) => id === recorded.tripId).readMark.stamp).toBe(Date.parse(sentAt));
});
