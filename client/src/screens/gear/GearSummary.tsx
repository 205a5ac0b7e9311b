import { type GearItem, isUnclaimed } from "@trailmuster/contract/gear";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { ProgressBar } from "@/components/feedback/ProgressBar";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import type { GearProgress } from "@/core/gearProgress";
import { spacing } from "@/core/theme";
import type { ListLayout } from "@/hooks/useListLayout";
import { GearLoads } from "./GearLoads";
import type { GearScope } from "./useGearScope";

interface GearSummaryProps {
  scope: GearScope;
  gear: GearItem[];
  layout: ListLayout;
  /** Of the items in the current filter. */
  progress: GearProgress;
}

export function GearSummary({ progress, ...loadsProps }: GearSummaryProps): ReactNode {
  const unclaimedCount = loadsProps.gear.filter(isUnclaimed).length;
  const isTable = loadsProps.layout === "table";
  const progressBar = (
    <ProgressBar label="Packed" value={progress.packedCount} total={progress.totalCount} />
  );
  return (
    <Card padded style={isTable && styles.denseCard}>
      <View style={styles.heading}>
        <Text weight="semibold" aria-live="polite">
          {`${progress.packedCount}/${progress.totalCount} packed`}
        </Text>
        {isTable && <View style={styles.inlineBar}>{progressBar}</View>}
        {unclaimedCount > 0 ? (
          <Badge label={`${unclaimedCount} unclaimed`} tint="amber" />
        ) : (
          <Badge label="All claimed" tint="green" />
        )}
      </View>
      {!isTable && progressBar}
      <GearLoads {...loadsProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  denseCard: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.md },
  inlineBar: { flex: 1 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
