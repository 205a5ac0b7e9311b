import type { ReactNode } from "react";
import { Keyboard, type StyleProp, View, type ViewStyle } from "react-native";
import type { IconData } from "@/core/iconData";
import { radii, sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";
import { FieldError } from "./FieldError";

export interface PickerFieldProps {
  label: string;
  valueText: string;
  icon: IconData;
  leading?: ReactNode;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Looks like a text field, and opens the dialog that chooses its value. */
export function PickerField({
  label,
  valueText,
  icon,
  leading,
  error,
  containerStyle,
  onPress,
}: PickerFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.field, containerStyle]}>
      <Text variant="small" weight="medium" color="quiet" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.button, Boolean(error) && styles.invalid]}
      >
        {leading}
        <Text style={styles.value}>{valueText}</Text>
        <Icon icon={icon} size={18} />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  value: { flex: 1 },
  invalid: { borderColor: colors.error },
}));
