import { createTrip } from "@trailmuster/server/test/support/crew";
import { getButton } from "./support/crewActions";
import { expect, test } from "./support/fixtures";

test("Back and Forward retrace the screens, each with its title", async ({ server, openApp }) => {
  const maya = await server.createUser("Maya");
  const trip = await createTrip(maya);
  const page = await openApp(maya);
  await page.getByRole("button", { name: trip.name }).click();
  await getButton(page, "Invite").click();
  await expect(page).toHaveTitle("Invite · Trailmuster");

  await page.goBack();
  await expect(page).toHaveTitle(`${trip.name} · Trailmuster`);
  await page.goBack();
  await expect(page).toHaveTitle("Trips · Trailmuster");
  await page.goForward();
  await expect(page).toHaveTitle(`${trip.name} · Trailmuster`);
});

test("Back to another tab hides the open dialog", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"));
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, "Delete account").click();
  await expect(page.getByRole("dialog")).toBeVisible();

  await page.goBack();

  await expect(page).toHaveURL("/app/trips");
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a reload keeps the trip's tab", async ({ server, openApp }) => {
  const maya = await server.createUser("Maya");
  const trip = await createTrip(maya);
  const page = await openApp(maya);
  await page.getByRole("button", { name: trip.name }).click();
  await page.getByRole("tab", { name: "Gear" }).click();
  await expect(page).toHaveURL(`/app/trips/${trip.id}/gear`);

  await page.reload();

  await expect(page.getByText("No gear yet")).toBeVisible();
});

test("after a reload, the Back button of a trip's screen opens the trip", async ({
  server,
  openApp,
}) => {
  const maya = await server.createUser("Maya");
  const trip = await createTrip(maya);
  const page = await openApp(maya, { path: `/app/trips/${trip.id}` });
  await getButton(page, "Invite").click();
  await expect(page).toHaveURL(`/app/trips/${trip.id}/invite`);
  await page.reload();

  await getButton(page, "Back").click();

  await expect(page).toHaveTitle(`${trip.name} · Trailmuster`);
});

test("the Back button of a list preview returns to the lists", async ({ server, openApp }) => {
  const maya = await server.createUser("Maya");
  const trip = await createTrip(maya);
  const page = await openApp(maya, { path: `/app/trips/${trip.id}/gear/import` });
  await page.getByRole("button", { name: "Car camping" }).click();
  await expect(getButton(page, "Select none")).toBeVisible();

  await getButton(page, "Back").click();

  await expect(page.getByText("More lists")).toBeVisible();
});

test("an unknown address opens Trips and is corrected", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"), { path: "/app/no/such/page" });

  await expect(page.getByText("No trips yet")).toBeVisible();
  await expect(page).toHaveURL("/app/trips");
});

test("a truncated trip address says that the trip is unavailable", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("Maya"), { path: "/app/trips/1f0c" });

  await expect(page.getByRole("heading", { name: "Trip unavailable" })).toBeVisible();
  await expect(page.getByText("The link may be incomplete")).toBeVisible();
});
