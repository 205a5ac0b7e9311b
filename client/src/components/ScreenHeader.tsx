import arrowLeftIcon from "@iconify-icons/mdi/arrow-left";
import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  hideDivider?: boolean;
}

/** The header of a pushed screen. `children` are its trailing actions. */
export function ScreenHeader({
  title,
  subtitle,
  hideDivider,
  children,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, !hideDivider && styles.divider]}>
      <IconButton icon={arrowLeftIcon} label="Back" onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Text role="heading" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: colors.card,
  },
  divider: { borderBottomWidth: 1, borderColor: colors.line },
  titles: { flex: 1 },
}));
