import { and, eq, type SQL } from "drizzle-orm";
import type { Executor } from "../../database/connection";
import { type TripRow, trips } from "../../tripCore/models";
import { type SafetyLinkRow, safetyLinks } from "./models";

type LinkKey = Pick<SafetyLinkRow, "tripId" | "memberId">;

function matchLink({ tripId, memberId }: LinkKey): SQL | undefined {
  return and(eq(safetyLinks.tripId, tripId), eq(safetyLinks.memberId, memberId));
}

export async function findLinkToken(executor: Executor, key: LinkKey): Promise<string | undefined> {
  const [row] = await executor.select().from(safetyLinks).where(matchLink(key));
  return row?.token;
}

export async function findLinkedTrip(
  executor: Executor,
  token: string,
): Promise<TripRow | undefined> {
  const [row] = await executor
    .select({ trip: trips })
    .from(safetyLinks)
    .innerJoin(trips, eq(trips.id, safetyLinks.tripId))
    .where(eq(safetyLinks.token, token));
  return row?.trip;
}

/** Keeps the member's link if they have one. */
export async function insertLink(tx: Executor, row: SafetyLinkRow): Promise<void> {
  await tx.insert(safetyLinks).values(row).onConflictDoNothing();
}

export async function deleteLink(tx: Executor, key: LinkKey): Promise<void> {
  await tx.delete(safetyLinks).where(matchLink(key));
}

export async function deleteTripLinks(tx: Executor, tripId: string): Promise<void> {
  await tx.delete(safetyLinks).where(eq(safetyLinks.tripId, tripId));
}
