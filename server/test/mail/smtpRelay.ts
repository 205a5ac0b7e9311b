import { once } from "node:events";
import { connect } from "node:net";
import { text as readText } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";
import { createSmtpMailer } from "../../src/mail/smtpMailer";

/** Connects to loopback whatever the host, so that a local relay can have a remote name. */
function connectToLoopback({ port }, callback) {
  const connection = connect(port, "127.0.0.1");
  once(connection, "connect").then(() => callback(null, { connection }), callback);
}

export function createMailer(port: number, { host = "127.0.0.1", query = "", timeouts } = {}) {
  const mailer = createSmtpMailer(
    {
      SMTP_URL: `smtp://mailer:p%40ss@${host}:${port}${query}`,
      MAIL_FROM: "Trailmuster <hello@trailmuster.example>",
    },
    { timeouts, getSocket: connectToLoopback },
  );
  onTestFinished(() => mailer.close());
  return mailer;
}

export function createSmtpError(responseCode: number, message: string) {
  return Object.assign(new Error(message), { responseCode });
}

/** Starts an SMTP server that keeps each message at once and confirms it after `replyDelayMs`. */
export async function startSmtpServer({ replyDelayMs = 0, ...options } = {}, mailerOptions = {}) {
  const messages: string[] = [];
  const logins: { isEncrypted: boolean }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, session, done) {
      logins.push({ isEncrypted: session.secure });
      if (password === "p@ss") done(null, { user: username });
      else done(new Error("wrong password"));
    },
    async onData(stream, _session, done) {
      messages.push(await readText(stream));
      await sleep(replyDelayMs);
      done();
    },
    ...options,
  });
  // A client that rejects the certificate or times out resets its connection.
  smtpServer.on("error", () => {});
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => smtpServer.close());
  const mailer = createMailer(smtpServer.server.address().port, mailerOptions);
  return { mailer, messages, logins };
}
