import { index, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";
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

/** An address has at most one code. It is hashed, because it may never become an account. */
export const signInCodes = pgTable("sign_in_codes", {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  remainingAttempts: smallint().notNull(),
  createdAt: instant().notNull(),
});
export type SignInCodeRow = typeof signInCodes.$inferSelect;
