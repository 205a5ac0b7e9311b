import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/core/theme";
import { Button } from "../controls/Button";
import { Text } from "../text/Text";

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: { label: string; onPress(): void };
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="small"
          weight="semibold"
          color="quiet"
          style={styles.title}
        >
          {title}
        </Text>
        {action && <Button {...action} variant="text" compact style={styles.action} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 32,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, maxWidth: "100%", paddingVertical: spacing.xs },
  action: { marginHorizontal: -spacing.md },
  content: { gap: spacing.md },
});
