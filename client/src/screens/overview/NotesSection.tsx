import type { ReactNode } from "react";
import { Card } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { LinkedText } from "@/components/text/LinkedText";
import { Text } from "@/components/text/Text";
import { useExpansion } from "@/hooks/useExpansion";

const COLLAPSED_LINE_COUNT = 5;
const MAX_SHORT_LENGTH = 300;

export function NotesSection({ notes }: { notes: string }): ReactNode {
  const { isExpanded, toggleAction } = useExpansion();
  const isLong = notes.length > MAX_SHORT_LENGTH || notes.split("\n").length > COLLAPSED_LINE_COUNT;

  return (
    <Section title="Notes" action={isLong ? toggleAction : undefined}>
      <Card padded>
        <Text selectable numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
          <LinkedText text={notes} />
        </Text>
      </Card>
    </Section>
  );
}
