// Reads who brings a row, from a column of names or from a column per person.
import { formatColumnName } from "@trailmuster/contract/gearLists";
import { normalizeDigits } from "@trailmuster/contract/weight";
import { type Column, readCell } from "./columns";
import { parseQuantity } from "./quantities";
import { EMPTY_VALUE, type ItemRow, quoteExcerpt } from "./rows";

const AFFIRMATIVE = /^(yes|y|true|\[x\]|[x×✓✔✅☑●○◯]\uFE0F?)$/iu;
const NEGATIVE = /^(no|n|false|0|\[ ?\]|[☐□❌])$/iu;
const EVERYONE = /^(every ?(one|body)|all|all of us|each|each person|per person)$/i;
const NOBODY = /^(nobody|no one|none|anyone|unassigned|unclaimed|open|tb[acd]|\?+|[-_]+)$/i;

interface Share {
  column: Column;
  /** Empty if the cell is a mark. */
  quantity: string;
}

function readShares(cells: string[], columns: Column[]): Share[] {
  return columns.flatMap(column => {
    const cell = column.field === "person" ? (cells[column.index] ?? "") : "";
    if (EMPTY_VALUE.test(cell) || NEGATIVE.test(cell)) return [];
    return [{ column, quantity: AFFIRMATIVE.test(cell) ? "" : normalizeDigits(cell) }];
  });
}

/** Returns a row for each share, and one for the pieces that nobody brings. */
function splitRow(row: ItemRow, shares: Share[]): ItemRow[] {
  const getName = ({ column }: Share): string => formatColumnName(column.header, column.index);
  if (shares.length === 1 && shares[0]?.quantity === "") {
    return [{ ...row, broughtBy: getName(shares[0]) }];
  }
  const countPieces = (quantity: string): number => parseQuantity({ quantity }).count ?? 1;
  const sharedCount = shares.reduce((sum, share) => sum + countPieces(share.quantity), 0);
  const listedCount = EMPTY_VALUE.test(row.quantity) ? sharedCount : parseQuantity(row).count;
  const remainingCount = (listedCount ?? 0) - sharedCount;
  const totalPieceCount = sharedCount + Math.max(remainingCount, 0);

  const rows = shares.map((share): ItemRow => {
    const warnings = [...row.warnings];
    if (share.column.isGuess) {
      warnings.push(`The column ${quoteExcerpt(getName(share))} was read as what a person brings.`);
    }
    if (remainingCount < 0 || (remainingCount > 0 && share.quantity === "")) {
      warnings.push(
        `The quantity is ${quoteExcerpt(row.quantity)}, but people bring ${sharedCount}.`,
      );
    }
    return {
      ...row,
      quantity: share.quantity,
      broughtBy: getName(share),
      totalPieceCount,
      warnings,
    };
  });
  if (remainingCount > 0) rows.push({ ...row, quantity: String(remainingCount), totalPieceCount });
  return rows;
}

export function assignBringers(row: ItemRow, cells: string[], columns: Column[]): ItemRow[] {
  const name = readCell(cells, columns, "broughtBy");
  const everyoneCell = readCell(cells, columns, "everyoneBrings");
  if (EVERYONE.test(name) || AFFIRMATIVE.test(everyoneCell) || everyoneCell === "1") {
    return [{ ...row, everyoneBrings: true }];
  }
  const namedRow = EMPTY_VALUE.test(name) || NOBODY.test(name) ? row : { ...row, broughtBy: name };
  const shares = readShares(cells, columns);
  return shares.length > 0 ? splitRow(namedRow, shares) : [namedRow];
}
