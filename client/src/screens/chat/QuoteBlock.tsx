import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";

interface QuoteBlockProps {
  title?: string;
  text: string;
  /** True inside the user's own bubble. */
  isOnAccent?: boolean;
}

export function QuoteBlock({ title, text, isOnAccent }: QuoteBlockProps): ReactNode {
  const styles = useStyles();
  const color = isOnAccent ? "onAccent" : "quiet";
  return (
    <View style={[styles.quote, isOnAccent && styles.onAccent]}>
      {title && (
        <Text variant="caption" weight="semibold" color={color} numberOfLines={1}>
          {title}
        </Text>
      )}
      <Text variant="small" color={color} numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: {
    flexShrink: 1,
    paddingLeft: spacing.sm,
    borderLeftWidth: 3,
    borderColor: colors.outline,
  },
  onAccent: { borderColor: colors.onAccent },
}));
