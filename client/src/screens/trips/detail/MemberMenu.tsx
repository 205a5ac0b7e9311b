import removeIcon from "@iconify-icons/mdi/account-remove-outline";
import organizerIcon from "@iconify-icons/mdi/account-star-outline";
import type { Member } from "@trailmuster/contract/members";
import { type ReactNode, useState } from "react";
import { OverflowMenu } from "@/components/controls/OverflowMenu";
import { useApi } from "@/hooks/useApi";
import { removeMember, transferOrganizer } from "@/services/api/members";
import { TripActionDialog } from "../TripActionDialog";

/** The organizer's actions on another joined member. */
export function MemberMenu({ member }: { member: Member }): ReactNode {
  const api = useApi();
  const [openDialog, setOpenDialog] = useState<"transfer" | "remove" | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { id: memberId, tripId, displayName } = member;
  return (
    <>
      <OverflowMenu
        label={`Options for ${displayName}`}
        actions={[
          {
            label: "Make organizer",
            icon: organizerIcon,
            onPress: () => setOpenDialog("transfer"),
          },
          {
            label: "Remove from trip",
            icon: removeIcon,
            destructive: true,
            onPress: () => setOpenDialog("remove"),
          },
        ]}
      />
      {openDialog === "transfer" && (
        <TripActionDialog
          tripId={tripId}
          title={`Make ${displayName} the organizer?`}
          message="You stay on the trip as a member. Only they will be able to edit or delete it, or hand it back."
          confirmLabel="Make organizer"
          successMessage={`${displayName} is now the organizer`}
          sendRequest={() => transferOrganizer(api, tripId, memberId)}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === "remove" && (
        <TripActionDialog
          tripId={tripId}
          departingMemberId={memberId}
          title={`Remove ${displayName}?`}
          message="They lose access to this trip, and the gear they claimed becomes unclaimed. They'd need a new invite to come back."
          confirmLabel="Remove"
          destructive
          successMessage={`Removed ${displayName}`}
          sendRequest={() => removeMember(api, tripId, memberId)}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
