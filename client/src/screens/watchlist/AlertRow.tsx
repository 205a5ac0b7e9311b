import bellRingIcon from "@iconify-icons/mdi/bell-ring-outline";
import calendarCheckIcon from "@iconify-icons/mdi/calendar-check-outline";
import ticketIcon from "@iconify-icons/mdi/ticket-confirmation-outline";
import timerIcon from "@iconify-icons/mdi/timer-sand";
import { useNavigation } from "@react-navigation/native";
import type { Alert, AlertKind } from "@trailmuster/contract/alerts";
import { formatAge } from "@trailmuster/contract/dates";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import type { IconData } from "@/core/iconData";
import { spacing, type TintName } from "@/core/theme";

const TILES: Record<AlertKind, { icon: IconData; tint: TintName }> = {
  opens: { icon: bellRingIcon, tint: "green" },
  closing: { icon: timerIcon, tint: "amber" },
  results: { icon: ticketIcon, tint: "blue" },
  accept: { icon: calendarCheckIcon, tint: "red" },
};

interface AlertRowProps {
  alert: Alert;
  isNew: boolean;
  nowMs: number;
}

export function AlertRow({ alert, isNew, nowMs }: AlertRowProps): ReactNode {
  const navigation = useNavigation();
  const { tripId, permitId } = alert;
  return (
    <ListRow
      title={alert.title}
      leading={<IconTile {...TILES[alert.kind]} />}
      trailing={null}
      onPress={() =>
        tripId
          ? navigation.navigate("TripPermit", { tripId, permitId })
          : navigation.navigate("Permit", { permitId })
      }
    >
      <Text variant="small" color="quiet">
        {alert.body}
      </Text>
      <View style={styles.footer}>
        {isNew && <Badge label="New" tint="blue" />}
        <Text variant="caption" color="quiet">
          {formatAge(Date.parse(alert.createdAt), nowMs)}
        </Text>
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
