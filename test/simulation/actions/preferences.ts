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
];
