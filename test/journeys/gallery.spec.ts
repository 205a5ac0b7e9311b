import type { Locator } from "@playwright/test";
import { createTrip } from "@trailmuster/server/test/support/crew";
import { test as base, expect } from "./support/fixtures";

const SWIPE_X_POSITIONS = [320, 280, 220, 160, 100];

/** `gallery` is on the Overview of a trip that is linked to Mt. Whitney, which has five photos. */
const test = base.extend<{ gallery: Locator }>({
  async gallery({ server, openApp }, use) {
    const user = await server.createUser();
    const trip = await createTrip(user);
    await user.put(`/trips/${trip.id}/permits/445860`);
    const page = await openApp(user, { path: `/app/trips/${trip.id}`, hasTouch: true });
    const gallery = page.getByRole("group", { name: "Photos" });
    await expectPhotoShown(gallery, 1);
    // Gesture handlers are configured in tasks that follow the render.
    await page.evaluate(() => new Promise(resolve => requestIdleCallback(resolve)));
    await use(gallery);
  },
});

async function expectPhotoShown(gallery: Locator, position: number) {
  const photo = gallery.getByRole("img", { name: `Mt. Whitney, photo ${position} of 5` });
  await expect(photo).toBeInViewport({ ratio: 0.99 });
  await expect(photo.locator("img")).toHaveJSProperty("naturalWidth", 1200);
}

async function getCenterY(gallery: Locator) {
  const { y, height } = await gallery.boundingBox();
  return y + height / 2;
}

test("a trip shows its permit's photos in a swipeable gallery", async ({ gallery }) => {
  const y = await getCenterY(gallery);
  const session = await gallery.page().context().newCDPSession(gallery.page());
  for (const [index, x] of SWIPE_X_POSITIONS.entries()) {
    const type = index === 0 ? "touchStart" : "touchMove";
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y }] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expectPhotoShown(gallery, 2);
});

test("the gallery follows a mouse drag", async ({ gallery }) => {
  const y = await getCenterY(gallery);
  const { mouse } = gallery.page();
  await mouse.move(SWIPE_X_POSITIONS[0], y);
  await mouse.down();
  for (const x of SWIPE_X_POSITIONS) await mouse.move(x, y);
  await mouse.up();
  await expectPhotoShown(gallery, 2);
});

test("the gallery works by keyboard and wraps around", async ({ gallery }) => {
  const nextButton = gallery.getByRole("button", { name: "Next photo" });
  await nextButton.press("ArrowLeft");
  await expectPhotoShown(gallery, 5);
  await nextButton.press("Enter");
  await expectPhotoShown(gallery, 1);
});

test("a photo that fails to load shows a placeholder", async ({ server, gallery }) => {
  await server.provider.close();
  await gallery.getByRole("button", { name: "Previous photo" }).click();
  await expect(gallery.getByRole("img", { name: "Photo unavailable" })).toBeInViewport();
});
