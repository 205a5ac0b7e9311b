import { createTransport } from "nodemailer";
import type { Settings } from "../core/settings";
import type { Mailer } from "./mailer";

// Below the app's 10 s request timeout, so that sign-in can report a stalled mail server.
const SMTP_TIMEOUT_MS = 8000;
const BULK_CONNECTION_COUNT = 10;

/** Bulk mail shares a connection pool. Other mail bypasses it, so a sign-in code never queues. */
export function createSmtpMailer(settings: Pick<Settings, "SMTP_URL" | "MAIL_FROM">): Mailer {
  const options = {
    url: settings.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  const defaults = { from: settings.MAIL_FROM, headers: { "Auto-Submitted": "auto-generated" } };
  const directTransport = createTransport(options, defaults);
  // The caller owns retries, so the pool does not requeue.
  const bulkTransport = createTransport(
    { ...options, pool: true, maxConnections: BULK_CONNECTION_COUNT, maxRequeues: 0 },
    defaults,
  );
  return {
    async send({ unsubscribeUrl, ...mail }) {
      if (!unsubscribeUrl) {
        await directTransport.sendMail(mail);
        return;
      }
      await bulkTransport.sendMail({
        ...mail,
        list: { unsubscribe: unsubscribeUrl },
        headers: { "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" },
      });
    },
    close: () => bulkTransport.close(),
  };
}
