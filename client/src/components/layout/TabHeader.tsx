import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/core/theme";
import { ScreenTitle } from "./ScreenTitle";

/** The large title of a bottom tab. `children` are its trailing actions. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.header}>
      <ScreenTitle variant="display">{title}</ScreenTitle>
      <View style={styles.actions}>{children}</View>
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
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  actions: { flexDirection: "row", alignItems: "center" },
});
