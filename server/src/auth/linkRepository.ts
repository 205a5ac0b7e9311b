import { and, eq, gt, isNull, lte, or } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { signInLinks } from "./models";

export async function insertLink(
  executor: Executor,
  row: typeof signInLinks.$inferInsert,
): Promise<void> {
  await executor.insert(signInLinks).values(row);
}

export async function findLink(
  executor: Executor,
  tokenHash: string,
  createdAfter: string,
): Promise<typeof signInLinks.$inferSelect | undefined> {
  const [row] = await executor
    .select()
    .from(signInLinks)
    .where(and(eq(signInLinks.tokenHash, tokenHash), gt(signInLinks.createdAt, createdAfter)));
  return row;
}

/** Returns false if the link has another `redeemerHash`. */
export async function markLinkRedeemed(
  executor: Executor,
  tokenHash: string,
  redeemerHash: string,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(signInLinks)
    .set({ redeemerHash })
    .where(
      and(
        eq(signInLinks.tokenHash, tokenHash),
        or(isNull(signInLinks.redeemerHash), eq(signInLinks.redeemerHash, redeemerHash)),
      ),
    );
  return rowCount === 1;
}

export async function deleteUnredeemedLinks(executor: Executor, emailHash: string): Promise<void> {
  await executor
    .delete(signInLinks)
    .where(and(eq(signInLinks.emailHash, emailHash), isNull(signInLinks.redeemerHash)));
}

export async function deleteAddressLinks(executor: Executor, emailHash: string): Promise<void> {
  await executor.delete(signInLinks).where(eq(signInLinks.emailHash, emailHash));
}

export async function deleteLinksCreatedBefore(executor: Executor, cutoff: string): Promise<void> {
  await executor.delete(signInLinks).where(lte(signInLinks.createdAt, cutoff));
}
