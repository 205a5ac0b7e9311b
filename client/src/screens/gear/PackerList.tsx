import type { GearItem } from "@trailmuster/contract/gear";
import type { Member } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { Avatar } from "@/components/images/Avatar";
import { Text } from "@/components/text/Text";
import { isPacked } from "@/core/gearProgress";
import { spacing } from "@/core/theme";

/** Lists the members who bring `item`, and whether each has packed it. */
export function PackerList({ item, crew }: { item: GearItem; crew: Member[] }): ReactNode {
  const packers = crew.filter(member => item.everyoneBrings || member.id === item.assigneeId);
  if (packers.length === 0) return null;
  return (
    <View role="list" aria-label="Brought by" style={styles.list}>
      {packers.map(member => (
        <View key={member.id} role="listitem" style={styles.row}>
          <Avatar person={member} size={28} />
          <Text style={styles.name}>{member.displayName}</Text>
          {isPacked(item, [member.id]) ? (
            <Badge label="Packed" tint="green" />
          ) : (
            <Badge label="Not packed" />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flex: 1 },
});
