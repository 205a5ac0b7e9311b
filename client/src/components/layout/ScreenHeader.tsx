import arrowLeftIcon from "@iconify-icons/mdi/arrow-left";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "@/components/controls/Button";
import { spacing } from "@/core/theme";
import { useGoBack } from "@/hooks/useGoBack";
import { createStyles } from "@/hooks/useTheme";
import { IconButton } from "../controls/IconButton";
import { Text } from "../text/Text";
import { ScreenTitle } from "./ScreenTitle";

// The header does not scroll away, so it must leave room for content above the keyboard.
const MAX_TEXT_SCALE = 1.5;

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  hideDivider?: boolean;
  /** Replaces closing the screen. */
  onBack?(): void;
}

/** The header of a pushed screen. `children` are its trailing actions. */
export function ScreenHeader({
  title,
  subtitle,
  hideDivider,
  onBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const goBack = useGoBack();
  return (
    <View style={[styles.header, !hideDivider && styles.divider]}>
      <IconButton icon={arrowLeftIcon} label="Back" onPress={onBack ?? goBack} />
      <View style={[styles.titles, !children && styles.withoutActions]}>
        <ScreenTitle weight="semibold" numberOfLines={2} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {title}
        </ScreenTitle>
        {subtitle ? (
          <Text
            variant="caption"
            color="quiet"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function HeaderButton(props: Pick<ButtonProps, "label" | "onPress">): ReactNode {
  return <Button {...props} variant="text" compact maxFontSizeMultiplier={MAX_TEXT_SCALE} />;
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
  titles: { flex: 1, paddingVertical: spacing.xs },
  withoutActions: { paddingRight: spacing.md },
}));
