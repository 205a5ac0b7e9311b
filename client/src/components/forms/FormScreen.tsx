import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { FieldError } from "@/components/forms/FieldError";
import { UnsavedChangesGuard } from "@/components/forms/UnsavedChangesGuard";
import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { spacing } from "@/core/theme";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";

interface FormScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  isDirty: boolean;
  /** Turns the unsaved-changes guard off, then calls `onSaved`. */
  isSaved: boolean;
  /** An error that belongs to no single field. */
  error?: string;
  saveLabel?: string;
  onSave(): void;
  /** Defaults to closing the screen. */
  onSaved?(): void;
}

export function FormScreen({
  title,
  subtitle,
  headerAction,
  isDirty,
  isSaved,
  error,
  saveLabel = "Save",
  onSave,
  onSaved,
  children,
}: FormScreenProps): ReactNode {
  const goBack = useGoBack();
  const closeScreen = useEffectEvent(onSaved ?? goBack);
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved]);

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle}>
        {headerAction}
      </ScreenHeader>
      <ScrollContent>{children}</ScrollContent>
      <ActionBar>
        <FieldError message={error} />
        <Button label={saveLabel} onPress={onSave} />
      </ActionBar>
      <UnsavedChangesGuard isDirty={isDirty && !isSaved} />
    </Screen>
  );
}

/** Two fields side by side, the first one wider. They stack at large text sizes. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  const isRow = !useIsTextLarge();
  return (
    <View style={[styles.pair, isRow && styles.row]}>
      <View style={isRow && styles.wide}>{first}</View>
      <View style={isRow && styles.narrow}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-start" },
  wide: { flex: 4 },
  narrow: { flex: 3 },
});
