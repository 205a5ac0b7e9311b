import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Dialog as PaperDialog } from "react-native-paper";
import { radii, sizes, spacing } from "@/core/theme";
import { Button } from "../controls/Button";
import { Text } from "../text/Text";
import { DialogLayer, type DialogLayerProps } from "./DialogLayer";

const WINDOW_WIDTH_RATIO = 0.92;

interface DialogProps extends DialogLayerProps {
  /** Adds a button that calls `onDismiss`, before `actions`. */
  dismissLabel?: string;
  actions?: ReactNode;
}

/**
 * Visible while mounted. `children` render in a portal: navigation hooks are unavailable there,
 * and text inputs must hold their state inside it (as `FormTextField` does) or the caret jumps.
 */
export function Dialog({
  title,
  onDismiss,
  dismissLabel,
  actions,
  children,
}: DialogProps): ReactNode {
  const navigation = useNavigation();
  const width = Math.min(useWindowDimensions().width * WINDOW_WIDTH_RATIO, sizes.formWidth);
  // A link, a notification or the browser's Back can change the screen under the dialog.
  useEffect(() => navigation.addListener("blur", () => onDismiss()), [navigation, onDismiss]);
  return (
    <DialogLayer title={title} onDismiss={onDismiss}>
      <PaperDialog visible onDismiss={onDismiss} style={[styles.dialog, { width }]}>
        <ScrollView
          style={styles.scrollArea}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          {dismissLabel && <Button variant="text" label={dismissLabel} onPress={onDismiss} />}
          {actions}
        </View>
      </PaperDialog>
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  // On iOS, Paper applies `maxWidth` and `maxHeight` to an inner view, so they cannot size the card.
  dialog: {
    flexShrink: 1,
    maxHeight: "100%",
    alignSelf: "center",
    marginHorizontal: 0,
    marginVertical: spacing.lg,
    borderRadius: radii.card,
  },
  // Overrides the margin that Paper adds to a dialog's first child.
  scrollArea: { marginTop: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
});
