import type { ReactNode } from "react";
import { useTheme } from "@/hooks/useTheme";
import { CardList } from "./Card";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import type { MenuAction } from "./OverflowMenu";

/** `false` entries are skipped, so that an action can be conditional. */
export function ActionList({ actions }: { actions: readonly (MenuAction | false)[] }): ReactNode {
  const { colors } = useTheme();
  const availableActions = actions.filter(action => action !== false);
  if (availableActions.length === 0) return null;
  return (
    <CardList>
      {availableActions.map(({ label, icon, destructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          titleColor={destructive ? "error" : "text"}
          leading={<Icon icon={icon} color={destructive ? colors.error : colors.quiet} />}
          trailing={null}
          onPress={onPress}
        />
      ))}
    </CardList>
  );
}
