import * as z from "zod";

export const tripPermitSchema = z.object({
  tripId: z.string(),
  permitId: z.string(),
  /** Lets a device name the link before it has fetched the permit. */
  permitName: z.string(),
  addedBy: z.string(),
  deleted: z.boolean(),
});
export type TripPermit = z.infer<typeof tripPermitSchema>;

export function sortChosenFirst(
  links: readonly TripPermit[],
  chosenPermitId: string | null,
): TripPermit[] {
  return [...links].sort(
    (a, b) => Number(b.permitId === chosenPermitId) - Number(a.permitId === chosenPermitId),
  );
}
