import * as z from "zod";
import { TEXT_LIMITS } from "./limits";
import { notificationLevelSchema } from "./notices";
import { createRequiredTextSchema } from "./text";

/** The width and height of a stored avatar. */
export const AVATAR_SIZE_PIXELS = 256;

const unitSystemSchema = z.enum(["us", "metric"]);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const profileSchema = z.object({
  id: z.string(),
  authSubject: z.string(),
  email: z.string(),
  /** Empty until Profile Setup is complete. */
  displayName: z.string(),
  /** A path relative to the API's origin. */
  avatarUrl: z.string().nullable(),
  pushInstallationId: z.string().nullable(),
  hasPassword: z.boolean(),
  /** The default lets a profile that 1.0.0 stored open offline. Its next fetch corrects it. */
  hasAcceptedTerms: z.boolean().default(true),
  emailAlerts: z.boolean(),
  /** Follows `emailAlerts` until it is set. */
  emailTripNews: z.boolean().default(true),
  /** By trip id. An absent trip has "all". */
  notificationLevels: z.record(z.string(), notificationLevelSchema.catch("all")).default({}),
  unitSystem: unitSystemSchema,
  blockedUsers: z.array(z.object({ id: z.string(), displayName: z.string() })),
  createdAt: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;

export const displayNameSchema = createRequiredTextSchema("Name", TEXT_LIMITS.displayName);

export const profilePatchSchema = z
  .object({
    displayName: displayNameSchema,
    emailAlerts: z.boolean(),
    emailTripNews: z.boolean(),
    unitSystem: unitSystemSchema,
    hasAcceptedTerms: z.literal(true),
  })
  .partial();
export type ProfilePatch = z.infer<typeof profilePatchSchema>;
