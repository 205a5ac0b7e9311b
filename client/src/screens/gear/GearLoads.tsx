import type { GearItem } from "@trailmuster/contract/gear";
import { formatTotalWeight } from "@trailmuster/contract/weight";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar, type AvatarPerson } from "@/components/images/Avatar";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { spacing } from "@/core/theme";
import type { ListLayout } from "@/hooks/useListLayout";
import { listUnweighed, sumWeightByAssignee } from "./gearWeight";
import { formatUnweighed } from "./itemLabels";
import type { GearScope } from "./useGearScope";

interface MemberLoadProps {
  member: AvatarPerson;
  name: string;
  weight: string;
  unweighedCount: number;
  layout: ListLayout;
}

const MemberLoad = memo(function MemberLoad({
  member,
  name,
  weight,
  unweighedCount,
  layout,
}: MemberLoadProps): ReactNode {
  const isIncomplete = unweighedCount > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} carries ${weight}${isIncomplete ? ` and ${formatUnweighed(unweighedCount)}` : ""}`}
      style={[styles.load, columnStyles[layout]]}
    >
      <Avatar person={member} size={24} />
      <View style={styles.texts}>
        <Text variant="caption" color="quiet">
          {name}
        </Text>
        <Text variant="caption" weight="medium">
          {isIncomplete ? `${weight}\u00A0+` : weight}
        </Text>
      </View>
    </View>
  );
});

interface GearLoadsProps {
  scope: GearScope;
  gear: GearItem[];
  layout: ListLayout;
}

/** Takes no room on a trip whose shared gear has no weights. */
export function GearLoads({ scope, gear, layout }: GearLoadsProps): ReactNode {
  const gramsByAssignee = sumWeightByAssignee(gear);
  if (gramsByAssignee.size === 0) return null;
  const unweighed = listUnweighed(gear);
  const formatLoad = (assigneeId: string | null): string =>
    formatTotalWeight(gramsByAssignee.get(assigneeId) ?? 0, scope.unitSystem);
  const remarks = joinDetails([
    gramsByAssignee.has(null) && `${formatLoad(null)} still to share out`,
    formatUnweighed(unweighed.length),
  ]);
  return (
    <View style={styles.section}>
      <Text variant="caption" weight="semibold" color="quiet">
        {joinDetails(["Shared gear, per person", layout === "table" && remarks])}
      </Text>
      <View style={styles.loads}>
        {scope.crew.map(member => (
          <MemberLoad
            key={member.id}
            member={member}
            name={scope.getName(member.id)}
            weight={formatLoad(member.id)}
            unweighedCount={unweighed.filter(item => item.assigneeId === member.id).length}
            layout={layout}
          />
        ))}
      </View>
      {remarks !== "" && layout !== "table" && (
        <Text variant="caption" color="quiet">
          {remarks}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  loads: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  load: { flexDirection: "row", alignItems: "center", gap: 6 },
  texts: { flex: 1, paddingRight: spacing.xs },
});

const columnStyles = StyleSheet.create({
  list: { width: "33.3%", minWidth: 104 },
  stacked: { width: "100%" },
  table: { width: "20%" },
});
