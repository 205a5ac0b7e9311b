import { readFile } from "node:fs/promises";
import type { Trip } from "@trailmuster/contract/trips";
import {
  createInvite,
  createTrip,
  joinTrip,
  postOrFail,
} from "@trailmuster/server/test/support/crew";
import type { TestUser } from "@trailmuster/server/test/support/testServer";
import { getCoveredText } from "./support/coveredScreens";
import { readClipboard, selectMenuItem } from "./support/crewActions";
import { test as base, expect } from "./support/fixtures";
import { chooseTripOption, getCrewRow, pressDialogButton } from "./support/tripPages";

const WIDE_VIEWPORT = { width: 1280, height: 800 };

interface Crew {
  organizer: TestUser;
  member: TestUser;
  trip: Trip;
  /** The trip's page in the web app. */
  path: string;
}

const test = base.extend<{ crew: Crew }>({
  async crew({ server }, use) {
    const organizer = await server.createUser("Maya");
    const member = await server.createUser("Jonas");
    const trip = await createTrip(organizer, { lat: 47.525, lon: -120.82 });
    await joinTrip(organizer, trip.id, member);
    await use({ organizer, member, trip, path: `/app/trips/${trip.id}` });
  },
});

function sendMemberMessage({ member, trip }: Crew, text: string) {
  return postOrFail(member, `/trips/${trip.id}/messages`, { id: crypto.randomUUID(), text });
}

test.describe("Trips", () => {
  test("lists upcoming trips, then past ones", async ({ server, openApp }) => {
    const maya = await server.createUser("Maya");
    for (const year of [2001, 2099, 2002, 2098]) {
      await createTrip(maya, {
        name: `Loop ${year}`,
        startDate: `${year}-06-01`,
        endDate: `${year}-06-03`,
      });
    }
    const page = await openApp(maya);

    await expect(page.getByText(/^Loop/)).toHaveText([
      "Loop 2098",
      "Loop 2099",
      "Loop 2002",
      "Loop 2001",
    ]);
  });

  test("the next trip's card shows its crew and what is unclaimed", async ({ crew, openApp }) => {
    const gearPath = `/trips/${crew.trip.id}/gear`;
    const stove = await postOrFail(crew.member, gearPath, { name: "Stove" });
    await postOrFail(crew.member, gearPath, { name: "Tent" });
    await postOrFail(crew.member, `${gearPath}/${stove.id}/claim`, { claimedAt: stove.createdAt });
    const page = await openApp(crew.organizer);

    await expect(page.getByRole("button", { name: crew.trip.name })).toContainText(
      /2 going.*1 item is unclaimed/,
    );
  });
});

test.describe("deleting and leaving", () => {
  test("the organizer deletes the trip after a confirmation", async ({ crew, openApp }) => {
    const page = await openApp(crew.organizer, { path: crew.path });
    await chooseTripOption(page, "Delete");
    await pressDialogButton(page, "Delete");

    await expect(page.getByRole("heading", { name: "No trips yet" })).toBeVisible();
    expect((await crew.member.get(`/trips/${crew.trip.id}`)).status).toBe(404);
  });

  test("the deletion's toast stays above Create on Trips", async ({ crew, openApp }) => {
    const page = await openApp(crew.organizer, { path: crew.path });
    await chooseTripOption(page, "Delete");
    await pressDialogButton(page, "Delete");

    const toastBox = await page.getByText(/^Deleted/).boundingBox();
    const buttonBox = await page.getByRole("button", { name: "Create" }).boundingBox();
    expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
  });

  test("a deletion in progress does not offer to be cancelled", async ({ crew, openApp }) => {
    const page = await openApp(crew.organizer, { path: crew.path, serviceWorkers: "block" });
    // The request is never answered.
    await page.route(`/trips/${crew.trip.id}`, () => {});
    await chooseTripOption(page, "Delete");
    await pressDialogButton(page, "Delete");
    const cancelButton = page.getByRole("dialog").getByRole("button", { name: "Cancel" });
    await expect(cancelButton).toBeDisabled();

    await page.keyboard.press("Escape");

    await expect(cancelButton).toBeVisible();
  });

  test("a member who has the trip open is told that it was deleted", async ({ crew, openApp }) => {
    const page = await openApp(crew.member, { path: crew.path });
    await expect(getCrewRow(page, "Maya")).toBeVisible();
    await crew.organizer.delete(`/trips/${crew.trip.id}`);

    await expect(page.getByRole("main").getByText("This trip was deleted.")).toBeVisible();
  });

  test("a member leaves from Overview", async ({ crew, openApp }) => {
    const page = await openApp(crew.member, { path: crew.path });
    await page.getByRole("button", { name: "Leave Trip" }).click();
    await pressDialogButton(page, "Leave");

    await expect(page.getByRole("heading", { name: "No trips yet" })).toBeVisible();
    expect((await crew.organizer.get("/trips")).body.items).toMatchObject([{ memberCount: 1 }]);
  });

  test("a member's menu offers Leave Trip in place of Edit and Delete", async ({
    crew,
    openApp,
  }) => {
    const page = await openApp(crew.member, { path: crew.path });
    await page.getByRole("button", { name: "Trip options" }).click();

    await expect(page.getByRole("menuitem")).toHaveText([
      "Invite",
      "Activity",
      "Files",
      "Trip sheet",
      "Add to calendar",
      "Notifications",
      "Leave Trip",
    ]);
  });
});

test.describe("the crew list", () => {
  test("a named invite becomes the person who opens it", async ({ server, crew, openApp }) => {
    const page = await openApp(crew.member, { path: crew.path });
    const { code } = await createInvite(crew.organizer, crew.trip.id, "Sam");
    await expect(getCrewRow(page, "Sam")).toContainText("invited");

    await (await server.createUser("Samuel")).get(`/invites/${code}`);
    await expect(getCrewRow(page, "Sam")).toHaveText([/Samuel.*invited/]);
  });

  test("the organizer removes a member", async ({ crew, openApp }) => {
    const page = await openApp(crew.organizer, { path: crew.path });
    await selectMenuItem(page, "Options for Jonas", "Remove from trip");
    await pressDialogButton(page, "Remove");

    await expect(page.getByText("Removed Jonas", { exact: true })).toBeVisible();
    await expect(getCrewRow(page, "Jonas")).toBeHidden();
  });

  test("after a hand-over, the organizer is an ordinary member", async ({ crew, openApp }) => {
    const page = await openApp(crew.organizer, { path: crew.path });
    await selectMenuItem(page, "Options for Jonas", "Make organizer");
    await pressDialogButton(page, "Make organizer");

    await expect(getCrewRow(page, "Jonas")).toContainText("organizer");
    await expect(getCrewRow(page, "Maya (you)")).toContainText("joined");
    await expect(page.getByRole("button", { name: "Leave Trip" })).toBeVisible();
  });
});

test("without a map key, the pin's coordinates can be copied", async ({ crew, openApp }) => {
  const page = await openApp(crew.member, { path: crew.path });
  await page.getByRole("button", { name: "Copy coordinates" }).click();

  await expect.poll(() => readClipboard(page)).toBe("47.525, -120.82");
});

test("Add to calendar downloads the trip as an .ics file", async ({ crew, openApp }) => {
  const page = await openApp(crew.member, { path: crew.path });
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    chooseTripOption(page, "Add to calendar"),
  ]);

  expect(download.suggestedFilename()).toBe(`${crew.trip.name}.ics`);
  expect(await readFile(await download.path(), "utf8")).toContain(`SUMMARY:${crew.trip.name}`);
});

test("the Chat tab counts unread messages until it is opened", async ({ crew, openApp }) => {
  const page = await openApp(crew.organizer, { path: crew.path });
  const chatTab = page.getByRole("tab", { name: "Chat" });
  await expect(chatTab).toBeVisible();
  await sendMemberMessage(crew, "Who has the stove?");
  await expect(chatTab).toHaveAccessibleName("Chat 1 unread");

  await chatTab.click();
  await expect(chatTab).toHaveAccessibleName("Chat");
});

test("revealing an element of a hidden tab does not offset the tabs", async ({ crew, openApp }) => {
  const page = await openApp(crew.member, { path: `${crew.path}/gear` });
  await expect(page.getByText("Add item", { exact: true })).toBeVisible();
  const overviewTab = page.getByRole("tab", { name: "Overview" });
  await overviewTab.click();
  await expect(getCrewRow(page, "Maya")).toBeInViewport();
  await getCoveredText(page, "Add item").evaluate(element => element.scrollIntoView());

  await expect(overviewTab).toBeInViewport({ ratio: 1 });
});

test.describe("the wide layout", () => {
  test("chat sits beside Gear, and has no tab", async ({ crew, openApp }) => {
    const page = await openApp(crew.organizer, { path: crew.path, viewport: WIDE_VIEWPORT });
    await page.getByRole("tab", { name: "Gear" }).click();
    await sendMemberMessage(crew, "Who has the stove?");

    await expect(page.getByRole("region", { name: "Chat" })).toContainText("Who has the stove?");
    await expect(page.getByRole("tablist", { name: "Trip" }).getByRole("tab")).toHaveText([
      "Overview",
      "Plan",
      "Gear",
      "Costs",
    ]);
  });

  test("a link to the chat shows it beside Overview", async ({ crew, openApp }) => {
    await sendMemberMessage(crew, "Who has the stove?");
    const page = await openApp(crew.organizer, {
      path: `${crew.path}/chat`,
      viewport: WIDE_VIEWPORT,
    });

    await expect(page.getByText("Who has the stove?")).toBeInViewport();
    await expect(getCrewRow(page, "Jonas")).toBeInViewport();
  });

  test("widening the window on the Chat tab moves the chat to its pane", async ({
    crew,
    openApp,
  }) => {
    await sendMemberMessage(crew, "Who has the stove?");
    const page = await openApp(crew.organizer, { path: `${crew.path}/chat` });
    await expect(page.getByText("Who has the stove?")).toBeInViewport();
    await page.setViewportSize(WIDE_VIEWPORT);

    await expect(page.getByRole("region", { name: "Chat" })).toContainText("Who has the stove?");
    await expect(getCrewRow(page, "Jonas")).toBeInViewport();
  });
});
