import chevronRightIcon from "@iconify-icons/mdi/chevron-right";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type ColorName, spacing } from "@/core/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { Touchable } from "../controls/Touchable";
import { Badge, type BadgeProps } from "../feedback/Badge";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";

const MAX_TRAILING_BADGE_LENGTH = 14;

interface ListRowProps extends PropsWithChildren {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Decoration, left out at large text sizes and where it would squeeze the title. */
  leading?: ReactNode;
  /** Static content at the end of the row. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  /** Replaces `trailing`, or goes under the subtitle at large text sizes. */
  value?: ReactNode;
  /** Replaces `trailing`, or goes under the subtitle where it would squeeze the title. */
  badge?: BadgeProps;
  /** An interactive element, placed outside the row's own press target. */
  control?: ReactNode;
  /** For a text button or several icon buttons, which go under the row at large text sizes. */
  isControlWide?: boolean;
  onPress?(): void;
}

/** `children` appear under the subtitle. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  value,
  badge,
  control,
  isControlWide,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const isCrowded = useIsNarrow() && Boolean(value || isControlWide || (badge && control));
  const controlStyles = isTextLarge && isControlWide ? stackedControlStyles : inlineControlStyles;
  const isBadgeStacked = badge && (isTextLarge || badge.label.length > MAX_TRAILING_BADGE_LENGTH);

  function renderTrailing(): ReactNode {
    if (value) return !isTextLarge && value;
    if (badge && !isBadgeStacked) return <Badge {...badge} />;
    if (trailing === undefined && onPress && !control) return <Icon icon={chevronRightIcon} />;
    return trailing;
  }

  const contentStyle = [styles.content, Boolean(control) && controlStyles.content];
  const content = (
    <>
      {!isTextLarge && !isCrowded && leading}
      <View style={styles.texts}>
        <Text weight="medium" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="quiet">
            {subtitle}
          </Text>
        ) : null}
        {isBadgeStacked && (
          <View style={styles.row}>
            <Badge {...badge} />
          </View>
        )}
        {isTextLarge && value}
        {children}
      </View>
      {renderTrailing()}
    </>
  );
  return (
    <View style={controlStyles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control ? <View style={controlStyles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -2,
  },
  texts: { flex: 1, gap: 2 },
});

const inlineControlStyles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: { paddingRight: spacing.xs },
  control: { paddingRight: spacing.sm },
});

const stackedControlStyles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
  content: { minWidth: "100%" },
  control: { width: "100%", paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
