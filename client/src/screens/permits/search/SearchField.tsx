import closeIcon from "@iconify-icons/mdi/close";
import magnifyIcon from "@iconify-icons/mdi/magnify";
import { TEXT_LIMITS } from "@trailmuster/contract/limits";
import { type ReactNode, useRef } from "react";
import { StyleSheet, type TextInput, View } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { TextField } from "@/components/forms/TextField";
import { Icon } from "@/components/images/Icon";
import { sizes, spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";

interface SearchFieldProps {
  text: string;
  onChange(text: string): void;
}

export function SearchField({ text, onChange }: SearchFieldProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChange("");
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        label="Search permits"
        hideLabel
        placeholder={isTextLarge ? "Permit or park" : "Permit, park or booking link"}
        value={text}
        onChangeText={onChange}
        maxLength={TEXT_LIMITS.searchQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon icon={magnifyIcon} />
      </View>
      {text !== "" && (
        <View style={styles.clearButton}>
          <IconButton icon={closeIcon} label="Clear search" onPress={clearText} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  input: { paddingHorizontal: sizes.touchTarget },
  icon: { position: "absolute", left: spacing.md, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 2 },
});
