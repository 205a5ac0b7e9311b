import {
  newPasswordSchema,
  type PasswordChange,
  passwordSchema,
  signInCodeSchema,
} from "@trailmuster/contract/auth";
import * as z from "zod";

/** The field that authorizes replacing a password. */
export type CredentialName = "currentPassword" | "code";

/** Validates and outputs `password` and the field `credentialName`, which is null at first use. */
export function createPasswordFormSchema(
  credentialName: CredentialName | null,
): z.ZodType<PasswordChange, Required<PasswordChange>> {
  return z
    .object({
      currentPassword: credentialName === "currentPassword" ? passwordSchema : z.string(),
      code: credentialName === "code" ? signInCodeSchema : z.string(),
      password: newPasswordSchema,
    })
    .transform(fields => ({
      password: fields.password,
      ...(credentialName && { [credentialName]: fields[credentialName] }),
    }));
}
