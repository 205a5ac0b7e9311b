import type { MaterialTopTabBarProps } from "@react-navigation/material-top-tabs";
import { memo, type ReactNode, useCallback, useEffect, useRef } from "react";
import { Animated, type LayoutRectangle, ScrollView, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { UnreadBadge } from "@/components/feedback/Badge";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { useUnreadCount } from "@/hooks/useTrips";

// A taller bar would leave too little room for the tab's content.
const MAX_LABEL_SCALE = 1.6;

interface TripTabProps extends Pick<MaterialTopTabBarProps, "navigation" | "position"> {
  route: MaterialTopTabBarProps["state"]["routes"][number];
  index: number;
  isSelected: boolean;
  unreadCount: number;
  /** Called when the tab is selected, and when it moves while selected. */
  onReveal(layout: LayoutRectangle): void;
}

const TripTab = memo(function TripTab({
  route,
  index,
  isSelected,
  unreadCount,
  navigation,
  position,
  onReveal,
}: TripTabProps): ReactNode {
  const styles = useStyles();
  const layoutRef = useRef<LayoutRectangle>(null);
  const opacity = position.interpolate({
    inputRange: [index - 1, index, index + 1],
    outputRange: [0, 1, 0],
    extrapolate: "clamp",
  });

  useEffect(() => {
    if (isSelected && layoutRef.current) onReveal(layoutRef.current);
  }, [isSelected, onReveal]);

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => navigation.navigate(route.name, route.params)}
      onLayout={({ nativeEvent: { layout } }) => {
        layoutRef.current = layout;
        if (isSelected) onReveal(layout);
      }}
      style={styles.tab}
    >
      <Text
        variant="small"
        weight="semibold"
        color={isSelected ? "accent" : "quiet"}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {route.name}
      </Text>
      <UnreadBadge count={unreadCount} />
      <Animated.View style={[styles.indicator, { opacity }]} />
    </Touchable>
  );
});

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
  const centerTab = useCallback(
    (tab: LayoutRectangle) =>
      scrollRef.current?.scrollTo({ x: Math.max(0, tab.x + (tab.width - layout.width) / 2) }),
    [layout.width],
  );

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
          {state.routes.map((route, index) => (
            <TripTab
              key={route.key}
              route={route}
              index={index}
              isSelected={index === state.index}
              unreadCount={route.name === "Chat" ? unreadCount : 0}
              navigation={navigation}
              position={position}
              onReveal={centerTab}
            />
          ))}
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
