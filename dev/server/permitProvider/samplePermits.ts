import * as z from "zod";
import records from "./samplePermits.json" with { type: "json" };
import { SCENE_NAMES } from "./scenes";

const samplePermitSchema = z.object({
  facilityId: z.string(),
  name: z.string(),
  parkName: z.string(),
  city: z.string(),
  state: z.string(),
  timeZone: z.string(),
  lat: z.number(),
  lon: z.number(),
  scene: z.enum(SCENE_NAMES),
  lottery: z
    .union([
      z.enum(["daily", "weekly", "monthly"]),
      z.object({ opensInDays: z.int(), closesInDays: z.int(), resultsInDays: z.int() }),
    ])
    .nullable(),
  description: z.string(),
});
export type SamplePermit = z.infer<typeof samplePermitSchema>;

/** Real places under the provider's names, with invented lottery dates, chosen to cover every badge state. */
export const SAMPLE_PERMITS = z.array(samplePermitSchema).parse(records);
