import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { parseSignInLink } from "@trailmuster/contract/signInLinks";
import { createApiClient } from "./apiClient";
import { postOrFail } from "./crew";
import type { TestServer } from "./testServer";

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

export function getMailsTo(server: TestServer, email: string) {
  return server.mailbox.mails.filter(mail => mail.to === email);
}

export function getLatestCode(server: TestServer, email: string): string {
  const code = getMailsTo(server, email)
    .at(-1)
    ?.text.match(/\b\d{6}\b/)?.[0];
  assert(code, `no code was mailed to ${email}`);
  return code;
}

/** Returns the link's path and fragment. */
export function getLatestLinkPath(server: TestServer, email: string): string {
  const path = getMailsTo(server, email)
    .at(-1)
    ?.text.match(/\/app\/sign-in\S+/)?.[0];
  assert(path, `no link was mailed to ${email}`);
  return path;
}

export function getLatestLink(server: TestServer, email: string) {
  return parseSignInLink(getLatestLinkPath(server, email));
}

export function createWrongCode(code: string): string {
  return code === "000000" ? "000001" : "000000";
}

export async function requestCode(server: TestServer, email: string): Promise<string> {
  await postOrFail(server.signedOut, "/auth/start", { email });
  return getLatestCode(server, email);
}

export async function signInByCode(server: TestServer, email: string, fields = {}) {
  const code = await requestCode(server, email);
  const { token, profile } = await postOrFail(server.signedOut, "/auth/verify", {
    email,
    code,
    ...fields,
  });
  return { token, profile, ...createApiClient(server.url, token) };
}
