import { useAtomValue } from "jotai";
import { useEngine } from "@/contexts/SessionContext";
import { getDeviceTimeZone } from "@/core/timeZones";
import { type CheckOutState, getCheckOutState } from "@/sync/optimistic/checkOut";
import { useTripField } from "./useTrips";

interface CheckOutControls {
  state: CheckOutState;
  /** True once "We're out" is said, even if it is not sent yet. */
  isOut: boolean;
  /** Says "We're out". */
  checkOut(): void;
  /** Takes it back. A check-out that was never sent is cancelled. */
  withdraw(): void;
}

export function useCheckOut(tripId: string): CheckOutControls {
  const { selectors, submit, cancel } = useEngine();
  const safety = useTripField(tripId, "safety")?.[0];
  const submissions = useAtomValue(selectors.getCheckOutSubmissions(tripId));
  const state = getCheckOutState(safety, submissions);
  return {
    state,
    isOut: state.status === "sent" || state.status === "unsent",
    checkOut() {
      for (const { id, state } of submissions) if (state.status === "refused") cancel(id);
      const checkOut = {
        checkedOutAt: new Date().toISOString(),
        expectedDueOutAt: safety?.dueOutAt ?? null,
        timeZone: getDeviceTimeZone(),
      };
      submit({ type: "safety.checkOut", tripId, checkOut }, { endsHolds: true });
    },
    withdraw() {
      const last = submissions.at(-1);
      if (last?.change.type === "safety.checkOut" && last.state.status === "queued")
        cancel(last.id);
      else submit({ type: "safety.withdrawCheckOut", tripId });
    },
  };
}
