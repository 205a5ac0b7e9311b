import { NOTIFICATION_LEVELS } from "@trailmuster/contract/notices";
import { pickItem } from "../support/actionInput";

export const changeActions = [
  {
    type: "preferences.edit",
    build: ({ choice }) => ({
      patch: pickItem(
        [{ unitSystem: "us" }, { unitSystem: "metric" }, { emailAlerts: false }],
        choice,
      ),
    }),
  },
  {
    type: "notifications.set",
    build: ({ choice }) => ({ level: pickItem(NOTIFICATION_LEVELS, choice) }),
  },
];
