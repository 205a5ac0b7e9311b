import {
  INVITE_CODE_LENGTH,
  newInviteBatchSchema,
  normalizeInviteCode,
} from "@trailmuster/contract/invites";
import * as z from "zod";

const CODE_PATTERN = `[A-Z0-9]{${INVITE_CODE_LENGTH}}`;
const WHOLE_CODE = new RegExp(`^${CODE_PATTERN}$`);
// No boundary after the code: a single-line input may drop the line breaks of a pasted invite.
const CODE_IN_LINK = new RegExp(`/join/(${CODE_PATTERN})`, "i");
const NAME_SEPARATOR = /[,;，、\t\r\n]/;

/** Accepts a code, an invite link or a whole shared invite, and outputs the normalized code. */
export const inviteCodeFormSchema = z.object({
  code: z
    .string()
    .overwrite(input => normalizeInviteCode(CODE_IN_LINK.exec(input)?.[1] ?? input))
    .regex(
      WHOLE_CODE,
      `Enter the code's ${INVITE_CODE_LENGTH} letters and digits, or paste the invite link.`,
    ),
});

export const NAMES_INPUT_PROPS = {
  autoCapitalize: "words",
  autoComplete: "off",
  autoCorrect: false,
  enterKeyHint: "done",
} as const;

/** Keeps duplicates, because two people can share a name. */
export function splitNames(input: string): string[] {
  return input
    .split(NAME_SEPARATOR)
    .map(name => name.trim())
    .filter(name => name !== "");
}

/** `names` may be blank, which stands for one unnamed invite. */
export const newInviteFormSchema = z.object({
  names: z.string().superRefine((input, context) => {
    const labels = splitNames(input);
    if (labels.length === 0) return;
    const issue = newInviteBatchSchema.safeParse({ labels }).error?.issues[0];
    if (issue) context.addIssue(issue.message);
  }),
});
