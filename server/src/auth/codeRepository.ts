import { and, eq, gt, lte, not, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { type SignInCodeRow, signInCodes } from "./models";

function isUsable(createdAfter: string): SQL {
  return sql`(${gt(signInCodes.createdAt, createdAfter)} and ${gt(signInCodes.remainingAttempts, 0)})`;
}

export async function hasUsableCode(
  executor: Executor,
  emailHash: string,
  createdAfter: string,
): Promise<boolean> {
  const condition = and(eq(signInCodes.emailHash, emailHash), isUsable(createdAfter));
  return (await executor.$count(signInCodes, condition)) > 0;
}

/** Returns false, and stores nothing, if a usable code was created after `keepCreatedAfter`. */
export async function upsertCode(
  executor: Executor,
  row: SignInCodeRow,
  keepCreatedAfter: string,
): Promise<boolean> {
  const { rowCount } = await executor
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({
      target: signInCodes.emailHash,
      set: row,
      setWhere: not(isUsable(keepCreatedAfter)),
    });
  return rowCount === 1;
}

/** Returns false if the address has no usable code. */
export async function consumeAttempt(
  executor: Executor,
  emailHash: string,
  createdAfter: string,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(signInCodes)
    .set({ remainingAttempts: sql`${signInCodes.remainingAttempts} - 1` })
    .where(and(eq(signInCodes.emailHash, emailHash), isUsable(createdAfter)));
  return rowCount === 1;
}

/** Returns false if `codeHash` does not match, or if a concurrent request deleted the row. */
export async function deleteMatchingCode(
  executor: Executor,
  { emailHash, codeHash }: Pick<SignInCodeRow, "emailHash" | "codeHash">,
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function deleteAddressCode(executor: Executor, emailHash: string): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}

export async function deleteCodesCreatedBefore(executor: Executor, cutoff: string): Promise<void> {
  await executor.delete(signInCodes).where(lte(signInCodes.createdAt, cutoff));
}
