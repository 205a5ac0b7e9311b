import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { messages } from "../../src/chat/models";
import { findMessage } from "../../src/chat/repository";
import { connectDatabase } from "../../src/database/connection";
import { runTransaction } from "../../src/database/transaction";
import { trips } from "../../src/tripCore/models";
import { findTrip } from "../../src/tripCore/repository";
import { postOrFail } from "../support/crew";
import { useSharedServer } from "../support/serverFixture";
import { createCrew } from "../support/tripScenario";

const server = useSharedServer();

test("a record and its trip's stamp are written by one transaction", async () => {
  const { member, tripPath } = await createCrew(server);

  const { id } = await postOrFail(member, `${tripPath}/messages`, { text: "Hi" });

  // xmin is the id of the transaction that wrote a row.
  const { rows } = await server.context.db.execute(sql`
    select trips.xmin = messages.xmin as is_same_transaction
    from ${messages} join ${trips} on ${trips.id} = ${messages.tripId}
    where ${messages.id} = ${id}`);
  expect(rows).toEqual([{ is_same_transaction: true }]);
});

test("a failed final statement rolls the transaction back", async () => {
  const { trip } = await createCrew(server);
  const { db } = server.context;
  const rowBefore = await findTrip(db, trip.id);

  const transaction = runTransaction(db, async tx => {
    await tx.update(trips).set({ latestStamp: 1 });
    await tx.update(trips).set({ latestStamp: Number.NaN });
  });

  await expect(transaction).rejects.toThrow();
  expect(await findTrip(db, trip.id)).toEqual(rowBefore);
});

test("dates and instants do not depend on the database's time zone and date style", async () => {
  const { member, trip, tripPath } = await createCrew(server);
  const writtenAt = "1900-02-01T00:00:00.000Z";
  const { id } = await postOrFail(member, `${tripPath}/messages`, { text: "Hi", writtenAt });
  await server.context.db.$client.query(`
    alter database ${server.database.name} set timezone = 'Asia/Kolkata';
    alter database ${server.database.name} set datestyle = 'SQL, DMY'`);

  const db = connectDatabase(server.database.url, server.context.logger);
  const rows = [await findTrip(db, trip.id), await findMessage(db, trip.id, id)];
  await db.$client.end();

  expect(rows).toMatchObject([{ startDate: trip.startDate }, { writtenAt }]);
});
