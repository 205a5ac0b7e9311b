// One-time reminders. Kinds derive them from their records, so nothing is scheduled or cancelled.
import type { Executor } from "../database/connection";
import { SERVER_KINDS } from "../feed/kinds";
import type { NewNotice } from "../notices/repository";
import type { Reminder } from "../tripCore/kind";
import type { Recipient, TripHistory } from "./historyRepository";
import { listOwnIds } from "./selection";

/** Returns the trip's reminders that have not expired, with keys that are unique across kinds. */
export async function loadReminders(
  executor: Executor,
  { trip, members }: TripHistory,
  nowMs: number,
): Promise<Reminder[]> {
  const reminders: Reminder[] = [];
  for (const { name, listReminders } of Object.values(SERVER_KINDS)) {
    for (const reminder of (await listReminders?.(executor, trip, members)) ?? []) {
      const key = `${name}/${reminder.key}`;
      reminders.push({ ...reminder, key, title: `${trip.name}: ${reminder.title}` });
    }
  }
  return reminders.filter(reminder => nowMs < reminder.expiresAtMs);
}

/** Returns the due reminders of `recipient` and their guests. */
export function selectDueReminders(
  reminders: readonly Reminder[],
  { trip, members }: TripHistory,
  { userId, memberId, level }: Recipient,
  nowMs: number,
): (NewNotice & Pick<Reminder, "lines" | "path">)[] {
  if (level === "off") return [];
  const ownIds = listOwnIds(members, memberId);
  return reminders
    .filter(
      ({ dueAtMs, memberIds }) => dueAtMs <= nowMs && memberIds.some(id => ownIds.includes(id)),
    )
    .map(({ key, title, lines, path, expiresAtMs }) => ({
      userId,
      tripId: trip.id,
      kind: "reminder",
      key,
      title,
      lines,
      path,
      expiresAtMs,
    }));
}
