import { cp, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { WEB_APP_DIRECTORY } from "@trailmuster/server/paths";
import { startTestServer } from "@trailmuster/server/test/support/testServer";
import { test as base, expect } from "./support/fixtures";
import { waitForServiceWorker } from "./support/offline";

/** Serves a copy of the web build, which a test can change. */
const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from the pattern.
  async server({}, use, testInfo) {
    const directory = testInfo.outputPath("web");
    await cp(process.env.WEB_APP_DIRECTORY ?? WEB_APP_DIRECTORY, directory, { recursive: true });
    const server = await startTestServer({ environment: { WEB_APP_DIRECTORY: directory } });
    await use(server);
    await server.close();
  },
});

async function replaceInFile(path: string, pattern: RegExp, replacement: string) {
  await writeFile(path, (await readFile(path, "utf8")).replace(pattern, replacement));
}

test("the installed web app picks up a new release", async ({ server, openSignedOut }) => {
  const directory = server.context.settings.WEB_APP_DIRECTORY;
  const page = await openSignedOut();
  await waitForServiceWorker(page);

  await replaceInFile(join(directory, "index.html"), /<title>/, "<title>New ");
  await replaceInFile(join(directory, "sw.js"), /"index\.html",revision:"/, "$&new");

  await expect
    .poll(() => page.reload().then(() => page.title()), { timeout: 60_000, intervals: [3000] })
    .toMatch(/^New /);
});

test("the server's own pages are not replaced by the app", async ({ openSignedOut }) => {
  const page = await openSignedOut();
  await waitForServiceWorker(page);

  await page.goto("/privacy");

  await expect(page.getByRole("heading", { level: 1 })).toContainText("Privacy");
});
