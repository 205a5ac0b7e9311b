import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import { profiles } from "../profiles/models";

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    lastUsedAt: instant().notNull(),
  },
  table => [index("sessions_user_id").on(table.userId)],
);
