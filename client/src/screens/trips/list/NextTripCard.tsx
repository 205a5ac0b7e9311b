import { useNavigation } from "@react-navigation/native";
import { formatTripDates, getLocalDate } from "@trailmuster/contract/dates";
import { getGoingMembers } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Touchable } from "@/components/controls/Touchable";
import { PendingMark } from "@/components/feedback/PendingMark";
import { AvatarStack } from "@/components/images/Avatar";
import { CoverImage } from "@/components/images/CoverImage";
import { Decoration } from "@/components/images/Decoration";
import { Icon } from "@/components/images/Icon";
import { Landscape } from "@/components/images/Landscape";
import { AfterPaint } from "@/components/layout/AfterPaint";
import { Card } from "@/components/layout/Card";
import { HighlightText } from "@/components/layout/HighlightCard";
import { Text } from "@/components/text/Text";
import { getJoinedMembers } from "@/core/members";
import { spacing } from "@/core/theme";
import { hasTripStarted } from "@/core/tripPhase";
import { TRIP_TYPE_DETAILS } from "@/core/tripTypes";
import { useShowPermit } from "@/hooks/useFiles";
import { useIsWide } from "@/hooks/useIsWide";
import { createStyles } from "@/hooks/useTheme";
import { useTripField } from "@/hooks/useTrips";
import { pickHighlight } from "@/screens/overview/highlight/pickHighlight";
import { useGalleryPermits } from "@/screens/overview/useGalleryPermits";
import { useOverviewSources } from "@/screens/overview/useOverviewSources";
import type { TripRowProps } from "./TripRow";
import { UnreadMessages } from "./UnreadMessages";

/** Transparent until the photo loads, so that the trip type's landscape shows without signal. */
function PermitPhoto({ tripId }: { tripId: string }): ReactNode {
  const [url] = useGalleryPermits(tripId).flatMap(permit => permit.photoUrls);
  if (!url) return null;
  return <CoverImage url={url} />;
}

function CrewAvatars({ tripId }: { tripId: string }): ReactNode {
  const crew = getJoinedMembers(useTripField(tripId, "members") ?? []);
  return (
    <Decoration>
      <AvatarStack people={getGoingMembers(crew)} />
    </Decoration>
  );
}

function StageSummary({ tripId, nowMs }: { tripId: string; nowMs: number }): ReactNode {
  const sources = useOverviewSources(tripId);
  const highlight = sources && pickHighlight(sources, nowMs);
  return highlight && <HighlightText {...highlight} compact />;
}

function ShowPermitButton({ tripId }: { tripId: string }): ReactNode {
  const styles = useStyles();
  const showPermit = useShowPermit(tripId);
  if (!showPermit) return null;
  return (
    <Button
      variant="outlined"
      compact
      label="Show permit"
      onPress={showPermit}
      style={styles.button}
    />
  );
}

/** Paints from the list item at once. Photo, avatars and news follow when the trip loads. */
export function NextTripCard({ item, nowMs }: TripRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { trip } = item;
  const { label, icon, landscape } = TRIP_TYPE_DETAILS[trip.type];
  const dates = formatTripDates(trip, nowMs);
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate("Trip", { tripId: trip.id, screen: "Overview" })}
        style={styles.target}
      >
        <View style={isWide ? styles.wideCover : styles.cover}>
          <Landscape name={landscape} />
          <AfterPaint>
            <PermitPhoto tripId={trip.id} />
          </AfterPaint>
        </View>
        <View style={styles.details}>
          <Text variant="title" weight="semibold">
            {trip.name}
          </Text>
          <View style={styles.row}>
            <View role="img" aria-label={label}>
              <Icon icon={icon} size={16} />
            </View>
            <Text variant="caption" color="quiet" numberOfLines={2} style={styles.fill}>
              {trip.locationText ? `${dates} · ${trip.locationText}` : dates}
            </Text>
          </View>
          {item.isPending && <PendingMark />}
          <View style={[styles.row, styles.crewRow]}>
            <AfterPaint>
              <CrewAvatars tripId={trip.id} />
            </AfterPaint>
            <Text variant="caption" color="quiet" style={styles.fill}>
              {item.memberCount} going
            </Text>
            {item.unreadCount > 0 && <UnreadMessages count={item.unreadCount} />}
          </View>
        </View>
        <View style={styles.summary}>
          <AfterPaint>
            <StageSummary tripId={trip.id} nowMs={nowMs} />
          </AfterPaint>
        </View>
      </Touchable>
      {hasTripStarted(trip, getLocalDate(nowMs)) && <ShowPermitButton tripId={trip.id} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The card clips whatever is outside it, so the focus ring is drawn inside.
  target: { outlineOffset: -2 },
  cover: { height: 112 },
  wideCover: { height: 180 },
  details: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  crewRow: { minHeight: 32, gap: spacing.sm },
  fill: { flex: 1 },
  summary: {
    // Two lines, so that the rows below do not move when the trip loads.
    minHeight: 70,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
}));
