import type { PermitDetail } from "@trailmuster/contract/permits";
import { type ReactNode, useState } from "react";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";

const COLLAPSED_ROW_COUNT = 4;

export function ImportantDates({ rows }: { rows: PermitDetail["importantDates"] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  const toggle = {
    label: isExpanded ? "Show fewer" : `Show all ${rows.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title="Important dates"
      action={rows.length > COLLAPSED_ROW_COUNT ? toggle : undefined}
    >
      <CardList>
        {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(({ description, dates }) => (
          <ListRow key={`${dates} ${description}`} title={description} subtitle={dates} />
        ))}
      </CardList>
    </Section>
  );
}
