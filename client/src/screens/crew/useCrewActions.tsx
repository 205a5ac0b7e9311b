import removeIcon from "@iconify-icons/mdi/account-remove-outline";
import organizerIcon from "@iconify-icons/mdi/account-star-outline";
import clearIcon from "@iconify-icons/mdi/close-circle-outline";
import sendIcon from "@iconify-icons/mdi/send-outline";
import { canManageInvite } from "@trailmuster/contract/invites";
import { type Actor, canActFor, isGuest } from "@trailmuster/contract/members";
import type { Trip } from "@trailmuster/contract/trips";
import { type ReactNode, useState } from "react";
import type { MenuAction } from "@/components/controls/OverflowMenu";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { useApi } from "@/hooks/useApi";
import { useSync } from "@/hooks/useSync";
import { removeMember } from "@/services/api/members";
import { useMemberBalanceWarning } from "../costs/useBalanceWarnings";
import { RevokeInviteDialog } from "../invites/RevokeInviteDialog";
import { GuestInviteDialog, ResendInviteDialog } from "../invites/SendInviteDialog";
import { TripActionDialog } from "../trips/TripActionDialog";
import type { CrewRow } from "./crewList";
import { describeRelease } from "./departureText";
import { MakeOrganizerDialog } from "./HandOverDialog";
import { type MemberDialogProps, RemoveMemberDialog } from "./RemoveMemberDialog";

function RemoveGuestDialog({
  member: { id, tripId },
  name,
  onDismiss,
}: MemberDialogProps): ReactNode {
  const { submit } = useSync();
  const balanceWarning = useMemberBalanceWarning(tripId, id);
  return (
    <ConfirmDialog
      title={`Remove ${name}?`}
      message={`${describeRelease("their")} Costs that they already share stay as they are.${balanceWarning}`}
      confirmLabel="Remove"
      destructive
      onConfirm={() => {
        submit({ type: "guest.remove", tripId, memberId: id });
        onDismiss();
      }}
      onDismiss={onDismiss}
    />
  );
}

function ClearDeclineDialog({
  member: { id, tripId },
  name,
  onDismiss,
}: MemberDialogProps): ReactNode {
  const api = useApi();
  return (
    <TripActionDialog
      tripId={tripId}
      title={`Clear ${name} from the list?`}
      message="They can still join by the group link or a new invite."
      confirmLabel="Clear"
      successMessage={`Cleared ${name}`}
      sendRequest={() => removeMember(api, tripId, id, { expectedStatus: "declined" })}
      onDismiss={onDismiss}
    />
  );
}

/** An action and the dialog that confirms it. */
type DialogAction = Omit<MenuAction, "onPress"> & { dialog: ReactNode };

const REMOVAL = { label: "Remove from trip", icon: removeIcon, destructive: true };

interface CrewActions {
  listActions(row: CrewRow): MenuAction[];
  /** Render it outside the rows, because an action can remove its own row before it finishes. */
  dialog: ReactNode;
}

/** What `actor` can do to each row of the crew. */
export function useCrewActions(trip: Trip, actor: Actor): CrewActions {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const onDismiss = (): void => setDialog(null);

  function listInviteActions({ name, member, invite }: CrewRow): DialogAction[] {
    const isUnanswered = invite?.status === "active";
    if (member && isGuest(member) && !isUnanswered) {
      if (!canActFor(actor, member.id)) return [];
      const inviteDialog = (
        <GuestInviteDialog trip={trip} guestId={member.id} name={name} onDismiss={onDismiss} />
      );
      return [{ label: "Invite to take over", icon: sendIcon, dialog: inviteDialog }];
    }
    if (!invite || !canManageInvite(actor, invite)) return [];
    const props = { invite, name, onDismiss };
    const resend = {
      label: "Send again",
      icon: sendIcon,
      dialog: <ResendInviteDialog trip={trip} {...props} />,
    };
    const revoke = {
      label: "Revoke invite",
      icon: clearIcon,
      destructive: true,
      dialog: <RevokeInviteDialog {...props} />,
    };
    return isUnanswered ? [resend, revoke] : [resend];
  }

  function listMemberActions({ name, status, member }: CrewRow): DialogAction[] {
    if (!member) return [];
    const props = { member, name, onDismiss };
    if (isGuest(member)) {
      return canActFor(actor, member.id)
        ? [{ ...REMOVAL, dialog: <RemoveGuestDialog {...props} /> }]
        : [];
    }
    if (actor.role !== "organizer") return [];
    const removal = { ...REMOVAL, dialog: <RemoveMemberDialog {...props} /> };
    switch (status) {
      case "joined":
      case "maybe":
        return [
          {
            label: "Make organizer",
            icon: organizerIcon,
            dialog: <MakeOrganizerDialog {...props} />,
          },
          removal,
        ];
      case "declined":
        return [
          { label: "Clear from list", icon: clearIcon, dialog: <ClearDeclineDialog {...props} /> },
        ];
      case "left":
        return [removal];
      default:
        return [];
    }
  }

  function listActions(row: CrewRow): MenuAction[] {
    return [...listInviteActions(row), ...listMemberActions(row)].map(action => ({
      ...action,
      onPress: () => setDialog(action.dialog),
    }));
  }

  return { listActions, dialog };
}
