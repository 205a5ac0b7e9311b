import invitationIcon from "@iconify-icons/mdi/account-plus-outline";
import packingIcon from "@iconify-icons/mdi/bag-personal-outline";
import bellRingIcon from "@iconify-icons/mdi/bell-ring-outline";
import importantIcon from "@iconify-icons/mdi/bullhorn-outline";
import calendarCheckIcon from "@iconify-icons/mdi/calendar-check-outline";
import reminderIcon from "@iconify-icons/mdi/clock-outline";
import departureIcon from "@iconify-icons/mdi/logout";
import catchUpIcon from "@iconify-icons/mdi/message-text-outline";
import ticketIcon from "@iconify-icons/mdi/ticket-confirmation-outline";
import timerIcon from "@iconify-icons/mdi/timer-sand";
import { formatAge } from "@trailmuster/contract/dates";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Badge } from "@/components/feedback/Badge";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import type { IconData } from "@/core/iconData";
import type { InboxEntry } from "@/core/inboxEntries";
import { spacing, type TintName } from "@/core/theme";
import { useExpansion } from "@/hooks/useExpansion";

const TILES: Record<InboxEntry["kind"], { icon: IconData; tint: TintName }> = {
  opens: { icon: bellRingIcon, tint: "green" },
  closing: { icon: timerIcon, tint: "amber" },
  results: { icon: ticketIcon, tint: "blue" },
  accept: { icon: calendarCheckIcon, tint: "red" },
  important: { icon: importantIcon, tint: "blue" },
  catchUp: { icon: catchUpIcon, tint: "cyan" },
  packing: { icon: packingIcon, tint: "amber" },
  reminder: { icon: reminderIcon, tint: "amber" },
  departure: { icon: departureIcon, tint: "neutral" },
  invitation: { icon: invitationIcon, tint: "green" },
};

const COLLAPSED_LINE_COUNT = 4;

interface AlertRowProps {
  entry: InboxEntry;
  isNew: boolean;
  nowMs: number;
  onOpen(path: string): void;
}

/** An entry without a screen, such as a statement, is read here, so a long one expands. */
export function AlertRow({ entry, isNew, nowMs, onOpen }: AlertRowProps): ReactNode {
  const { kind, title, body, path, createdAt } = entry;
  const { isExpanded, toggleAction } = useExpansion();
  const lines = body.split("\n");
  const isExpandable = path === null && lines.length > COLLAPSED_LINE_COUNT;
  return (
    <ListRow
      title={title}
      leading={<IconTile {...TILES[kind]} />}
      trailing={null}
      onPress={path === null ? undefined : () => onOpen(path)}
    >
      {body !== "" && (
        <Text variant="small" color="quiet" selectable={path === null}>
          {isExpanded ? body : lines.slice(0, COLLAPSED_LINE_COUNT).join("\n")}
        </Text>
      )}
      <View style={styles.footer}>
        {isNew && <Badge label="New" tint="blue" />}
        <Text variant="caption" color="quiet">
          {formatAge(Date.parse(createdAt), nowMs)}
        </Text>
        {isExpandable && <Button variant="text" compact {...toggleAction} />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
