import icon from "@iconify-icons/mdi/paperclip";
import { assertCanDeleteFile } from "@trailmuster/contract/files";
import * as z from "zod";
import { getFileUrl } from "@/services/api/files";
import { type ChangeDefinition, defineTripChange } from "../changeDefinition";
import { type Collection, putRecord } from "../trips/collections";

export const collection: Collection<"files"> = {
  name: "files",
  getKey: file => file.id,
  getSortKey: file => `${file.uploadedAt}/${file.id}`,
};

const fileSubject = {
  icon,
  getSubjectIds: ({ fileId }) => [fileId],
  getSubjectName: ({ fileId }, { view }) =>
    view?.files.find(({ id }) => id === fileId)?.name ?? "a file",
  listTypedText: () => [],
} satisfies Partial<ChangeDefinition<{ fileId: string }>>;

// An upload is no change: its bytes do not fit in the outbox. See `../files/uploads.ts`.
export const changes = [
  defineTripChange({
    type: "file.markPermit",
    fields: { fileId: z.string(), isPermit: z.boolean() },
    ...fileSubject,
    buildRequest: ({ tripId, fileId: id, isPermit }) => ({
      method: "PATCH",
      url: getFileUrl({ tripId, id }),
      data: { isPermit },
    }),
    apply(snapshot, { fileId, isPermit }) {
      const target = snapshot.files.find(({ id }) => id === fileId);
      if (!target || target.isPermit === isPermit) return snapshot;
      const files = snapshot.files.map(file => ({
        ...file,
        isPermit: isPermit && file === target,
      }));
      return { ...snapshot, files };
    },
    describe: ({ isPermit }, name) => `${isPermit ? "Mark" : "Unmark"} ${name} as the permit`,
  }),

  defineTripChange({
    type: "file.delete",
    fields: { fileId: z.string() },
    ...fileSubject,
    buildRequest: ({ tripId, fileId: id }) => ({
      method: "DELETE",
      url: getFileUrl({ tripId, id }),
    }),
    apply(snapshot, { fileId }, { actor }) {
      const file = snapshot.files.find(({ id }) => id === fileId);
      if (!file) return snapshot;
      assertCanDeleteFile(actor, file);
      return putRecord(snapshot, collection, { ...file, deleted: true });
    },
    describe: (_change, name) => `Delete ${name}`,
  }),
];
