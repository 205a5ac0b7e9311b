import dotsIcon from "@iconify-icons/mdi/dots-horizontal";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/images/Icon";
import { radii, sizes } from "@/core/theme";

interface MessageOptionsButtonProps {
  /** The accessible name. */
  label: string;
  isRowHovered: boolean;
  onPress(): void;
}

/** For mouse, keyboard and screen reader. Its icon appears only on hover or focus. */
export function MessageOptionsButton({
  label,
  isRowHovered,
  onPress,
}: MessageOptionsButtonProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={styles.button}
    >
      {(isRowHovered || isFocused) && <Icon icon={dotsIcon} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    outlineOffset: -4,
  },
});
