import * as z from "zod";
import { joinTerms } from "../text";
import { defineAction } from "./definition";

export const MAX_SHARE_ITEM_NAMES = 3;

/** One member's items among those that an action changed. */
const shareSchema = z.object({
  memberId: z.string(),
  /** Set if the member is a guest. */
  hostId: z.string().nullable(),
  /** The first `MAX_SHARE_ITEM_NAMES` of `itemCount`. */
  itemNames: z.array(z.string()),
  itemCount: z.int(),
});
type GearShare = z.infer<typeof shareSchema>;

const gearActionFields = { shares: z.array(shareSchema) };

function formatItems({ itemNames, itemCount }: GearShare): string {
  const unnamedCount = itemCount - itemNames.length;
  const terms = unnamedCount > 0 ? [...itemNames, `${unnamedCount} more`] : itemNames;
  return joinTerms(terms);
}

function defineGearAction<Type extends string>(
  type: Type,
  describeShare: (items: string, memberName: string) => string,
): ReturnType<typeof defineAction<Type, typeof gearActionFields>> {
  return defineAction({
    type,
    fields: gearActionFields,
    describe({ shares }, { actorName, getName }) {
      const clauses = shares.map(share =>
        describeShare(formatItems(share), getName(share.memberId)),
      );
      return `${actorName} ${clauses.join("; ")}`;
    },
    listAffectedIds: ({ shares }) => [
      ...new Set(shares.map(({ memberId, hostId }) => hostId ?? memberId)),
    ],
  });
}

export const gearActions = [
  defineGearAction("gear.assigned", (items, name) => `assigned ${items} to ${name}`),
  defineGearAction("gear.unassigned", (items, name) => `unassigned ${items} from ${name}`),
  defineGearAction(
    "gear.deleted",
    (items, name) => `deleted ${items}, which ${name} had planned to bring`,
  ),
  defineGearAction(
    "gear.recounted",
    (items, name) => `changed how many ${name} will bring: ${items}`,
  ),
];
export type GearActionType = (typeof gearActions)[number]["type"];
