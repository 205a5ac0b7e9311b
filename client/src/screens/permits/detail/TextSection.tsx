import { type ReactNode, useState } from "react";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";

const COLLAPSED_LINE_COUNT = 6;
// More characters than the collapsed lines hold on the widest layout.
const MIN_COLLAPSIBLE_LENGTH = 600;

/** A section of the provider's prose. It renders nothing for an empty `text`. */
export function TextSection({ title, text }: { title: string; text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text === "") return null;
  const isCollapsible = text.length >= MIN_COLLAPSIBLE_LENGTH;
  const toggle = {
    label: isExpanded ? "Show less" : "Read more",
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section title={title} action={isCollapsible ? toggle : undefined}>
      <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
    </Section>
  );
}
