import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconData } from "@/core/iconData";
import { radii, sizes } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "../images/Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Pick<TouchableProps, "disabled" | "ref" | "repeatable"> {
  icon: IconData;
  /** The accessible name. */
  label: string;
  onPress(): void;
  filled?: boolean;
}

export function IconButton({ icon, label, onPress, filled, ...props }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={() => onPress()}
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
