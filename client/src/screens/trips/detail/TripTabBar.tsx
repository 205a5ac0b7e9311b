import type { MaterialTopTabBarProps } from "@react-navigation/material-top-tabs";
import { memo, type ReactNode, useCallback, useEffect, useRef } from "react";
import { Animated, Dimensions, type LayoutRectangle, ScrollView, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { UnreadBadge } from "@/components/feedback/Badge";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { useUnreadCount } from "@/hooks/useTrips";

// At a larger scale, the last tab would be wholly outside a 320-point screen.
const MAX_LABEL_SCALE = 1.35;

export interface TabBarProps extends Pick<MaterialTopTabBarProps, "jumpTo"> {
  state: Pick<MaterialTopTabBarProps["state"], "index" | "routes">;
  /** The pager's offset in tabs, which the indicator follows during a swipe. */
  position?: MaterialTopTabBarProps["position"];
}

interface TripTabProps extends Pick<TabBarProps, "jumpTo" | "position"> {
  route: TabBarProps["state"]["routes"][number];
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
  jumpTo,
  position,
  onReveal,
}: TripTabProps): ReactNode {
  const styles = useStyles();
  const layoutRef = useRef<LayoutRectangle>(null);
  const opacity = position?.interpolate({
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
      onPress={() => jumpTo(route.key)}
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
      {opacity ? (
        <Animated.View style={[styles.indicator, { opacity }]} />
      ) : (
        isSelected && <View style={styles.indicator} />
      )}
    </Touchable>
  );
});

/** Five labels and the badge fit a 320-point screen. At larger text sizes the bar scrolls. */
export function TripTabBar({
  tripId,
  state,
  jumpTo,
  position,
}: TabBarProps & { tripId: string }): ReactNode {
  const styles = useStyles();
  const unreadCount = useUnreadCount(tripId);
  const scrollRef = useRef<ScrollView>(null);
  const widthRef = useRef(Dimensions.get("window").width);
  const centerTab = useCallback(
    (tab: LayoutRectangle) =>
      scrollRef.current?.scrollTo({ x: Math.max(0, tab.x + (tab.width - widthRef.current) / 2) }),
    [],
  );

  return (
    <View
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      style={styles.bar}
    >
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
              jumpTo={jumpTo}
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
