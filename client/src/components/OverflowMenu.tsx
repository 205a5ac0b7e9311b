import dotsVerticalIcon from "@iconify-icons/mdi/dots-vertical";
import { type ReactNode, useState } from "react";
import { Menu } from "react-native-paper";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconData } from "./Icon";
import { IconButton } from "./IconButton";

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
  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      anchorPosition="bottom"
      anchor={<IconButton icon={dotsVerticalIcon} label={label} onPress={() => setIsOpen(true)} />}
    >
      {actions
        .filter(action => action !== false)
        .map(action => {
          const color = action.destructive ? colors.error : colors.text;
          return (
            <Menu.Item
              key={action.label}
              title={action.label}
              titleStyle={{ color }}
              leadingIcon={() => <Icon icon={action.icon} color={color} />}
              onPress={() => {
                setIsOpen(false);
                action.onPress();
              }}
            />
          );
        })}
    </Menu>
  );
}
