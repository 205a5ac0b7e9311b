import type { LandscapeName } from "@trailmuster/contract/tripTypeStyles";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Landscape } from "@/components/images/Landscape";
import { KeyboardAvoider } from "@/components/layout/KeyboardAvoider";
import { sizes, spacing } from "@/core/theme";
import { useIsWide } from "@/hooks/useIsWide";
import { createStyles } from "@/hooks/useTheme";

interface AuthLayoutProps extends PropsWithChildren {
  landscape: LandscapeName;
  footer?: ReactNode;
}

/** On a phone the illustration takes the spare height, so it shrinks when the keyboard opens. */
export function AuthLayout({ landscape, footer, children }: AuthLayoutProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View role="main" style={styles.screen}>
      {/* The sky behind the status bar is light in both themes. */}
      {!isWide && <StatusBar style="dark" />}
      <KeyboardAvoider>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, isWide && styles.wideContent]}
        >
          <View style={isWide ? styles.widePane : styles.illustration}>
            <Landscape name={landscape} />
          </View>
          <SafeAreaView
            edges={["bottom", "left", "right"]}
            style={isWide ? styles.widePane : styles.formPane}
          >
            <View style={styles.form}>{children}</View>
            {footer}
          </SafeAreaView>
        </ScrollView>
      </KeyboardAvoider>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  wideContent: { flexDirection: "row" },
  widePane: { flex: 1, justifyContent: "center" },
  illustration: { flexGrow: 4, minHeight: 96, maxHeight: 360 },
  formPane: { flexGrow: 1, justifyContent: "space-between" },
  form: {
    width: "100%",
    maxWidth: sizes.formWidth,
    alignSelf: "center",
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
  },
}));
