import lostIcon from "@iconify-icons/mdi/map-marker-off-outline";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Button } from "@/components/controls/Button";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { Decoration } from "@/components/images/Decoration";
import { IconTile } from "@/components/images/IconTile";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { useEngine } from "@/contexts/SessionContext";
import { spacing } from "@/core/theme";
import { useCopyText } from "@/hooks/useCopyText";
import type { LostTripNotice } from "@/sync/trips/lostTrips";

const PREVIEW_LINE_COUNT = 6;

function describeLoss({ tripName, isDeleted }: LostTripNotice): string {
  if (tripName === "") return "A trip you were writing in is no longer available";
  return isDeleted ? `“${tripName}” was deleted` : `You're no longer a member of “${tripName}”`;
}

function NoticeCard({ notice }: { notice: LostTripNotice }): ReactNode {
  const { lostTrips } = useEngine();
  const copyText = useCopyText();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasDraft = notice.draft !== "";
  const dismissNotice = (): void => lostTrips.dismissNotice(notice.tripId);
  return (
    <Card role="status" style={styles.card}>
      <Decoration>
        <IconTile icon={lostIcon} tint="amber" />
      </Decoration>
      <View style={styles.content}>
        <Text weight="medium">{describeLoss(notice)}</Text>
        <Text variant="caption" color="quiet">
          {hasDraft ? "You hadn't sent this message:" : "It was removed from this device."}
        </Text>
        {hasDraft && (
          <Text variant="small" numberOfLines={PREVIEW_LINE_COUNT} style={styles.draft}>
            {notice.draft}
          </Text>
        )}
        <View style={styles.actions}>
          {hasDraft && (
            <Button variant="text" compact label="Copy" onPress={() => copyText(notice.draft)} />
          )}
          <Button
            variant="text"
            compact
            label="Dismiss"
            onPress={hasDraft ? () => setIsConfirming(true) : dismissNotice}
          />
        </View>
      </View>
      {isConfirming && (
        <ConfirmDialog
          title="Discard your message?"
          message="It is only on this device. Copy it first if you want to keep it."
          confirmLabel="Discard"
          cancelLabel="Keep"
          destructive
          onConfirm={dismissNotice}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

export function LostTripNotices({ style }: { style?: ViewStyle }): ReactNode {
  const notices = useAtomValue(useEngine().lostTrips.notices);
  if (notices.length === 0) return null;
  return (
    <View style={[styles.list, style]}>
      {notices.map(notice => (
        <NoticeCard key={notice.tripId} notice={notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: {
    flexDirection: "row",
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  content: { flex: 1 },
  draft: { marginTop: spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", marginLeft: -spacing.md },
});
