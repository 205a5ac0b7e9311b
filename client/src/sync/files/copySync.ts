import { getLocalDate, isUpcoming } from "@trailmuster/contract/dates";
import { isRefusal } from "@trailmuster/contract/errors";
import type { TripFile } from "@trailmuster/contract/files";
import { atom } from "jotai/vanilla";
import { sleep } from "@/services/device/clock";
import type { SyncContext } from "../context";
import type { EngineParts } from "../parts";
import { createTask } from "../task";

const OUTBOX_POLL_INTERVAL_MS = 250;
/** A change that never gets through must not stop the downloads for good. */
const MAX_OUTBOX_POLL_COUNT = 40;

/** Downloads the files of upcoming trips, and removes each copy whose file or trip is gone. */
export function startCopySync(context: SyncContext, parts: EngineParts): void {
  const { store, state, clock, signal } = context;
  const { connection, trips, catchUp, copies, uploads } = parts;

  function listUploadingIds(): string[] {
    return store.get(uploads.items).flatMap(({ id, failure }) => (failure ? [] : id));
  }

  /** A trip that is neither stored nor in memory is not kept current, so its `fileIds` are stale. */
  function listCurrentIds(): string[] {
    return Object.values(store.get(state.tripIndex))
      .filter(({ trip, stored }) => stored || trips.get(trip.id))
      .flatMap(({ fileIds }) => fileIds);
  }

  function isMissing(fileId: string): boolean {
    const { status = "downloading" } = store.get(copies.states)[fileId] ?? {};
    return status === "downloading" && !listUploadingIds().includes(fileId);
  }

  /** The soonest trip comes first. Within it the permit does, and then the smallest file. */
  async function findNextFile(): Promise<TripFile | undefined> {
    const incompleteTrips = Object.values(store.get(state.tripIndex))
      .filter(({ fileIds }) => fileIds.some(isMissing))
      .filter(({ trip }) => isUpcoming(trip, getLocalDate(clock.now())))
      .sort((a, b) => Date.parse(a.trip.startDate) - Date.parse(b.trip.startDate));
    for (const { trip } of incompleteTrips) {
      await trips.load(trip.id);
      const [file] = (trips.get(trip.id)?.files ?? [])
        .filter(({ id }) => isMissing(id))
        .sort((a, b) => Number(b.isPermit) - Number(a.isPermit) || a.size - b.size);
      if (file) return file;
    }
    return undefined;
  }

  function isOutboxSending(): boolean {
    const statuses = store.get(state.outbox).map(submission => submission.state.status);
    return statuses.includes("queued") || statuses.includes("attempted");
  }

  async function waitForOutbox(): Promise<void> {
    for (let count = 0; count < MAX_OUTBOX_POLL_COUNT && isOutboxSending(); count++) {
      await sleep(clock, OUTBOX_POLL_INTERVAL_MS);
    }
  }

  /** Resolves to false if the file's trip is outdated. Its update then starts the task again. */
  async function downloadChunk(file: TripFile): Promise<boolean> {
    try {
      await copies.downloadChunk(file);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The device has probably missed the file's deletion, or the end of its access.
      if (!(await catchUp.run(file.tripId))) return false;
      if (listCurrentIds().includes(file.id)) throw error;
    }
    return true;
  }

  const task = createTask(context, async () => {
    await copies.restored;
    // Offline nothing is removed, so a damaged index cannot cost a copy where it is irreplaceable.
    while (connection.isOnline()) {
      await copies.removeAllExcept(new Set([...listCurrentIds(), ...listUploadingIds()]));
      const file = await findNextFile();
      if (!file || store.get(copies.requestCount) > 0) return;
      await waitForOutbox();
      if (!(await downloadChunk(file))) return;
    }
  });

  const inputs = atom(get => [
    get(state.connection),
    get(state.tripIndex),
    get(copies.requestCount),
    get(uploads.items),
  ]);
  const unsubscribe = store.sub(inputs, task.run);
  signal.addEventListener("abort", () => {
    unsubscribe();
    uploads.cancelAll();
  });
}
