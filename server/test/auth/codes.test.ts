import { setTimeout as sleep } from "node:timers/promises";
import { sessionSchema } from "@trailmuster/contract/auth";
import { MINUTE_MS, SECOND_MS } from "@trailmuster/contract/durations";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { deleteExpiredCodes } from "../../src/auth/codes";
import { signInCodes } from "../../src/auth/models";
import { hashText } from "../../src/core/hash";
import { useSharedServer } from "../support/serverFixture";
import {
  createEmailAddress,
  createWrongCode,
  getLatestCode,
  getMailsTo,
  requestCode,
  signInByCode,
} from "../support/signIn";
import { startTestServer } from "../support/testServer";

const server = useSharedServer();
let email: string;

beforeEach(() => {
  email = createEmailAddress();
});
afterEach(() => vi.restoreAllMocks());

const startSignIn = (address: unknown) => server.signedOut.post("/auth/start", { email: address });
const verifyCode = (code: string) => server.signedOut.post("/auth/verify", { email, code });
const verifyRepeatedly = (code: string, count: number) =>
  Promise.all(Array.from({ length: count }, () => verifyCode(code)));

test("the first sign-in creates a profile without a name", async () => {
  const { body } = await verifyCode(await requestCode(server, email));
  expect(sessionSchema.parse(body).profile).toMatchObject({ email, displayName: "" });
});

test("an address with capitals and spaces signs in to the existing profile", async () => {
  const { profile } = await signInByCode(server, email);
  const typedEmail = ` ${email.toUpperCase()} `;
  await startSignIn(typedEmail);
  const code = getLatestCode(server, email);
  const { body } = await server.signedOut.post("/auth/verify", { email: typedEmail, code });
  expect(body.profile.id).toBe(profile.id);
});

test("a code typed with a space is accepted", async () => {
  const code = await requestCode(server, email);
  expect((await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
});

test("known and unknown addresses get the same answer", async () => {
  const user = await server.createUser();
  expect(await startSignIn(user.email)).toMatchObject({ status: 204, body: "" });
  expect(await startSignIn(email)).toMatchObject({ status: 204, body: "" });
});

test("a wrong code gets 401", async () => {
  const response = await verifyCode(createWrongCode(await requestCode(server, email)));
  expect(response).toMatchObject({ status: 401, body: { code: "invalid_code" } });
});

test("a code does not work for another address", async () => {
  const code = await requestCode(server, createEmailAddress());
  expect((await verifyCode(code)).status).toBe(401);
});

test("a code works once, even when sent concurrently", async () => {
  const responses = await verifyRepeatedly(await requestCode(server, email), 10);
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test.each([
  { ageMinutes: 9, status: 200 },
  { ageMinutes: 10, status: 401 },
])("a code that is $ageMinutes minutes old gets $status", async ({ ageMinutes, status }) => {
  const code = await requestCode(server, email);
  server.clock.advance(ageMinutes * MINUTE_MS);
  expect((await verifyCode(code)).status).toBe(status);
});

test.each([
  { failureCount: 4, status: 200 },
  { failureCount: 5, status: 401 },
])("the right code after $failureCount failures gets $status", async ({ failureCount, status }) => {
  const code = await requestCode(server, email);
  await verifyRepeatedly(createWrongCode(code), failureCount);
  expect((await verifyCode(code)).status).toBe(status);
});

test("concurrent requests within the resend interval mail one code", async () => {
  const responses = await Promise.all(Array.from({ length: 5 }, () => startSignIn(email)));
  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204]);
  expect(getMailsTo(server, email)).toHaveLength(1);
});

test("a request after the resend interval mails a working code", async () => {
  await requestCode(server, email);
  server.clock.advance(30 * SECOND_MS);
  const code = await requestCode(server, email);
  expect(getMailsTo(server, email)).toHaveLength(2);
  expect((await verifyCode(code)).status).toBe(200);
});

test("a failed delivery gets 503, and an immediate retry mails a code", async () => {
  vi.spyOn(server.context.logger, "error").mockReturnValue();
  vi.spyOn(server.mailbox, "send").mockRejectedValueOnce(new Error("connection refused"));
  expect((await startSignIn(email)).status).toBe(503);
  expect((await verifyCode(await requestCode(server, email))).status).toBe(200);
});

test("a request that repeats one whose delivery then fails gets 503 too", async () => {
  vi.spyOn(server.context.logger, "error").mockReturnValue();
  let refuseMail: (error: Error) => void;
  const refusal = new Promise<void>((_resolve, reject) => {
    refuseMail = reject;
  });
  const send = vi.spyOn(server.mailbox, "send").mockReturnValue(refusal);
  const first = startSignIn(email);
  await vi.waitUntil(() => send.mock.calls.length > 0, { timeout: 20_000 });

  const repeat = startSignIn(email);
  await Promise.race([repeat, sleep(300)]);
  refuseMail(new Error("451 try again later"));

  expect([(await first).status, (await repeat).status]).toEqual([503, 503]);
});

test.each([
  { repeatKey: "first", status: 200 },
  { repeatKey: "second", status: 401 },
])(
  "a used code gets $status with the $repeatKey Idempotency-Key",
  async ({ repeatKey, status }) => {
    const code = await requestCode(server, email);
    const verifyWithKey = (key: string) =>
      server.signedOut.post("/auth/verify", { email, code }, { "idempotency-key": key });
    await verifyRepeatedly(createWrongCode(code), 4);
    await verifyWithKey("first");
    expect((await verifyWithKey(repeatKey)).status).toBe(status);
  },
);

test.each(["ann@münchen.example", "ann&bo@example.com", "josé@example.com", "ann@example.рф"])(
  "%s signs in",
  async address => {
    expect((await signInByCode(server, address)).profile.email).toBe(address);
  },
);

test("an international domain and its Punycode are one account", async () => {
  const { profile } = await signInByCode(server, "bo@münchen.example");
  await startSignIn("bo@xn--mnchen-3ya.example");
  const code = getLatestCode(server, profile.email);
  const credentials = { email: "bo@xn--mnchen-3ya.example", code };
  expect((await server.signedOut.post("/auth/verify", credentials)).body.profile.id).toBe(
    profile.id,
  );
});

test("the database holds neither the code nor the address", async () => {
  const code = await requestCode(server, email);
  const storedText = JSON.stringify(await server.context.db.select().from(signInCodes));
  expect(storedText).not.toContain(code);
  expect(storedText).not.toContain(email);
});

test("cleanup deletes only expired codes", async () => {
  await requestCode(server, createEmailAddress());
  server.clock.advance(10 * MINUTE_MS);
  await requestCode(server, email);
  await deleteExpiredCodes(server.context);
  const rows = await server.context.db.select().from(signInCodes);
  expect(rows.map(row => row.emailHash)).toEqual([hashText(email)]);
});

test("an SMS sender that knows the user delivers the code instead of mail", async () => {
  const smsSender = { findPhoneNumber: async () => "+15555550100", send: vi.fn() };
  const smsServer = await startTestServer({ services: { smsSender } });
  onTestFinished(smsServer.close);
  await smsServer.signedOut.post("/auth/start", { email });
  expect(smsSender.send).toHaveBeenCalledWith("+15555550100", expect.stringMatching(/^\d{6} /));
  expect(smsServer.mailbox.mails).toEqual([]);
});

test.each([
  undefined,
  7,
  "",
  "maya",
  "a..b@example.com",
  "a,b@example.com",
  "a@192.0.2.1",
  "a\0@example.com",
  "a@example.com\r\nBcc: b@example.com",
])("the address %j gets 400", async address => {
  expect(await startSignIn(address)).toMatchObject({
    status: 400,
    body: { message: "Enter a valid e-mail address." },
  });
});

test.each([{}, { code: "12345" }, { code: 123456 }, { code: "123456", password: "both at once" }])(
  "the credentials %j get 400",
  async fields => {
    expect((await server.signedOut.post("/auth/verify", { email, ...fields })).status).toBe(400);
  },
);
