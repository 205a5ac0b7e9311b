import { countDaysBetween } from "@trailmuster/contract/calendarDays";
import { getLocalDate } from "@trailmuster/contract/dates";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { SectionList, type SectionListRenderItemInfo, StyleSheet, View } from "react-native";
import { CardSegment } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { centeredColumn, spacing } from "@/core/theme";
import { useNow } from "@/hooks/useNow";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { InvitationCards } from "@/screens/invites/InvitationCards";
import type { TripListItem } from "@/sync/views";
import { LostTripNotices } from "./LostTripNotices";
import { NextTripCard } from "./NextTripCard";
import { TripRow } from "./TripRow";
import { buildTripSections, type TripSection } from "./tripSections";

// The next trip and four rows, about one phone screen. Section headers and footers count too.
const INITIAL_CELL_COUNT = 8;
// A balance needs its trip loaded, so only the latest past trips show one.
const MAX_BALANCE_COUNT = 3;
const MAX_BALANCE_AGE_DAYS = 90;
// The default of 21 would keep a start busy with rows that are far out of sight.
const RENDERED_SCREEN_COUNT = 5;

// SectionList, because FlashList would add to the web's first bundle.
export function TripList({ items }: { items: readonly TripListItem[] }): ReactNode {
  const nowMs = useNow();
  const refreshControl = useRefreshControl();
  const today = getLocalDate(nowMs);
  const sections = useMemo(() => buildTripSections(items, today), [items, today]);

  function renderTrip({
    item,
    index,
    section,
  }: SectionListRenderItemInfo<TripListItem, TripSection>): ReactElement {
    if (section.key === "next") return <NextTripCard item={item} nowMs={nowMs} />;
    const showsBalance =
      section.key === "past" &&
      index < MAX_BALANCE_COUNT &&
      countDaysBetween(item.trip.endDate, today) <= MAX_BALANCE_AGE_DAYS;
    return (
      <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
        <TripRow item={item} nowMs={nowMs} showsBalance={showsBalance} />
      </CardSegment>
    );
  }

  return (
    <SectionList
      sections={sections}
      ListHeaderComponent={
        <>
          <LostTripNotices style={styles.sectionHeader} />
          <InvitationCards style={styles.sectionHeader} />
        </>
      }
      keyExtractor={item => item.trip.id}
      renderItem={renderTrip}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          {section.title && <Section title={section.title} />}
        </View>
      )}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...centeredColumn,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  sectionHeader: { paddingTop: spacing.md },
});
