import { expect, type Locator, type Page } from "@playwright/test";
import { enterInviteCode, getButton, sendMessage } from "./crewActions";
import { type createPopulatedAccount, LONG_TRIP_NAME } from "./populatedAccount";
import { chooseTripOption, pressDialogButton } from "./tripPages";

interface VisitContext {
  /** Shows Trips, signed in as the account's organizer. */
  page: Page;
  account: Awaited<ReturnType<typeof createPopulatedAccount>>;
  /** Checks the current screen once `content` is visible. */
  checkScreen(name: string, content: Locator): Promise<void>;
}

function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

function pressRow(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).first().click();
}

async function visitTrips({ page, checkScreen }: VisitContext) {
  await checkScreen("Trips", page.getByText("1 application so far"));
  await pressRow(page, LONG_TRIP_NAME);
  await checkScreen("Overview", getButton(page, "Next photo"));
  await getButton(page, "Trip options").click();
  // The menu takes the focus once it has faded in.
  await expect(page.getByRole("menuitem", { name: "Edit" })).toBeFocused();
  await checkScreen("Trip menu", page.getByRole("menu"));
  await page.getByRole("menuitem", { name: "Edit" }).click();
  await checkScreen("Trip editor", getButton(page, "Save"));
  await pressRow(page, "Start date");
  await checkScreen("Date picker", getButton(page, "Next month"));
  await pressDialogButton(page, "Cancel");
  await getButton(page, "Delete trip").click();
  await checkScreen("Delete confirmation", page.getByRole("dialog"));
}

async function visitCrew({ page, account, checkScreen }: VisitContext) {
  await pressRow(page, LONG_TRIP_NAME);
  await getButton(page, "Invite").click();
  await checkScreen("Invite", getButton(page, "Share invite for Sam"));
  await getButton(page, "Back").click();
  await chooseTripOption(page, "Trip sheet");
  await checkScreen("Trip sheet", page.getByRole("switch").first());
  await getButton(page, "Back").click();
  await getButton(page, "Link Permit").click();
  await checkScreen("Link Permit", page.getByRole("button", { name: "Salmon" }).first());
  await getButton(page, "Back").click();
  await pressRow(page, "1 of 2 applied");
  await getButton(page, "Add my entry").click();
  await checkScreen("Lottery entries", getButton(page, "Save entry"));
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();
  await enterInviteCode(page, "ABC");
  await checkScreen("Invalid invite code", page.getByRole("alert"));
  await getButton(page, "Back").click();
  await enterInviteCode(page, account.inviteCode);
  await checkScreen("Invite Accept", getButton(page, "Join"));
}

async function visitGear({ page, checkScreen }: VisitContext) {
  await pressRow(page, LONG_TRIP_NAME);
  await openTab(page, "Gear");
  await checkScreen("Gear", getButton(page, "Claim Fuel canister"));
  await pressRow(page, /^Fuel canister/);
  await checkScreen("Item details", page.getByRole("dialog"));
  await pressDialogButton(page, "Assign to someone");
  await checkScreen("Item assignment", getButton(page, "Fewer pieces"));
  await pressDialogButton(page, "Cancel");
  await getButton(page, "Add item").click();
  await checkScreen("Quick add", getButton(page, "More details"));
  await getButton(page, "More details").click();
  await checkScreen("Item form", page.getByRole("dialog"));
}

async function visitGearImport({ page, checkScreen }: VisitContext) {
  await pressRow(page, "1 went");
  await openTab(page, "Gear");
  await checkScreen("Empty gear list", getButton(page, "Use a starter list"));
  await getButton(page, "Use a starter list").click();
  await checkScreen("Starter lists", page.getByText("More lists"));
  await page.getByRole("radio", { name: "File or text" }).click();
  await page.getByRole("textbox").fill("Item,Weight\nStove,3\nFuel canister,13");
  await checkScreen("Pasted list", getButton(page, "Preview"));
  await getButton(page, "Preview").click();
  await checkScreen("List preview", page.getByRole("checkbox", { name: "Include Stove" }));
}

async function visitChat({ page, account, checkScreen }: VisitContext) {
  await page.goto(`${account.tripPath}/chat`);
  await checkScreen("Chat", page.getByText("I can drive"));
  await pressRow(page, "Villanueva's message");
  await checkScreen("Message actions", page.getByRole("dialog"));
  await pressDialogButton(page, "Report");
  await checkScreen("Message report", getButton(page, "Send report"));
  await pressDialogButton(page, "Cancel");
  await page.context().setOffline(true);
  await sendMessage(page, "No signal at the lake.");
  await checkScreen("Offline chat", getButton(page, "1 change waiting"));
  await getButton(page, "1 change waiting").click();
  await checkScreen("Unsent changes", getButton(page, "Discard"));
}

async function visitPermits({ page, checkScreen }: VisitContext) {
  await openTab(page, "Watchlist");
  await checkScreen("Watchlist", page.getByRole("switch", { name: "Alerts for Mt. Whitney" }));
  await pressRow(page, /^Alerts/);
  await checkScreen("Alerts", page.getByRole("button", { name: "New" }).first());
  await getButton(page, "Back").click();
  await openTab(page, "Permits");
  await checkScreen("Permit search", page.getByRole("button", { name: "Salmon" }).first());
  await pressRow(page, "Filter by state");
  await checkScreen("State filter", page.getByRole("dialog"));
  await pressDialogButton(page, "Cancel");
  await pressRow(page, "Enchantment");
  await checkScreen("Permit", page.getByRole("region", { name: "Lottery" }).getByText("Updated"));
  await getButton(page, "Link to Trip").click();
  await checkScreen("Link to Trip", page.getByRole("dialog"));
}

async function visitSettings({ page, checkScreen }: VisitContext) {
  await openTab(page, "Settings");
  await checkScreen("Settings", page.getByRole("switch", { name: "Crash reports" }));
  await pressRow(page, "Maya");
  await checkScreen("Profile", getButton(page, "Save"));
  await getButton(page, "Back").click();
  await pressRow(page, "Set a password");
  await checkScreen("Password", getButton(page, "Save password"));
  await getButton(page, "Back").click();
  await pressRow(page, "Blocked people");
  await checkScreen("Blocked people", page.getByText("Nobody is blocked"));
  await page.goto("/privacy");
  await checkScreen("Privacy page", page.getByRole("heading", { level: 1 }));
}

/** Together these open the signed-in screens and their main dialogs, at any window width. */
export const SCREEN_VISITS = {
  trip: visitTrips,
  crew: visitCrew,
  gear: visitGear,
  "gear import": visitGearImport,
  chat: visitChat,
  permit: visitPermits,
  settings: visitSettings,
};
