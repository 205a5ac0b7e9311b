import AxeBuilder from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";
import { getLatestLinkPath } from "@trailmuster/server/test/support/signIn";
import { getButton } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { createPopulatedAccount } from "./support/populatedAccount";
import { SCREEN_VISITS } from "./support/screenVisits";

const WCAG_22_AA_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const VIEWPORTS = { phone: { width: 390, height: 844 }, wide: { width: 1280, height: 800 } };

function getHeadingColor(page: Page) {
  const headingText = page.getByRole("heading").getByText(/\S/).last();
  return headingText.evaluate(element => getComputedStyle(element).color);
}

/** Switches to the other color scheme, and waits until the app has rendered it. */
async function switchColorScheme(page: Page, colorScheme: "light" | "dark") {
  const previousColor = await getHeadingColor(page);
  await page.emulateMedia({ colorScheme });
  await expect.poll(() => getHeadingColor(page)).not.toBe(previousColor);
}

async function listViolations(page: Page) {
  // Legacy mode skips the extra page that axe opens to merge the results of frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const { violations } = await axe.withTags(WCAG_22_AA_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

async function expectAccessible(page: Page, screenName: string, content: Locator) {
  await expect(content).toBeVisible();
  expect.soft(await listViolations(page), `${screenName}, light`).toEqual([]);
  await switchColorScheme(page, "dark");
  expect.soft(await listViolations(page), `${screenName}, dark`).toEqual([]);
  await switchColorScheme(page, "light");
}

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`WCAG 2.2 AA in a ${viewportName} window`, () => {
    test.slow();

    for (const [area, visitScreens] of Object.entries(SCREEN_VISITS[viewportName])) {
      test(`the ${area} screens have no violation`, async ({ server, openApp }) => {
        const account = await createPopulatedAccount(server);
        const page = await openApp(account.organizer, { viewport });

        await visitScreens({
          page,
          account,
          checkScreen: (name, content) => expectAccessible(page, name, content),
        });
      });
    }

    test("a new user's screens have no violation", async ({ server, openSignedOut }) => {
      const page = await openSignedOut({ viewport });
      await expectAccessible(page, "Sign In", getButton(page, "Use a password"));
      await getButton(page, "Use a password").click();
      await getButton(page, "Sign in").click();
      await expectAccessible(page, "Password errors", page.getByRole("alert").first());
      await getButton(page, "Use a code").click();
      await page.getByRole("textbox", { name: "E-mail" }).fill("maya@example.com");
      await getButton(page, "Send me a code").click();
      await expectAccessible(page, "Code", page.getByText("Check your e-mail"));
      await page.goto(getLatestLinkPath(server, "maya@example.com"));
      await expectAccessible(page, "Sign-in link", page.getByText("Sign in on this device"));
      await getButton(page, "Sign in").click();
      await expectAccessible(page, "Profile Setup", getButton(page, "Continue"));
      await page.getByRole("textbox", { name: "Your name" }).fill("Maya");
      await getButton(page, "Continue").click();
      await expectAccessible(page, "Empty Trips", page.getByText("No trips yet"));
    });
  });
}
