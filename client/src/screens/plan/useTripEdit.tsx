import { countDaysBetween } from "@trailmuster/contract/calendarDays";
import { formatDayShift } from "@trailmuster/contract/planItemRules";
import type { TripPatch } from "@trailmuster/contract/trips";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Dialog } from "@/components/dialogs/Dialog";
import { Text } from "@/components/text/Text";
import { useSync } from "@/hooks/useSync";
import { useTripField } from "@/hooks/useTrips";

interface MoveQuestion {
  dayCount: number;
  /** `movePlan` is undefined if the user dismissed the dialog. */
  onAnswer(movePlan: boolean | undefined): void;
}

function MovePlanDialog({ dayCount, onAnswer }: MoveQuestion): ReactNode {
  return (
    <Dialog
      title="Move the plan too?"
      onDismiss={() => onAnswer(undefined)}
      actions={
        <>
          <Button variant="text" label="Keep its dates" onPress={() => onAnswer(false)} />
          <Button label="Move the plan" onPress={() => onAnswer(true)} />
        </>
      }
    >
      <Text color="quiet">
        {`The trip will start ${formatDayShift(dayCount)}. Its camps and meals can move with it. Tasks keep their due dates.`}
      </Text>
    </Dialog>
  );
}

export interface TripEdit {
  /** Resolves to false if the user dismissed the question, or the change could not be stored. */
  editTrip(patch: TripPatch): Promise<boolean>;
  /** The caller renders it, and stays mounted until `editTrip` resolves. */
  movePlanDialog: ReactNode;
}

/** Edits a trip. If its start moves and it has a plan, it first asks whether the plan moves too. */
export function useTripEdit(tripId: string): TripEdit {
  const { submit } = useSync();
  const trip = useTripField(tripId, "trip");
  const hasPlan = Boolean(useTripField(tripId, "planItems")?.length);
  const [question, setQuestion] = useState<MoveQuestion>();

  async function submitPatch(patch: TripPatch): Promise<boolean> {
    return (await submit({ type: "trip.edit", tripId, patch })) !== null;
  }

  async function editTrip(patch: TripPatch): Promise<boolean> {
    const dayCount =
      trip && patch.startDate ? countDaysBetween(trip.startDate, patch.startDate) : 0;
    if (!hasPlan || dayCount === 0) return submitPatch(patch);
    const movePlan = await new Promise<boolean | undefined>(onAnswer =>
      setQuestion({ dayCount, onAnswer }),
    );
    setQuestion(undefined);
    return movePlan !== undefined && submitPatch({ ...patch, movePlan });
  }

  return { editTrip, movePlanDialog: question && <MovePlanDialog {...question} /> };
}
