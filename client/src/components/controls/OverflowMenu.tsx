import dotsVerticalIcon from "@iconify-icons/mdi/dots-vertical";
import { type ReactNode, useRef, useState } from "react";
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { Menu } from "react-native-paper";
import { Decoration } from "@/components/images/Decoration";
import type { IconData } from "@/core/iconData";
import { sizes, spacing } from "@/core/theme";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";

export interface MenuAction {
  label: string;
  icon: IconData;
  destructive?: boolean;
  onPress(): void;
}

interface OverflowMenuProps {
  /** The button's accessible name. */
  label: string;
  /** `false` elements are skipped, so that an action can be conditional. */
  actions: readonly (MenuAction | false)[];
}

export function OverflowMenu({ label, actions }: OverflowMenuProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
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

  // Not Paper's Menu.Item, which has a fixed height and truncates large text.
  function renderAction(action: MenuAction): ReactNode {
    const color = action.destructive ? "error" : "text";
    return (
      <Touchable
        key={action.label}
        role="menuitem"
        onPress={() => {
          closeMenu();
          action.onPress();
        }}
        style={styles.item}
      >
        <Decoration>
          <Icon icon={action.icon} color={colors[color]} />
        </Decoration>
        <Text color={color} style={styles.itemLabel}>
          {action.label}
        </Text>
      </Touchable>
    );
  }

  // The menu is mounted only while open, because a hidden Paper Menu takes the focus on mount.
  return (
    <View>
      <IconButton ref={buttonRef} icon={dotsVerticalIcon} label={label} onPress={openMenu} />
      {isOpen && (
        <View style={StyleSheet.absoluteFill}>
          <Menu
            // Paper positions the menu only when it mounts.
            key={`${width}/${fontScale}`}
            visible
            contentStyle={styles.menu}
            onDismiss={closeMenu}
            // The Android window is edge-to-edge, so the anchor's position includes the status bar.
            statusBarHeight={0}
            anchorPosition="bottom"
            anchor={<View style={styles.anchor} />}
          >
            <View role="menu" aria-label={label}>
              {actions.filter(action => action !== false).map(renderAction)}
            </View>
          </Menu>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The shadow alone is invisible in the dark theme.
  menu: { borderWidth: 1, borderColor: colors.line },
  anchor: { width: sizes.touchTarget, height: sizes.touchTarget },
  item: {
    maxWidth: 280,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    outlineOffset: -2,
  },
  itemLabel: { flexShrink: 1 },
}));
