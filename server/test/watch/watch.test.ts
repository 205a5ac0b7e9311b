import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { beforeEach, expect, test } from "vitest";
import { permits } from "../../src/permits/models";
import { findPermitRow } from "../../src/permits/repository";
import { watchItems } from "../../src/watch/models";
import { createWhitneyWatcher, WHITNEY_ID } from "../support/alerts";
import { useSharedServer } from "../support/serverFixture";
import type { TestUser } from "../support/testServer";

const WHITNEY_PATH = `/watch/${WHITNEY_ID}`;

const server = useSharedServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

async function listWatchedIds(watcher: TestUser) {
  const { body } = await watcher.get("/watch");
  return body.items.map(item => item.permitId);
}

test("a new watch has notifications on and includes its permit", async () => {
  const response = await user.post("/watch", { permitId: WHITNEY_ID });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    userId: user.id,
    permitId: WHITNEY_ID,
    notify: true,
    lastNotifiedWindow: null,
    permit: { id: WHITNEY_ID, name: "Mt. Whitney" },
  });
});

test("simultaneous watches under every form of an id create one item", async () => {
  const ids = ["445860", "fac-445860-445860", "FAC-445860-89", "recreation.gov/permits/445860"];

  const responses = await Promise.all(ids.map(permitId => user.post("/watch", { permitId })));

  expect(responses.map(response => response.status)).toEqual([201, 201, 201, 201]);
  expect(await listWatchedIds(user)).toEqual([WHITNEY_ID]);
});

test("the list puts an open window first, then a future one, then none", async () => {
  for (const permitId of ["233261", "445860", "250014"]) await user.post("/watch", { permitId });

  expect(await listWatchedIds(user)).toEqual([
    "FAC-250014-250014",
    WHITNEY_ID,
    "FAC-233261-233261",
  ]);
});

test("watching a muted permit again leaves it muted", async () => {
  await user.post("/watch", { permitId: WHITNEY_ID });
  await user.patch(WHITNEY_PATH, { notify: false });

  const response = await user.post("/watch", { permitId: WHITNEY_ID });

  expect(response.body.notify).toBe(false);
});

test("unwatching accepts any form of the id", async () => {
  await user.post("/watch", { permitId: WHITNEY_ID });

  await user.delete("/watch/fac-445860-89");

  expect(await listWatchedIds(user)).toEqual([]);
});

test("unwatching a permit that is not watched succeeds", async () => {
  expect((await user.delete(WHITNEY_PATH)).status).toBe(204);
});

test("muting a permit that is not watched gets 404", async () => {
  expect((await user.patch(WHITNEY_PATH, { notify: false })).status).toBe(404);
});

test("another user's requests do not change a watch", async () => {
  const watcher = await createWhitneyWatcher(server);

  await user.patch(WHITNEY_PATH, { notify: false });
  await user.delete(WHITNEY_PATH);

  expect((await watcher.get("/watch")).body.items).toMatchObject([{ notify: true }]);
});

test("a replayed watch succeeds without restoring an item that was removed since", async () => {
  const headers = { "idempotency-key": "watch" };
  await user.post("/watch", { permitId: WHITNEY_ID }, headers);
  await user.delete(WHITNEY_PATH);

  const response = await user.post("/watch", { permitId: WHITNEY_ID }, headers);

  expect(response.status).toBe(204);
  expect(await listWatchedIds(user)).toEqual([]);
});

test("a replayed mute does not undo a later unmute", async () => {
  const headers = { "idempotency-key": "mute" };
  await user.post("/watch", { permitId: WHITNEY_ID });
  await user.patch(WHITNEY_PATH, { notify: false }, headers);
  await user.patch(WHITNEY_PATH, { notify: true });

  const response = await user.patch(WHITNEY_PATH, { notify: false }, headers);

  expect(response.body.notify).toBe(true);
});

test.each([
  [{ permitId: "not an id" }, 400],
  [{ permitId: 445860 }, 400],
  [{}, 400],
  [{ permitId: "999999" }, 404],
])("watching %j gets %i", async (body, expectedStatus) => {
  expect((await user.post("/watch", body)).status).toBe(expectedStatus);
});

test("simultaneous watches cannot exceed the limit", async () => {
  await createWhitneyWatcher(server);
  const { db } = server.context;
  const whitney = await findPermitRow(db, WHITNEY_ID);
  const ids = Array.from({ length: COUNT_LIMITS.watchesPerUser + 2 }, (_, n) => `FAC-${n}-${n}`);
  await db.insert(permits).values(ids.map(id => ({ ...whitney, id })));
  const createdAt = new Date().toISOString();
  await db
    .insert(watchItems)
    .values(ids.slice(3).map(permitId => ({ userId: user.id, permitId, createdAt })));

  const responses = await Promise.all(
    ids.slice(0, 3).map(permitId => user.post("/watch", { permitId })),
  );

  expect(responses.map(response => response.status).sort()).toEqual([201, 413, 413]);
});
