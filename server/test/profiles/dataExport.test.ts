import { getTableName, sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { ACCOUNT_TABLES } from "../../src/account/accountTables";
import { alerts } from "../../src/alerts/models";
import { hashText } from "../../src/core/hash";
import { toInstant } from "../../src/database/columns";
import { SERVER_KINDS } from "../../src/feed/kinds";
import { WHITNEY_ID } from "../support/alerts";
import { createInvite, postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew } from "../support/tripScenario";

const server = useSharedServer();

// `buildDataExport` reads these by name.
const NAMED_TABLES = ["profiles", "avatars", "blocks", "trips"];
// These hold only hashes and request keys, which expire.
const CREDENTIAL_TABLES = [
  "sign_in_codes",
  "sign_in_links",
  "deleted_sessions",
  "rate_limits",
  "idempotency_keys",
];
// The download lists each file, whose bytes have a route of their own.
const BINARY_TABLES = ["file_contents"];
const IMPERSONAL_TABLES = [
  "permits",
  "lottery_windows",
  "permit_source_events",
  "deleted_trips",
  "stamp_gaps",
  "trip_channel",
  "news_checks",
  "deleted_trip_codes",
  "group_links",
  "calendar_sequences",
];

test("every table is a kind, is in ACCOUNT_TABLES, or is listed here with its reason", async () => {
  const { rows } = await server.context.db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const exportedTables = [...Object.values(SERVER_KINDS), ...Object.values(ACCOUNT_TABLES)];
  const coveredNames = [
    ...exportedTables.map(({ table }) => getTableName(table)),
    ...NAMED_TABLES,
    ...CREDENTIAL_TABLES,
    ...BINARY_TABLES,
    ...IMPERSONAL_TABLES,
  ];

  expect(rows.map(row => row.tablename).filter(name => !coveredNames.includes(name))).toEqual([]);
});

test("it holds the user's reports, and hides them from the person reported", async () => {
  const { organizer, member, tripPath } = await createCrew(server);
  const message = await postOrFail(member, `${tripPath}/messages`, { text: "Rude" });
  await postOrFail(organizer, `${tripPath}/messages/${message.id}/report`, { reason: "Spam" });

  expect((await organizer.get("/me/export")).body.reports).toMatchObject([
    { messageId: message.id, reason: "Spam" },
  ]);
  expect((await member.get("/me/export")).body.reports).toEqual([]);
});

test("it holds alerts past the 200 that the app lists", async () => {
  const user = await server.createUser();
  const rows = Array.from({ length: 201 }, (_, index) => {
    const time = toInstant(index);
    const times = { opensAt: time, expiresAt: time, createdAt: time };
    return {
      userId: user.id,
      permitId: WHITNEY_ID,
      kind: "opens",
      key: time,
      title: "",
      body: "",
      ...times,
    };
  });
  await server.context.db.insert(alerts).values(rows);

  expect((await user.get("/me/export")).body.alerts).toHaveLength(201);
});

test("it names each permit", async () => {
  const user = await server.createUser();
  const { permit } = await postOrFail(user, "/watch", { permitId: WHITNEY_ID });

  expect((await user.get("/me/export")).body.watchlist).toMatchObject([
    { permitName: permit.name },
  ]);
});

test("it lists sessions without their token hashes", async () => {
  const user = await server.createUser();
  const { body } = await user.get("/me/export");

  expect(body.sessions).toHaveLength(1);
  expect(JSON.stringify(body)).not.toContain(hashText(user.token));
});

test("a removed member gets their gear as they left it, and no later edit", async () => {
  const { organizer, member, tripPath } = await createCrew(server);
  await postOrFail(member, `${tripPath}/gear`, { name: "Stove", note: "Needs fuel" });
  const lockbox = await postOrFail(member, `${tripPath}/gear`, { name: "Lockbox" });
  await organizer.delete(`${tripPath}/members/${member.id}`);
  await organizer.patch(`${tripPath}/gear/${lockbox.id}`, {
    name: "Lockbox 4711",
    note: "North post",
  });

  const { body } = await member.get("/me/export");

  expect(body.gear.map(({ name, note }) => [name, note])).toEqual([
    ["Stove", "Needs fuel"],
    [undefined, undefined],
  ]);
});

test("a former member gets the invites and permit links that they made", async () => {
  const { organizer, member, trip, tripPath } = await createCrew(server);
  const { code } = await createInvite(member, trip.id, "Priya");
  await member.put(`${tripPath}/permits/${WHITNEY_ID}`);
  await member.delete(`${tripPath}/members/${member.id}`);
  await createInvite(organizer, trip.id, "Theo");

  const { body } = await member.get("/me/export");

  expect(body).toMatchObject({
    invites: [{ label: "Priya" }],
    linkedPermits: [{ permitId: WHITNEY_ID }],
  });
  expect(JSON.stringify(body)).not.toContain(code);
});
