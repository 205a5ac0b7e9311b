import type { GearItem } from "@trailmuster/contract/gear";
import { FORMULA_CELL } from "@trailmuster/contract/gearLists";
import { getGoingMembers, type Member } from "@trailmuster/contract/members";
import Papa from "papaparse";
import { isPacked } from "@/core/gearProgress";

// LighterPack reads these by position, so the four that are always empty must stay.
const LIGHTERPACK_HEADERS = [
  "Item Name",
  "Category",
  "desc",
  "qty",
  "weight",
  "unit",
  "url",
  "price",
  "worn",
  "consumable",
];
const CREW_HEADERS = ["Everyone brings", "Brought by", "Packed"];

export function buildGearCsv(
  gear: readonly GearItem[],
  crew: readonly Pick<Member, "id" | "displayName" | "status" | "rsvp">[],
): string {
  const goingIds = getGoingMembers(crew).map(member => member.id);
  const data = gear.map(item => ({
    "Item Name": item.name,
    Category: item.category,
    desc: item.note,
    qty: item.quantity,
    // LighterPack drops a row without a weight.
    weight: item.weightGrams ?? 0,
    unit: "gram",
    "Everyone brings": item.everyoneBrings ? "yes" : "",
    "Brought by": crew.find(member => member.id === item.assigneeId)?.displayName,
    Packed: isPacked(item, goingIds) ? "yes" : "",
  }));
  const fields = [...LIGHTERPACK_HEADERS, ...CREW_HEADERS];
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_CELL });
}
