import { and, eq, not } from "drizzle-orm";
import { eraseActionText } from "../activity/erasure";
import { omitStamp } from "../database/columns";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { files } from "./models";
import { findTripFiles } from "./repository";
import { eraseFile } from "./service";

export const fileKind = defineServerKind({
  name: "files",
  table: files,
  toRecord: omitStamp,
  firstFetchFilter: not(files.deleted),
  onDeparture: "keep",
  async onAccountDeletion(trip, member) {
    for (const file of await findTripFiles(trip.tx, trip.tripId)) {
      if (file.uploadedBy === member.id) await eraseFile(trip, file, member.id);
    }
    await eraseActionText(
      trip,
      { type: "file.deleted", uploaderId: member.id },
      { name: "a file" },
    );
  },
  dataExport: {
    key: "files",
    filter: and(eq(files.uploadedBy, memberships.id), not(files.deleted)),
  },
});
