import * as z from "zod";
import { SECOND_MS } from "./durations";
import { profileSchema } from "./profiles";
import { findAppPath } from "./signInLinks";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_VALIDITY_MINUTES = 10;
export const CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

const INVALID_EMAIL_MESSAGE = "Enter a valid e-mail address.";
const INVALID_CODE_MESSAGE = "Enter the six-digit code.";

// RFC 5322's dot-atom, with the letters that RFC 6531 adds. `z.email` refuses both `&` and `ü`.
const LOCAL_ATOM = "[\\p{L}\\p{M}\\d!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN_LABEL = "[\\p{L}\\d][\\p{L}\\p{M}\\d-]*";
const EMAIL_ADDRESS = new RegExp(
  `^${LOCAL_ATOM}(\\.${LOCAL_ATOM})*@(${DOMAIN_LABEL}\\.)+(?=\\p{L}.)${DOMAIN_LABEL}$`,
  "u",
);

const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .normalize()
  // A phone's keyboard can turn the apostrophe of o'neil@ into a typographic one.
  .overwrite(email => email.replaceAll("’", "'"))
  .max(254, INVALID_EMAIL_MESSAGE)
  .pipe(z.string().regex(EMAIL_ADDRESS, INVALID_EMAIL_MESSAGE));

export const signInCodeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .overwrite(code => code.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), INVALID_CODE_MESSAGE);

export const passwordSchema = z.string("Enter your password.").min(1);

// Not `countCharacters`: a password is never trimmed.
export const newPasswordSchema = z
  .string("Enter a new password.")
  .refine(
    password => Array.from(password).length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(
    password => Array.from(password).length <= MAX_PASSWORD_LENGTH,
    `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
  );

/** Body of `POST /auth/start`. The mailed link opens `path` after it has signed the user in. */
export const codeRequestSchema = z.object({
  email: emailSchema,
  path: z
    .string()
    .refine(path => findAppPath(path) === path, "That path isn't one of the app's pages.")
    .optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Body of `POST /auth/verify`. */
export const credentialsSchema = z
  .object({
    email: emailSchema,
    code: signInCodeSchema.optional(),
    password: passwordSchema.optional(),
    linkToken: z.string().min(1).optional(),
    hasAcceptedTerms: z.literal(true).optional(),
  })
  .refine(
    ({ code, password, linkToken }) => [code, password, linkToken].filter(Boolean).length === 1,
    "Enter either a code or a password.",
  );
export type Credentials = z.infer<typeof credentialsSchema>;

/** Body of `PUT /me/password`. Replacing a password takes `currentPassword` or a fresh `code`. */
export const passwordChangeSchema = z.object({
  password: newPasswordSchema,
  currentPassword: passwordSchema.optional(),
  code: signInCodeSchema.optional(),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

/** Answer of `GET /auth/session`. `ended` covers sign-out, a password change and disuse. */
export const sessionStatusSchema = z.object({
  status: z.enum(["active", "ended", "accountDeleted", "accountSuspended"]),
});
export type SessionStatus = z.infer<typeof sessionStatusSchema>["status"];
