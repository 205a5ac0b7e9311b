import type { Profile } from "@trailmuster/contract/profiles";
import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { bytea, instant } from "../database/columns";
import { toDisplayedEmail } from "./email";

export const profiles = pgTable("profiles", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(""),
  avatarUrl: text(),
  passwordHash: text(),
  pushInstallationId: text(),
  emailAlerts: boolean().notNull().default(true),
  /** Null until the user chooses. Read it with `hasTripMail`. */
  emailTripNews: boolean(),
  /** The credential in the unsubscribe link of trip mail. */
  unsubscribeToken: uuid().notNull().unique("profiles_unsubscribe_token_unique").defaultRandom(),
  inboxSeenAt: instant(),
  unitSystem: text({ enum: ["us", "metric"] })
    .notNull()
    .default("us"),
  termsAcceptedAt: instant(),
  /** While it is set, the account has no valid session and cannot sign in. */
  suspendedAt: instant(),
  createdAt: instant().notNull(),
});
export type ProfileRow = typeof profiles.$inferSelect;

export const avatars = pgTable("avatars", {
  /** Random and new for each upload, so that the URL is unguessable and can be cached for good. */
  id: uuid().primaryKey(),
  userId: uuid()
    .notNull()
    .unique()
    .references(() => profiles.id, { onDelete: "cascade" }),
  jpeg: bytea().notNull(),
});
export type AvatarRow = typeof avatars.$inferSelect;

export const blocks = pgTable(
  "blocks",
  {
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    blockedUserId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
  },
  table => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index("blocks_blocked_user_id").on(table.blockedUserId),
  ],
);
export type BlockRow = typeof blocks.$inferSelect;

/** Whoever turns e-mail off without knowing of trip mail, as in an earlier release, gets none. */
export function hasTripMail(row: Pick<ProfileRow, "emailAlerts" | "emailTripNews">): boolean {
  return row.emailTripNews ?? row.emailAlerts;
}

export function toProfile(
  row: ProfileRow,
  { blockedUsers, notificationLevels }: Pick<Profile, "blockedUsers" | "notificationLevels">,
): Profile {
  return {
    id: row.id,
    // The server is its own identity provider, so the subject is the profile's id.
    authSubject: row.id,
    email: toDisplayedEmail(row.email),
    displayName: row.displayName,
    avatarUrl: row.avatarUrl,
    pushInstallationId: row.pushInstallationId,
    hasPassword: row.passwordHash !== null,
    hasAcceptedTerms: row.termsAcceptedAt !== null,
    emailAlerts: row.emailAlerts,
    emailTripNews: hasTripMail(row),
    notificationLevels,
    unitSystem: row.unitSystem,
    blockedUsers,
    createdAt: row.createdAt,
  };
}
