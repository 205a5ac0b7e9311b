import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { PendingMark } from "@/components/feedback/PendingMark";
import { IconTile } from "@/components/images/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { TRIP_TYPE_DETAILS } from "@/core/tripTypes";
import type { TripListItem } from "@/sync/views";
import { formatTripSubtitle } from "../tripDates";
import { OpenBalance } from "./OpenBalance";
import { UnreadMessages } from "./UnreadMessages";

export interface TripRowProps {
  item: TripListItem;
  nowMs: number;
}

export const TripRow = memo(function TripRow({
  item,
  nowMs,
  showsBalance,
}: TripRowProps & { showsBalance: boolean }): ReactNode {
  const navigation = useNavigation();
  const { trip, memberCount, unreadCount, isPending } = item;
  const { label, icon, tint } = TRIP_TYPE_DETAILS[trip.type];
  return (
    <ListRow
      title={trip.name}
      subtitle={formatTripSubtitle(trip, memberCount, nowMs)}
      leading={
        <View role="img" aria-label={label}>
          <IconTile icon={icon} tint={tint} />
        </View>
      }
      trailing={unreadCount > 0 ? <UnreadMessages count={unreadCount} /> : undefined}
      onPress={() => navigation.navigate("Trip", { tripId: trip.id, screen: "Overview" })}
    >
      {showsBalance && <OpenBalance trip={trip} />}
      {isPending && <PendingMark />}
    </ListRow>
  );
});
