import type { ReactNode, Ref } from "react";
import { StyleSheet, type View } from "react-native";
import type { IconData } from "@/core/iconData";
import { radii, sizes } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "../images/Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconData;
  /** The accessible name. */
  label: string;
  onPress(): void;
  filled?: boolean;
  disabled?: boolean;
  ref?: Ref<View>;
}

export function IconButton({
  icon,
  label,
  onPress,
  filled,
  disabled,
  ref,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      ref={ref}
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, filled && { backgroundColor: colors.accent }]}
    >
      <Icon icon={icon} color={filled ? colors.onAccent : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
