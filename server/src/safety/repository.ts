import type { Safety } from "@trailmuster/contract/safety";
import { eq } from "drizzle-orm";
import type { Executor } from "../database/connection";
import type { TripWrite } from "../tripCore/tripTransaction";
import { type SafetyRow, safetyPlans } from "./models";

export async function findSafety(
  executor: Executor,
  tripId: string,
): Promise<SafetyRow | undefined> {
  const [row] = await executor.select().from(safetyPlans).where(eq(safetyPlans.tripId, tripId));
  return row;
}

export async function upsertSafety(write: TripWrite, safety: Safety): Promise<void> {
  const fields = { ...safety, stamp: write.takeStamp() };
  await write.tx
    .insert(safetyPlans)
    .values({ ...fields, createdBy: write.actor.memberId })
    .onConflictDoUpdate({ target: safetyPlans.tripId, set: fields });
}
