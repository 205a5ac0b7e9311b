import type { Member } from "@trailmuster/contract/members";
import { type ReactNode, useState } from "react";
import { CheckboxRow } from "@/components/controls/CheckboxRow";
import { useApi } from "@/hooks/useApi";
import { useTripField } from "@/hooks/useTrips";
import { removeMember } from "@/services/api/members";
import { useGroupLink } from "../invites/useGroupLink";
import { TripActionDialog } from "../trips/TripActionDialog";
import { describeGuestDeparture, describeRelease } from "./departureText";

const LOST_ACCESS_TEXT = `They lose access to this trip. ${describeRelease("their")} `;
const NO_RETURN_TEXT =
  "Their pending invites are revoked, and they'd need a new invite of their own to come back.";

export interface MemberDialogProps {
  member: Member;
  name: string;
  onDismiss(): void;
}

/** For a joined member with an account, or one who has left. */
export function RemoveMemberDialog({ member, name, onDismiss }: MemberDialogProps): ReactNode {
  const api = useApi();
  const { id, tripId, status } = member;
  const members = useTripField(tripId, "members") ?? [];
  // Until the server says that the link is off, replacing it is the safe offer.
  const mayHaveLink = useGroupLink(tripId).data !== null;
  const [isReplacingLink, setIsReplacingLink] = useState(true);
  const replaceLink = mayHaveLink && isReplacingLink;
  return (
    <TripActionDialog
      tripId={tripId}
      departingMemberId={status === "joined" ? id : undefined}
      title={`Remove ${name}?`}
      message={`${status === "joined" ? LOST_ACCESS_TEXT : ""}${NO_RETURN_TEXT}${describeGuestDeparture(members, id)}`}
      confirmLabel="Remove"
      destructive
      successMessage={`Removed ${name}`}
      sendRequest={() => removeMember(api, tripId, id, { replaceLink })}
      onDismiss={onDismiss}
    >
      {mayHaveLink && (
        <CheckboxRow
          label="Replace the group link"
          hint="The old one stops working, so it can't be used with another account."
          checked={isReplacingLink}
          onChange={setIsReplacingLink}
        />
      )}
    </TripActionDialog>
  );
}
