import bellIcon from "@iconify-icons/mdi/bell-outline";
import type { Permit } from "@trailmuster/contract/permits";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Decoration } from "@/components/images/Decoration";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { useWatchPermits } from "@/hooks/useWatchPermits";

/** One offer for all of `permits` that the user does not watch. Without any, it renders nothing. */
export function WatchOffer({ permits }: { permits: readonly Permit[] }): ReactNode {
  const { isWatched, watchPermits } = useWatchPermits();
  const unwatched = permits.filter(permit => !isWatched(permit.id));
  const [first] = unwatched;
  if (!first) return null;
  const hasSeveral = unwatched.length > 1;
  return (
    <View style={styles.offer}>
      <Decoration>
        <Icon icon={bellIcon} size={16} />
      </Decoration>
      <Text variant="small" color="quiet" style={styles.message}>
        Want lottery alerts?
      </Text>
      <Button
        variant="text"
        compact
        label={hasSeveral ? `Watch all ${unwatched.length}` : "Watch"}
        aria-label={hasSeveral ? undefined : `Watch ${first.name}`}
        onPress={() => watchPermits(unwatched)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  message: { flexGrow: 1, maxWidth: "100%", paddingVertical: spacing.sm },
  button: { marginHorizontal: -spacing.md },
});
