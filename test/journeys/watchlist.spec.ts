import type { Page } from "@playwright/test";
import { DAY_MS } from "@trailmuster/contract/durations";
import { runAlertJob } from "@trailmuster/server/alerts/job";
import {
  createWhitneyWatcher,
  setWhitneyWindows,
  WHITNEY_ID,
} from "@trailmuster/server/test/support/alerts";
import { expect, test } from "./support/fixtures";

const WATCHLIST = { path: "/app/watchlist", permissions: ["notifications"] };
const OPENING_TITLE = "Mt. Whitney: applications are open";

/** Records the notifications that the page creates from now on. */
function recordNotifications(page: Page) {
  return page.evaluateHandle(() => {
    const notifications: Notification[] = [];
    window.Notification = class extends Notification {
      constructor(title: string, options: NotificationOptions) {
        super(title, options);
        notifications.push(this);
      }
    };
    return notifications;
  });
}

const listTitles = (notifications: Notification[]) => notifications.map(({ title }) => title);

test("the permit with a window is listed first", async ({ server, openApp }) => {
  const user = await server.createUser();
  server.provider.setWindows("233273", []);
  for (const permitId of ["233261", "445860", "233273"]) await user.post("/watch", { permitId });

  const page = await openApp(user, WATCHLIST);

  await expect(page.getByRole("listitem")).toHaveText([
    /Mt\. Whitney.*Opens /,
    /Desolation.*No lottery info/,
    /Enchantment.*No lottery info/,
  ]);
});

test("a window opens, the job runs twice, and one notification arrives", async ({
  server,
  openApp,
}) => {
  const user = await createWhitneyWatcher(server);
  const page = await openApp(user, WATCHLIST);
  const notifications = await recordNotifications(page);
  await page.getByRole("button", { name: "Alerts" }).click();
  await expect(page.getByText("No alerts yet")).toBeVisible();

  setWhitneyWindows(server, [{ opensInMs: 0 }]);
  await runAlertJob(server.context);
  await runAlertJob(server.context);

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Alerts, 1 new" }).click();
  await expect(page.getByRole("button", { name: OPENING_TITLE })).toHaveCount(1);
  await expect.poll(() => notifications.evaluate(listTitles)).toEqual([OPENING_TITLE]);
  expect(server.mailbox.mails.filter(mail => mail.subject === OPENING_TITLE)).toHaveLength(1);
});

test("an alert for a newly published window updates the badge", async ({ server, openApp }) => {
  setWhitneyWindows(server, []);
  const page = await openApp(await createWhitneyWatcher(server), WATCHLIST);
  await expect(page.getByRole("listitem")).toContainText("No lottery info");
  setWhitneyWindows(server, [{ opensInMs: 0 }]);
  await runAlertJob(server.context);

  await page.getByRole("button", { name: "Alerts" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByText("Open now")).toBeVisible();
});

test("an offline device notifies at the opening time, and a tap opens the permit", async ({
  server,
  openApp,
}) => {
  setWhitneyWindows(server, [{ opensInMs: 40 * DAY_MS }]);
  const page = await openApp(await createWhitneyWatcher(server), WATCHLIST);
  await expect(page.getByRole("switch")).toBeVisible();
  await page.clock.install();
  await page.reload();
  await expect(page.getByRole("switch")).toBeVisible();
  const notifications = await recordNotifications(page);
  await page.context().setOffline(true);

  for (let day = 0; day < 40; day += 10) await page.clock.fastForward(10 * DAY_MS);
  await expect.poll(() => notifications.evaluate(listTitles)).toEqual([OPENING_TITLE]);

  await notifications.evaluate(([notification]) => notification.dispatchEvent(new Event("click")));
  await expect(page).toHaveURL(`/app/permits/${WHITNEY_ID}`);
});

test("a permit muted offline is muted on the server after reconnecting", async ({
  server,
  openApp,
}) => {
  const user = await createWhitneyWatcher(server);
  const page = await openApp(user, WATCHLIST);
  const toggle = page.getByRole("switch", { name: "Alerts for Mt. Whitney" });
  await expect(toggle).toBeChecked();
  await page.context().setOffline(true);

  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await expect(page.getByText("Waiting for signal")).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(async () => (await user.get("/watch")).body.items[0].notify).toBe(false);
});

test("opening the alert list clears its unseen mark, also after a reload", async ({
  server,
  openApp,
}) => {
  const user = await createWhitneyWatcher(server);
  setWhitneyWindows(server, [{ opensInMs: 0 }]);
  await runAlertJob(server.context);
  const page = await openApp(user, WATCHLIST);
  await page.getByRole("button", { name: "Alerts, 1 new" }).click();
  const alertRow = page.getByRole("button", { name: OPENING_TITLE });
  await expect(alertRow).toContainText("New");

  await page.reload();

  await expect(alertRow).not.toContainText("New");
  await page.goto(WATCHLIST.path);
  await expect(page.getByRole("button", { name: "Alerts", exact: true })).toBeVisible();
});

test("an empty watchlist leads to the permit search", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), WATCHLIST);
  await expect(page.getByText("Watch a permit to get alerts.")).toBeVisible();

  await page.getByRole("button", { name: "Find a permit" }).click();

  await expect(page).toHaveURL("/app/permits");
});

test("denied permission shows a banner that leads to the settings", async ({ server, openApp }) => {
  const page = await openApp(await createWhitneyWatcher(server), { path: WATCHLIST.path });
  await expect(page.getByText("Notifications are off on this device.")).toBeVisible();

  await page.getByRole("button", { name: "Open settings" }).click();

  await expect(page.getByText(/allow notifications/)).toBeVisible();
});

test("the link in an alert e-mail unsubscribes without signing in", async ({
  server,
  openSignedOut,
}) => {
  const user = await createWhitneyWatcher(server);
  setWhitneyWindows(server, [{ opensInMs: 0 }]);
  await runAlertJob(server.context);
  const [mail] = server.mailbox.mails;
  const page = await openSignedOut({ path: new URL(mail.unsubscribeUrl).pathname });

  await page.getByRole("button", { name: "Unsubscribe" }).click();

  await expect(page.getByRole("heading", { name: "You are unsubscribed" })).toBeVisible();
  expect((await user.get("/me")).body.emailAlerts).toBe(false);
});
