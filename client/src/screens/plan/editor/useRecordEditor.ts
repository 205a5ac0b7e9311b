import { ApiError } from "@trailmuster/contract/errors";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useSync } from "@/hooks/useSync";
import { useUndoableSubmit } from "@/hooks/useUndoableSubmit";
import type { Change } from "@/sync/changes";
import type { TripView } from "@/sync/views";
import { useUndoableEdit } from "./useUndoableEdit";

export interface RecordEditor<Stored> {
  /** The record when the form opened, so later edits are neither reverted nor counted as seen. */
  original: Stored | undefined;
  /** The record now. It is undefined if the form adds one, or if another member deleted it. */
  current: Stored | undefined;
  /** The id for an added record. A repeated save reuses it, and so adds nothing twice. */
  newId: string;
  isDeletedElsewhere: boolean;
  isFinished: boolean;
  /** Why the contract's rules refused the last save. */
  refusal: string | undefined;
  /** `buildChanges` throws an ApiError to keep the form open. */
  saveChanges(buildChanges: () => Change[]): Promise<void>;
  deleteRecord(change: Change, name: string): Promise<void>;
}

/** The state of a form that edits the one of `records` with `recordId`, or else adds one. */
export function useRecordEditor<Stored extends { id: string }>(
  view: TripView,
  records: readonly Stored[],
  recordId: string | undefined,
): RecordEditor<Stored> {
  const { submit } = useSync();
  const submitWithUndo = useUndoableSubmit();
  const submitEdit = useUndoableEdit(view);
  const listed = records.find(({ id }) => id === recordId);
  const [original] = useState(listed);
  const [newId] = useState(randomUUID);
  const [status, setStatus] = useState<"editing" | "deleting" | "finished">("editing");
  const [refusal, setRefusal] = useState<string>();
  // The user's own deletion leaves the form as it was while the screen closes.
  const current = status === "editing" ? listed : original;

  async function submitAddition(changes: Change[]): Promise<boolean> {
    const receipts = await Promise.all(changes.map(change => submit(change)));
    return !receipts.includes(null);
  }

  return {
    original,
    current,
    newId,
    isDeletedElsewhere: original !== undefined && current === undefined,
    isFinished: status === "finished",
    refusal,
    async saveChanges(buildChanges) {
      try {
        const submitChanges = original && current ? submitEdit : submitAddition;
        if (await submitChanges(buildChanges())) setStatus("finished");
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        setRefusal(error.message);
      }
    },
    async deleteRecord(change, name) {
      setStatus("deleting");
      setStatus((await submitWithUndo(change, `Deleted ${name}`)) ? "finished" : "editing");
    },
  };
}
