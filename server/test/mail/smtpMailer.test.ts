import { once } from "node:events";
import { createServer } from "node:net";
import { describe, expect, onTestFinished, test } from "vitest";
import { MAIL_TIMEOUTS, PermanentMailError } from "../../src/gateways/mailer";
import { renderMail } from "../../src/mail/layout";
import { isTlsRequired } from "../../src/mail/smtpMailer";
import { createMailer, createSmtpError, startSmtpServer } from "./smtpRelay";

const CODE_MAIL = {
  to: "maya@example.com",
  subject: "Your code",
  ...renderMail({ heading: "Sign in", code: "048213", paragraphs: [], footer: "Trailmuster" }),
};
// Longer than the 76 characters at which a header is folded.
const UNSUBSCRIBE_URL =
  "https://trailmuster.example/unsubscribe/0b0e7c1e-5f0a-4c56-9d55-3f1f6f0c2a77";
const BULK_MAIL = {
  to: "bulk@example.com",
  subject: "Alert",
  text: "Open now",
  unsubscribeUrl: UNSUBSCRIBE_URL,
};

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
  const sending = createMailer(silentServer.address().port).send(CODE_MAIL);
  await expect(sending).rejects.toMatchObject({ cause: { name: "TimeoutError" } });
});

describe("TLS", () => {
  const REMOTE_HOST = "relay.test";

  test.each([
    ["smtp://smtp.example.com:587", true],
    ["smtp://192.0.2.7", true],
    ["smtp://[2001:db8::1]", true],
    ["smtp://127.example.com", true],
    ["smtp://localhost.example.com", true],
    ["smtp://smtp.example.com?ignoreTLS=true", true],
    ["smtp://localhost?requireTLS=true", true],
    ["smtp://smtp.example.com?requireTLS=false", false],
    ["smtp://localhost:25", false],
    ["smtp://127.0.0.1", false],
    ["smtp://[::1]:25", false],
  ])("for %s, required is %s", (smtpUrl, expected) => {
    expect(isTlsRequired(smtpUrl)).toBe(expected);
  });

  test("a remote relay without it receives neither the password nor the mail", async () => {
    const { mailer, logins, messages } = await startSmtpServer({}, { host: REMOTE_HOST });
    await expect(mailer.send(CODE_MAIL)).rejects.toMatchObject({ code: "ETLS" });
    expect({ logins, messages }).toEqual({ logins: [], messages: [] });
  });

  test("a remote relay with an untrusted certificate does not receive the password", async () => {
    const { mailer, logins } = await startSmtpServer(
      { disabledCommands: [] },
      { host: REMOTE_HOST },
    );
    await expect(mailer.send(CODE_MAIL)).rejects.toThrow("certificate");
    expect(logins).toEqual([]);
  });

  test("a remote relay with STARTTLS receives the password encrypted", async () => {
    const { mailer, logins } = await startSmtpServer(
      { disabledCommands: [] },
      { host: REMOTE_HOST, query: "?tls.rejectUnauthorized=false" },
    );
    await mailer.send(CODE_MAIL);
    expect(logins).toEqual([{ isEncrypted: true }]);
  });

  test("requireTLS=false allows a remote relay without it", async () => {
    const { mailer, messages } = await startSmtpServer(
      {},
      { host: REMOTE_HOST, query: "?requireTLS=false" },
    );
    await mailer.send(CODE_MAIL);
    expect(messages).toHaveLength(1);
  });
});

test.each([
  ["onRcptTo", 550, "5.1.1 no such user", true],
  ["onData", 554, "5.6.0 message refused", true],
  ["onRcptTo", 450, "4.2.0 greylisted", false],
  ["onRcptTo", 554, "5.7.1 relay access denied", false],
  ["onRcptTo", 530, "authentication required", false],
  ["onData", 550, "5.4.5 daily quota exceeded", false],
  ["onMailFrom", 550, "unverified sender", false],
  ["onAuth", 535, "wrong password", false],
])("for %s answering %i %s, permanent is %s", async (hookName, responseCode, text, expected) => {
  const { mailer } = await startSmtpServer({
    [hookName](input, _session, done) {
      if (hookName === "onData") input.resume();
      done(createSmtpError(responseCode, text));
    },
  });
  const error = await mailer.send(BULK_MAIL).catch(reason => reason);
  expect(error.message).toContain(text);
  expect(error instanceof PermanentMailError).toBe(expected);
});

describe("connections", () => {
  test("a relay that allows three accepts 20 alerts and 5 codes sent at once", async () => {
    const { mailer, messages } = await startSmtpServer({ maxClients: 3 });
    const mails = [...Array(20).fill(BULK_MAIL), ...Array(5).fill(CODE_MAIL)];
    await Promise.all(mails.map(mail => mailer.send(mail)));
    expect(messages).toHaveLength(25);
  });

  test("maxConnections in the URL sets their number", async () => {
    const { mailer, messages } = await startSmtpServer(
      { maxClients: 1 },
      { query: "?maxConnections=1" },
    );
    await Promise.all([BULK_MAIL, BULK_MAIL, CODE_MAIL].map(mail => mailer.send(mail)));
    expect(messages).toHaveLength(3);
  });

  test("bulk mail that waits too long for one is rejected unsent", async () => {
    const { mailer, messages } = await startSmtpServer(
      { replyDelayMs: 600 },
      { timeouts: { ...MAIL_TIMEOUTS, bulkQueueMs: 500 } },
    );
    const results = await Promise.allSettled(
      Array.from({ length: 3 }, () => mailer.send(BULK_MAIL)),
    );
    expect(results.map(({ status }) => status)).toEqual(["fulfilled", "fulfilled", "rejected"]);
    expect(messages).toHaveLength(2);
  });

  test("a stalled bulk send times out and frees its connection", async () => {
    const { mailer, messages } = await startSmtpServer(
      { onRcptTo: ({ address }, _session, done) => address === CODE_MAIL.to && done() },
      { query: "?maxConnections=1", timeouts: { ...MAIL_TIMEOUTS, bulkSendMs: 2000 } },
    );
    await expect(mailer.send(BULK_MAIL)).rejects.toThrow();
    await mailer.send(CODE_MAIL);
    expect(messages).toHaveLength(1);
  });
});
