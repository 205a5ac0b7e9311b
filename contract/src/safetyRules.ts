import { ApiError, createInvalidInputError } from "./errors";
import type { CheckOut, Safety, SafetyFields } from "./safety";
import type { Trip } from "./trips";
import { getClockTime } from "./zonedTime";

export const TIME_ORDER_MESSAGE = "The time to call for help can't be before the crew is due out.";
export const NO_CHECK_OUT = { checkedOutAt: null, checkedOutBy: null };

export interface SafetyContext {
  trip: Pick<Trip, "endDate">;
  memberId: string;
  /** The instant at which the change is applied. */
  now: string;
}

export function buildBlankSafety(tripId: string, timeZone = "UTC"): Safety {
  const times = { dueOutAt: null, callForHelpAt: null, timeZone, lastTimesEdit: null };
  return { tripId, contactName: "", whoToCall: "", ...times, ...NO_CHECK_OUT };
}

/** A device's clock can be ahead. */
function limitToNow(reportedAt: string | undefined, now: string): string {
  return reportedAt && reportedAt < now ? reportedAt : now;
}

export function applySafetyFields(
  previous: Safety,
  fields: SafetyFields,
  { trip, memberId, now }: SafetyContext,
): Safety {
  const {
    contactName = previous.contactName,
    whoToCall = previous.whoToCall,
    dueOutAt = previous.dueOutAt,
    callForHelpAt = previous.callForHelpAt,
    timeZone = previous.timeZone,
    tripEndDate = trip.endDate,
  } = fields;
  if (dueOutAt && callForHelpAt && callForHelpAt < dueOutAt) {
    throw createInvalidInputError(TIME_ORDER_MESSAGE);
  }
  const next = { ...previous, contactName, whoToCall, dueOutAt, callForHelpAt, timeZone };
  if (fields.dueOutAt === undefined && fields.callForHelpAt === undefined) return next;
  const editedAt = limitToNow(fields.editedAt, now);
  // A new future time, set after the check-out, means that someone is still on the trip.
  const endsCheckOut =
    dueOutAt !== previous.dueOutAt &&
    (dueOutAt ?? "") > editedAt &&
    (previous.checkedOutAt ?? "") <= editedAt;
  const lastTimesEdit = { memberId, editedAt, tripEndDate };
  return { ...next, lastTimesEdit, ...(endsCheckOut && NO_CHECK_OUT) };
}

/** The first check-out stands. One that was made before an unseen change of `dueOutAt` is refused. */
export function applyCheckOut(
  previous: Safety,
  checkOut: CheckOut,
  { memberId, now }: SafetyContext,
): Safety {
  if (previous.checkedOutAt) return previous;
  const { expectedDueOutAt = previous.dueOutAt } = checkOut;
  const checkedOutAt = limitToNow(checkOut.checkedOutAt, now);
  const isSuperseded = checkedOutAt < (previous.lastTimesEdit?.editedAt ?? "");
  if (isSuperseded && expectedDueOutAt !== previous.dueOutAt) {
    throw new ApiError(
      409,
      "due_out_changed",
      "Someone changed when the crew is due out after you tapped “We're out”. Check that everyone is out.",
    );
  }
  return { ...previous, checkedOutAt, checkedOutBy: memberId };
}

/** True if the trip's last day has moved since the times were saved, and `dueOutAt` is not on it. */
export function areTimesOutdated(trip: Pick<Trip, "endDate">, safety: Safety): boolean {
  const { dueOutAt, timeZone, lastTimesEdit, checkedOutAt } = safety;
  if (!dueOutAt || checkedOutAt || lastTimesEdit?.tripEndDate === trip.endDate) return false;
  return getClockTime(Date.parse(dueOutAt), timeZone).date !== trip.endDate;
}
