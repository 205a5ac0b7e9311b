import type { Cost } from "@trailmuster/contract/costs";
import {
  buildLedger,
  type Ledger,
  type MemberTotals,
  updateTotals,
} from "@trailmuster/contract/ledger";
import { type Atom, atom } from "jotai/vanilla";
import { selectAtom } from "jotai/vanilla/utils";
import type { TripView } from "../views";
import { createSharedAtom } from "./sharing";

interface SummedCosts {
  costs: ReadonlySet<Cost>;
  totals: MemberTotals;
}

/** A record keeps its identity until it changes, so only the changed costs are split again. */
function sumChangedCosts(
  costs: readonly Cost[],
  previous: SummedCosts = { costs: new Set(), totals: new Map() },
): SummedCosts {
  const costSet = new Set(costs);
  const addedCosts = costs.filter(cost => !previous.costs.has(cost));
  const removedCosts = [...previous.costs].filter(cost => !costSet.has(cost));
  return { costs: costSet, totals: updateTotals(previous.totals, addedCosts, removedCosts) };
}

export function createLedgerAtom(view: Atom<TripView | undefined>): Atom<Ledger> {
  const members = atom(get => get(view)?.members ?? []);
  const expenses = atom(get => get(view)?.expenses ?? []);
  const payments = atom(get => get(view)?.payments ?? []);
  const costs = atom(get => [...get(expenses), ...get(payments)]);
  const summedCosts = selectAtom<Cost[], SummedCosts>(costs, sumChangedCosts);
  return createSharedAtom(get => buildLedger(get(summedCosts).totals, get(members)));
}
