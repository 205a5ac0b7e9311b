import { DAY_MS } from "@trailmuster/contract/durations";
import {
  createInvite,
  createTrip,
  joinTrip,
  postOrFail,
} from "@trailmuster/server/test/support/crew";
import type { TestServer } from "@trailmuster/server/test/support/testServer";
import {
  enterInviteCode,
  getButton,
  getListItem,
  recordSharedTexts,
  selectMenuItem,
} from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";

const INVITE_CODE = /^[A-Z0-9]{8}$/;

async function createOrganizerWithTrip(server: TestServer) {
  const organizer = await server.createUser("Maya");
  const trip = await createTrip(organizer);
  return { organizer, trip, invitePath: `/app/trips/${trip.id}/invite` };
}

test("a user who enters an invite code is joined in both member lists", async ({
  server,
  openApp,
}) => {
  const { organizer, trip } = await createOrganizerWithTrip(server);
  const organizerPage = await openApp(organizer, { path: `/app/trips/${trip.id}` });
  await getButton(organizerPage, "Invite").click();
  await getButton(organizerPage, "Create invite").click();
  const code = await organizerPage.getByText(INVITE_CODE).innerText();
  await getButton(organizerPage, "Back").click();

  const inviteePage = await openApp(await server.createUser("Jonas"));
  await enterInviteCode(inviteePage, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
  await expect(inviteePage.getByRole("heading", { name: trip.name })).toBeVisible();
  await expect(inviteePage.getByText("Maya is organizing")).toBeVisible();
  await getButton(inviteePage, "Join").click();

  await expect(getListItem(inviteePage, "Jonas")).toContainText("joined");
  await expect(getListItem(organizerPage, "Jonas")).toContainText("joined");
});

test("a used invite code is refused", async ({ server, openApp }) => {
  const { organizer, trip } = await createOrganizerWithTrip(server);
  const { code } = await createInvite(organizer, trip.id);
  await postOrFail(await server.createUser("Jonas"), `/invites/${code}/accept`);

  const page = await openApp(await server.createUser("Priya"));
  await enterInviteCode(page, code);

  await expect(page.getByText("This invite has already been used")).toBeVisible();
});

test("an invite link survives a new user's sign-in and Profile Setup", async ({
  server,
  openSignedOut,
}) => {
  const { organizer, trip } = await createOrganizerWithTrip(server);
  const { code } = await createInvite(organizer, trip.id);

  const page = await openSignedOut({ path: `/join/${code}` });
  await signInWithCode(page, server.mailbox, "sam@example.com");
  await page.getByRole("textbox", { name: "Your name" }).fill("Sam");
  await getButton(page, "Continue").click();
  await getButton(page, "Join").click();

  await expect(getListItem(page, "Sam")).toContainText("joined");
});

test("an invite link takes a member straight to the trip", async ({ server, openApp }) => {
  const { organizer, trip } = await createOrganizerWithTrip(server);
  const { code } = await createInvite(organizer, trip.id);

  const page = await openApp(organizer, { path: `/join/${code}` });

  await expect(getListItem(page, "Maya")).toContainText("organizer");
});

test("an expired invite link says so", async ({ server, openApp }) => {
  const { organizer, trip } = await createOrganizerWithTrip(server);
  const { code } = await createInvite(organizer, trip.id);
  server.clock.advance(7 * DAY_MS);

  const page = await openApp(await server.createUser("Jonas"), { path: `/join/${code}` });

  await expect(page.getByText("This invite has expired")).toBeVisible();
});

test("a truncated invite link can be corrected in the code field", async ({ server, openApp }) => {
  const { organizer, trip } = await createOrganizerWithTrip(server);
  const { code } = await createInvite(organizer, trip.id);
  const page = await openApp(await server.createUser("Jonas"), {
    path: `/join/${code.slice(0, 5)}`,
  });
  await expect(page.getByText("Enter the code's 8 letters and digits")).toBeVisible();

  await page.getByRole("textbox", { name: "Invite code" }).fill(code);
  await getButton(page, "Continue").click();

  await expect(getButton(page, "Join")).toBeVisible();
});

test("a user who declines is listed as declined", async ({ server, openApp }) => {
  const { organizer, trip } = await createOrganizerWithTrip(server);
  const { code } = await createInvite(organizer, trip.id);
  const organizerPage = await openApp(organizer, { path: `/app/trips/${trip.id}` });
  const inviteePage = await openApp(await server.createUser("Jonas"), { path: `/join/${code}` });

  await getButton(inviteePage, "Decline").click();

  await expect(inviteePage.getByText("No trips yet")).toBeVisible();
  await expect(getListItem(organizerPage, "Jonas")).toContainText("declined");
});

test("several names each get their own code to share", async ({ server, openApp }) => {
  const { organizer, invitePath } = await createOrganizerWithTrip(server);
  const page = await openApp(organizer, { path: invitePath });
  const sharedTexts = await recordSharedTexts(page);

  await page.getByRole("textbox", { name: "Who is it for?" }).fill("Sam, Priya");
  await getButton(page, "Create 2 invites").click();
  await getButton(page, "Share invite for Priya").click();

  const samCode = await getListItem(page, "Sam").getByText(INVITE_CODE).innerText();
  const priyaCode = await getListItem(page, "Priya").getByText(INVITE_CODE).innerText();
  expect(samCode).not.toBe(priyaCode);
  await expect
    .poll(() => sharedTexts)
    .toEqual([expect.stringContaining(`${server.url}/join/${priyaCode}`)]);
});

test("a revoked invite leaves the list and is refused", async ({ server, openApp }) => {
  const { organizer, trip, invitePath } = await createOrganizerWithTrip(server);
  const { code } = await createInvite(organizer, trip.id, "Sam");
  const organizerPage = await openApp(organizer, { path: invitePath });

  await selectMenuItem(organizerPage, `Options for invite ${code}`, "Revoke invite");
  await getButton(organizerPage, "Revoke").click();

  await expect(organizerPage.getByText("No pending invites")).toBeVisible();
  const inviteePage = await openApp(await server.createUser("Sam"), { path: `/join/${code}` });
  await expect(inviteePage.getByRole("alert")).toContainText("revoked");
});

test("a member is not offered Revoke on another member's invite", async ({ server, openApp }) => {
  const { organizer, trip, invitePath } = await createOrganizerWithTrip(server);
  const member = await server.createUser("Jonas");
  await joinTrip(organizer, trip.id, member);
  const { code } = await createInvite(organizer, trip.id, "Sam");
  const page = await openApp(member, { path: invitePath });

  await getButton(page, `Options for invite ${code}`).click();

  await expect(page.getByRole("menuitem")).toHaveText(["Copy invite"]);
});

test("offline, Invite says that it needs a connection and keeps the names", async ({
  server,
  openApp,
}) => {
  const { organizer, invitePath } = await createOrganizerWithTrip(server);
  const page = await openApp(organizer, { path: invitePath });
  const namesField = page.getByRole("textbox", { name: "Who is it for?" });
  await namesField.fill("Sam");

  await page.context().setOffline(true);
  await namesField.press("Enter");

  await expect(page.getByText("Invites need a connection.")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("cannot be reached");
  await expect(namesField).toHaveValue("Sam");
});
