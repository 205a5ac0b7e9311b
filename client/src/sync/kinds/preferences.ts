import icon from "@iconify-icons/mdi/cog-outline";
import { profilePatchSchema } from "@trailmuster/contract/profiles";
import type * as z from "zod";
import { defineAccountChange } from "../changeDefinition";

export const PROFILE_QUEUE_ID = "profile";

const preferencesSchema = profilePatchSchema.pick({
  emailAlerts: true,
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
    describe({ patch: { unitSystem, emailAlerts, hasAcceptedTerms } }) {
      if (hasAcceptedTerms) return "Accept the terms of use";
      if (unitSystem) return `Use ${unitSystem === "us" ? "US" : "metric"} units`;
      return `Turn ${emailAlerts ? "on" : "off"} e-mail alerts`;
    },
    listTypedText: () => [],
  }),
];
