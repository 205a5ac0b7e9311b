import type { ReactNode } from "react";
import { useTheme } from "@/hooks/useTheme";
import type { MenuAction } from "../controls/OverflowMenu";
import { Icon } from "../images/Icon";
import { CardList } from "../layout/Card";
import { ListRow } from "./ListRow";

/** `false` elements are skipped, so that an action can be conditional. */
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
