import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { text as readText } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { renderMail } from "../../src/mail/layout";
import { createSmtpMailer } from "../../src/mail/smtpMailer";

const CODE_MAIL = {
  to: "maya@example.com",
  subject: "Your code",
  ...renderMail({ heading: "Sign in", code: "048213", paragraphs: [], footer: "Trailmuster" }),
};
const UNSUBSCRIBE_URL = "https://trailmuster.example/unsubscribe/1";
const BULK_MAIL = {
  to: "bulk@example.com",
  subject: "Alert",
  text: "Open now",
  unsubscribeUrl: UNSUBSCRIBE_URL,
};

function createMailer(address: unknown) {
  return createSmtpMailer({
    SMTP_URL: `smtp://mailer:p%40ss@127.0.0.1:${(address as AddressInfo).port}`,
    MAIL_FROM: "Trailmuster <hello@trailmuster.example>",
  });
}

async function startSmtpServer(options = {}) {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      password === "p@ss" ? done(null, { user: username }) : done(new Error("wrong password")),
    async onData(stream, _session, done) {
      messages.push(await readText(stream));
      done();
    },
    ...options,
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  const mailer = createMailer(smtpServer.server.address());
  onTestFinished(() => {
    mailer.close?.();
    smtpServer.close();
  });
  return { mailer, messages };
}

test("a code arrives unbroken in the text part and in the HTML part", async () => {
  const { mailer, messages } = await startSmtpServer();
  await mailer.send(CODE_MAIL);
  expect(messages[0]?.match(/^048213\r$/gm)).toHaveLength(2);
});

test("bulk mail carries the sender, message id and one-click unsubscribe headers", async () => {
  const { mailer, messages } = await startSmtpServer();
  await mailer.send({ ...BULK_MAIL, messageId: "<alert-1@trailmuster.example>" });
  expect(messages[0]?.split("\r\n")).toEqual(
    expect.arrayContaining([
      "From: Trailmuster <hello@trailmuster.example>",
      "Message-ID: <alert-1@trailmuster.example>",
      "Auto-Submitted: auto-generated",
      `List-Unsubscribe: <${UNSUBSCRIBE_URL}>`,
      "List-Unsubscribe-Post: List-Unsubscribe=One-Click",
    ]),
  );
});

test("a line break in a subject adds no header", async () => {
  const { mailer, messages } = await startSmtpServer();
  await mailer.send({ ...CODE_MAIL, subject: "Hello\r\nX-Injected: 1" });
  expect(messages[0]).not.toMatch(/^X-Injected/m);
});

test("a refused recipient rejects", async () => {
  const { mailer } = await startSmtpServer({
    onRcptTo: (_recipient, _session, done) => done(new Error("no such mailbox")),
  });
  await expect(mailer.send(CODE_MAIL)).rejects.toThrow("no such mailbox");
});

test("a code is sent while bulk mail is stalled", async () => {
  const { mailer } = await startSmtpServer({
    onRcptTo: ({ address }, _session, done) => address === CODE_MAIL.to && done(),
  });
  const bulkSends = Array.from({ length: 20 }, () => mailer.send(BULK_MAIL).catch(() => "bulk"));
  const codeSend = mailer.send(CODE_MAIL).then(() => "code");
  expect(await Promise.race([...bulkSends, codeSend])).toBe("code");
});

test("a server that never greets times out", { timeout: 25_000 }, async () => {
  const silentServer = createServer().listen(0, "127.0.0.1");
  onTestFinished(() => void silentServer.close());
  await once(silentServer, "listening");
  const sending = createMailer(silentServer.address()).send(CODE_MAIL);
  await expect(sending).rejects.toMatchObject({ code: "ETIMEDOUT" });
});
