import { listPermitSubscriptions } from "@/core/permitSubscriptions";
import type { AppServices } from "@/core/services";
import { showNewNotices, updateLocalAlerts } from "@/sync/alerts/alertScheduler";
import { storedPushToken } from "@/sync/alerts/alertStorage";
import { refreshInbox } from "@/sync/alerts/inbox";
import { runWithEngine } from "./deviceSession";

/** Sends the outbox, refreshes the trips and the watchlist, and notifies of what is new. */
export function syncInBackground({ apiUrl, pushGateway }: AppServices): Promise<void> {
  return runWithEngine(apiUrl, async ({ api, storage, selectors, synchronize }, store) => {
    const isOnline = await synchronize();
    if (!isOnline) return;
    const inbox = await refreshInbox(api, storage);
    const pushToken = pushGateway && (await storedPushToken.load(storage));
    if (pushToken && pushToken === store.get(selectors.profile).pushInstallationId) return;
    const subscriptions = listPermitSubscriptions(
      store.get(selectors.watchlist).items,
      store.get(selectors.ownEntries),
      store.get(selectors.permits),
    );
    await updateLocalAlerts(storage, { subscriptions, serverAlerts: inbox.items });
    await showNewNotices(storage, inbox, Number.POSITIVE_INFINITY);
  });
}
