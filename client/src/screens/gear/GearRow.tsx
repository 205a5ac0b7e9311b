import type { GearItem } from "@trailmuster/contract/gear";
import { memo, type ReactNode, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Checkbox } from "@/components/controls/Checkbox";
import { Touchable } from "@/components/controls/Touchable";
import { PendingMark } from "@/components/feedback/PendingMark";
import { Avatar, AvatarStack } from "@/components/images/Avatar";
import { CardSegment } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { isPacked } from "@/core/gearProgress";
import { spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { isUnclaimed } from "./checklistRows";
import { formatItemTitle, formatItemWeight, joinDetails } from "./itemLabels";
import type { GearScope } from "./useGearScope";

const MAX_PACKER_AVATARS = 2;

interface GearRowProps {
  scope: GearScope;
  item: GearItem;
  isFirst: boolean;
  isLast: boolean;
  isPending: boolean;
  onOpen(itemId: string): void;
}

export const GearRow = memo(function GearRow({
  scope,
  item,
  isFirst,
  isLast,
  isPending,
  onOpen,
}: GearRowProps): ReactNode {
  const { actor, crew, unitSystem, actions } = scope;
  const contentRef = useRef<View>(null);
  const isStacked = useIsTextLarge();
  const assignee = crew.find(member => member.id === item.assigneeId);
  const packers = crew.filter(member => item.packedBy.includes(member.id));
  const details = joinDetails([
    isUnclaimed(item) && "Unclaimed",
    assignee !== undefined && (assignee.id === actor.memberId ? "You" : assignee.displayName),
    item.everyoneBrings
      ? `Everyone brings · ${packers.length} of ${crew.length} packed`
      : formatItemWeight(item, unitSystem),
  ]);

  function claimItem(): void {
    // The Claim button is about to be removed, and the keyboard focus would go with it.
    if (Platform.OS === "web") contentRef.current?.focus();
    actions.claimItem(item);
  }

  const claimButton = isUnclaimed(item) && (
    <Button
      label="Claim"
      aria-label={`Claim ${item.name}`}
      variant="outlined"
      compact
      onPress={claimItem}
      style={isStacked && styles.stackedButton}
    />
  );
  return (
    <CardSegment role="group" aria-label={item.name} isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <Checkbox
          label={`Packed: ${item.name}`}
          checked={isPacked(item, [actor.memberId])}
          onChange={packed => actions.setPacked(item, packed)}
        />
        <Touchable ref={contentRef} onPress={() => onOpen(item.id)} style={styles.content}>
          <View style={styles.texts}>
            <Text weight="medium">{formatItemTitle(item)}</Text>
            <Text variant="caption" color="quiet">
              {details}
            </Text>
            {item.note !== "" && (
              <Text variant="caption" color="quiet" numberOfLines={1}>
                {item.note}
              </Text>
            )}
            {isPending && <PendingMark />}
          </View>
          {assignee && <Avatar person={assignee} size={28} />}
          {packers.length > 0 && <AvatarStack people={packers} maxCount={MAX_PACKER_AVATARS} />}
        </Touchable>
        {!isStacked && claimButton}
      </View>
      {isStacked && claimButton}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    outlineOffset: -2,
  },
  texts: { flex: 1, gap: 2 },
  stackedButton: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
