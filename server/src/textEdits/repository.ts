import { and, eq } from "drizzle-orm";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { textAuthors } from "./models";

/** Returns the id of each edited field's author, by field name. */
export async function findTextAuthors(
  { tx, tripId }: LockedTrip,
  recordId: string,
): Promise<Map<string, string>> {
  const rows = await tx
    .select()
    .from(textAuthors)
    .where(and(eq(textAuthors.tripId, tripId), eq(textAuthors.recordId, recordId)));
  return new Map(rows.map(({ field, authorId }) => [field, authorId]));
}

export async function saveTextAuthor(
  { tx, tripId }: LockedTrip,
  row: { recordId: string; field: string; authorId: string },
): Promise<void> {
  await tx
    .insert(textAuthors)
    .values({ ...row, tripId })
    .onConflictDoUpdate({
      target: [textAuthors.tripId, textAuthors.recordId, textAuthors.field],
      set: { authorId: row.authorId },
    });
}
