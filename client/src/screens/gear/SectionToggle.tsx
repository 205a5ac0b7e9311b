import chevronDownIcon from "@iconify-icons/mdi/chevron-down";
import chevronRightIcon from "@iconify-icons/mdi/chevron-right";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";

interface SectionToggleProps {
  sectionKey: string;
  title: string;
  count: string;
  isCollapsed: boolean;
  onCollapse(sectionKeys: string[], isCollapsed: boolean): void;
}

/** The header of a collapsible section of a list. */
export const SectionToggle = memo(function SectionToggle({
  sectionKey,
  title,
  count,
  isCollapsed,
  onCollapse,
}: SectionToggleProps): ReactNode {
  return (
    <Touchable
      aria-expanded={!isCollapsed}
      onPress={() => onCollapse([sectionKey], !isCollapsed)}
      style={styles.header}
    >
      <Text variant="small" weight="semibold" color="quiet" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="quiet">
        {count}
      </Text>
      <Icon icon={isCollapsed ? chevronRightIcon : chevronDownIcon} size={18} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
});
