import {
  BLANK_ENTRY,
  type EntryContent,
  lotteryEntryFieldsSchema,
} from "@trailmuster/contract/lotteryEntries";
import type { Control } from "react-hook-form";
import * as z from "zod";

/** The contract's fields, with the group size as typed. */
export const entryFormSchema = lotteryEntryFieldsSchema.extend({
  groupSize: z
    .string()
    .trim()
    .transform((text): number | null | undefined => (text === "" ? null : Number(text)))
    .pipe(lotteryEntryFieldsSchema.shape.groupSize),
});

export type EntryFormValues = z.input<typeof entryFormSchema>;
export type EntryFormControl = Control<EntryFormValues, unknown, z.output<typeof entryFormSchema>>;

/** Leaves `windowId` undefined, so that an entry moves only if its author picks another window. */
export function buildEntryFormValues({
  status,
  note,
  acceptBy,
  requestedDates,
  wonDate,
  groupSize,
}: EntryContent = BLANK_ENTRY): EntryFormValues {
  return {
    status,
    note,
    acceptBy,
    requestedDates,
    wonDate,
    groupSize: String(groupSize ?? ""),
    windowId: undefined,
  };
}
