import type { ReactNode } from "react";
import { Linking, StyleSheet, Text } from "react-native";
import { useToast } from "@/hooks/useToast";

export interface InlineLinkProps {
  text: string;
  url: string;
  /** On a phone the link takes the touch from a pressable parent, so it needs the same handler. */
  onLongPress?(): void;
}

/** Inherits the font and color of the enclosing text. */
export function InlineLink({ text, url, onLongPress }: InlineLinkProps): ReactNode {
  const showToast = useToast();
  function openLink(): void {
    Linking.openURL(url).catch(() => showToast({ message: "Couldn't open that link." }));
  }
  return (
    <Text role="link" onPress={openLink} onLongPress={onLongPress} style={styles.link}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
