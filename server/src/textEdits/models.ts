import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { tripRecordColumns } from "../tripCore/models";

/** The member who last edited a free-text field. Without a row, the record's creator wrote it. */
export const textAuthors = pgTable(
  "text_authors",
  {
    tripId: tripRecordColumns.tripId,
    recordId: uuid().notNull(),
    field: text().notNull(),
    authorId: uuid().notNull(),
  },
  table => [primaryKey({ columns: [table.tripId, table.recordId, table.field] })],
);
