import { listEditedFields, type Seen, type TextLabels } from "@trailmuster/contract/seenText";
import { appendActivity } from "../activity/repository";
import type { TripWrite } from "../tripCore/tripTransaction";
import { findTextAuthors, saveTextAuthor } from "./repository";

interface TextEdit<Field extends string> {
  /** The whole crew reads the activity, so list no personal field. */
  labels: TextLabels<Field>;
  /** The record before the edit. `createdBy` is a member id. */
  stored: Record<NoInfer<Field> | "id" | "createdBy", string>;
  patch: Partial<Record<NoInfer<Field>, string>> & { seen?: Seen };
  /** The record's name after the edit. */
  recordName: string;
}

/**
 * Appends to the activity each text that `patch` replaces without its author having seen it.
 * Call it for every edit, with or without `seen`, because it also records who wrote the new text.
 */
export async function recordTextEdit<Field extends string>(
  write: TripWrite,
  { labels, stored, patch, recordName }: TextEdit<Field>,
): Promise<void> {
  const fields = listEditedFields(labels, patch).filter(field => patch[field] !== stored[field]);
  if (fields.length === 0) return;
  const editorId = write.actor.memberId;
  const authorIds = await findTextAuthors(write, stored.id);
  for (const field of fields) {
    const text = stored[field];
    const authorId = authorIds.get(field) ?? stored.createdBy;
    const isUnseen = text !== "" && text !== (patch.seen?.[field] ?? text);
    if (isUnseen) {
      const replaced = { authorId, editorId, recordName, fieldLabel: labels[field], text };
      await appendActivity(write, editorId, { type: "text.replaced", ...replaced });
    }
    if (authorId !== editorId) {
      await saveTextAuthor(write, { recordId: stored.id, field, authorId: editorId });
    }
  }
}

/** Call it when a new record starts with the text of another. */
export async function copyTextAuthors(
  write: TripWrite,
  sourceId: string,
  recordId: string,
): Promise<void> {
  for (const [field, authorId] of await findTextAuthors(write, sourceId)) {
    await saveTextAuthor(write, { recordId, field, authorId });
  }
}
