import { type AlertKind, getAlertPath } from "@trailmuster/contract/alerts";
import { INBOX_PATH, type Inbox } from "@trailmuster/contract/inbox";
import type { Notice, NoticeKind } from "@trailmuster/contract/notices";
import type { LocalNotification } from "./notifications";

/** A lottery alert or a notice. */
export type InboxEntry = Omit<Notice, "kind"> & { kind: AlertKind | NoticeKind };

export function getLaterInstant(first: string | null, second: string | null): string | null {
  return (first ?? "") > (second ?? "") ? first : second;
}

/** Returns the newest first. */
export function listInboxEntries({ items, notices }: Inbox): InboxEntry[] {
  const alerts = items.map(alert => ({ ...alert, path: getAlertPath(alert), isSeen: false }));
  return [...notices, ...alerts].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

export function isNewEntry({ isSeen, createdAt }: InboxEntry, seenAt: string | null): boolean {
  return !isSeen && createdAt > (seenAt ?? "");
}

/** Returns a notification for each new notice that is not in `knownIds`, oldest first. */
export function planNoticeNotifications(
  { notices, seenAt }: Inbox,
  { knownIds, maxAgeMs, nowMs }: { knownIds: string[]; maxAgeMs: number; nowMs: number },
): LocalNotification[] {
  return notices
    .filter(notice => !knownIds.includes(notice.id) && isNewEntry(notice, seenAt))
    .filter(({ createdAt, expiresAt }) => {
      // A muted trip's notice expires as it is created, which a slow device clock would miss.
      const deliveredAtMs = Math.max(nowMs, Date.parse(createdAt));
      return deliveredAtMs < Math.min(Date.parse(expiresAt), Date.parse(createdAt) + maxAgeMs);
    })
    .map(({ id, title, body, path }): LocalNotification => {
      return { id, title, body, path: path ?? INBOX_PATH, channelId: "trip-news" };
    })
    .reverse();
}
