import * as z from "zod";
import { formatZonedTime } from "../zonedTime";
import { defineAction } from "./definition";

const affectedFields = { affectedIds: z.array(z.string()) };

export const safetyActions = [
  defineAction({
    type: "safety.timesSet",
    fields: {
      ...affectedFields,
      dueOutAt: z.string().nullable(),
      callForHelpAt: z.string().nullable(),
      timeZone: z.string(),
    },
    describe({ dueOutAt, callForHelpAt, timeZone }, { actorName }) {
      const times = [
        dueOutAt && `due out ${formatZonedTime(dueOutAt, timeZone)}`,
        callForHelpAt && `call for help ${formatZonedTime(callForHelpAt, timeZone)}`,
      ].filter(Boolean);
      if (times.length === 0) return `${actorName} removed the trip sheet's times`;
      return `${actorName} set the trip sheet's times: ${times.join("; ")}`;
    },
    listAffectedIds: ({ affectedIds }) => affectedIds,
    isQuietLine: true,
  }),

  defineAction({
    type: "safety.timesOutdated",
    fields: affectedFields,
    describe: () => "The trip's dates changed, so check when the trip sheet says you are due out",
    listAffectedIds: ({ affectedIds }) => affectedIds,
    isActorTold: true,
  }),

  defineAction({
    type: "safety.whoToCallChanged",
    fields: {},
    describe: (_action, { actorName }) => `${actorName} changed whom the trip sheet says to call`,
    listAffectedIds: () => [],
  }),

  defineAction({
    type: "safety.checkedOut",
    fields: {},
    describe: (_action, { actorName }) => `${actorName} said “We're out”`,
    listAffectedIds: () => [],
    isQuietLine: true,
  }),

  defineAction({
    type: "safety.checkOutWithdrawn",
    fields: affectedFields,
    describe: (_action, { actorName }) => `${actorName} took back “We're out”`,
    listAffectedIds: ({ affectedIds }) => affectedIds,
    isQuietLine: true,
  }),

  defineAction({
    type: "safety.checkOutSuperseded",
    fields: affectedFields,
    describe: (_action, { actorName }) =>
      `${actorName} moved the end of the trip, so the trip sheet no longer says “We're out”`,
    listAffectedIds: ({ affectedIds }) => affectedIds,
    isQuietLine: true,
    isActorTold: true,
  }),
];
