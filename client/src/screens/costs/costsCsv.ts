import { type Cost, compareCosts, isExpense } from "@trailmuster/contract/costs";
import { getCostTitle } from "@trailmuster/contract/costText";
import { buildLedger, computeBalance, sumCosts } from "@trailmuster/contract/ledger";
import type { Member } from "@trailmuster/contract/members";
import { formatDecimal } from "@trailmuster/contract/money";
import Papa from "papaparse";
import { getMemberName } from "@/core/members";
import { getPayerId } from "./costRowText";

const HEADERS = ["Date", "Type", "Title", "Note", "Paid by", "Amount", "Currency"];
// A negative amount is left unescaped, because a spreadsheet must be able to add it up.
const FORMULA_CELL = /^(?!-\d+(\.\d+)?$)[=+\-@]/;

/** Each person's column holds what each cost did to their balance, so it adds up to that balance. */
export function buildCostsCsv(
  costs: readonly Cost[],
  members: readonly Member[],
  currency: string,
): string {
  const getName = (memberId: string): string => getMemberName(members, memberId);
  const columns = buildLedger(sumCosts(costs), members)
    .balances.map(party => ({
      party,
      header: [getName(party.memberId), ...party.guestIds.map(getName).sort()].join(" + "),
    }))
    .sort((first, second) => first.header.localeCompare(second.header));

  const rows = [...costs].sort(compareCosts).map(cost => {
    const totals = sumCosts([cost]);
    return [
      cost.date,
      isExpense(cost) ? "Expense" : "Payment",
      getCostTitle(cost, getName),
      isExpense(cost) ? "" : cost.note,
      getName(getPayerId(cost)),
      formatDecimal(cost.amount, currency),
      currency,
      ...columns.map(({ party }) => formatDecimal(computeBalance(totals, party).amount, currency)),
    ];
  });
  const headers = [...HEADERS, ...columns.map(column => column.header)];
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_CELL });
}
