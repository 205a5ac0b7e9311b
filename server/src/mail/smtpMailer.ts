import { isIPv4 } from "node:net";
import fastq from "fastq";
import {
  createTransport,
  type NodemailerError,
  type SendMailOptions,
  type SMTPPoolOptions,
} from "nodemailer";
import type { Settings } from "../core/settings";

import { MAIL_TIMEOUTS, type Mail, type Mailer, PermanentMailError } from "../gateways/mailer";

// Some relays refuse an account's fourth connection.
const DEFAULT_MAX_CONNECTIONS = 3;
// Authentication, relay policy and daily quota. These concern our account, so a retry can succeed.
const ACCOUNT_FAILURE_RESPONSE = /^530|^\d{3}[ -]5\.(7\.\d+|4\.5)\b/;

interface SmtpMailerOptions {
  timeouts?: typeof MAIL_TIMEOUTS;
  /** Opens the connection to the relay. */
  getSocket?: SMTPPoolOptions["getSocket"];
}

interface QueuedMail {
  mail: Mail;
  queuedAtMs: number;
}

/** True beyond loopback, unless `smtpUrl` opts out with `?requireTLS=false`. */
export function isTlsRequired(smtpUrl: string): boolean {
  const { hostname, searchParams } = new URL(smtpUrl);
  if (searchParams.has("requireTLS")) return searchParams.get("requireTLS") !== "false";
  if (isIPv4(hostname)) return !hostname.startsWith("127.");
  return !["localhost", "[::1]"].includes(hostname.toLowerCase());
}

function isPermanentRefusal({ permanent, command, response = "" }: NodemailerError): boolean {
  const concernsMail = command === "RCPT TO" || command === "DATA";
  return permanent === true && concernsMail && !ACCOUNT_FAILURE_RESPONSE.test(response);
}

function buildMessage({ unsubscribeUrl, ...message }: Mail): SendMailOptions {
  if (!unsubscribeUrl) return message;
  return {
    ...message,
    headers: {
      // `prepared` prevents folding, which is reported to break DKIM signatures on some relays.
      "List-Unsubscribe": { prepared: true, value: `<${new URL(unsubscribeUrl).href}>` },
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  };
}

/** Bulk mail leaves one pooled connection free, so a sign-in code does not queue behind it. */
export function createSmtpMailer(
  { SMTP_URL, MAIL_FROM }: Pick<Settings, "SMTP_URL" | "MAIL_FROM">,
  { timeouts = MAIL_TIMEOUTS, getSocket }: SmtpMailerOptions = {},
): Mailer {
  const maxConnections =
    Number(new URL(SMTP_URL).searchParams.get("maxConnections")) || DEFAULT_MAX_CONNECTIONS;
  const transport = createTransport(
    {
      url: SMTP_URL,
      requireTLS: isTlsRequired(SMTP_URL),
      getSocket,
      pool: true,
      maxConnections,
      // The caller owns retries.
      maxRequeues: 0,
      // Also closes an idle connection before a firewall drops it silently.
      socketTimeout: timeouts.bulkSendMs,
    },
    { from: MAIL_FROM, headers: { "Auto-Submitted": "auto-generated" } },
  );

  async function sendMail(mail: Mail, timeoutMs: number): Promise<void> {
    const message = { ...buildMessage(mail), signal: AbortSignal.timeout(timeoutMs) };
    await transport.sendMail(message).catch((error: NodemailerError) => {
      throw isPermanentRefusal(error) ? new PermanentMailError(error.message) : error;
    });
  }

  // The send timeout starts after the wait: aborting a mail that the relay holds duplicates it.
  async function sendQueuedMail({ mail, queuedAtMs }: QueuedMail): Promise<void> {
    if (performance.now() - queuedAtMs > timeouts.bulkQueueMs) {
      throw new Error(`No SMTP connection became free within ${timeouts.bulkQueueMs} ms.`);
    }
    await sendMail(mail, timeouts.bulkSendMs);
  }

  const bulkQueue = fastq.promise(sendQueuedMail, Math.max(1, maxConnections - 1));
  return {
    send: mail =>
      mail.unsubscribeUrl
        ? bulkQueue.push({ mail, queuedAtMs: performance.now() })
        : sendMail(mail, timeouts.interactiveMs),
    close: () => transport.close(),
  };
}
