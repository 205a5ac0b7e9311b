import type { GearItem } from "@trailmuster/contract/gear";
import { canActFor } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Checkbox } from "@/components/controls/Checkbox";
import { Badge } from "@/components/feedback/Badge";
import { Avatar } from "@/components/images/Avatar";
import { Decoration } from "@/components/images/Decoration";
import { Text } from "@/components/text/Text";
import { isPacked } from "@/core/gearProgress";
import { joinDetails } from "@/core/joinDetails";
import { sortOwnFirst } from "@/core/members";
import { sizes, spacing } from "@/core/theme";
import type { GearScope } from "./useGearScope";

const MIN_NAME_WIDTH = 96;

/** Lists the members who bring `item`, and whether each has packed it. A host ticks for guests. */
export function PackerList({ scope, item }: { scope: GearScope; item: GearItem }): ReactNode {
  const { actor, crew, getName, actions } = scope;
  const { fontScale } = useWindowDimensions();
  const packers = sortOwnFirst(crew, actor.memberId).filter(
    member => item.everyoneBrings || member.id === item.assigneeId,
  );
  if (packers.length === 0) return null;

  function renderStatus(memberId: string): ReactNode {
    const checked = isPacked(item, [memberId]);
    if (!item.everyoneBrings || !canActFor(actor, memberId)) {
      return checked ? <Badge label="Packed" tint="green" /> : <Badge label="Not packed" />;
    }
    return (
      <Checkbox
        label={`Packed for ${getName(memberId)}`}
        checked={checked}
        onChange={packed => actions.setPacked(item, packed, memberId)}
      />
    );
  }

  return (
    <View role="list" aria-label="Brought by">
      {packers.map(member => (
        <View key={member.id} role="listitem" style={styles.row}>
          <Decoration>
            <Avatar person={member} size={28} />
          </Decoration>
          <View style={styles.content}>
            <Text style={[styles.name, { width: MIN_NAME_WIDTH * fontScale }]}>
              {joinDetails([getName(member.id), member.rsvp === "maybe" && "Maybe"])}
            </Text>
            {renderStatus(member.id)}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  // The status goes under a name that leaves it no room.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  name: { flexGrow: 1, maxWidth: "100%" },
});
