import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Section } from "@/components/layout/Section";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { useExpansion } from "@/hooks/useExpansion";

// Paragraphs that start after this many characters are hidden until "Read more".
const COLLAPSED_LENGTH = 300;
// The server starts each list item with a bullet.
const PARAGRAPH = /^(• )?(.+)$/gm;

/** A section of the provider's prose. It renders nothing for an empty `text`. */
export function TextSection({ title, text }: { title: string; text: string }): ReactNode {
  const { isExpanded, toggleAction } = useExpansion();
  if (text === "") return null;
  const paragraphs = Array.from(text.matchAll(PARAGRAPH), match => ({
    offset: match.index,
    isListItem: match[1] !== undefined,
    content: match[2],
  }));
  const firstParagraphs = paragraphs.filter(({ offset }) => offset < COLLAPSED_LENGTH);

  return (
    <Section
      title={title}
      action={firstParagraphs.length < paragraphs.length ? toggleAction : undefined}
    >
      <View style={styles.paragraphs}>
        {(isExpanded ? paragraphs : firstParagraphs).map(({ offset, isListItem, content }) => (
          <View key={offset} style={styles.paragraph}>
            {isListItem && <Text aria-hidden>•</Text>}
            <Text style={styles.content}>{content}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.sm },
  paragraph: { flexDirection: "row", gap: spacing.sm },
  content: { flex: 1 },
});
