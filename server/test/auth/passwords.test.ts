import { beforeEach, describe, expect, test } from "vitest";
import { hashPassword } from "../../src/auth/passwords";
import { deleteProfile, findProfile, updateProfile } from "../../src/profiles/repository";
import { sendDuringWrite } from "../support/lockContention";
import { useSharedServer } from "../support/serverFixture";
import { createEmailAddress, requestCode, signInByCode } from "../support/signIn";
import type { TestUser } from "../support/testServer";

const PASSWORD = "granite marmot ridge";
const NEW_PASSWORD = "juniper canyon eddy";

const server = useSharedServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

const signIn = (password: string, email = user.email) =>
  server.signedOut.post("/auth/verify", { email, password });

test("a password that was set signs in", async () => {
  await user.put("/me/password", { password: PASSWORD });
  expect((await signIn(PASSWORD)).body.profile).toMatchObject({ id: user.id, hasPassword: true });
});

test("a password is stored as argon2id", async () => {
  await user.put("/me/password", { password: PASSWORD });
  const row = await findProfile(server.context.db, user.id);
  expect(row?.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test.each([
  { length: 9, status: 400 },
  { length: 10, status: 200 },
  { length: 128, status: 200 },
  { length: 129, status: 400 },
])("a password of $length code points gets $status", async ({ length, status }) => {
  expect((await user.put("/me/password", { password: "🌲".repeat(length) })).status).toBe(status);
});

test("composed and decomposed accents are the same password", async () => {
  await user.put("/me/password", { password: "piñon café trail".normalize("NFD") });
  expect((await signIn("piñon café trail".normalize("NFC"))).status).toBe(200);
});

test("a wrong password, an unset password and an unknown address get the same 401", async () => {
  const unsetResponse = await signIn(PASSWORD);
  await user.put("/me/password", { password: PASSWORD });
  const expected = { status: 401, body: unsetResponse.body };
  expect(await signIn(NEW_PASSWORD)).toMatchObject(expected);
  expect(await signIn(PASSWORD, createEmailAddress())).toMatchObject(expected);
});

describe("a password sign-in in progress gets 401", () => {
  beforeEach(async () => {
    await user.put("/me/password", { password: PASSWORD });
  });

  test("if the password is changed", async () => {
    const passwordHash = await hashPassword(NEW_PASSWORD);
    const response = await sendDuringWrite(
      server,
      tx => updateProfile(tx, user.id, { passwordHash }),
      () => signIn(PASSWORD),
    );
    expect(response.status).toBe(401);
  });

  test("if the account is deleted", async () => {
    const response = await sendDuringWrite(
      server,
      tx => deleteProfile(tx, user.id),
      () => signIn(PASSWORD),
    );
    expect(response.status).toBe(401);
  });
});

describe("changing a password", () => {
  const change = { password: NEW_PASSWORD, currentPassword: PASSWORD };

  beforeEach(async () => {
    await user.put("/me/password", { password: PASSWORD });
  });

  test.each([{}, { currentPassword: "not the password" }, { code: "123456" }])(
    "is refused with %j",
    async fields => {
      const response = await user.put("/me/password", { password: NEW_PASSWORD, ...fields });
      expect(response.status).toBe(403);
      expect((await signIn(PASSWORD)).status).toBe(200);
    },
  );

  test("with the current password replaces it", async () => {
    await user.put("/me/password", change);
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
    expect((await signIn(PASSWORD)).status).toBe(401);
  });

  test("with a fresh code replaces it", async () => {
    const code = await requestCode(server, user.email);
    await user.put("/me/password", { password: NEW_PASSWORD, code });
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  test("ends every session but the caller's", async () => {
    const otherDevice = await signInByCode(server, user.email);
    await user.put("/me/password", change);
    expect((await otherDevice.get("/me")).status).toBe(401);
    expect((await user.get("/me")).status).toBe(200);
  });

  test("succeeds when repeated with its idempotency key", async () => {
    const headers = { "idempotency-key": "change-password" };
    await user.put("/me/password", change, headers);
    expect((await user.put("/me/password", change, headers)).status).toBe(200);
  });
});
