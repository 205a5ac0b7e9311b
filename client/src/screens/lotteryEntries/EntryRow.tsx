import { formatDay } from "@trailmuster/contract/dates";
import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { ReactNode } from "react";
import { Avatar } from "@/components/images/Avatar";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { type Applicant, isFromEarlierWindow, isWin } from "@/core/applicants";
import { useNow } from "@/hooks/useNow";
import { ENTRY_STATUS_DETAILS } from "./entryStatuses";

interface EntryRowProps extends Applicant {
  windows: readonly LotteryWindow[];
}

export function EntryRow({ member, entry, windows }: EntryRowProps): ReactNode {
  const nowMs = useNow();
  const avatar = <Avatar person={member} />;
  if (!entry) return <ListRow leading={avatar} title={member.displayName} subtitle="No entry" />;

  const { label, tint } = ENTRY_STATUS_DETAILS[entry.status];
  const isEarlier = isFromEarlierWindow(entry, windows, nowMs);
  return (
    <ListRow
      leading={avatar}
      title={member.displayName}
      subtitle={isEarlier ? "In an earlier lottery" : undefined}
      badge={{ label, tint: isEarlier && !isWin(entry) ? "neutral" : tint }}
    >
      {entry.status === "won" && entry.acceptBy && (
        <Text variant="small" weight="medium" color="warning">
          Accept by {formatDay(entry.acceptBy, nowMs)}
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
