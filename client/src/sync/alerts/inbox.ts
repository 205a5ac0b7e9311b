import type { Inbox } from "@trailmuster/contract/inbox";
import { getLaterInstant, isNewEntry, listInboxEntries } from "@/core/inboxEntries";
import { fetchInbox, saveInboxSeenAt } from "@/services/api/alerts";
import type { ApiClient } from "@/services/api/client";
import type { UserStorage } from "../storage/userStorage";
import { storedAlerts, storedNotices, storedSeenAt } from "./alertStorage";

/** Returns null if the inbox has never been fetched. */
export async function loadInbox(storage: UserStorage): Promise<Inbox | null> {
  const items = await storedAlerts.load(storage);
  if (!items) return null;
  const notices = (await storedNotices.load(storage)) ?? [];
  return { items, notices, seenAt: await storedSeenAt.load(storage) };
}

/** Fetches and stores the inbox. The device and the server both keep the later `seenAt`. */
export async function refreshInbox(
  api: ApiClient,
  storage: UserStorage,
  signal?: AbortSignal,
): Promise<Inbox> {
  const inbox = await fetchInbox(api, signal);
  await storedAlerts.save(storage, inbox.items);
  await storedNotices.save(storage, inbox.notices);
  const deviceSeenAt = await storedSeenAt.load(storage);
  const seenAt = getLaterInstant(deviceSeenAt, inbox.seenAt);
  if (seenAt && seenAt !== deviceSeenAt) await storedSeenAt.save(storage, seenAt);
  const isServerBehind = listInboxEntries(inbox).some(
    entry => isNewEntry(entry, inbox.seenAt) && !isNewEntry(entry, seenAt),
  );
  // The next refresh repeats it if it fails.
  if (seenAt && isServerBehind) saveInboxSeenAt(api, seenAt).catch(() => {});
  return { ...inbox, seenAt };
}
