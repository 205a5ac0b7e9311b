import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "@/components/controls/Button";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";

interface PlanHeadingProps {
  title: string;
  isHighlighted?: boolean;
  action?: Pick<ButtonProps, "label" | "aria-label" | "onPress">;
}

/** A section's heading as a row of a virtualized list. */
export function PlanHeading({ title, isHighlighted, action }: PlanHeadingProps): ReactNode {
  const color = isHighlighted ? "accent" : "quiet";
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        aria-level={2}
        variant="small"
        weight="semibold"
        color={color}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button {...action} variant="text" compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: { minWidth: sizes.touchTarget, justifyContent: "flex-end", paddingRight: 0 },
});
