import { StackActions, useNavigation } from "@react-navigation/native";
import type { Trip } from "@trailmuster/contract/trips";
import { type ReactNode, useState } from "react";
import { useEngine } from "@/contexts/SessionContext";
import { useApi } from "@/hooks/useApi";
import { useProfile } from "@/hooks/useSession";
import { useActor, useTripField } from "@/hooks/useTrips";
import { removeMember } from "@/services/api/members";
import { deleteTrip } from "@/services/api/trips";
import { useCrewBalanceWarning } from "../costs/useBalanceWarnings";
import { describeGuestDeparture, describeRelease } from "../crew/departureText";
import { TripActionDialog } from "./TripActionDialog";

interface ExitTripDialogProps {
  trip: Trip;
  onDismiss(): void;
}

/**
 * A member leaves the trip; the organizer cannot leave, and deletes it. Mount it outside
 * `TripGate`, because the socket can report the lost access before the response arrives.
 */
export function ExitTripDialog({ trip, onDismiss }: ExitTripDialogProps): ReactNode {
  const api = useApi();
  const { runExitRequest } = useEngine().lostTrips;
  const profile = useProfile();
  // The trip's view is gone before the dialog closes.
  const [actor] = useState(useActor(trip.id));
  const balanceWarning = useCrewBalanceWarning(trip.id);
  const [members = []] = useState(useTripField(trip.id, "members"));
  const navigation = useNavigation();
  const openTrips = (): void =>
    navigation.dispatch(StackActions.popTo("Home", { screen: "Trips" }));
  if (actor?.role === "organizer") {
    return (
      <TripActionDialog
        tripId={trip.id}
        title="Delete this trip?"
        message={`This deletes “${trip.name}” for the whole crew, with its plan, gear, costs, messages, files, invites and lottery entries. It can't be undone.${balanceWarning}`}
        confirmLabel="Delete"
        destructive
        successMessage={`Deleted “${trip.name}”`}
        sendRequest={() => runExitRequest(trip.id, () => deleteTrip(api, trip.id))}
        onSuccess={openTrips}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <TripActionDialog
      tripId={trip.id}
      departingMemberId={actor?.memberId}
      title="Leave this trip?"
      message={`You lose access to it. ${describeRelease("your")} You'd need the group link or a new invite to come back.${describeGuestDeparture(members, actor?.memberId ?? profile.id)}`}
      confirmLabel="Leave"
      destructive
      successMessage={`You left “${trip.name}”`}
      sendRequest={() => runExitRequest(trip.id, () => removeMember(api, trip.id, profile.id))}
      onSuccess={openTrips}
      onDismiss={onDismiss}
    />
  );
}
