import * as z from "zod";
import type { SyncContext } from "../context";
import { writeUserInput } from "../storage/budget";
import { KEYS } from "../storage/format";

export async function loadDraft(context: SyncContext, tripId: string): Promise<void> {
  const text = (await context.storage.read(KEYS.draft + tripId, z.string())) ?? "";
  context.store.set(context.state.drafts, drafts => ({ ...drafts, [tripId]: text }));
}

export function saveDraft(context: SyncContext, tripId: string, text: string): void {
  context.store.set(context.state.drafts, drafts => ({ ...drafts, [tripId]: text }));
  if (text === "") context.storage.remove(KEYS.draft + tripId);
  else writeUserInput(context, KEYS.draft + tripId, text);
}
