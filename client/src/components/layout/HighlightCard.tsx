import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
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
}

/** Says a screen's answer first. `children` are its details and buttons. */
export function HighlightCard({
  tint,
  overline,
  title,
  children,
}: PropsWithChildren<Highlight>): ReactNode {
  const { background, foreground } = useTheme().tints[tint];
  return (
    <Card
      padded
      style={{ backgroundColor: `${background}${BACKGROUND_ALPHA}`, borderColor: background }}
    >
      <View>
        <Text variant="small" weight="semibold" style={{ color: foreground }}>
          {overline}
        </Text>
        <Text role="heading" aria-level={2} variant="title" weight="semibold">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}
