import { SECOND_MS } from "@trailmuster/contract/durations";

export const MAIL_TIMEOUTS = {
  /** Below the app's 10 s request timeout, so that sign-in can report a stalled mail server. */
  interactiveMs: 8 * SECOND_MS,
  /** Bulk mail that waits longer for a connection is rejected unsent. */
  bulkQueueMs: 50 * SECOND_MS,
  bulkSendMs: 60 * SECOND_MS,
};

/** A queue's claim on bulk mail: the longest that `send` takes, plus time to record the result. */
export const BULK_MAIL_LEASE_MS =
  MAIL_TIMEOUTS.bulkQueueMs + MAIL_TIMEOUTS.bulkSendMs + 10 * SECOND_MS;

/** The relay refused the recipient or the message, and would refuse a retry too. */
export class PermanentMailError extends Error {}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Kept the same across retries, so that receivers can discard a duplicate. */
  messageId?: string;
  /** Marks bulk mail. Sent as RFC 8058 one-click unsubscribe headers. */
  unsubscribeUrl?: string;
}

export interface Mailer {
  /** A rejection may be retried unless it is a `PermanentMailError`. */
  send(mail: Mail): Promise<void>;
  /** Closes pooled connections, which would keep the process alive. */
  close?(): void;
}
