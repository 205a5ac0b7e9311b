import { type Expense, type ExpenseValues, SHARE_STEP, type Split } from "./costs";

export interface ExpensePart {
  memberId: string;
  amount: number;
}

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. Stored balances depend on it, so it must never change. */
function hashText(text: string, seed = FNV_OFFSET_BASIS): number {
  let hash = seed;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/**
 * Returns each person's part, in the split's order. The parts add up to `amount`: each is rounded
 * towards zero, and the units left over go to the largest remainders. A hash of the expense's and
 * the member's ids breaks ties, so they fall alike on every device and differently on each expense.
 */
export function computeParts({
  id,
  amount,
  split,
}: Pick<Expense, "id" | "amount" | "split">): ExpensePart[] {
  if (split.mode === "amounts") {
    return split.parts.map(({ memberId, value }) => ({ memberId, amount: value }));
  }
  const magnitude = Math.abs(amount);
  const expenseHash = hashText(id);
  const totalWeight = split.parts.reduce((sum, { value }) => sum + value / SHARE_STEP, 0);
  const parts = split.parts.map(({ memberId, value }) => {
    const numerator = magnitude * (value / SHARE_STEP);
    const remainder = numerator % totalWeight;
    const units = (numerator - remainder) / totalWeight;
    return { memberId, units, remainder, hash: hashText(memberId, expenseHash) };
  });

  const leftoverCount = magnitude - parts.reduce((sum, { units }) => sum + units, 0);
  const rankedParts = [...parts].sort(
    (first, second) => second.remainder - first.remainder || second.hash - first.hash,
  );
  for (const part of rankedParts.slice(0, leftoverCount)) part.units += 1;

  // Unlike `-units`, the subtraction never gives negative zero.
  return parts.map(({ memberId, units }) => ({ memberId, amount: amount < 0 ? 0 - units : units }));
}

export function computePartsById(
  expense: Pick<Expense, "id" | "amount" | "split">,
): Map<string, number> {
  return new Map(computeParts(expense).map(({ memberId, amount }) => [memberId, amount]));
}

/** Ignores the order of the parts. */
export function isSameSplit(first: Split, second: Split): boolean {
  const valuesById = new Map(first.parts.map(({ memberId, value }) => [memberId, value]));
  return (
    first.mode === second.mode &&
    first.parts.length === second.parts.length &&
    second.parts.every(({ memberId, value }) => valuesById.get(memberId) === value)
  );
}

/** An amount is undefined on the side of the edit where the member does not share the expense. */
export interface PartChange {
  memberId: string;
  before: number | undefined;
  after: number | undefined;
}

export function listPartChanges(
  expenseId: string,
  before: ExpenseValues,
  after: ExpenseValues,
): PartChange[] {
  const partsBefore = computePartsById({ ...before, id: expenseId });
  const partsAfter = computePartsById({ ...after, id: expenseId });
  return [...new Set([...partsBefore.keys(), ...partsAfter.keys()])]
    .map(id => ({ memberId: id, before: partsBefore.get(id), after: partsAfter.get(id) }))
    .filter(change => change.before !== change.after);
}
