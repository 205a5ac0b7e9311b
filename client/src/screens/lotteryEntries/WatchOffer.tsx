import bellIcon from "@iconify-icons/mdi/bell-outline";
import type { Permit } from "@trailmuster/contract/permits";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { radii, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { useWatchPermit } from "@/hooks/useWatchPermit";

/** Renders nothing once the user watches `permit`. */
export function WatchOffer({ permit }: { permit: Permit }): ReactNode {
  const styles = useStyles();
  const { isWatched, watch } = useWatchPermit(permit);
  if (isWatched) return null;
  return (
    <View style={styles.offer}>
      <Icon icon={bellIcon} size={16} />
      <Text variant="caption" color="quiet" style={styles.message}>
        Want lottery alerts?
      </Text>
      <Button
        variant="text"
        compact
        label="Watch"
        aria-label={`Watch ${permit.name}`}
        onPress={watch}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  offer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    paddingLeft: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
