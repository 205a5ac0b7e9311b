import { expect, type Locator, type Page } from "@playwright/test";
import { addFile, PNG } from "@trailmuster/server/test/files/sampleFiles";
import { enterInviteCode, getButton, selectMenuItem, sendMessage } from "./crewActions";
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
  await page.goto(account.groupLinkPath);
  await checkScreen("Group link", getButton(page, "I'm going"));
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
  await selectMenuItem(page, "Gear list options", "Enter my weights");
  await checkScreen("My weights", getButton(page, "Save"));
  await getButton(page, "Back").click();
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

async function visitCosts({ page, account, checkScreen }: VisitContext) {
  const { organizer, member, addRecord } = account;
  const parts = [organizer, member].map(({ id }, index) => ({ memberId: id, value: index + 1 }));
  const expense = { title: "Groceries", amount: 9000, paidBy: member.id, date: "2026-08-01" };
  await addRecord("expenses", { ...expense, split: { mode: "shares", parts } });
  await pressRow(page, LONG_TRIP_NAME);
  await openTab(page, "Costs");
  await checkScreen("Costs", page.getByRole("button", { name: "Mark paid" }));
  await getButton(page, "Everyone's balance").click();
  await checkScreen("Everyone's balance", getButton(page, "Record a payment"));
  await pressRow(page, "Mark paid");
  await checkScreen("Payment form", getButton(page, "Save"));
  await pressRow(page, "From, Maya");
  await checkScreen("Member picker", page.getByRole("dialog"));
  await pressDialogButton(page, "Cancel");
  await getButton(page, "Back").click();
  await pressRow(page, "You owe");
  await checkScreen("One balance", page.getByText("How it adds up"));
  await pressRow(page, /^Groceries/);
  await checkScreen("Expense", getButton(page, "Edit"));
  await getButton(page, "Edit").click();
  await checkScreen("Expense form", getButton(page, "More shares for Maya"));
}

async function visitPlan({ page, account: { member, addRecord }, checkScreen }: VisitContext) {
  await addRecord("plan-items", { date: "2099-08-01", kind: "dinner", title: "Green curry" });
  await addRecord("tasks", { title: "Download maps", everyone: true, dueDate: "2026-08-01" });
  await addRecord("vehicles", { kind: "car", name: "Outback", seats: 4, driverId: member.id });
  await pressRow(page, LONG_TRIP_NAME);
  await openTab(page, "Plan");
  const titlesBySection = { Days: /^Green curry/, "To-do": /^Download maps/, Rides: /^Outback/ };
  for (const [section, title] of Object.entries(titlesBySection)) {
    await page.getByRole("radio", { name: section }).click();
    await checkScreen(section, page.getByRole("button", { name: title }));
    await pressRow(page, title);
    await checkScreen(`${section} form`, getButton(page, "Save"));
    await getButton(page, "Back").click();
  }
}

async function visitMembers({ page, account, checkScreen }: VisitContext) {
  const { member, apiPath } = account;
  await member.patch(`${apiPath}/members/${member.id}`, { phone: "208-555-0100" });
  await pressRow(page, LONG_TRIP_NAME);
  await chooseTripOption(page, "Activity");
  await checkScreen("Activity", page.getByRole("heading", { name: "Today" }));
  await getButton(page, "Back").click();
  await chooseTripOption(page, "Notifications");
  await checkScreen("Notifications", page.getByRole("radio", { name: "Important only" }));
  await getButton(page, "Back").click();
  await pressRow(page, "Guests and details");
  await checkScreen("Crew", page.getByRole("radio", { name: "Maybe" }));
  for (const formName of ["About me", "Add a guest"]) {
    await pressRow(page, formName);
    await checkScreen(formName, page.getByRole("textbox").first());
    await getButton(page, "Back").click();
  }
  await pressRow(page, /^Maximiliana/);
  await checkScreen("Crew member", page.getByText("208-555-0100"));
  await pressRow(page, "Remove from trip");
  await checkScreen("Removal confirmation", page.getByRole("dialog"));
}

async function visitLottery({ page, account, checkScreen }: VisitContext) {
  const { member, apiPath, addRecord } = account;
  const permitPath = `${apiPath}/permits/FAC-234623-234623`;
  await member.put(permitPath, {});
  await member.put(`${permitPath}/entry`, { status: "won", wonDate: "2099-08-02" });
  await addRecord("date-options", { startDate: "2099-08-08", endDate: "2099-08-11" });
  await pressRow(page, LONG_TRIP_NAME);
  await pressRow(page, "Which dates work?");
  await page.getByRole("radio", { name: "If need be" }).click();
  await checkScreen("Date poll", page.getByText("If need be (1)"));
  await getButton(page, "Back").click();
  await pressRow(page, "Who applied for what");
  await checkScreen("Lottery grid", getButton(page, "Middle Fork: I applied"));
  await pressRow(page, "Make this the trip");
  await checkScreen("Make this the trip", getButton(page, "Set the trip"));
}

async function visitFilesAndPages({ page, account, checkScreen }: VisitContext) {
  const { organizer, apiPath } = account;
  await addFile(organizer, apiPath, { name: "Permit.png", bytes: PNG });
  await pressRow(page, LONG_TRIP_NAME);
  await chooseTripOption(page, "Files");
  await checkScreen("Files", getButton(page, "Options for Permit.png"));
  await pressRow(page, /^Permit\.png/);
  await checkScreen("File", getButton(page, "Open"));
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();
  await chooseTripOption(page, "Trip sheet");
  await pressRow(page, "Say when you're due out");
  await checkScreen("If you're late", getButton(page, "Save"));
  await getButton(page, "Save").click();
  for (const linkPath of ["safety/link", "link"]) {
    const { url } = (await organizer.put(`${apiPath}/${linkPath}`, {})).body;
    await page.goto(new URL(url).pathname);
    await checkScreen(`Public page of ${linkPath}`, page.getByRole("heading", { level: 1 }));
  }
}

const RESPONSIVE_VISITS = {
  trip: visitTrips,
  crew: visitCrew,
  gear: visitGear,
  "gear import": visitGearImport,
  cost: visitCosts,
  chat: visitChat,
  permit: visitPermits,
  settings: visitSettings,
};

/** These screens have the same elements at any window width. */
const SINGLE_LAYOUT_VISITS = {
  plan: visitPlan,
  member: visitMembers,
  lottery: visitLottery,
  "file and public": visitFilesAndPages,
};

/** Together these open the signed-in screens, their main dialogs and the public pages. */
export const SCREEN_VISITS = {
  phone: { ...RESPONSIVE_VISITS, ...SINGLE_LAYOUT_VISITS },
  wide: RESPONSIVE_VISITS,
};
