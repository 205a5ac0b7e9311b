import { boolean, index, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";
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

/** Lets a device learn that its account was deleted. Nothing links a row to the account. */
export const deletedSessions = pgTable("deleted_sessions", {
  /** The hash of the session's `tokenHash`. */
  id: text().primaryKey(),
  deletedAt: instant().notNull(),
});

/** An address has at most one code. It is hashed, because it may never become an account. */
export const signInCodes = pgTable("sign_in_codes", {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  remainingAttempts: smallint().notNull(),
  /** False until the mail relay has accepted it. */
  isDelivered: boolean().notNull().default(true),
  /** Once it is set, only the `Requester` with this hash can use the code again. */
  redeemerHash: text(),
  createdAt: instant().notNull(),
});
export type SignInCodeRow = typeof signInCodes.$inferSelect;

/** One for each mailed code. Neither a wrong guess nor a newer code affects it. */
export const signInLinks = pgTable(
  "sign_in_links",
  {
    tokenHash: text().primaryKey(),
    emailHash: text().notNull(),
    redeemerHash: text(),
    createdAt: instant().notNull(),
  },
  table => [index("sign_in_links_email_hash").on(table.emailHash)],
);
