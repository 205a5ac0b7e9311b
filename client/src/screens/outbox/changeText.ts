import type { GearPatch } from "@trailmuster/contract/gear";
import { formatCount } from "@/core/pluralize";
import type { Change, GearChange, Preferences } from "@/sync/changes";
import type { Submission } from "@/sync/outbox/submission";

function describeGearEdit({ packed }: GearPatch, name: string): string {
  if (packed === undefined) return `Edit ${name}`;
  return `Mark ${name} as ${packed ? "packed" : "not packed"}`;
}

function describeGearChange(change: GearChange, name: string): string {
  switch (change.type) {
    case "gear.add": {
      const { items } = change;
      return `Add ${items.length === 1 ? items[0]?.name : formatCount(items.length, "gear item")}`;
    }
    case "gear.edit":
      return describeGearEdit(change.patch, name);
    case "gear.claim": {
      const { assigneeId, split } = change.claim;
      return `${assigneeId ? "Assign" : "Claim"} ${name}${split ? ` × ${split.quantity}` : ""}`;
    }
    case "gear.unclaim":
      return `Unclaim ${name}`;
    case "gear.delete":
      return `Delete ${name}`;
  }
}

function describePreferences({ unitSystem, emailAlerts }: Preferences): string {
  if (unitSystem) return `Use ${unitSystem === "us" ? "US" : "metric"} units`;
  return `Turn ${emailAlerts ? "on" : "off"} e-mail alerts`;
}

/** Returns what the user did, such as "Claim Stove". */
export function describeChange({ change, labels }: Pick<Submission, "change" | "labels">): string {
  const name = labels.subjectName;
  switch (change.type) {
    case "trip.create":
      return "Create the trip";
    case "trip.edit":
      return "Edit the trip";
    case "message.send":
      return "Send a message";
    case "message.delete":
      return "Delete a message";
    case "permit.link":
      return `Link ${name}`;
    case "permit.unlink":
      return `Unlink ${name}`;
    case "entry.save":
      return `Mark your ${name} entry as ${change.fields.status}`;
    case "entry.delete":
      return `Remove your ${name} entry`;
    case "watch.add":
      return `Watch ${name}`;
    case "watch.edit":
      return `Turn ${change.notify ? "on" : "off"} alerts for ${name}`;
    case "watch.remove":
      return `Stop watching ${name}`;
    case "preferences.edit":
      return describePreferences(change.patch);
    default:
      return describeGearChange(change, name);
  }
}

function listTypedFields(change: Change): (string | undefined)[] {
  switch (change.type) {
    case "trip.create":
      return [change.fields.name, change.fields.locationText, change.fields.notes];
    case "trip.edit":
      return [change.patch.name, change.patch.locationText, change.patch.notes];
    case "gear.add":
      return change.items.flatMap(item => [item.name, item.note]);
    case "gear.edit":
      return [change.patch.name, change.patch.category, change.patch.note];
    case "message.send":
      return [change.text];
    case "entry.save":
      return [change.fields.note];
    default:
      return [];
  }
}

/** Returns the text that the user typed for `change`, one field a line, or "" if there is none. */
export function getTypedText(change: Change): string {
  return listTypedFields(change).filter(Boolean).join("\n");
}
