import type { TripFile } from "@trailmuster/contract/files";
import { type Atom, atom } from "jotai/vanilla";
import type { StoredFile } from "@/core/device";
import { createSerialQueue } from "@/core/serialQueue";
import type { ApiClient } from "@/services/api/client";
import type { SyncContext } from "../context";
import { omitKey } from "../keyed";
import { createDownload, type Download } from "./download";

export type CopyState =
  | { status: "saved" }
  /** `progress` is from 0 to 1. */
  | { status: "downloading"; progress: number }
  /** The device's storage refused it. It is tried again when the user opens it, and at launch. */
  | { status: "failed" };

export class FileStorageError extends Error {
  override name = "FileStorageError";
}

/** The device's copies of trips' files. */
export interface FileCopies {
  /** By file id. A file with no copy is absent. */
  states: Atom<Readonly<Record<string, CopyState>>>;
  /** How many downloads the user is waiting for. */
  requestCount: Atom<number>;
  /** Resolves once `states` has the copies that were stored before launch. */
  restored: Promise<void>;
  /** Saves the copy after the last chunk. Does nothing if it is saved already. */
  downloadChunk(file: TripFile): Promise<void>;
  /** Resolves to the copy's local URI, or to undefined if there is no copy. */
  findUri(file: TripFile): Promise<string | undefined>;
  /** `findUri`, after downloading the file if necessary. */
  requestUri(file: TripFile): Promise<string>;
  /** Never rejects: a failure is in `states`. */
  save(file: StoredFile, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  removeAllExcept(fileIds: ReadonlySet<string>): Promise<void>;
}

export function createFileCopies(context: SyncContext, api: ApiClient): FileCopies {
  const { store, fileStore, clock, signal } = context;
  const states = atom<Readonly<Record<string, CopyState>>>({});
  const requestCount = atom(0);
  const downloads = new Map<string, Download>();
  const runSerially = createSerialQueue();

  function getStatus(fileId: string): CopyState["status"] | undefined {
    return store.get(states)[fileId]?.status;
  }

  function setState(fileId: string, state: CopyState | undefined): void {
    store.set(states, others => (state ? { ...others, [fileId]: state } : omitKey(others, fileId)));
  }

  async function restoreStates(): Promise<void> {
    // A browser can block the storage. Each later save then reports that.
    const fileIds = await fileStore.listIds().catch(() => []);
    store.set(states, Object.fromEntries(fileIds.map(id => [id, { status: "saved" }])));
  }

  async function saveCopy(file: StoredFile, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    // A copy written after the session's end would outlive its cleanup.
    if (signal.aborted) return;
    try {
      await fileStore.write(file, bytes);
      setState(file.id, { status: "saved" });
    } catch {
      setState(file.id, { status: "failed" });
    }
  }

  async function fetchChunk(file: TripFile): Promise<void> {
    if (getStatus(file.id) === "saved") return;
    const download = downloads.get(file.id) ?? createDownload(api, clock, file);
    downloads.set(file.id, download);
    try {
      const progress = await download.fetchChunk();
      setState(file.id, { status: "downloading", progress });
      if (progress < 1) return;
    } catch (error) {
      setState(file.id, undefined);
      throw error;
    }
    downloads.delete(file.id);
    await saveCopy(file, download.bytes);
  }

  const restored = restoreStates();
  const downloadChunk: FileCopies["downloadChunk"] = file => runSerially(() => fetchChunk(file));

  async function downloadWhole(file: TripFile): Promise<void> {
    store.set(requestCount, count => count + 1);
    try {
      do await downloadChunk(file);
      while (getStatus(file.id) === "downloading" && !signal.aborted);
    } finally {
      store.set(requestCount, count => count - 1);
    }
  }

  /** Corrects `states` too, because another browser tab can add or remove a copy. */
  async function findUri(file: TripFile): Promise<string | undefined> {
    await restored;
    const uri = await fileStore.getUri(file).catch(() => undefined);
    if (uri) setState(file.id, { status: "saved" });
    else if (getStatus(file.id) === "saved") setState(file.id, undefined);
    return uri;
  }

  return {
    states,
    requestCount,
    restored,
    downloadChunk,
    findUri,
    save: saveCopy,
    async requestUri(file) {
      const savedUri = await findUri(file);
      if (savedUri) return savedUri;
      await downloadWhole(file);
      const uri = await findUri(file);
      if (!uri) throw new FileStorageError(`File ${file.id} could not be stored`);
      return uri;
    },
    async removeAllExcept(fileIds) {
      const knownIds = new Set([...Object.keys(store.get(states)), ...downloads.keys()]);
      for (const id of [...knownIds].filter(knownId => !fileIds.has(knownId))) {
        if (getStatus(id) === "saved") await fileStore.remove(id);
        downloads.delete(id);
        setState(id, undefined);
      }
    },
  };
}
