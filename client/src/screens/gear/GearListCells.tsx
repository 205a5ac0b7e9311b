import { formatItemTitle, type GearItem } from "@trailmuster/contract/gear";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PendingMark } from "@/components/feedback/PendingMark";
import { Avatar, AvatarStack } from "@/components/images/Avatar";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { formatBringer, formatGuestReminder, formatItemWeight } from "./itemLabels";
import type { GearScope } from "./useGearScope";

const MAX_PACKER_AVATARS = 2;

export interface GearCellsProps {
  scope: GearScope;
  item: GearItem;
  isPending: boolean;
}

/** An item's row on a narrow screen, between its controls. */
export function GearListCells({ scope, item, isPending }: GearCellsProps): ReactNode {
  const hasAvatars = !useIsTextLarge();
  const assignee = scope.crew.find(member => member.id === item.assigneeId);
  const packers = scope.crew.filter(member => item.packedBy.includes(member.id));
  const weight = !item.everyoneBrings && formatItemWeight(item, scope.unitSystem);
  const reminder = formatGuestReminder(item, scope);
  return (
    <>
      <View style={styles.texts}>
        <Text weight="medium">{formatItemTitle(item)}</Text>
        <Text variant="caption" color="quiet">
          {joinDetails([formatBringer(item, scope), weight])}
        </Text>
        {reminder !== "" && (
          <Text variant="caption" color="warning">
            {reminder}
          </Text>
        )}
        {item.note !== "" && (
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {item.note}
          </Text>
        )}
        {isPending && <PendingMark />}
      </View>
      {hasAvatars && assignee && <Avatar person={assignee} size={28} />}
      {hasAvatars && packers.length > 0 && (
        <AvatarStack people={packers} maxCount={MAX_PACKER_AVATARS} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, minHeight: 60, justifyContent: "center", gap: 2, paddingVertical: spacing.sm },
});
