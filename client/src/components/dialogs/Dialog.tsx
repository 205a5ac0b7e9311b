import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Dialog as PaperDialog } from "react-native-paper";
import { radii, sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { Button } from "../controls/Button";
import { Text } from "../text/Text";
import { DialogLayer, type DialogLayerProps } from "./DialogLayer";

const WINDOW_WIDTH_RATIO = 0.92;
const CONTENT_BOTTOM_PADDING = spacing.md;
// On a 320-point screen, a larger title breaks names apart and pushes the content out of view.
const MAX_TITLE_SCALE = 1.6;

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
  const styles = useStyles();
  const navigation = useNavigation();
  const width = Math.min(useWindowDimensions().width * WINDOW_WIDTH_RATIO, sizes.formWidth);
  const [visibleHeight, setVisibleHeight] = useState(Number.POSITIVE_INFINITY);
  const [contentHeight, setContentHeight] = useState(0);
  const hasHiddenContent = contentHeight - CONTENT_BOTTOM_PADDING > visibleHeight;
  // A link, a notification or the browser's Back can change the screen under the dialog.
  useEffect(() => navigation.addListener("blur", () => onDismiss()), [navigation, onDismiss]);
  return (
    <DialogLayer title={title} onDismiss={onDismiss}>
      <PaperDialog visible onDismiss={onDismiss} style={[styles.dialog, { width }]}>
        <ScrollView
          style={styles.scrollArea}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          persistentScrollbar
          // A keyboard can scroll only what takes the focus, and the content may be all text.
          tabIndex={hasHiddenContent ? 0 : undefined}
          onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={[styles.actions, hasHiddenContent && styles.divider]}>
          {dismissLabel && <Button variant="text" label={dismissLabel} onPress={onDismiss} />}
          {actions}
        </View>
      </PaperDialog>
    </DialogLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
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
    paddingBottom: CONTENT_BOTTOM_PADDING,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: "transparent",
  },
  divider: { borderColor: colors.line },
}));
