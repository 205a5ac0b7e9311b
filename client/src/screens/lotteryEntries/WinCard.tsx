import alertIcon from "@iconify-icons/mdi/alert-outline";
import type { DateRange } from "@trailmuster/contract/datePolls";
import { formatDateRange } from "@trailmuster/contract/dates";
import type { HeldPermit } from "@trailmuster/contract/heldPermits";
import { type ReactNode, useState } from "react";
import { DateRangeDialog } from "@/components/calendar/DateRangeDialog";
import { Button } from "@/components/controls/Button";
import { Banner } from "@/components/feedback/Banner";
import { HighlightCard } from "@/components/layout/HighlightCard";
import { Text } from "@/components/text/Text";
import { useNow } from "@/hooks/useNow";
import { useToast } from "@/hooks/useToast";
import { useTripField } from "@/hooks/useTrips";
import { type TripEdit, useTripEdit } from "@/screens/plan/useTripEdit";
import type { LotterySources } from "./crewLotteries";
import { buildWinHighlight, getCapacityWarning, suggestTripDates } from "./highlights";

interface WinCardProps {
  win: HeldPermit;
  sources: LotterySources;
}

function MakeTripDialog({
  win,
  sources: { trip, members, permits },
  editTrip,
  onDismiss,
}: WinCardProps & Pick<TripEdit, "editTrip"> & { onDismiss(): void }): ReactNode {
  const showToast = useToast();
  const dateOptions = useTripField(trip.id, "dateOptions") ?? [];
  const capacityWarning = getCapacityWarning(win, members);

  async function applyWinToTrip({ startDate, endDate }: DateRange): Promise<void> {
    onDismiss();
    const patch = { startDate, endDate, datesTentative: false, chosenPermitId: win.permitId };
    if (await editTrip(patch)) {
      showToast({
        message: `The trip is set for ${formatDateRange(startDate, endDate, Date.now())}`,
      });
    }
  }

  return (
    <DateRangeDialog
      title="Make this the trip"
      confirmLabel="Set the trip"
      initialRange={suggestTripDates(win, trip, dateOptions)}
      initialDate={trip.startDate}
      onConfirm={applyWinToTrip}
      onDismiss={onDismiss}
    >
      {permits.length > 1 && (
        <Text variant="small" color="quiet">
          The other permits fold away, and keep their entries.
        </Text>
      )}
      {capacityWarning && <Banner icon={alertIcon} message={capacityWarning} />}
    </DateRangeDialog>
  );
}

export function WinCard({ win, sources }: WinCardProps): ReactNode {
  const { warnings, canMakeTrip, ...highlight } = buildWinHighlight(win, sources, useNow());
  const { editTrip, movePlanDialog } = useTripEdit(sources.trip.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <HighlightCard {...highlight}>
      {warnings.map(warning => (
        <Banner key={warning} icon={alertIcon} message={warning} />
      ))}
      {canMakeTrip && <Button label="Make this the trip" onPress={() => setIsDialogOpen(true)} />}
      {isDialogOpen && (
        <MakeTripDialog
          win={win}
          sources={sources}
          editTrip={editTrip}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
      {movePlanDialog}
    </HighlightCard>
  );
}
