import type { LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import type { Permit } from "@trailmuster/contract/permits";
import type { WatchItem } from "@trailmuster/contract/watch";
import type { PermitSubscription } from "./notificationPlan";

/** Returns the permits that the user watches or has entered. */
export function listPermitSubscriptions(
  watches: readonly WatchItem[],
  ownEntries: readonly LotteryEntry[],
  permits: ReadonlyMap<string, Permit>,
): PermitSubscription[] {
  const permitIds = new Set([...watches, ...ownEntries].map(record => record.permitId));
  return [...permitIds].flatMap(permitId => {
    const watch = watches.find(item => item.permitId === permitId);
    const permit = watch?.permit ?? permits.get(permitId);
    const entries = ownEntries.filter(entry => entry.permitId === permitId);
    return permit ? { permit, watch, entries } : [];
  });
}
