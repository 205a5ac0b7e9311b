import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/core/theme";
import { Text } from "./Text";

/** The large title of a bottom tab. `children` are its trailing actions. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: "100%",
    maxWidth: sizes.contentWidth,
    minHeight: 68,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
