import { setTimeout as sleep } from "node:timers/promises";
import type { Locator } from "@playwright/test";
import { createTrip } from "@trailmuster/server/test/support/crew";
import { test as base, expect } from "./support/fixtures";

const [START_X, FIRST_MOVE_X, ...LATER_MOVE_XS] = [320, 280, 220, 160, 100];
// Moves this far apart have no velocity. From quick moves at uneven times, its estimate can reverse.
const MOVE_INTERVAL_MS = 120;

/** `gallery` is on the Overview of a trip that is linked to Mt. Whitney, which has five photos. */
const test = base.extend<{ gallery: Locator }>({
  async gallery({ server, openApp }, use) {
    const user = await server.createUser();
    const trip = await createTrip(user);
    await user.put(`/trips/${trip.id}/permits/445860`);
    const page = await openApp(user, { path: `/app/trips/${trip.id}`, hasTouch: true });
    const gallery = page.getByRole("group", { name: "Photos" });
    await expectPhotoShown(gallery, 1);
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

async function sendLaterMoves(sendMove: (x: number) => Promise<unknown>) {
  for (const x of LATER_MOVE_XS) {
    await sleep(MOVE_INTERVAL_MS);
    await sendMove(x);
  }
}

test("a trip shows its permit's photos in a swipeable gallery", async ({ gallery }) => {
  const y = await getCenterY(gallery);
  const session = await gallery.page().context().newCDPSession(gallery.page());
  const sendTouch = (type, x) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y }] });
  // Together, so that a busy page cannot turn the touch into a long press.
  await Promise.all([sendTouch("touchStart", START_X), sendTouch("touchMove", FIRST_MOVE_X)]);
  await sendLaterMoves(x => sendTouch("touchMove", x));
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expectPhotoShown(gallery, 2);
});

test("the gallery follows a mouse drag", async ({ gallery }) => {
  const y = await getCenterY(gallery);
  const { mouse } = gallery.page();
  await mouse.move(START_X, y);
  await mouse.down();
  await mouse.move(FIRST_MOVE_X, y);
  await sendLaterMoves(x => mouse.move(x, y));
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
