import detailsIcon from "@iconify-icons/mdi/card-account-details-outline";
import { useNavigation } from "@react-navigation/native";
import type { Member } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { IconTile } from "@/components/images/IconTile";
import { CardList, CardSegment } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { HeaderButton, ScreenHeader } from "@/components/layout/ScreenHeader";
import { Section } from "@/components/layout/Section";
import { TripGate } from "@/components/layout/TripGate";
import { ListRow } from "@/components/lists/ListRow";
import type { ScreenProps } from "@/core/routes";
import { centeredColumn, spacing } from "@/core/theme";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import type { TripView } from "@/sync/views";
import { AddGuestRow } from "./AddGuestRow";
import { CrewListRow } from "./CrewListRow";
import { type CrewRow, formatCrewHeadcount } from "./crewList";
import { RsvpControl } from "./RsvpControl";
import { useCrewActions } from "./useCrewActions";
import { useCrewList } from "./useCrewList";

const SECTION_TITLES = ["Going", "Maybe", "Invited", "Not going"] as const;

function getSectionTitle({ status, member }: CrewRow): (typeof SECTION_TITLES)[number] {
  if (member?.status === "joined") return member.rsvp === "going" ? "Going" : "Maybe";
  return status === "invited" || status === "expired" ? "Invited" : "Not going";
}

function OwnSection({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const { id: memberId, tripId } = member;
  return (
    <Section title="You">
      <RsvpControl member={member} />
      <CardList>
        <ListRow
          leading={<IconTile icon={detailsIcon} />}
          title="About me"
          subtitle="Phone, food needs and more, for this crew"
          onPress={() => navigation.navigate("EditMember", { tripId, memberId })}
        />
        <AddGuestRow tripId={tripId} />
      </CardList>
    </Section>
  );
}

function CrewList({ view: { trip, members, actor } }: { view: TripView }): ReactNode {
  const refreshControl = useRefreshControl();
  const { listActions, dialog } = useCrewActions(trip, actor);
  const rows = useCrewList(trip.id);
  const hasMenuColumn = rows.some(row => listActions(row).length > 0);
  const ownMember = members.find(({ id }) => id === actor.memberId);
  const sections = SECTION_TITLES.map(title => ({
    key: title,
    data: rows.filter(row => getSectionTitle(row) === title),
  }));
  return (
    <>
      <SectionList
        sections={sections.filter(section => section.data.length > 0)}
        ListHeaderComponent={ownMember && <OwnSection member={ownMember} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <Section title={`${section.key} · ${section.data.length}`} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            <CrewListRow row={item} actions={listActions(item)} hasMenuColumn={hasMenuColumn} />
          </CardSegment>
        )}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {dialog}
    </>
  );
}

export function CrewScreen({ route, navigation }: ScreenProps<"Crew">): ReactNode {
  const { tripId } = route.params;
  return (
    <TripGate tripId={tripId} title="Crew">
      {view => (
        <Screen>
          <ScreenHeader title="Crew" subtitle={formatCrewHeadcount(view.members)}>
            <HeaderButton
              label="Invite"
              onPress={() => navigation.navigate("Invite", { tripId })}
            />
          </ScreenHeader>
          <SyncBanner tripId={tripId} />
          <CrewList view={view} />
        </Screen>
      )}
    </TripGate>
  );
}

const styles = StyleSheet.create({
  content: {
    ...centeredColumn,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  sectionHeader: { paddingTop: spacing.md },
});
