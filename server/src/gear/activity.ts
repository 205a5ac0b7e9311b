import { type GearActionType, MAX_SHARE_ITEM_NAMES } from "@trailmuster/contract/actions/gear";
import { formatItemTitle, type GearItem, listCommittedIds } from "@trailmuster/contract/gear";
import { appendActivity } from "../activity/repository";
import { findCurrentMembers } from "../members/repository";
import type { TripWrite } from "../tripCore/tripTransaction";

/** Appends one row that names who brings `items`, unless only the actor and their guests do. */
export async function appendGearActivity(
  write: TripWrite,
  type: GearActionType,
  items: readonly GearItem[],
): Promise<void> {
  const actorId = write.actor.memberId;
  if (items.flatMap(listCommittedIds).every(id => id === actorId)) return;
  const members = await findCurrentMembers(write.tx, write.tripId);
  const shares = members
    .filter(({ id, hostId }) => (hostId ?? id) !== actorId)
    .map(({ id: memberId, hostId }) => {
      const memberItems = items.filter(item => listCommittedIds(item).includes(memberId));
      const itemNames = memberItems.slice(0, MAX_SHARE_ITEM_NAMES).map(formatItemTitle);
      return { memberId, hostId, itemNames, itemCount: memberItems.length };
    })
    .filter(share => share.itemCount > 0);
  if (shares.length > 0) await appendActivity(write, actorId, { type, shares });
}
