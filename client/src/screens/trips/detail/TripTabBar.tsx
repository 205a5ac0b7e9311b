import type { MaterialTopTabBarProps } from "@react-navigation/material-top-tabs";
import type { ReactNode } from "react";
import { Animated, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { UnreadBadge } from "@/components/feedback/Badge";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { useUnreadCount } from "@/hooks/useTrips";

// Three labels and the badge fit a 320-point screen up to this scale.
const MAX_LABEL_SCALE = 1.5;

export function TripTabBar({
  tripId,
  state,
  navigation,
  position,
  layout,
}: MaterialTopTabBarProps & { tripId: string }): ReactNode {
  const styles = useStyles();
  const unreadCount = useUnreadCount(tripId);
  const tabWidth = layout.width / state.routes.length;
  const translateX = Animated.multiply(position, tabWidth);
  return (
    <View role="tablist" aria-label="Trip" style={styles.bar}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Text
              variant="small"
              weight="semibold"
              color={isSelected ? "accent" : "quiet"}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {name}
            </Text>
            {name === "Chat" && <UnreadBadge count={unreadCount} />}
          </Touchable>
        );
      })}
      <Animated.View style={[styles.indicator, { width: tabWidth, transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    outlineOffset: -2,
  },
  indicator: {
    position: "absolute",
    left: 0,
    bottom: -1,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
