import type { ReactNode, Ref } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";
import { guardPress } from "./DoubleTapGuard";
import { KEYBOARD_PROPS } from "./keyboardProps";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** For a control that is meant to be tapped in quick succession, such as a stepper. */
  repeatable?: boolean;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({
  role = "button",
  style,
  repeatable,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  function handlePress(event: GestureResponderEvent): void {
    if (!repeatable) guardPress(event);
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      {...KEYBOARD_PROPS}
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
