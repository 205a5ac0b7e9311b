import { getLocalDate } from "@trailmuster/contract/dates";
import { getHoldState, type HeldPermit } from "@trailmuster/contract/heldPermits";
import type { LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { listSharedDates } from "@/core/applicants";
import type { TintName } from "@/core/theme";
import type { CrewLottery } from "../crewLotteries";
import { ENTRY_STATUS_DETAILS, HOLD_STATE_DETAILS } from "../entryStatuses";

export interface GridCell {
  label: string;
  /** What a screen reader says in place of `label`. */
  description: string;
  tint: TintName;
  /** True if someone else asked for one of this entry's dates. */
  hasSharedDate?: boolean;
}

/** A cell has no room for the year. */
function formatShortDay(date: string): string {
  return format(parseISO(date), "MMM d");
}

function buildWinCell(win: HeldPermit, today: string): GridCell {
  const { label, tint } = HOLD_STATE_DETAILS[getHoldState(win, today)];
  if (tint !== "green" || !win.wonDate) return { label, description: label, tint };
  const text = `Won ${formatShortDay(win.wonDate)}`;
  return { label: text, description: win.isAccepted ? `${text}, accepted` : text, tint };
}

function buildApplicationCell({ status, requestedDates }: LotteryEntry): GridCell {
  const { label, tint } = ENTRY_STATUS_DETAILS[status];
  const [firstDate, ...otherDates] = status === "applied" ? requestedDates : [];
  if (!firstDate) return { label, description: label, tint };
  const text = formatShortDay(firstDate) + (otherDates.length > 0 ? ` +${otherDates.length}` : "");
  return { label: text, description: `Applied for ${text}`, tint };
}

/** Returns a permit's column by member id. Someone with no current entry and no win has no cell. */
export function buildGridCells(
  { applicants, wins }: CrewLottery,
  nowMs: number,
): Map<string, GridCell> {
  const sharingApplicants = new Set(
    listSharedDates(applicants).flatMap(shared => shared.applicants),
  );
  const cells = new Map<string, GridCell>();
  for (const applicant of applicants) {
    const { member, entry, isEarlier } = applicant;
    const win = wins.find(({ holderId }) => holderId === member.id);
    if (win) cells.set(member.id, buildWinCell(win, getLocalDate(nowMs)));
    else if (entry && !isEarlier) {
      cells.set(member.id, {
        ...buildApplicationCell(entry),
        hasSharedDate: sharingApplicants.has(applicant),
      });
    }
  }
  return cells;
}
