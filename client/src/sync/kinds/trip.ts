import icon from "@iconify-icons/mdi/tent";
import { DEFAULT_CURRENCY } from "@trailmuster/contract/currencies";
import { memberSchema } from "@trailmuster/contract/members";
import { countPlanMoveDays, shiftPlanItems } from "@trailmuster/contract/planItemRules";
import {
  type TripFields,
  type TripPatch,
  tripFieldsSchema,
  tripPatchSchema,
} from "@trailmuster/contract/trips";
import { type ChangeContext, defineTripChange } from "../changeDefinition";
import type { TripSnapshot } from "../trips/snapshot";
import { buildEmptySnapshot } from "../trips/snapshot";

/** Returns the trip that a `trip.create` will make. */
export function buildCreatedTrip(
  { tripId, fields }: { tripId: string; fields: TripFields },
  { profile: { id, displayName, avatarUrl }, changedAt }: ChangeContext,
): TripSnapshot {
  const dates = { createdAt: changedAt, updatedAt: changedAt };
  return {
    ...buildEmptySnapshot({
      ...fields,
      ...dates,
      id: tripId,
      organizerId: id,
      chosenPermitId: null,
      planOffsetDays: 0,
      currency: DEFAULT_CURRENCY,
      deleted: false,
    }),
    members: [
      memberSchema.parse({
        id,
        tripId,
        userId: id,
        role: "organizer",
        status: "joined",
        joinedAt: changedAt,
        inviteId: null,
        displayName,
        avatarUrl,
      }),
    ],
  };
}

function applyTripPatch(snapshot: TripSnapshot, patch: TripPatch): TripSnapshot {
  const { trip, planItems } = snapshot;
  const { seen, movePlan, ...fields } = patch;
  const planMoveDays = countPlanMoveDays(trip, patch);
  return {
    ...snapshot,
    trip: { ...trip, ...fields, planOffsetDays: trip.planOffsetDays + planMoveDays },
    planItems: planMoveDays === 0 ? planItems : shiftPlanItems(planItems, planMoveDays),
  };
}

function listTripText({ name, locationText, notes }: TripPatch): (string | undefined)[] {
  return [name, locationText, notes];
}

export const changes = [
  defineTripChange({
    type: "trip.create",
    fields: { fields: tripFieldsSchema },
    icon,
    buildRequest: ({ tripId, fields }) => ({
      method: "POST",
      url: "/trips",
      data: { id: tripId, ...fields },
    }),
    apply: snapshot => snapshot,
    getSubjectIds: ({ tripId }) => [tripId],
    getCreatedIds: ({ tripId }) => [tripId],
    describe: () => "Create the trip",
    listTypedText: ({ fields }) => listTripText(fields),
  }),

  defineTripChange({
    type: "trip.edit",
    fields: { patch: tripPatchSchema },
    icon,
    buildRequest: ({ tripId, patch }) => ({
      method: "PATCH",
      url: `/trips/${tripId}`,
      data: patch,
    }),
    apply: (snapshot, { patch }) => applyTripPatch(snapshot, patch),
    getSubjectIds: ({ tripId }) => [tripId],
    describe: () => "Edit the trip",
    listTypedText: ({ patch }) => listTripText(patch),
  }),
];
