import type { Atom } from "jotai/vanilla";
import { createSharedAtom } from "./optimistic/sharing";
import type { SyncState } from "./state";

/** What only this device holds, and so what a sign-out would lose. */
export interface UnsentInput {
  /** Includes changes in their Undo period, and those too new to be marked as waiting. */
  changeCount: number;
  draftCount: number;
}

export function createUnsentInputAtom(state: SyncState): Atom<UnsentInput> {
  return createSharedAtom(get => ({
    changeCount:
      get(state.outbox).filter(submission => submission.state.status !== "accepted").length +
      get(state.unreadableSubmissions).length,
    draftCount: Object.values(get(state.drafts)).filter(({ text }) => text.trim() !== "").length,
  }));
}
