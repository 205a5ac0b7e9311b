import unlinkIcon from "@iconify-icons/mdi/link-off";
import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import undoIcon from "@iconify-icons/mdi/undo";
import { isOwnerOrOrganizer } from "@trailmuster/contract/members";
import { type ReactNode, useState } from "react";
import { OverflowMenu } from "@/components/controls/OverflowMenu";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { formatNameList } from "@/core/nameList";
import { useGoBack } from "@/hooks/useGoBack";
import { useSync } from "@/hooks/useSync";
import type { CrewLottery, LotterySources } from "./crewLotteries";

interface TripPermitMenuProps {
  lottery: CrewLottery;
  view: LotterySources;
  hasEntry: boolean;
}

export function TripPermitMenu({
  lottery: { link, wins },
  view: { trip, actor },
  hasEntry,
}: TripPermitMenuProps): ReactNode {
  const { tripId, permitId, permitName } = link;
  const sync = useSync();
  const goBack = useGoBack();
  const [dialog, setDialog] = useState<"removeEntry" | "unlink" | null>(null);
  const canUnlink = isOwnerOrOrganizer(actor, link.addedBy);
  const canClearChoice = actor.role === "organizer" && trip.chosenPermitId === permitId;
  const winWarning =
    wins.length > 0
      ? ` That includes what ${formatNameList(wins.map(win => win.holderName))} won.`
      : "";
  if (!hasEntry && !canUnlink) return null;

  function removeEntry(): void {
    setDialog(null);
    sync.submit({ type: "entry.delete", tripId, permitId });
  }

  async function unlinkPermit(): Promise<void> {
    setDialog(null);
    if (await sync.submit({ type: "permit.unlink", tripId, permitId })) goBack();
  }

  return (
    <>
      <OverflowMenu
        label="Permit options"
        actions={[
          hasEntry && {
            label: "Remove my entry",
            icon: deleteIcon,
            destructive: true,
            onPress: () => setDialog("removeEntry"),
          },
          canClearChoice && {
            label: "Consider all permits again",
            icon: undoIcon,
            onPress: () =>
              sync.submit({ type: "trip.edit", tripId, patch: { chosenPermitId: null } }),
          },
          canUnlink && {
            label: "Unlink permit",
            icon: unlinkIcon,
            destructive: true,
            onPress: () => setDialog("unlink"),
          },
        ]}
      />
      {dialog === "removeEntry" && (
        <ConfirmDialog
          title="Remove your entry?"
          message="Its note and reminders go too. Your application on Recreation.gov isn't affected."
          confirmLabel="Remove"
          destructive
          onConfirm={removeEntry}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === "unlink" && (
        <ConfirmDialog
          title="Unlink this permit?"
          message={`${permitName} and the crew's entries for it are removed from this trip.${winWarning}`}
          confirmLabel="Unlink"
          destructive
          onConfirm={unlinkPermit}
          onDismiss={() => setDialog(null)}
        />
      )}
    </>
  );
}
