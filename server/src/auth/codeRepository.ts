import { and, eq, gt, isNull, lte, not, or, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { type SignInCodeRow, signInCodes } from "./models";

function isRedeemableBy(redeemerHash: string): SQL | undefined {
  return or(isNull(signInCodes.redeemerHash), eq(signInCodes.redeemerHash, redeemerHash));
}

/** Matches a code that can still be guessed at: by anyone, or by whoever has redeemed it. */
function isUsable(createdAfter: string, redeemerHash = ""): SQL {
  return sql`(${and(
    gt(signInCodes.createdAt, createdAfter),
    gt(signInCodes.remainingAttempts, 0),
    isRedeemableBy(redeemerHash),
  )})`;
}

type CodeHashes = Pick<SignInCodeRow, "emailHash" | "codeHash">;

function matchCode({ emailHash, codeHash }: CodeHashes): SQL | undefined {
  return and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash));
}

export async function findCode(
  executor: Executor,
  emailHash: string,
): Promise<SignInCodeRow | undefined> {
  const [row] = await executor
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.emailHash, emailHash));
  return row;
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

export async function markCodeDelivered(executor: Executor, hashes: CodeHashes): Promise<void> {
  await executor.update(signInCodes).set({ isDelivered: true }).where(matchCode(hashes));
}

/** Returns undefined if the address has no code that is usable by `redeemerHash`. */
export async function consumeAttempt(
  executor: Executor,
  { emailHash, redeemerHash }: { emailHash: string; redeemerHash: string },
  createdAfter: string,
): Promise<SignInCodeRow | undefined> {
  const [row] = await executor
    .update(signInCodes)
    .set({ remainingAttempts: sql`${signInCodes.remainingAttempts} - 1` })
    .where(and(eq(signInCodes.emailHash, emailHash), isUsable(createdAfter, redeemerHash)))
    .returning();
  return row;
}

/** Refunds the attempt. Returns false if `codeHash` is wrong, or a concurrent request has won. */
export async function markCodeRedeemed(
  executor: Executor,
  { redeemerHash, ...hashes }: CodeHashes & { redeemerHash: string },
): Promise<boolean> {
  const { rowCount } = await executor
    .update(signInCodes)
    .set({ redeemerHash, remainingAttempts: sql`${signInCodes.remainingAttempts} + 1` })
    .where(and(matchCode(hashes), isRedeemableBy(redeemerHash)));
  return rowCount === 1;
}

export async function deleteMatchingCode(executor: Executor, hashes: CodeHashes): Promise<void> {
  await executor.delete(signInCodes).where(matchCode(hashes));
}

export async function deleteAddressCode(executor: Executor, emailHash: string): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}

export async function deleteCodesCreatedBefore(executor: Executor, cutoff: string): Promise<void> {
  await executor.delete(signInCodes).where(lte(signInCodes.createdAt, cutoff));
}
