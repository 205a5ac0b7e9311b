import { type ReactNode, type Ref, useId, useState } from "react";
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";
import { radii, sizes, spacing, typography } from "@/core/theme";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { Text } from "../text/Text";
import { FieldError } from "./FieldError";
import { FieldLabel } from "./FieldLabel";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only, for search and composer fields. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  containerStyle,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const descriptionId = useId();
  const hasDescription = Boolean(error || hint);
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && <FieldLabel text={label} />}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={hasDescription ? descriptionId : undefined}
        placeholderTextColor={colors.quiet}
        {...props}
        onFocus={event => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {hasDescription && (
        <View id={descriptionId}>
          <FieldError message={error} />
          {!error && (
            <Text variant="caption" color="quiet">
              {hint}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.control,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { textAlignVertical: "top" },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: 2,
    outlineOffset: -2,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
