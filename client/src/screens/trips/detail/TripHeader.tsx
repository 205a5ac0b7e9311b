import inviteIcon from "@iconify-icons/mdi/account-plus-outline";
import notificationsIcon from "@iconify-icons/mdi/bell-outline";
import calendarIcon from "@iconify-icons/mdi/calendar-plus";
import activityIcon from "@iconify-icons/mdi/history";
import leaveIcon from "@iconify-icons/mdi/logout";
import filesIcon from "@iconify-icons/mdi/paperclip";
import editIcon from "@iconify-icons/mdi/pencil-outline";
import sheetIcon from "@iconify-icons/mdi/shield-home-outline";
import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import { useNavigation } from "@react-navigation/native";
import { getGoingMembers } from "@trailmuster/contract/members";
import type { Trip } from "@trailmuster/contract/trips";
import { memo, type ReactNode, useState } from "react";
import { OverflowMenu } from "@/components/controls/OverflowMenu";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useNow } from "@/hooks/useNow";
import { useActor } from "@/hooks/useTrips";
import { HandOverDialog } from "@/screens/crew/HandOverDialog";
import type { TripView } from "@/sync/views";
import { formatTripSubtitle } from "../tripDates";
import { useAddToCalendar } from "./useAddToCalendar";

export interface TripHeaderProps extends Pick<TripView, "trip" | "members"> {
  onExit(trip: Trip): void;
}

export const TripHeader = memo(function TripHeader({
  trip,
  members,
  onExit,
}: TripHeaderProps): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNow();
  const isOrganizer = useActor(trip.id)?.role === "organizer";
  const addToCalendar = useAddToCalendar(trip);
  const [isHandingOver, setIsHandingOver] = useState(false);
  const params = { tripId: trip.id };
  return (
    <ScreenHeader
      title={trip.name}
      subtitle={formatTripSubtitle(trip, getGoingMembers(members).length, nowMs)}
      hideDivider
    >
      <OverflowMenu
        label="Trip options"
        actions={[
          isOrganizer && {
            label: "Edit",
            icon: editIcon,
            onPress: () => navigation.navigate("EditTrip", params),
          },
          {
            label: "Invite",
            icon: inviteIcon,
            onPress: () => navigation.navigate("Invite", params),
          },
          {
            label: "Activity",
            icon: activityIcon,
            onPress: () => navigation.navigate("Activity", params),
          },
          { label: "Files", icon: filesIcon, onPress: () => navigation.navigate("Files", params) },
          {
            label: "Trip sheet",
            icon: sheetIcon,
            onPress: () => navigation.navigate("TripSheet", params),
          },
          { label: "Add to calendar", icon: calendarIcon, onPress: addToCalendar },
          {
            label: "Notifications",
            icon: notificationsIcon,
            onPress: () => navigation.navigate("TripNotifications", params),
          },
          !isOrganizer && {
            label: "Leave Trip",
            icon: leaveIcon,
            destructive: true,
            onPress: () => onExit(trip),
          },
          isOrganizer && {
            label: "Hand over or leave",
            icon: leaveIcon,
            onPress: () => setIsHandingOver(true),
          },
          isOrganizer && {
            label: "Delete",
            icon: deleteIcon,
            destructive: true,
            onPress: () => onExit(trip),
          },
        ]}
      />
      {isHandingOver && (
        <HandOverDialog members={members} onDismiss={() => setIsHandingOver(false)} />
      )}
    </ScreenHeader>
  );
});
