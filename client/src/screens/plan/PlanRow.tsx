import { type PropsWithChildren, type ReactNode, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "@/components/controls/Button";
import { Touchable } from "@/components/controls/Touchable";
import { PendingMark } from "@/components/feedback/PendingMark";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";

interface PlanRowProps extends PropsWithChildren {
  title: string;
  /** Joined into the line under the title. Empty ones are left out. */
  details: (string | false | null)[];
  isDone?: boolean;
  isPending: boolean;
  /** An interactive element before the row's own press target. */
  control?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A one-tap offer, such as "I'll cook", which disappears once it is taken. */
  offer?: Pick<ButtonProps, "label" | "onPress"> | false;
  onOpen(): void;
}

/** The row of a plan item, a task or a vehicle. `children` appear under the details. */
export function PlanRow({
  title,
  details,
  isDone,
  isPending,
  control,
  leading,
  trailing,
  offer,
  onOpen,
  children,
}: PlanRowProps): ReactNode {
  const contentRef = useRef<View>(null);
  const isStacked = useIsTextLarge();
  const subtitle = joinDetails(details);
  return (
    <View style={[styles.row, Boolean(control) && styles.withControl]}>
      {control}
      <Touchable ref={contentRef} onPress={() => onOpen()} style={styles.content}>
        {!isStacked && leading}
        <View style={styles.texts}>
          <Text weight="medium" color={isDone ? "quiet" : "text"} style={isDone && styles.done}>
            {title}
          </Text>
          {subtitle !== "" && (
            <Text variant="caption" color="quiet">
              {subtitle}
            </Text>
          )}
          {children}
          {isPending && <PendingMark />}
        </View>
        {!isStacked && trailing ? <View aria-hidden>{trailing}</View> : null}
      </Touchable>
      {offer && (
        <Button
          label={offer.label}
          aria-label={`${offer.label}: ${title}`}
          variant="outlined"
          compact
          onPress={() => {
            // The button is about to be removed, and the keyboard focus would go with it.
            if (Platform.OS === "web") contentRef.current?.focus();
            offer.onPress();
          }}
          style={[
            isStacked && styles.stackedOffer,
            (!isStacked || Boolean(control)) && styles.offer,
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingHorizontal: spacing.md,
  },
  withControl: { paddingLeft: spacing.xs },
  content: {
    flex: 1,
    // Without a minimum, a full-width offer would fit beside it instead of wrapping.
    minWidth: "40%",
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    outlineOffset: -2,
  },
  texts: { flex: 1, gap: 2 },
  done: { textDecorationLine: "line-through" },
  offer: { marginLeft: spacing.sm },
  stackedOffer: { flexGrow: 1, width: "90%", marginBottom: spacing.md },
});
