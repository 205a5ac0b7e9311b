import copyIcon from "@iconify-icons/mdi/content-copy";
import starterIcon from "@iconify-icons/mdi/format-list-checks";
import importIcon from "@iconify-icons/mdi/tray-arrow-down";
import type { TripType } from "@trailmuster/contract/trips";

export const IMPORT_SOURCES = [
  { value: "starter", label: "Starter", actionLabel: "Use a starter list", icon: starterIcon },
  { value: "trip", label: "My trips", actionLabel: "Copy from another trip", icon: copyIcon },
  { value: "file", label: "File or text", actionLabel: "Import a file or text", icon: importIcon },
] as const;

/** The list that the user chose to preview. */
export type ChosenList = { title: string } & (
  | { source: "starter"; tripType: TripType }
  | { source: "trip"; tripId: string }
  | { source: "file"; bytes: ArrayBuffer }
);
