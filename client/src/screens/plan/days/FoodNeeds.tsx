import infoIcon from "@iconify-icons/mdi/information-outline";
import { memo, type ReactNode } from "react";
import { Decoration } from "@/components/images/Decoration";
import { Icon } from "@/components/images/Icon";
import { CardSegment } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";

interface FoodNeedsProps {
  text: string;
  /** False where it ends a day's card. */
  isStandalone?: boolean;
}

export const FoodNeeds = memo(function FoodNeeds({
  text,
  isStandalone = false,
}: FoodNeedsProps): ReactNode {
  const styles = useStyles();
  return (
    <CardSegment
      role="note"
      aria-label="Food needs"
      isFirst={isStandalone}
      isLast
      style={styles.row}
    >
      <Decoration>
        <Icon icon={infoIcon} size={16} />
      </Decoration>
      <Text variant="caption" color="quiet" style={styles.text}>
        {text}
      </Text>
    </CardSegment>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: spacing.sm, padding: spacing.md, backgroundColor: colors.page },
  text: { flex: 1 },
}));
