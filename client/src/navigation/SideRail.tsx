import terrainIcon from "@iconify-icons/mdi/image-filter-hdr";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import type { HomeTabParams } from "@/core/routes";
import { breakpoints, radii, sizes, spacing } from "@/core/theme";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { HOME_TABS } from "./homeTabs";

interface SideRailProps {
  selectedTab: string;
  onSelect(tab: keyof HomeTabParams): void;
}

export function SideRail({ selectedTab, onSelect }: SideRailProps): ReactNode {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const isExpanded = useWindowDimensions().width >= breakpoints.extraWide;
  return (
    <SafeAreaView
      edges={["top", "left", "bottom"]}
      style={[styles.rail, isExpanded && styles.expandedRail]}
    >
      <View style={styles.brand}>
        <Icon icon={terrainIcon} size={28} color={colors.accent} />
        {isExpanded && <Text variant="title">Trailmuster</Text>}
      </View>
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {HOME_TABS.map(({ name, icon }) => {
          const isSelected = name === selectedTab;
          const color = isSelected ? tints.blue.foreground : colors.quiet;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={[
                styles.tab,
                isExpanded && styles.expandedTab,
                isSelected && styles.selectedTab,
              ]}
            >
              <Icon icon={icon} color={color} />
              <Text variant={isExpanded ? "body" : "caption"} weight="medium" style={{ color }}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  rail: {
    padding: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  expandedRail: { minWidth: 208, padding: spacing.md },
  brand: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  tabs: { gap: spacing.xs, marginTop: spacing.sm },
  tab: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  expandedTab: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.md },
  selectedTab: { backgroundColor: tints.blue.background },
}));
