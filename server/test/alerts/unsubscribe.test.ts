import { randomUUID } from "node:crypto";
import { beforeAll, beforeEach, expect, test } from "vitest";
import { runAlertJob } from "../../src/alerts/job";
import { createWhitneyWatcher, setWhitneyWindows } from "../support/alerts";
import { useSharedServer } from "../support/serverFixture";
import { getMailsTo } from "../support/signIn";
import type { TestUser } from "../support/testServer";

const server = useSharedServer();
let watcher: TestUser;
let unsubscribeUrl: URL;

beforeAll(async () => {
  setWhitneyWindows(server, [{ opensInMs: 0 }]);
});
beforeEach(async () => {
  watcher = await createWhitneyWatcher(server);
  await runAlertJob(server.context);
  const [mail] = getMailsTo(server, watcher.email);
  unsubscribeUrl = new URL(new URL(mail.unsubscribeUrl).pathname, server.url);
});

async function hasEmailAlerts(user: TestUser) {
  return (await user.get("/me")).body.emailAlerts;
}

test("opening the link asks for confirmation and changes nothing", async () => {
  const response = await fetch(unsubscribeUrl);

  expect(await response.text()).toContain('<form method="post">');
  expect(await hasEmailAlerts(watcher)).toBe(true);
});

test.each([
  ["URL-encoded", new URLSearchParams()],
  ["multipart", new FormData()],
])("a %s one-click POST unsubscribes without a session", async (_encoding, body) => {
  body.set("List-Unsubscribe", "One-Click");

  const response = await fetch(unsubscribeUrl, { method: "POST", body });

  expect(response.status).toBe(200);
  expect(await hasEmailAlerts(watcher)).toBe(false);
});

test("the link affects only its recipient", async () => {
  const otherWatcher = await createWhitneyWatcher(server);
  await runAlertJob(server.context);

  await fetch(unsubscribeUrl, { method: "POST" });

  expect(await hasEmailAlerts(otherWatcher)).toBe(true);
});

test.each([
  ["an unknown", randomUUID()],
  ["a truncated", "3f2a"],
])("%s link gets a page that points to Settings", async (_description, alertId) => {
  const response = await server.signedOut.post(`/unsubscribe/${alertId}`);

  expect(response.status).toBe(404);
  expect(response.body).toContain("Open Settings");
});
