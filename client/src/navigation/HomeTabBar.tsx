import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { HOME_TABS } from "./homeTabs";

// Four labels fit a 320-point screen up to this scale.
const MAX_LABEL_SCALE = 1.4;

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {HOME_TABS.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "accent" : "quiet";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon icon={icon} color={colors[color]} />
            <Text
              variant="caption"
              weight="medium"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: spacing.sm, outlineOffset: -2 },
}));
