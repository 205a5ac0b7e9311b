import type { MaterialTopTabBarProps } from "@react-navigation/material-top-tabs";
import { type ReactNode, useCallback, useEffect, useRef } from "react";
import { Animated, type LayoutRectangle, ScrollView, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { UnreadBadge } from "@/components/feedback/Badge";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { useUnreadCount } from "@/hooks/useTrips";

// A taller bar would leave too little room for the tab's content.
const MAX_LABEL_SCALE = 1.6;

/** Five labels and the badge fit a 320-point screen. At larger text sizes the bar scrolls. */
export function TripTabBar({
  tripId,
  state,
  navigation,
  position,
  layout,
}: MaterialTopTabBarProps & { tripId: string }): ReactNode {
  const styles = useStyles();
  const unreadCount = useUnreadCount(tripId);
  const scrollRef = useRef<ScrollView>(null);
  const tabLayoutsRef = useRef<LayoutRectangle[]>([]);

  const centerSelectedTab = useCallback(() => {
    const tab = tabLayoutsRef.current[state.index];
    if (!tab) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, tab.x + (tab.width - layout.width) / 2) });
  }, [state.index, layout.width]);
  useEffect(centerSelectedTab, [centerSelectedTab]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.tabs}
      >
        <View role="tablist" aria-label="Trip" style={styles.tabs}>
          {state.routes.map(({ key, name, params }, index) => {
            const isSelected = index === state.index;
            const opacity = position.interpolate({
              inputRange: [index - 1, index, index + 1],
              outputRange: [0, 1, 0],
              extrapolate: "clamp",
            });
            return (
              <Touchable
                key={key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name, params)}
                onLayout={({ nativeEvent }) => {
                  tabLayoutsRef.current[index] = nativeEvent.layout;
                  if (isSelected) centerSelectedTab();
                }}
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
                <Animated.View style={[styles.indicator, { opacity }]} />
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tabs: { flexGrow: 1, flexDirection: "row" },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    outlineOffset: -2,
  },
  indicator: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
