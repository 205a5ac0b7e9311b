import type { LandscapeName } from "@trailmuster/contract/tripTypeStyles";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Decoration } from "@/components/images/Decoration";
import { radii, spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { Landscape } from "../images/Landscape";
import { Text } from "../text/Text";

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  landscape?: LandscapeName;
}

/** Fills a padded, scrolling parent that has nothing to show. `children` are its buttons. */
export function EmptyState({
  title,
  message,
  landscape = "forest",
  children,
}: EmptyStateProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.container, !isTextLarge && styles.narrow]}>
      <Decoration>
        <View style={styles.illustration}>
          <Landscape name={landscape} />
        </View>
      </Decoration>
      <Text role="heading" aria-level={2} variant="title" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="quiet" style={styles.text}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  narrow: { maxWidth: 344, paddingHorizontal: spacing.lg },
  illustration: {
    width: 160,
    height: 160,
    alignSelf: "center",
    overflow: "hidden",
    marginBottom: spacing.lg,
    borderRadius: radii.round,
  },
  text: { textAlign: "center" },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
