import icon from "@iconify-icons/mdi/cog-outline";
import { notificationLevelSchema } from "@trailmuster/contract/notices";
import { profilePatchSchema } from "@trailmuster/contract/profiles";
import type * as z from "zod";
import { defineAccountChange, defineTripChange } from "../changeDefinition";

export const PROFILE_QUEUE_ID = "profile";
export const LEVEL_SUBJECT_ID = "notificationLevel";

const preferencesSchema = profilePatchSchema.pick({
  emailAlerts: true,
  emailTripNews: true,
  unitSystem: true,
  hasAcceptedTerms: true,
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const changes = [
  defineAccountChange({
    type: "preferences.edit",
    fields: { patch: preferencesSchema },
    icon,
    queueId: PROFILE_QUEUE_ID,
    buildRequest: ({ patch }) => ({ method: "PATCH", url: "/me", data: patch }),
    getSubjectIds: ({ patch }) => Object.keys(patch),
    describe({ patch: { unitSystem, emailAlerts, emailTripNews, hasAcceptedTerms } }) {
      if (hasAcceptedTerms) return "Accept the terms of use";
      if (unitSystem) return `Use ${unitSystem === "us" ? "US" : "metric"} units`;
      if (emailAlerts === undefined)
        return `Turn ${emailTripNews ? "on" : "off"} trip news e-mails`;
      return `Turn ${emailAlerts ? "on" : "off"} lottery alert e-mails`;
    },
    listTypedText: () => [],
    applyToProfile: (profile, { patch }) => ({ ...profile, ...patch }),
  }),

  // In the trip's queue, because the trip itself may still be waiting there.
  defineTripChange({
    type: "notifications.set",
    fields: { level: notificationLevelSchema },
    icon,
    buildRequest: ({ tripId, level }) => ({
      method: "PUT",
      url: `/trips/${tripId}/notifications`,
      data: { level },
    }),
    getSubjectIds: () => [LEVEL_SUBJECT_ID],
    describe: ({ level }) =>
      level === "off" ? "Turn off notifications" : `Get ${level} notifications`,
    listTypedText: () => [],
    apply: snapshot => snapshot,
    applyToProfile: (profile, { tripId, level }) => ({
      ...profile,
      notificationLevels: { ...profile.notificationLevels, [tripId]: level },
    }),
  }),
];
