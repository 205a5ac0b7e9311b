import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { TintName } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";
import { Text } from "../text/Text";
import { Card } from "./Card";

// Hexadecimal alpha. The card is paler than a badge of the same tint, which borders it.
const BACKGROUND_ALPHA = "73";

export interface Highlight {
  tint: TintName;
  /** A short line above the title. */
  overline: string;
  title: string;
  /** Lines under the title. */
  details?: readonly string[];
}

export function HighlightText({
  tint,
  overline,
  title,
  details = [],
  compact,
}: Highlight & { compact?: boolean }): ReactNode {
  const { foreground } = useTheme().tints[tint];
  return (
    <View style={styles.texts}>
      <Text variant="small" weight="semibold" style={{ color: foreground }}>
        {overline}
      </Text>
      {compact ? (
        <Text weight="semibold">{title}</Text>
      ) : (
        <Text role="heading" aria-level={2} variant="title" weight="semibold">
          {title}
        </Text>
      )}
      {details.length > 0 && <Text variant="small">{details.join("\n")}</Text>}
    </View>
  );
}

/** Says a screen's answer first. `children` are its details and buttons. */
export function HighlightCard({ children, ...highlight }: PropsWithChildren<Highlight>): ReactNode {
  const { background } = useTheme().tints[highlight.tint];
  return (
    <Card
      padded
      style={{ backgroundColor: `${background}${BACKGROUND_ALPHA}`, borderColor: background }}
    >
      <HighlightText {...highlight} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
});
