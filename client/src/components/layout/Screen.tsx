import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useIsWide } from "@/hooks/useIsWide";
import { createStyles } from "@/hooks/useTheme";
import { KeyboardAvoider } from "./KeyboardAvoider";

interface ScreenProps extends PropsWithChildren {
  /** True for the four bottom tabs, whose tab bar covers the bottom inset. */
  isTab?: boolean;
}

/** The root of every screen. It keeps content clear of the system bars and the keyboard. */
export function Screen({ isTab, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const edges = {
    top: "additive",
    right: "additive",
    left: isWide ? "off" : "additive",
    bottom: isTab && !isWide ? "off" : "additive",
  } as const;
  return (
    <SafeAreaView edges={edges} style={[styles.content, !isTab && styles.cardBackground]}>
      <KeyboardAvoider>
        <View style={styles.content}>{children}</View>
      </KeyboardAvoider>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flex: 1, backgroundColor: colors.page },
  cardBackground: { backgroundColor: colors.card },
}));
