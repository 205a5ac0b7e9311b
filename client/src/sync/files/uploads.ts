import { createInvalidInputError, isRefusal } from "@trailmuster/contract/errors";
import { assertFileFits } from "@trailmuster/contract/files";
import { requireFileType } from "@trailmuster/contract/fileTypes";
import { type Atom, atom } from "jotai/vanilla";
import type { PickedFile } from "@/core/device";
import { getErrorMessage } from "@/core/errorMessage";
import { createSerialQueue } from "@/core/serialQueue";
import type { ApiClient } from "@/services/api/client";
import { uploadFile } from "@/services/api/files";
import type { SyncContext } from "../context";
import type { CatchUp } from "../trips/catchUp";
import type { FileCopies } from "./copies";

export interface Upload extends PickedFile {
  /** The file's id. A retry keeps it, so a lost reply makes no second file. */
  id: string;
  tripId: string;
  /** From 0 to 1. */
  progress: number;
  failure?: { message: string; canRetry: boolean };
}

/** Sends files one at a time, outside the outbox. They outlive a screen, but not the app. */
export interface Uploads {
  items: Atom<readonly Upload[]>;
  /** Resolves to false if it failed. It then stays in `items` until it is retried or cancelled. */
  start(tripId: string, file: PickedFile): Promise<boolean>;
  retry(upload: Upload): Promise<boolean>;
  cancel(uploadId: string): void;
  cancelAll(): void;
}

interface UploadParts {
  api: ApiClient;
  catchUp: CatchUp;
  copies: FileCopies;
}

export function createUploads(
  context: SyncContext,
  { api, catchUp, copies }: UploadParts,
): Uploads {
  const { store, state } = context;
  const items = atom<readonly Upload[]>([]);
  const controllers = new Map<string, AbortController>();
  const runSerially = createSerialQueue();

  function updateUpload(id: string, fields: Partial<Upload>): void {
    store.set(items, all => all.map(item => (item.id === id ? { ...item, ...fields } : item)));
  }

  function removeUpload(id: string): void {
    controllers.get(id)?.abort();
    controllers.delete(id);
    store.set(items, all => all.filter(item => item.id !== id));
  }

  async function sendFile(upload: Upload, signal: AbortSignal): Promise<void> {
    const { id, tripId, name } = upload;
    // The server's refusal of a large body can surface as a network failure, and only minutes later.
    assertFileFits(store.get(state.snapshots)[tripId]?.files ?? [], upload.size);
    const buffer = await upload.readBytes().catch(() => {
      throw createInvalidInputError("That file couldn't be read.");
    });
    const bytes = new Uint8Array(buffer);
    const type = requireFileType(bytes);
    if (signal.aborted) return;
    const onProgress = (progress: number): void => updateUpload(id, { progress });
    await uploadFile(api, { id, tripId, name, bytes: buffer }, { signal, onProgress });
    await copies.save({ id, name, type }, bytes);
    await catchUp.run(tripId);
  }

  async function runUpload(upload: Upload): Promise<boolean> {
    const controller = new AbortController();
    controllers.set(upload.id, controller);
    updateUpload(upload.id, { progress: 0, failure: undefined });
    try {
      await runSerially(() => sendFile(upload, controller.signal));
      removeUpload(upload.id);
      return true;
    } catch (error) {
      const failure = { message: getErrorMessage(error), canRetry: !isRefusal(error) };
      updateUpload(upload.id, { failure });
      return controller.signal.aborted;
    }
  }

  return {
    items,
    start(tripId, file) {
      const upload = { ...file, id: context.createId(), tripId, progress: 0 };
      store.set(items, all => [...all, upload]);
      return runUpload(upload);
    },
    retry: runUpload,
    cancel: removeUpload,
    cancelAll: () => [...controllers.keys()].forEach(removeUpload),
  };
}
