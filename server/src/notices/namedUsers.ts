// A statement names the people to pay. Their account's deletion must reach that copy too.
import { eq, or, sql } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { type NamedUser, type NoticeRow, notices } from "./models";

// No text that a user enters contains NUL.
const MARK_DELIMITER = "\0";

interface MarkedText extends Pick<NamedUser, "userId" | "replacement"> {
  text: string;
}

type NoticeLines = Pick<NoticeRow, "lines" | "namedUsers">;

/** Returns a mark for a line of a `ComposedNotice`. It is stored as `text`, with its position. */
export function markUserText(markedText: MarkedText): string {
  return MARK_DELIMITER + JSON.stringify(markedText) + MARK_DELIMITER;
}

/** Returns the lines as plain text, and the ranges of their marks in reading order. */
export function parseMarkedLines(markedLines: readonly string[]): NoticeLines {
  const namedUsers: NamedUser[] = [];
  const lines = markedLines.map((markedLine, lineIndex) =>
    markedLine.split(MARK_DELIMITER).reduce((line, segment, segmentIndex) => {
      const isMark = segmentIndex % 2 === 1;
      if (!isMark) return line + segment;
      const { text, ...fields }: MarkedText = JSON.parse(segment);
      namedUsers.push({ ...fields, lineIndex, offset: line.length, length: text.length });
      return line + text;
    }),
  );
  return { lines, namedUsers: namedUsers.length > 0 ? namedUsers : null };
}

/** Restores the other users' marks and parses them again, because a replacement moves them. */
function replaceUserText({ lines, namedUsers }: NoticeLines, erasedUserId: string): NoticeLines {
  const markedLines = lines.map((plainLine, lineIndex) =>
    (namedUsers ?? [])
      .filter(range => range.lineIndex === lineIndex)
      .reduceRight((line, { userId, offset, length, replacement }) => {
        const text = line.slice(offset, offset + length);
        const newText =
          userId === erasedUserId ? replacement : markUserText({ userId, text, replacement });
        return line.slice(0, offset) + newText + line.slice(offset + length);
      }, plainLine),
  );
  return parseMarkedLines(markedLines);
}

/** Replaces the text that is marked with `userId` in other people's notices. */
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
    await tx.update(notices).set(replaceUserText(row, userId)).where(eq(notices.id, row.id));
  }
}
