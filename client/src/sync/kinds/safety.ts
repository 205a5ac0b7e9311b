import icon from "@iconify-icons/mdi/shield-home-outline";
import { checkOutSchema, safetyFieldsSchema } from "@trailmuster/contract/safety";
import {
  applyCheckOut,
  applySafetyFields,
  buildBlankSafety,
  NO_CHECK_OUT,
  type SafetyContext,
} from "@trailmuster/contract/safetyRules";
import { type ChangeContext, defineTripChange } from "../changeDefinition";
import type { Collection } from "../trips/collections";
import type { TripSnapshot } from "../trips/snapshot";

/** Stands for the record in `pendingIds`, where the trip's id means the trip's own fields. */
export const SAFETY_SUBJECT_ID = "safety";
const CHECK_OUT_SUBJECT_ID = "checkOut";

export const collection: Collection<"safety"> = {
  name: "safety",
  getKey: safety => safety.tripId,
  getSortKey: safety => safety.tripId,
};

function toSafetyContext(
  { trip }: TripSnapshot,
  { actor, changedAt }: ChangeContext,
): SafetyContext {
  return { trip, memberId: actor.memberId, now: changedAt };
}

// A check-out and its withdrawal are displayed only once accepted: the view must agree with the
// public page, because someone at home acts on that.
export const changes = [
  defineTripChange({
    type: "safety.save",
    fields: { fields: safetyFieldsSchema },
    icon,
    buildRequest: ({ tripId, fields }) => ({
      method: "PUT",
      url: `/trips/${tripId}/safety`,
      data: fields,
    }),
    apply(snapshot, { tripId, fields }, context) {
      const [previous = buildBlankSafety(tripId)] = snapshot.safety;
      const next = applySafetyFields(previous, fields, toSafetyContext(snapshot, context));
      const { checkedOutAt, checkedOutBy } = context.isAccepted ? next : previous;
      return { ...snapshot, safety: [{ ...next, checkedOutAt, checkedOutBy }] };
    },
    getSubjectIds: () => [SAFETY_SUBJECT_ID],
    describe: () => "Change when you are due out, or whom to call",
    listTypedText: ({ fields }) => [fields.contactName, fields.whoToCall],
  }),

  defineTripChange({
    type: "safety.checkOut",
    fields: { checkOut: checkOutSchema },
    icon,
    buildRequest: ({ tripId, checkOut }) => ({
      method: "PUT",
      url: `/trips/${tripId}/safety/check-out`,
      data: checkOut,
    }),
    apply(snapshot, { tripId, checkOut }, context) {
      if (!context.isAccepted) return snapshot;
      const [previous = buildBlankSafety(tripId, checkOut.timeZone)] = snapshot.safety;
      const next = applyCheckOut(previous, checkOut, toSafetyContext(snapshot, context));
      return { ...snapshot, safety: [next] };
    },
    getSubjectIds: () => [CHECK_OUT_SUBJECT_ID],
    describe: () => "Say “We're out”",
    listTypedText: () => [],
  }),

  defineTripChange({
    type: "safety.withdrawCheckOut",
    fields: {},
    icon,
    buildRequest: ({ tripId }) => ({ method: "DELETE", url: `/trips/${tripId}/safety/check-out` }),
    apply(snapshot, _change, { isAccepted }) {
      if (!isAccepted) return snapshot;
      return {
        ...snapshot,
        safety: snapshot.safety.map(safety => ({ ...safety, ...NO_CHECK_OUT })),
      };
    },
    getSubjectIds: () => [CHECK_OUT_SUBJECT_ID],
    describe: () => "Take back “We're out”",
    listTypedText: () => [],
  }),
];
