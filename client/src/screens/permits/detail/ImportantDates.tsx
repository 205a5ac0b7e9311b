import type { PermitDetail } from "@trailmuster/contract/permits";
import type { ReactNode } from "react";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { useExpansion } from "@/hooks/useExpansion";

const COLLAPSED_ROW_COUNT = 4;

export function ImportantDates({ rows }: { rows: PermitDetail["importantDates"] }): ReactNode {
  const { isExpanded, toggleAction } = useExpansion();
  if (rows.length === 0) return null;

  return (
    <Section
      title="Important dates"
      action={rows.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
    >
      <CardList>
        {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(({ description, dates }) => (
          <ListRow key={`${dates} ${description}`} title={description} subtitle={dates} />
        ))}
      </CardList>
    </Section>
  );
}
