import { useNavigation } from "@react-navigation/native";
import { formatTripDates } from "@trailmuster/contract/dates";
import { getGoingMembers } from "@trailmuster/contract/members";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Badge } from "@/components/feedback/Badge";
import { PendingMark } from "@/components/feedback/PendingMark";
import { ProgressBar } from "@/components/feedback/ProgressBar";
import { AvatarStack } from "@/components/images/Avatar";
import { Icon } from "@/components/images/Icon";
import { Landscape } from "@/components/images/Landscape";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { countPacked } from "@/core/gearProgress";
import { getJoinedMembers } from "@/core/members";
import { radii, spacing } from "@/core/theme";
import { TRIP_TYPE_DETAILS } from "@/core/tripTypes";
import { useIsWide } from "@/hooks/useIsWide";
import { useTripPermits } from "@/hooks/useTripPermits";
import { useTripField } from "@/hooks/useTrips";
import type { TripListItem } from "@/sync/views";
import { formatCountdown } from "../tripDates";
import type { TripRowProps } from "./TripRow";
import { UnreadMessages } from "./UnreadMessages";

/** Transparent until the photo loads, so that the trip type's landscape shows without signal. */
function PermitPhoto({ tripId }: { tripId: string }): ReactNode {
  const [url] = useTripPermits(tripId).flatMap(permit => permit.photoUrls);
  if (!url) return null;
  return <Image source={url} alt="" accessibilityLabel="" style={StyleSheet.absoluteFill} />;
}

function CrewProgress({ item }: { item: TripListItem }): ReactNode {
  const crew = getJoinedMembers(useTripField(item.trip.id, "members") ?? []);
  const gear = useTripField(item.trip.id, "gear") ?? [];
  const goingIds = getGoingMembers(crew).map(member => member.id);
  const { packedCount, totalCount } = countPacked(gear, goingIds);
  return (
    <View style={styles.progress}>
      {totalCount > 0 && (
        <View aria-hidden>
          <ProgressBar label="Packed" value={packedCount} total={totalCount} />
        </View>
      )}
      <View style={[styles.row, styles.crewRow]}>
        <AvatarStack people={getGoingMembers(crew)} />
        <Text variant="caption" color="quiet" style={styles.fill}>
          {item.memberCount} going{totalCount > 0 && ` · ${packedCount}/${totalCount} packed`}
        </Text>
        {item.unreadCount > 0 && <UnreadMessages count={item.unreadCount} />}
      </View>
    </View>
  );
}

/** Paints from the list item at once. Photo, avatars and progress follow when the trip loads. */
export function NextTripCard({ item, nowMs }: TripRowProps): ReactNode {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { trip } = item;
  const { label, icon, landscape } = TRIP_TYPE_DETAILS[trip.type];
  const dates = formatTripDates(trip, nowMs);
  return (
    <Touchable
      onPress={() => navigation.navigate("Trip", { tripId: trip.id, screen: "Overview" })}
      style={styles.target}
    >
      <Card>
        <View style={isWide ? styles.wideCover : styles.cover}>
          <Landscape name={landscape} />
          <PermitPhoto tripId={trip.id} />
        </View>
        <View style={styles.details}>
          <View style={[styles.row, styles.titleRow]}>
            <Text weight="semibold" style={styles.title}>
              {trip.name}
            </Text>
            {!trip.datesTentative && <Badge label={formatCountdown(trip, nowMs)} tint="blue" />}
          </View>
          <View style={styles.row}>
            <View role="img" aria-label={label}>
              <Icon icon={icon} size={16} />
            </View>
            <Text variant="caption" color="quiet" numberOfLines={2} style={styles.fill}>
              {trip.locationText ? `${dates} · ${trip.locationText}` : dates}
            </Text>
          </View>
          {item.isPending && <PendingMark />}
          <CrewProgress item={item} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.card },
  cover: { height: 136 },
  wideCover: { height: 220 },
  details: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  titleRow: { flexWrap: "wrap", columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: "55%" },
  progress: { gap: spacing.sm, marginTop: spacing.sm },
  crewRow: { minHeight: 32, gap: spacing.sm },
  fill: { flex: 1 },
});
