import type { ReactNode } from "react";
import { Keyboard, type StyleProp, View, type ViewStyle } from "react-native";
import type { IconData } from "@/core/iconData";
import { radii, sizes, spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { createStyles } from "@/hooks/useTheme";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";
import { FieldError } from "./FieldError";
import { FieldLabel } from "./FieldLabel";

const PLACEHOLDER = "Choose";

export interface PickerFieldProps {
  label: string;
  /** Undefined until a value is chosen. */
  valueText: string | undefined;
  icon: IconData;
  leading?: ReactNode;
  /** Truncates `valueText`, except at large text sizes. */
  numberOfLines?: number;
  error?: string;
  /** For an error that is displayed elsewhere. */
  isInvalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Looks like a text field, and opens the dialog that chooses its value. */
export function PickerField({
  label,
  valueText,
  icon,
  leading,
  numberOfLines,
  error,
  isInvalid = Boolean(error),
  containerStyle,
  onPress,
}: PickerFieldProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.field, containerStyle]}>
      <FieldLabel text={label} />
      <Touchable
        aria-label={`${label}, ${valueText ?? PLACEHOLDER}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.button, isInvalid && styles.invalid]}
      >
        {leading && !isTextLarge && <View style={styles.leading}>{leading}</View>}
        <Text
          color={valueText ? "text" : "quiet"}
          numberOfLines={isTextLarge ? undefined : numberOfLines}
          style={styles.value}
        >
          {valueText ?? PLACEHOLDER}
        </Text>
        <Icon icon={icon} size={18} />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  button: {
    flexGrow: 1,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  leading: { marginRight: spacing.sm },
  value: { flex: 1 },
  invalid: { borderColor: colors.error },
}));
