// Who gets a statement, and when. A guest's goes to their host.
import { HOUR_MS } from "@trailmuster/contract/durations";
import {
  buildLedger,
  getBalance,
  listMemberTransfers,
  type MemberTotals,
  sumCosts,
} from "@trailmuster/contract/ledger";
import type { Member } from "@trailmuster/contract/members";
import { findAllMembers } from "../members/repository";
import { deleteNoticesByKey } from "../notices/repository";
import { type ComposedNotice, storeNotices } from "../notices/service";
import { requireTrip } from "../tripCore/access";
import type { Departure } from "../tripCore/kind";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { findCosts } from "./repository";
import { composeStatement, type StatementSource } from "./statementText";

async function loadSource({
  tx,
  tripId,
  nowMs,
}: LockedTrip): Promise<StatementSource & { tripName: string }> {
  const { name: tripName, currency } = await requireTrip(tx, tripId);
  const members = await findAllMembers(tx, tripId);
  const costs = await findCosts(tx, tripId);
  return {
    tripName,
    currency,
    members,
    costs,
    ledger: buildLedger(sumCosts(costs), members),
    nowMs,
  };
}

function getReaderId(members: readonly Member[], memberId: string): string {
  return members.find(({ id }) => id === memberId)?.hostId ?? memberId;
}

/** Returns the statements of `memberIds`, by the id of their reader. */
function composeStatements(source: StatementSource, memberIds: string[]): Map<string, string[]> {
  const linesByReaderId = new Map<string, string[]>();
  for (const memberId of new Set(memberIds)) {
    const readerId = getReaderId(source.members, memberId);
    const lines = composeStatement(source, getBalance(source.ledger, memberId), readerId);
    linesByReaderId.set(readerId, [...(linesByReaderId.get(readerId) ?? []), ...lines]);
  }
  return linesByReaderId;
}

/** A departure concerns the two ends of the member's transfers, and a deletion those of all. */
export async function listStatementLines(
  trip: LockedTrip,
  departure: Departure | null,
): Promise<Map<string, string[]>> {
  const source = await loadSource(trip);
  const { ledger } = source;
  const transfers = departure ? listMemberTransfers(ledger, departure.member.id) : ledger.transfers;
  return composeStatements(
    source,
    transfers.flatMap(({ fromId, toId }) => [fromId, toId]),
  );
}

/**
 * Sends a new statement to each former member whose balance `changedTotals` moves, because they no
 * longer see the trip. It is mailed when the hour ends, and until then a later one replaces it.
 */
export async function storeLateStatements(
  trip: LockedTrip,
  members: readonly Member[],
  changedTotals: MemberTotals,
): Promise<void> {
  const formerMembers = members.filter(({ status }) => status !== "joined");
  const memberIds = buildLedger(changedTotals, members)
    .balances.filter(({ amount }) => amount !== 0)
    .map(({ memberId }) => memberId)
    .filter(memberId => formerMembers.some(({ id }) => id === getReaderId(members, memberId)));
  if (memberIds.length === 0) return;

  const source = await loadSource(trip);
  const statements = composeStatements(source, memberIds);
  const dueAtMs = trip.nowMs - (trip.nowMs % HOUR_MS) + HOUR_MS;
  const key = `statement/${trip.tripId}/${dueAtMs}`;
  const title = `Your balance for ${source.tripName} changed`;
  const notices = formerMembers.flatMap(({ id, userId }): ComposedNotice[] => {
    const lines = statements.get(id);
    return userId && lines ? [{ userId, kind: "departure", key, title, lines, dueAtMs }] : [];
  });
  await deleteNoticesByKey(
    trip.tx,
    notices.map(notice => notice.userId),
    key,
  );
  await storeNotices(trip, notices);
}
