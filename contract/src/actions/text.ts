import * as z from "zod";
import { defineAction } from "./definition";

export const textActions = [
  defineAction({
    type: "text.replaced",
    fields: {
      /** Who wrote the replaced text. */
      authorId: z.string(),
      /** Who replaced it without having seen it. */
      editorId: z.string(),
      recordName: z.string(),
      fieldLabel: z.string(),
      /** Empty once its author's account is deleted. */
      text: z.string(),
    },
    describe: ({ authorId, recordName, fieldLabel }, { actorName, getName }) =>
      `${actorName} replaced the ${fieldLabel} that ${getName(authorId)} wrote for ${recordName}, without having seen that version`,
    listAffectedIds: ({ authorId, editorId }) => [...new Set([authorId, editorId])],
    isActorTold: true,
    getCopyableText: ({ text }) => text,
  }),
];
