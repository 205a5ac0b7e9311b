import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { type ReactNode, use, useEffect, useState } from "react";
import { View, type ViewProps } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { createStyles } from "@/hooks/useTheme";
import { bottomBarsAtom } from "@/hooks/useToast";

function ToastClearance({ height }: { height: number }): ReactNode {
  const isFocused = useIsFocused();
  const isInHomeTab = use(BottomTabBarHeightContext) !== undefined;
  const isAboveTabBar = !useIsWide() && isInHomeTab;
  const setBottomBars = useSetAtom(bottomBarsAtom);
  useEffect(() => {
    if (!isFocused) return;
    const bar = { height, isAboveTabBar };
    setBottomBars(bars => [...bars, bar]);
    return () => setBottomBars(bars => bars.filter(other => other !== bar));
  }, [isFocused, height, isAboveTabBar, setBottomBars]);
  return null;
}

/** A bar at the bottom of a screen. Toasts stay above it, whatever its height. */
export function BottomBar({ style, children }: Pick<ViewProps, "style" | "children">): ReactNode {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.bar, style]}
    >
      {children}
      {height > 0 && <ToastClearance height={height} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
}));
