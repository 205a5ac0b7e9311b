import * as z from "zod";
import { defineAction } from "./definition";

// Only a deletion by someone else names the file, so that an uploader can remove every trace of it.
export const fileActions = [
  defineAction({
    type: "file.added",
    fields: {},
    describe: (_action, { actorName }) => `${actorName} added a file`,
    listAffectedIds: () => [],
  }),

  defineAction({
    type: "file.withdrawn",
    fields: {},
    describe: (_action, { actorName }) => `${actorName} deleted a file`,
    listAffectedIds: () => [],
  }),

  defineAction({
    type: "file.deleted",
    fields: { name: z.string(), uploaderId: z.string() },
    describe: ({ name, uploaderId }, { actorName, getName }) =>
      `${actorName} deleted ${name}, which ${getName(uploaderId)} added`,
    listAffectedIds: ({ uploaderId }) => [uploaderId],
  }),

  defineAction({
    type: "file.moderated",
    fields: { uploaderId: z.string() },
    describe: ({ uploaderId }, { getName }) =>
      `Trailmuster support removed a file that ${getName(uploaderId)} added`,
    listAffectedIds: ({ uploaderId }) => [uploaderId],
    isActorTold: true,
  }),

  defineAction({
    type: "permitFile.changed",
    fields: { isMarked: z.boolean() },
    describe: ({ isMarked }, { actorName }) =>
      isMarked ? `${actorName} marked a file as the permit` : "No file is marked as the permit now",
    listAffectedIds: () => [],
    isQuietLine: true,
  }),
];
