import type { Mail, Mailer } from "@trailmuster/server/gateways/mailer";

export interface Mailbox extends Mailer {
  /** Oldest first. */
  mails: Mail[];
}

export function createMailbox(onMail?: (mail: Mail) => void): Mailbox {
  const mails: Mail[] = [];
  return {
    mails,
    async send(mail) {
      mails.push(mail);
      onMail?.(mail);
    },
  };
}
