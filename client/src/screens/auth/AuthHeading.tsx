import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";

export function AuthHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="quiet">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm, marginBottom: spacing.xs } });
