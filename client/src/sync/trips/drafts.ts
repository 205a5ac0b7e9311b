import * as z from "zod";
import type { SyncContext } from "../context";
import { omitKey } from "../keyed";
import { writeUserInput } from "../storage/budget";
import { KEYS } from "../storage/format";

/** A trip's unsent chat message. */
export interface Draft {
  text: string;
  replyToId: string | null;
}

export const EMPTY_DRAFT: Draft = { text: "", replyToId: null };

const draftSchema: z.ZodType<Draft> = z.union([
  z.object({ text: z.string(), replyToId: z.string().nullable() }),
  // Format version 1 stored only the text.
  z.string().transform(text => ({ ...EMPTY_DRAFT, text })),
]);

function setDraft({ store, state }: SyncContext, tripId: string, draft?: Draft): void {
  store.set(state.drafts, all => (draft ? { ...all, [tripId]: draft } : omitKey(all, tripId)));
}

export async function loadDraft(context: SyncContext, tripId: string): Promise<void> {
  setDraft(context, tripId, await context.storage.read(KEYS.draft + tripId, draftSchema));
}

export function saveDraft(context: SyncContext, tripId: string, fields: Partial<Draft>): void {
  const draft = { ...EMPTY_DRAFT, ...context.store.get(context.state.drafts)[tripId], ...fields };
  const isEmpty = draft.text === "" && draft.replyToId === null;
  setDraft(context, tripId, isEmpty ? undefined : draft);
  if (isEmpty) context.storage.remove(KEYS.draft + tripId);
  else writeUserInput(context, KEYS.draft + tripId, draft);
}

/** Returns a message that could not be stored to the draft, above whatever was typed since. */
export function restoreDraft(context: SyncContext, tripId: string, unsent: Draft): void {
  const current = context.store.get(context.state.drafts)[tripId] ?? EMPTY_DRAFT;
  saveDraft(context, tripId, {
    text: current.text === "" ? unsent.text : `${unsent.text}\n${current.text}`,
    replyToId: current.replyToId ?? unsent.replyToId,
  });
}
