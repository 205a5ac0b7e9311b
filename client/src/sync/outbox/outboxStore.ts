import { createSerialQueue } from "@/core/serialQueue";
import type { SyncContext } from "../context";
import { writeUserInput } from "../storage/budget";
import { KEYS } from "../storage/format";
import { compareEntries, type EntryState, type OutboxEntry, outboxEntrySchema } from "./entry";

/** The outbox in memory and in storage. Each method changes memory synchronously. */
export interface OutboxStore {
  /** Reads the entries at launch. */
  load(ids: readonly string[]): Promise<void>;
  /** Reads an entry that another browser tab has changed. */
  reload(id: string): Promise<void>;
  find(id: string): OutboxEntry | undefined;
  /** Resolves to false, having removed `entry` again, if it could not be stored. */
  add(entry: OutboxEntry): Promise<boolean>;
  setState(id: string, state: EntryState): Promise<void>;
  remove(predicate: (entry: OutboxEntry) => boolean): Promise<void>;
}

export function createOutboxStore(context: SyncContext): OutboxStore {
  const { store, state, storage } = context;
  // Storage operations run in call order, so a slow write cannot restore a removed entry.
  const enqueueOperation = createSerialQueue();

  function findEntry(id: string): OutboxEntry | undefined {
    return store.get(state.outbox).find(entry => entry.id === id);
  }

  function replaceEntry(id: string, entry: OutboxEntry | undefined): void {
    const others = store.get(state.outbox).filter(other => other.id !== id);
    store.set(state.outbox, entry ? [...others, entry].sort(compareEntries) : others);
  }

  function readEntry(id: string): Promise<OutboxEntry | undefined> {
    return storage.read(KEYS.outbox + id, outboxEntrySchema);
  }

  return {
    find: findEntry,

    async load(ids) {
      const entries = await Promise.all(ids.map(readEntry));
      store.set(state.outbox, entries.filter(entry => entry !== undefined).sort(compareEntries));
      if (entries.includes(undefined)) store.set(state.notice, { kind: "changeUnreadable" });
    },

    reload: id => enqueueOperation(async () => replaceEntry(id, await readEntry(id))),

    add(entry) {
      replaceEntry(entry.id, entry);
      return enqueueOperation(async () => {
        if (await writeUserInput(context, KEYS.outbox + entry.id, entry)) return true;
        replaceEntry(entry.id, undefined);
        store.set(state.notice, { kind: "changeNotSaved" });
        return false;
      });
    },

    async setState(id, entryState) {
      const entry = findEntry(id);
      if (!entry) return;
      const updated = { ...entry, state: entryState };
      replaceEntry(id, updated);
      // If this write fails, the next launch repeats the request, which is idempotent.
      await enqueueOperation(
        async () => findEntry(id) && writeUserInput(context, KEYS.outbox + id, updated),
      );
    },

    async remove(predicate) {
      const removed = store.get(state.outbox).filter(predicate);
      if (removed.length === 0) return;
      store.set(state.outbox, entries => entries.filter(entry => !predicate(entry)));
      await enqueueOperation(() =>
        Promise.all(removed.map(({ id }) => storage.remove(KEYS.outbox + id))),
      );
    },
  };
}
