import type { Member } from "@trailmuster/contract/members";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Dialog } from "@/components/dialogs/Dialog";
import { Avatar } from "@/components/images/Avatar";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { getAccountMembers, getMemberName } from "@/core/members";
import { useApi } from "@/hooks/useApi";
import { transferOrganizer } from "@/services/api/members";
import { TripActionDialog } from "../trips/TripActionDialog";
import type { MemberDialogProps } from "./RemoveMemberDialog";

export function MakeOrganizerDialog({
  member: { id, tripId },
  name,
  onDismiss,
}: MemberDialogProps): ReactNode {
  const api = useApi();
  return (
    <TripActionDialog
      tripId={tripId}
      title={`Make ${name} the organizer?`}
      message="You stay on the trip as a member, and can then leave it. Only they will be able to edit or delete it, or hand it back."
      confirmLabel="Make organizer"
      successMessage={`${name} is now the organizer`}
      sendRequest={() => transferOrganizer(api, tripId, id)}
      onDismiss={onDismiss}
    />
  );
}

interface HandOverDialogProps {
  members: readonly Member[];
  onDismiss(): void;
}

/** Tells the organizer how to leave, and lets them choose a successor. */
export function HandOverDialog({ members, onDismiss }: HandOverDialogProps): ReactNode {
  const [successor, setSuccessor] = useState<Member | null>(null);
  const getName = (member: Member): string => getMemberName(members, member.id);
  if (successor)
    return (
      <MakeOrganizerDialog member={successor} name={getName(successor)} onDismiss={onDismiss} />
    );

  const candidates = getAccountMembers(members).filter(member => member.role === "member");
  return (
    <Dialog title="Hand over, then leave" dismissLabel="Cancel" onDismiss={onDismiss}>
      <Text color="quiet">
        {candidates.length > 0
          ? "A trip needs an organizer. Choose who takes over, and Leave Trip appears in this menu."
          : "A trip needs an organizer, and nobody else with an account has joined. Invite someone to take over, or delete the trip."}
      </Text>
      {candidates.length > 0 && (
        <CardList>
          {candidates.map(member => (
            <ListRow
              key={member.id}
              title={getName(member)}
              leading={
                <View aria-hidden>
                  <Avatar person={member} />
                </View>
              }
              trailing={null}
              onPress={() => setSuccessor(member)}
            />
          ))}
        </CardList>
      )}
    </Dialog>
  );
}
