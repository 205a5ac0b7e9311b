import { FILE_TYPES } from "@trailmuster/contract/fileTypes";
import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { bytea, instant } from "../database/columns";
import { tripRecordColumns } from "../tripCore/models";

export const files = pgTable(
  "files",
  {
    id: uuid().primaryKey(),
    ...tripRecordColumns,
    name: text().notNull(),
    type: text({ enum: FILE_TYPES }).notNull(),
    size: integer().notNull(),
    isPermit: boolean().notNull(),
    uploadedBy: uuid().notNull(),
    uploadedAt: instant().notNull(),
    deleted: boolean().notNull(),
  },
  table => [index("files_trip_id_stamp").on(table.tripId, table.stamp)],
);
export type FileRow = typeof files.$inferSelect;

/** Apart from `files`, so that the feed never reads the bytes. The migration turns compression off. */
export const fileContents = pgTable("file_contents", {
  fileId: uuid()
    .primaryKey()
    .references(() => files.id, { onDelete: "cascade" }),
  bytes: bytea().notNull(),
});
