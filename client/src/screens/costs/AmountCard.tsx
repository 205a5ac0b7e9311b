import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";

interface AmountCardProps extends PropsWithChildren {
  overline: string;
  amountText: string;
  caption: string;
  onPress?(): void;
}

export function AmountCard({
  overline,
  amountText,
  caption,
  onPress,
  children,
}: AmountCardProps): ReactNode {
  const content = (
    <View style={styles.content}>
      <Text variant="small" color="quiet">
        {overline}
      </Text>
      <Text variant="display">{amountText}</Text>
      <Text variant="caption" color="quiet">
        {caption}
      </Text>
      {children}
    </View>
  );
  return (
    <Card>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.button}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, padding: spacing.lg },
  button: { outlineOffset: -2 },
});
