import { and, eq, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { alerts } from "../alerts/models";
import { sessions } from "../auth/models";
import { messageReports } from "../moderation/models";
import { newsCursors } from "../news/models";
import { notices } from "../notices/models";
import { notificationLevels } from "../profiles/notificationLevels/models";
import { readMarks } from "../readMarks/models";
import { safetyLinks } from "../safety/links/models";
import { textAuthors } from "../textEdits/models";
import { memberships } from "../tripCore/models";
import { watchItems } from "../watch/models";

/** A table that holds rows about a user and is not a kind of trip record. */
export interface AccountTable {
  table: PgTable;
  userColumn: PgColumn;
  /** For a table that names a member. Its `userColumn` is then `memberships.userId`. */
  membershipJoin?: SQL;
  /** Credentials, and values that are about someone else. */
  omittedColumns?: PgColumn[];
}

/** By their key in "Download my data". A test fails on a table that the download does not cover. */
export const ACCOUNT_TABLES: Record<string, AccountTable> = {
  watchlist: { table: watchItems, userColumn: watchItems.userId },
  alerts: { table: alerts, userColumn: alerts.userId },
  notices: { table: notices, userColumn: notices.userId, omittedColumns: [notices.namedUsers] },
  newsCursors: { table: newsCursors, userColumn: newsCursors.userId },
  notificationLevels: { table: notificationLevels, userColumn: notificationLevels.userId },
  reports: {
    table: messageReports,
    userColumn: messageReports.reporterId,
    omittedColumns: [messageReports.senderUserId, messageReports.requestHash],
  },
  readMarks: { table: readMarks, userColumn: readMarks.userId },
  editedFields: {
    table: textAuthors,
    userColumn: memberships.userId,
    membershipJoin: and(
      eq(memberships.tripId, textAuthors.tripId),
      eq(memberships.id, textAuthors.authorId),
    ),
  },
  safetyLinks: {
    table: safetyLinks,
    userColumn: memberships.userId,
    membershipJoin: and(
      eq(memberships.tripId, safetyLinks.tripId),
      eq(memberships.id, safetyLinks.memberId),
    ),
    omittedColumns: [safetyLinks.token],
  },
  sessions: { table: sessions, userColumn: sessions.userId, omittedColumns: [sessions.tokenHash] },
};
