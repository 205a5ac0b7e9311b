import passedIcon from "@iconify-icons/mdi/check-circle";
import laterIcon from "@iconify-icons/mdi/circle-outline";
import nextIcon from "@iconify-icons/mdi/circle-slice-8";
import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { formatDeviceTime } from "@/core/lotteryText";
import { spacing } from "@/core/theme";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { buildTimelineSteps } from "./schedule";

const MARKERS = {
  passed: { icon: passedIcon, color: "outline" },
  next: { icon: nextIcon, color: "warning" },
  later: { icon: laterIcon, color: "outline" },
} as const;

export function LotteryTimeline({
  window,
  nowMs,
}: {
  window: LotteryWindow;
  nowMs: number;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const steps = buildTimelineSteps(window, nowMs);
  return (
    <View role="list">
      {steps.map(({ label, time, progress }, index) => (
        <View key={label} accessible role="listitem" style={styles.step}>
          <View style={styles.markerColumn}>
            <View style={[styles.connector, index === 0 && styles.hidden]} />
            <Icon icon={MARKERS[progress].icon} size={18} color={colors[MARKERS[progress].color]} />
            <View style={[styles.connector, index === steps.length - 1 && styles.hidden]} />
          </View>
          <View style={styles.texts}>
            <Text variant="small">{label}</Text>
            <Text
              variant="small"
              weight={progress === "next" ? "semibold" : "medium"}
              color={progress === "passed" || !time ? "quiet" : "text"}
            >
              {time ? formatDeviceTime(time, nowMs) : "No date given"}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: "row", gap: spacing.md },
  markerColumn: { alignItems: "center" },
  connector: { flex: 1, width: 2, backgroundColor: colors.line },
  hidden: { opacity: 0 },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingVertical: 6,
  },
}));
