import dotsVerticalIcon from "@iconify-icons/mdi/dots-vertical";
import { type ReactNode, useRef, useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { Menu } from "react-native-paper";
import { sizes } from "@/core/theme";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconData } from "./Icon";
import { IconButton } from "./IconButton";
import { KEYBOARD_PROPS } from "./keyboardProps";

export interface MenuAction {
  label: string;
  icon: IconData;
  destructive?: boolean;
  onPress(): void;
}

interface OverflowMenuProps {
  /** The button's accessible name. */
  label: string;
  /** `false` entries are skipped, so that an action can be conditional. */
  actions: readonly (MenuAction | false)[];
}

export function OverflowMenu({ label, actions }: OverflowMenuProps): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const buttonRef = useRef<View>(null);
  // Paper's own handler lets the press through, which would close the screen too.
  useHardwareBack(isOpen, closeMenu);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closeMenu(): void {
    setIsOpen(false);
    if (Platform.OS === "web") buttonRef.current?.focus();
  }

  function renderAction(action: MenuAction): ReactNode {
    const color = action.destructive ? colors.error : colors.text;
    return (
      <Menu.Item
        key={action.label}
        title={action.label}
        titleStyle={{ color }}
        leadingIcon={() => <Icon icon={action.icon} color={color} />}
        onPress={() => {
          closeMenu();
          action.onPress();
        }}
      />
    );
  }

  // The menu is mounted only while open, because a hidden Paper Menu takes the focus on mount.
  return (
    <View>
      <IconButton ref={buttonRef} icon={dotsVerticalIcon} label={label} onPress={openMenu} />
      {isOpen && (
        <View style={StyleSheet.absoluteFill}>
          <Menu
            visible
            onDismiss={closeMenu}
            anchorPosition="bottom"
            anchor={<View style={styles.anchor} />}
          >
            <View {...KEYBOARD_PROPS} role="menu" aria-label={label}>
              {actions.filter(action => action !== false).map(renderAction)}
            </View>
          </Menu>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { width: sizes.touchTarget, height: sizes.touchTarget },
});
