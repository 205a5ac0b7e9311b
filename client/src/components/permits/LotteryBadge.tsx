import type { LotteryStatus, LotteryWindow } from "@trailmuster/contract/lottery";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatTimeLeft, getLotteryLabel } from "@/core/lotteryText";
import { spacing, type TintName } from "@/core/theme";
import { useLotteryStatus } from "@/hooks/useLotteryStatus";
import { Badge } from "../feedback/Badge";
import { Text } from "../text/Text";

const STATUS_TINTS: Record<LotteryStatus["kind"], TintName> = {
  open: "green",
  upcoming: "amber",
  closed: "blue",
  none: "neutral",
  unknown: "neutral",
};

export function LotteryBadge({ windows }: { windows: readonly LotteryWindow[] | null }): ReactNode {
  const { status, nowMs } = useLotteryStatus(windows);
  return (
    <View style={styles.row}>
      <Badge label={getLotteryLabel(status, nowMs)} tint={STATUS_TINTS[status.kind]} />
      {status.kind === "open" && (
        <Text variant="caption" color="quiet">
          {formatTimeLeft(status.window.closesAt, nowMs)}
        </Text>
      )}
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
