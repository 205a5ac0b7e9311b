import type { GearItem } from "@trailmuster/contract/gear";
import { formatTotalWeight } from "@trailmuster/contract/weight";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Avatar, type AvatarPerson } from "@/components/images/Avatar";
import { Decoration } from "@/components/images/Decoration";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { spacing } from "@/core/theme";
import { useExpansion } from "@/hooks/useExpansion";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import type { ListLayout } from "@/hooks/useListLayout";
import { listUnweighed, sumWeightByAssignee } from "./gearWeight";
import { formatUnweighed } from "./itemLabels";
import type { GearScope } from "./useGearScope";

/** A larger crew starts with only the user's load, so that the items stay on the first screen. */
const MAX_EXPANDED_COUNTS: Record<ListLayout, number> = { list: 6, stacked: 2, table: 10 };

interface MemberLoadProps {
  member: AvatarPerson;
  name: string;
  weight: string;
  unweighedCount: number;
  columnCount: number;
}

const MemberLoad = memo(function MemberLoad({
  member,
  name,
  weight,
  unweighedCount,
  columnCount,
}: MemberLoadProps): ReactNode {
  const isIncomplete = unweighedCount > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} carries ${weight}${isIncomplete ? ` and ${formatUnweighed(unweighedCount)}` : ""}`}
      style={[styles.load, { width: `${Math.floor(100 / columnCount)}%` }]}
    >
      <Decoration>
        <Avatar person={member} size={24} />
      </Decoration>
      <View style={styles.texts}>
        <Text variant="caption" color="quiet" numberOfLines={columnCount > 1 ? 1 : undefined}>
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
  const { isExpanded, toggleAction } = useExpansion();
  const isNarrow = useIsNarrow();
  const gramsByAssignee = sumWeightByAssignee(gear);
  if (gramsByAssignee.size === 0) return null;
  const unweighed = listUnweighed(gear);
  const formatLoad = (assigneeId: string | null): string =>
    formatTotalWeight(gramsByAssignee.get(assigneeId) ?? 0, scope.unitSystem);
  const remarks = joinDetails([
    gramsByAssignee.has(null) && `${formatLoad(null)} still to share out`,
    formatUnweighed(unweighed.length),
  ]);
  const isCollapsible = scope.crew.length > MAX_EXPANDED_COUNTS[layout];
  const shownMembers =
    isCollapsible && !isExpanded
      ? scope.crew.filter(({ id }) => id === scope.actor.memberId)
      : scope.crew;
  const maxColumnCounts = { list: isNarrow ? 2 : 3, stacked: 1, table: 5 };
  const columnCount = Math.min(maxColumnCounts[layout], shownMembers.length);
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="caption" weight="semibold" color="quiet" style={styles.title}>
          {joinDetails(["Shared gear, per person", layout === "table" && remarks])}
        </Text>
        {isCollapsible && <Button {...toggleAction} variant="text" compact style={styles.toggle} />}
      </View>
      <View style={styles.loads}>
        {shownMembers.map(member => (
          <MemberLoad
            key={member.id}
            member={member}
            name={scope.getName(member.id)}
            weight={formatLoad(member.id)}
            unweighedCount={unweighed.filter(item => item.assigneeId === member.id).length}
            columnCount={columnCount}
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
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
  title: { flexGrow: 1, maxWidth: "100%" },
  toggle: { paddingHorizontal: 0 },
  loads: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  load: { flexDirection: "row", alignItems: "center", gap: 6 },
  texts: { flex: 1, paddingRight: spacing.xs },
});
