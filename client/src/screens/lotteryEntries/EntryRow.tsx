import { formatDay, getLocalDate } from "@trailmuster/contract/dates";
import { getHoldState } from "@trailmuster/contract/heldPermits";
import { isWin, type LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { ReactNode } from "react";
import { Avatar } from "@/components/images/Avatar";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import type { Applicant } from "@/core/applicants";
import { joinDetails } from "@/core/joinDetails";
import { getWindowName } from "@/core/lotteryText";
import type { CrewLottery } from "./crewLotteries";
import { ENTRY_STATUS_DETAILS, HOLD_STATE_DETAILS } from "./entryStatuses";

function describeDates(entry: LotteryEntry, nowMs: number): string {
  const { requestedDates, wonDate, groupSize } = entry;
  if (isWin(entry)) {
    return joinDetails([
      wonDate && `Starts ${formatDay(wonDate, nowMs)}`,
      groupSize !== null && formatCount(groupSize, "person", "people"),
    ]);
  }
  const days = requestedDates.map(date => formatDay(date, nowMs));
  return days.length > 0 ? `Asked for ${days.join(" · ")}` : "";
}

interface EntryRowProps {
  applicant: Applicant;
  lottery: CrewLottery;
  nowMs: number;
}

export function EntryRow({
  applicant: { member, name, entry, window, isEarlier },
  lottery,
  nowMs,
}: EntryRowProps): ReactNode {
  const avatar = <Avatar person={member} />;
  if (!entry) return <ListRow leading={avatar} title={name} subtitle="No entry" />;

  const win = lottery.wins.find(({ holderId }) => holderId === member.id);
  const holdState = win && getHoldState(win, getLocalDate(nowMs));
  const { label, tint } = holdState
    ? HOLD_STATE_DETAILS[holdState]
    : ENTRY_STATUS_DETAILS[entry.status];
  const windowName =
    window && lottery.windows.length > 1 ? getWindowName(window, nowMs) : undefined;
  const datesText = describeDates(entry, nowMs);
  return (
    <ListRow
      leading={avatar}
      title={name}
      subtitle={isEarlier ? "In an earlier lottery" : windowName}
      badge={{ label, tint: isEarlier && !win ? "neutral" : tint }}
    >
      {datesText ? <Text variant="small">{datesText}</Text> : null}
      {entry.status === "won" && entry.acceptBy && (
        <Text variant="small" weight="medium" color="warning">
          {entry.acceptBy < getLocalDate(nowMs) ? "Had to accept by" : "Accept by"}{" "}
          {formatDay(entry.acceptBy, nowMs)}
        </Text>
      )}
      {entry.note ? (
        <Text variant="small" color="quiet" selectable>
          {entry.note}
        </Text>
      ) : null}
    </ListRow>
  );
}
