import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";
import { type LegalPage, useOpenLegalPage } from "@/hooks/useOpenLegalPage";

function LegalLink({ label, page }: { label: string; page: LegalPage }): ReactNode {
  return (
    <Touchable role="link" onPress={useOpenLegalPage(page)} style={styles.link}>
      <Text variant="caption" color="quiet" style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Every screen that signs in shows it, because `useSignIn` records the acceptance. */
export function LegalFooter(): ReactNode {
  return (
    <View style={styles.footer}>
      <Text variant="caption" color="quiet" style={styles.notice}>
        By continuing, you agree to the terms of use.
      </Text>
      <View style={styles.links}>
        <Text variant="caption" color="quiet">
          No ads. No subscriptions.
        </Text>
        <View style={styles.links}>
          <LegalLink label="Terms" page="terms" />
          <LegalLink label="Privacy" page="privacy" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  notice: { textAlign: "center" },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.md,
  },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: "center" },
  linkLabel: { textAlign: "center", textDecorationLine: "underline" },
});
