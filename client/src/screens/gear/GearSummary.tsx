import type { GearItem } from "@trailmuster/contract/gear";
import { formatTotalWeight } from "@trailmuster/contract/weight";
import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { ProgressBar } from "@/components/feedback/ProgressBar";
import { Avatar, type AvatarPerson } from "@/components/images/Avatar";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import type { GearProgress } from "@/core/gearProgress";
import { spacing } from "@/core/theme";
import { isUnclaimed } from "./checklistRows";
import { sumWeightByAssignee } from "./gearWeight";
import type { GearScope } from "./useGearScope";

const LOAD_MIN_WIDTH = 76;

const MemberLoad = memo(function MemberLoad({
  member,
  weight,
}: {
  member: AvatarPerson;
  weight: string;
}): ReactNode {
  const minWidth = LOAD_MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View
      accessible
      role="img"
      aria-label={`${member.displayName} carries ${weight}`}
      style={[styles.load, { minWidth }]}
    >
      <Avatar person={member} size={24} />
      <View style={styles.loadTexts}>
        <Text variant="caption" color="quiet" numberOfLines={1}>
          {member.displayName}
        </Text>
        <Text variant="caption" weight="medium">
          {weight}
        </Text>
      </View>
    </View>
  );
});

interface GearSummaryProps {
  scope: GearScope;
  gear: GearItem[];
  /** Of the items in the current filter. */
  progress: GearProgress;
}

export function GearSummary({ scope, gear, progress }: GearSummaryProps): ReactNode {
  const unclaimedCount = gear.filter(isUnclaimed).length;
  const gramsByAssignee = sumWeightByAssignee(gear);
  const formatLoad = (assigneeId: string | null): string =>
    formatTotalWeight(gramsByAssignee.get(assigneeId) ?? 0, scope.unitSystem);
  return (
    <Card padded>
      <View style={styles.heading}>
        <Text weight="semibold" aria-live="polite">
          {`${progress.packedCount}/${progress.totalCount} packed`}
        </Text>
        {unclaimedCount > 0 ? (
          <Badge label={`${unclaimedCount} unclaimed`} tint="amber" />
        ) : (
          <Badge label="All claimed" tint="green" />
        )}
      </View>
      <ProgressBar label="Packed" value={progress.packedCount} total={progress.totalCount} />
      {gramsByAssignee.size > 0 && (
        <View style={styles.loads}>
          {scope.crew.map(member => (
            <MemberLoad key={member.id} member={member} weight={formatLoad(member.id)} />
          ))}
        </View>
      )}
      {gramsByAssignee.has(null) && (
        <Text variant="caption" color="quiet">
          {`${formatLoad(null)} still to share out`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  loads: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  load: { width: "25%", flexDirection: "row", alignItems: "center", gap: 6 },
  loadTexts: { flex: 1, paddingRight: spacing.xs },
});
