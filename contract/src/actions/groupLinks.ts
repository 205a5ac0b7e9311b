import * as z from "zod";
import { defineAction } from "./definition";

const CHANGE_VERBS = { created: "turned on", replaced: "replaced", revoked: "turned off" };

export const groupLinkActions = [
  defineAction({
    type: "groupLink.changed",
    fields: { change: z.enum(["created", "replaced", "revoked"]) },
    describe: ({ change }, { actorName }) => `${actorName} ${CHANGE_VERBS[change]} the group link`,
    listAffectedIds: () => [],
  }),
];
