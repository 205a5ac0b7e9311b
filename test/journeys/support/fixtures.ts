import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from "@playwright/test";
import { signInByCode } from "@trailmuster/server/test/support/signIn";
import { startTestServer, type TestServer } from "@trailmuster/server/test/support/testServer";
import { excludeCoveredScreens } from "./coveredScreens";

type PageOptions = BrowserContextOptions & { path?: string };

export interface Fixtures {
  /** The real server on a database of its own, serving the production web build. */
  server: TestServer;
  /** Opens the app signed out, in a browser context of its own. */
  openSignedOut(options?: PageOptions): Promise<Page>;
  /** Opens the app in a browser context of its own where `user` has just signed in. */
  openApp(user: { email: string }, options?: PageOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from the pattern.
  async server({}, use) {
    const server = await startTestServer({
      environment: { WEB_APP_DIRECTORY: process.env.WEB_APP_DIRECTORY },
    });
    await use(server);
    await server.close();
  },

  async openSignedOut({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async ({ path = "/", ...contextOptions } = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...contextOptions });
      contexts.push(context);
      context.on("weberror", webError => uncaughtErrors.push(webError.error()));
      const page = await context.newPage();
      excludeCoveredScreens(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  async openApp({ openSignedOut, server }, use) {
    await use(async (user, options) => {
      const { token, profile } = await signInByCode(server, user.email, { hasAcceptedTerms: true });
      const localStorage = [
        { name: "session-token", value: token },
        { name: "account", value: profile.id },
        {
          name: `user/${profile.id}/profile`,
          value: JSON.stringify({ version: 1, data: profile }),
        },
      ];
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
      return openSignedOut({ ...options, storageState });
    });
  },
});

export { expect };
