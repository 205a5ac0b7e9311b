import copyIcon from "@iconify-icons/mdi/content-copy";
import { useNavigation } from "@react-navigation/native";
import {
  canActFor,
  isGuest,
  MEMBER_DETAIL_FIELDS,
  type Member,
  type MemberDetails,
} from "@trailmuster/contract/members";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { Avatar } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ActionList } from "@/components/lists/ActionList";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import type { ScreenProps } from "@/core/routes";
import { spacing } from "@/core/theme";
import { useCopyText } from "@/hooks/useCopyText";
import type { TripView } from "@/sync/views";
import { MemberFrame, MemberGate } from "./MemberGate";
import { MemberPendingMark } from "./MemberPendingMark";
import { DETAIL_DISPLAYS } from "./memberDetails";
import { RsvpControl } from "./RsvpControl";
import { useCrewActions } from "./useCrewActions";
import { useCrewList } from "./useCrewList";

// Any other text, such as two numbers or an extension, would dial a wrong number.
const DIALABLE_NUMBER = /^\+?\d{3,15}$/;

function DetailRow({ field, value }: { field: keyof MemberDetails; value: string }): ReactNode {
  const copyText = useCopyText();
  const { label, icon } = DETAIL_DISPLAYS[field];
  const number = value.replace(/[\s().-]/g, "");
  const isDialable = field === "phone" && DIALABLE_NUMBER.test(number);

  function callNumber(): void {
    openURL(`tel:${number}`).catch(() => copyText(value, "This device can't call. Number copied."));
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={value}
      titleColor={isDialable ? "accent" : "text"}
      subtitle={label}
      control={
        <IconButton icon={copyIcon} label={`Copy ${label}`} onPress={() => copyText(value)} />
      }
      onPress={isDialable ? callNumber : undefined}
    />
  );
}

function MemberProfile({
  member,
  view: { trip, actor },
}: {
  member: Member;
  view: TripView;
}): ReactNode {
  const navigation = useNavigation();
  const { listActions, dialog } = useCrewActions(trip, actor);
  const row = useCrewList(trip.id).find(({ key }) => key === member.id);
  if (!row) return null;

  const canEdit = canActFor(actor, member.id);
  const sharedFields = MEMBER_DETAIL_FIELDS.filter(field => member[field] !== "");
  const notes = [
    member.role === "organizer" && "Organizer",
    member.rsvp === "going" && "Going",
    row.status === "maybe" && "Maybe",
    row.subtitle,
    isGuest(member) && member.paysOwnWay && "Pays their own way",
  ];
  const openEditor = (): void =>
    navigation.navigate("EditMember", { tripId: trip.id, memberId: member.id });
  return (
    <>
      <View style={styles.summary}>
        <View aria-hidden>
          <Avatar person={member} size={72} />
        </View>
        <Text role="heading" aria-level={2} variant="title" style={styles.centered}>
          {row.name}
        </Text>
        <Text variant="small" color="quiet" style={styles.centered}>
          {joinDetails(notes)}
        </Text>
        <MemberPendingMark member={member} />
      </View>
      {canEdit && <RsvpControl member={member} />}
      <Section
        title="For this crew"
        action={canEdit ? { label: "Edit", onPress: openEditor } : undefined}
      >
        <CardList>
          {sharedFields.length === 0 && (
            <ListRow
              title="Nothing shared"
              titleColor="quiet"
              subtitle="Phone, food needs, emergency contact and how to pay are optional."
            />
          )}
          {sharedFields.map(field => (
            <DetailRow key={field} field={field} value={member[field]} />
          ))}
        </CardList>
      </Section>
      <ActionList actions={listActions(row)} />
      {dialog}
    </>
  );
}

export function MemberScreen({ route }: ScreenProps<"Member">): ReactNode {
  return (
    <MemberGate {...route.params}>
      {(member, view) => (
        <MemberFrame title={isGuest(member) ? "Guest" : "Crew member"} view={view}>
          <MemberProfile member={member} view={view} />
        </MemberFrame>
      )}
    </MemberGate>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.sm },
  centered: { maxWidth: "100%", textAlign: "center" },
});
