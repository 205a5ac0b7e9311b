import { createNewsCrew, fetchNotices } from "@trailmuster/server/test/news/support";
import { createWhitneyWatcher, WHITNEY_ID } from "@trailmuster/server/test/support/alerts";
import { startTestServer, type TestServer } from "@trailmuster/server/test/support/testServer";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { notificationCenter } from "@/services/device/notificationCenter";
import { createLocalPushGateway as createAppGateway } from "../client/pushGateway";
import { startDevPage } from "../server/devPage/server";
import { createLocalPushGateway } from "../server/pushGateway";

vi.mock("expo-crypto", () => import("node:crypto"));
vi.mock("@/services/device/notificationCenter", () => ({
  notificationCenter: { getPermission: async () => "granted", show: vi.fn() },
}));

let server: TestServer;
let devPage: Awaited<ReturnType<typeof startDevPage>>;

beforeEach(async () => {
  const pushGateway = createLocalPushGateway();
  server = await startTestServer({ services: { pushGateway } });
  devPage = await startDevPage({ ...server, port: 0, pushGateway });
});
afterEach(async () => {
  vi.useRealTimers();
  await devPage.close();
  await server.close();
});

function submitForm(path: string, fields = {}) {
  return fetch(`${devPage.url}${path}`, { method: "POST", body: new URLSearchParams(fields) });
}

test("opening a window and running the job twice shows one push in the app", async () => {
  const watcher = await createWhitneyWatcher(server);
  vi.useFakeTimers({ toFake: ["setInterval"] });
  await watcher.put("/me/push", { token: await createAppGateway(devPage.url).register() });

  await submitForm("/open-window", { facilityId: "445860" });
  await submitForm("/run-job");
  await submitForm("/run-job");
  vi.advanceTimersByTime(10_000);

  const expectedPush = expect.objectContaining({ path: `/app/permits/${WHITNEY_ID}` });
  await expect
    .poll(() => notificationCenter.show, { timeout: 30_000 })
    .toHaveBeenCalledExactlyOnceWith(expectedPush);
});

test("making news due sends each waiting catch-up, dated now", async () => {
  const { maya, sam, sendMessage } = await createNewsCrew(server);

  for (const text of ["First", "Second"]) {
    await sendMessage(maya, text);
    await submitForm("/send-news");
  }

  const [notice] = await fetchNotices(sam);
  expect(server.mailbox.mails.filter(mail => mail.to === sam.email)).toHaveLength(2);
  expect(Date.parse(notice.createdAt)).toBeLessThanOrEqual(server.clock.now());
});

test("the next reminder of a trip that is years away can be sent now", async () => {
  const { maya, assignItem } = await createNewsCrew(server);
  await assignItem("Stove", maya.id);

  await submitForm("/send-news", { includesReminders: "true" });

  expect(server.mailbox.mails).toMatchObject([{ text: expect.stringContaining("- Stove") }]);
});

test("taking the provider down makes a search stale until it is brought back", async () => {
  const user = await server.createUser();
  await user.get("/permits");

  await submitForm("/outage", { isDown: "true" });
  expect((await user.get("/permits")).body.stale).toBe(true);

  await submitForm("/outage", { isDown: "false" });
  expect((await user.get("/permits")).body.stale).toBe(false);
});

test("markup in any part of a mail stays text", async () => {
  const markup = '"><marquee>';
  await server.mailbox.send({ to: markup, subject: markup, text: markup });
  await server.mailbox.send({ to: markup, subject: markup, text: markup, html: markup });

  const html = await (await fetch(devPage.url)).text();

  expect(html).toContain("&quot;&gt;&lt;marquee&gt;");
  expect(html).not.toContain("<marquee>");
});
