import type { Safety } from "@trailmuster/contract/safety";
import { isUnanswered, type Submission } from "../outbox/submission";

export type CheckOutState =
  | { status: "none" | "unsent" | "withdrawalUnsent" }
  | { status: "refused"; reason: string }
  /** The server has it, so the public page shows it. */
  | { status: "sent"; checkedOutAt: string };

/** Returns the trip's check-outs and their withdrawals, in sending order. */
export function listCheckOutSubmissions(
  outbox: readonly Submission[],
  tripId: string,
): Submission[] {
  return outbox.filter(
    ({ change }) =>
      (change.type === "safety.checkOut" || change.type === "safety.withdrawCheckOut") &&
      change.tripId === tripId,
  );
}

export function getCheckOutState(
  safety: Safety | undefined,
  submissions: readonly Submission[],
): CheckOutState {
  const waitingTypes = submissions.filter(isUnanswered).map(({ change }) => change.type);
  if (waitingTypes.at(-1) === "safety.withdrawCheckOut") return { status: "withdrawalUnsent" };
  if (safety?.checkedOutAt && !waitingTypes.includes("safety.withdrawCheckOut")) {
    return { status: "sent", checkedOutAt: safety.checkedOutAt };
  }
  if (waitingTypes.length > 0) return { status: "unsent" };
  const lastState = submissions.at(-1)?.state;
  return lastState?.status === "refused" ? lastState : { status: "none" };
}
