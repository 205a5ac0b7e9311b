// A statement names the people to pay. Their account's deletion must reach that copy too.
import { DELETED_ACCOUNT_NAME } from "@trailmuster/contract/members";
import { eq, or, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { profiles } from "../profiles/models";
import { memberships } from "../tripCore/models";
import { type NamedUser, notices } from "./models";

export function findTripUsers(executor: Executor, tripId: string): Promise<NamedUser[]> {
  return executor
    .select({ userId: profiles.id, name: profiles.displayName, payTo: memberships.payTo })
    .from(memberships)
    .innerJoin(profiles, eq(profiles.id, memberships.userId))
    .where(eq(memberships.tripId, tripId));
}

/** Returns those of `users` whose name is in `lines`, or null if there is none. */
export function filterNamedUsers(users: NamedUser[], lines: string[]): NamedUser[] | null {
  const namedUsers = users.filter(({ name }) => lines.some(line => line.includes(name)));
  return namedUsers.length > 0 ? namedUsers : null;
}

function replaceWholeWords(line: string, text: string, replacement: string): string {
  if (text === "") return line;
  const escapedText = text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
  const pattern = new RegExp(`(?<![\\p{L}\\p{N}])${escapedText}(?![\\p{L}\\p{N}])`, "gu");
  return line.replace(pattern, replacement);
}

/** Removes the name and payment details of `userId` from other people's notices. */
export async function eraseNamedUser(tx: Executor, userId: string): Promise<void> {
  const isNamed = sql`${notices.namedUsers} @> ${JSON.stringify([{ userId }])}`;
  // The user's own notices are locked in the same order, or two such deletions could deadlock.
  const rows = await tx
    .select()
    .from(notices)
    .where(or(isNamed, eq(notices.userId, userId)))
    .orderBy(notices.id)
    .for("update");
  for (const row of rows.filter(notice => notice.userId !== userId)) {
    const { name = "", payTo = "" } = row.namedUsers?.find(user => user.userId === userId) ?? {};
    const lines = row.lines
      .map(line => replaceWholeWords(line, payTo, "erased"))
      .map(line => replaceWholeWords(line, name, DELETED_ACCOUNT_NAME));
    const namedUsers = row.namedUsers?.filter(user => user.userId !== userId);
    await tx.update(notices).set({ lines, namedUsers }).where(eq(notices.id, row.id));
  }
}
