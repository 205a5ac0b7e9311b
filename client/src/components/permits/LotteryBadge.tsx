import type { LotteryStatus, LotteryWindow } from "@trailmuster/contract/lottery";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  describeScheduleAge,
  formatTimeLeft,
  getLotteryLabel,
  OVERDUE_AGE_MS,
} from "@/core/lotteryText";
import { spacing, type TintName } from "@/core/theme";
import { useLotteryStatus } from "@/hooks/useLotteryStatus";
import { Badge, type BadgeProps } from "../feedback/Badge";
import { Text } from "../text/Text";

const STATUS_TINTS: Record<LotteryStatus["kind"], TintName> = {
  open: "green",
  upcoming: "amber",
  closed: "blue",
  none: "neutral",
  unknown: "neutral",
};

export function getLotteryBadge(status: LotteryStatus, nowMs: number): BadgeProps {
  return { label: getLotteryLabel(status, nowMs), tint: STATUS_TINTS[status.kind] };
}

interface ScheduleAgeProps {
  status: LotteryStatus;
  fetchedAt: string | null;
  nowMs: number;
}

/** Says how old `status` is, unless it is recent. */
export function ScheduleAge({ status, fetchedAt, nowMs }: ScheduleAgeProps): ReactNode {
  const ageText = describeScheduleAge(status, fetchedAt, nowMs);
  if (!ageText || !fetchedAt) return null;
  const isOverdue = nowMs - Date.parse(fetchedAt) > OVERDUE_AGE_MS;
  return (
    <Text variant="caption" color={isOverdue ? "warning" : "quiet"}>
      {isOverdue ? `${ageText}, may be out of date` : ageText}
    </Text>
  );
}

interface LotteryBadgeProps {
  windows: readonly LotteryWindow[] | null;
  /** When `windows` were fetched. Omit it where the screen already gives their age. */
  fetchedAt?: string | null;
}

export function LotteryBadge({ windows, fetchedAt = null }: LotteryBadgeProps): ReactNode {
  const { status, nowMs } = useLotteryStatus(windows);
  return (
    <View style={styles.row}>
      <Badge {...getLotteryBadge(status, nowMs)} />
      {status.kind === "open" && (
        <Text variant="caption" color="quiet">
          {formatTimeLeft(status.window.closesAt, nowMs)}
        </Text>
      )}
      <ScheduleAge status={status} fetchedAt={fetchedAt} nowMs={nowMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
});
