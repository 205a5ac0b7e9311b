import expandIcon from "@iconify-icons/mdi/chevron-down";
import collapseIcon from "@iconify-icons/mdi/chevron-up";
import { formatCount } from "@trailmuster/contract/pluralize";
import type { ReactNode } from "react";
import { Icon } from "@/components/images/Icon";
import { ListRow } from "@/components/lists/ListRow";

interface FoldRowProps {
  foldedCount: number;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

/** Shows or hides the permits that the organizer did not choose. */
export function FoldRow({ foldedCount, isExpanded, onChange }: FoldRowProps): ReactNode {
  const others = formatCount(foldedCount, "other permit");
  return (
    <ListRow
      title={isExpanded ? `Hide ${others}` : others}
      titleColor="quiet"
      trailing={<Icon icon={isExpanded ? collapseIcon : expandIcon} />}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
