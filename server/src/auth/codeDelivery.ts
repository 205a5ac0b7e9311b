import { SIGN_IN_CODE_VALIDITY_MINUTES } from "@trailmuster/contract/auth";
import type { AppContext } from "../core/context";
import { renderMail } from "../mail/layout";

export async function deliverCode(
  { mailer, smsSender }: AppContext,
  email: string,
  code: string,
  linkUrl: string,
): Promise<void> {
  const summary = `${code} is your Trailmuster code`;
  const phoneNumber = await smsSender?.findPhoneNumber(email);
  if (smsSender && phoneNumber) return smsSender.send(phoneNumber, summary);
  return mailer.send({
    to: email,
    subject: summary,
    ...renderMail({
      heading: "Your sign-in code",
      code,
      paragraphs: [
        `Enter it in Trailmuster within ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes, or sign in with the link below within an hour. Either works once.`,
      ],
      action: { label: "Sign in to Trailmuster", url: linkUrl },
      footer:
        "If you didn't ask for this code, ignore this e-mail. Never share the code or the link.",
    }),
  });
}
