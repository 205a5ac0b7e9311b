import type { Page } from "@playwright/test";
import { createInvite, createTrip, postOrFail } from "@trailmuster/server/test/support/crew";
import { createCrew, fetchMemberStatuses } from "@trailmuster/server/test/support/tripScenario";
import { getButton, getListItem, recordSharedTexts, selectMenuItem } from "./support/crewActions";
import { expect, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";
import { chooseTripOption, pressDialogButton } from "./support/tripPages";

const URL_PATTERN = /http\S+/;

function getAnswerLink(page: Page, name: string) {
  return page.getByRole("link", { name, exact: true });
}

test("one link brings nine people: a maybe, a no, two guests and a takeover", async ({
  server,
  openApp,
  openSignedOut,
}) => {
  test.slow();
  const dana = await server.createUser("Dana");
  const trip = await createTrip(dana, { name: "Middle Fork" });
  const danaPage = await openApp(dana, { path: `/app/trips/${trip.id}` });
  const danaTexts = await recordSharedTexts(danaPage);
  await getButton(danaPage, "Share a group link").click();
  await expect.poll(() => danaTexts).toHaveLength(1);
  const linkUrl = danaTexts[0].match(URL_PATTERN)[0];

  async function answerAsNewcomer(name: string, answer: string) {
    const page = await openSignedOut({ path: linkUrl });
    await expect(page.getByRole("heading", { name: "Middle Fork" })).toBeVisible();
    await getAnswerLink(page, answer).click();
    await signInWithCode(page, server.mailbox, `${name.toLowerCase()}@example.com`);
    await page.getByRole("textbox", { name: "Your name" }).fill(name);
    await getButton(page, "Continue").click();
    return page;
  }

  const benPage = await test.step("Ben is in after his address, code and name", async () => {
    const page = await answerAsNewcomer("Ben", "I'm going");
    await expect(getListItem(page, "Ben (you)")).toContainText("joined");
    return page;
  });

  await test.step("Ben adds two guests with no signal", async () => {
    await getButton(benPage, "Guests and details").click();
    await benPage.context().setOffline(true);
    await benPage.getByRole("button", { name: "Add a guest" }).click();
    await benPage.getByRole("textbox", { name: "Guest's name" }).fill("Ivy, Ollie");
    await getButton(benPage, "Add 2 guests").click();
    await expect(benPage.getByRole("heading", { name: "Going · 4" })).toBeVisible();
    await benPage.context().setOffline(false);
    await expect(getListItem(danaPage, "Ollie")).toContainText("Guest of Ben");
  });

  await test.step("Cass is a maybe, Eli can't, and three more are going", async () => {
    const cassPage = await answerAsNewcomer("Cass", "Maybe");
    await expect(cassPage.getByText("You're a maybe")).toBeVisible();
    await cassPage.close();
    const eliPage = await openSignedOut({ path: linkUrl });
    await expect(eliPage.getByText("4 going, 1 maybe")).toBeVisible();
    await getAnswerLink(eliPage, "I can't make it").click();
    await expect(eliPage.getByText("Nothing was sent")).toBeVisible();
    for (const name of ["Fran", "Gus", "Hana"]) {
      await postOrFail(await server.createUser(name), `/links/${linkUrl.split("/").at(-1)}/join`, {
        rsvp: "going",
      });
    }
  });

  await test.step("Ivy is sent to Ben, whose invite gives her the guest's row", async () => {
    const ivyPage = await answerAsNewcomer("Ivy", "I'm going");
    await getButton(ivyPage, "I'll ask Ben").click();
    const benTexts = await recordSharedTexts(benPage);
    await selectMenuItem(benPage, "Options for Ivy", "Invite to take over");
    await pressDialogButton(benPage, "Share invite");
    await expect.poll(() => benTexts).toHaveLength(1);
    await ivyPage.goto(benTexts[0].match(URL_PATTERN)[0]);
    await expect(ivyPage.getByText("You take the place of the guest Ivy")).toBeVisible();
    await getButton(ivyPage, "Join").click();
    await expect(ivyPage.getByRole("button", { name: "See all 8" })).toBeVisible();
  });

  await danaPage.getByRole("button", { name: "See all 8" }).click();
  await expect(danaPage.getByRole("heading", { name: /·/ })).toHaveText(["Going · 7", "Maybe · 1"]);
  await expect(danaPage.getByRole("button", { name: "Guest of Ben" })).toHaveText([/Ollie/]);
});

test("a signed-in user joins by their tap on the link's page, and not by an address alone", async ({
  server,
  openApp,
}) => {
  const { organizer, trip, tripPath } = await createCrew(server);
  const { token } = (await organizer.put(`${tripPath}/link`)).body;
  const page = await openApp(await server.createUser("Jonas"));
  await page.evaluate(() => navigator.serviceWorker.ready);

  await page.goto(`/app/link/${token}?rsvp=going`);
  await expect(getButton(page, "I'm going")).toBeEnabled();
  expect(await fetchMemberStatuses(organizer, trip.id)).not.toHaveProperty("Jonas");

  await page.goto(`/g/${token}`);
  await getAnswerLink(page, "I'm going").click();
  await expect(getListItem(page, "Jonas (you)")).toContainText("joined");
});

test("a used code says so before sign-in", async ({ server, openSignedOut }) => {
  const { organizer, trip } = await createCrew(server);
  const { code } = await createInvite(organizer, trip.id);
  await postOrFail(await server.createUser(), `/invites/${code}/accept`);

  const page = await openSignedOut({ path: `/join/${code}` });

  await expect(page.getByText("This invite has already been used")).toBeVisible();
});

test("removing a member replaces the group link by default", async ({ server, openApp }) => {
  const { organizer, tripPath } = await createCrew(server);
  const { token } = (await organizer.put(`${tripPath}/link`)).body;
  const page = await openApp(organizer, { path: `/app${tripPath}` });

  await selectMenuItem(page, "Options for Sam", "Remove from trip");
  await expect(page.getByRole("checkbox", { name: "Replace the group link" })).toBeChecked();
  await pressDialogButton(page, "Remove");

  await expect(page.getByText("Removed Sam")).toBeVisible();
  expect((await server.signedOut.get(`/links/${token}`)).status).toBe(410);
});

test("the same crew again: an earlier companion accepts on Trips, and can take the trip over", async ({
  server,
  openApp,
}) => {
  const { organizer, member, trip: earlierTrip } = await createCrew(server);
  const trip = await createTrip(organizer, { name: "Selway" });
  const memberPage = await openApp(member);
  const organizerPage = await openApp(organizer, { path: `/app/trips/${trip.id}/invite` });

  await organizerPage.getByRole("button", { name: earlierTrip.name }).click();
  await pressDialogButton(organizerPage, "Invite 1 person");
  await expect(memberPage.getByText("Maya invites you to", { exact: true })).toBeVisible();
  await getButton(memberPage, "Join").click();
  await expect(getListItem(memberPage, "Sam (you)")).toContainText("joined");

  await getButton(organizerPage, "Back").click();
  await chooseTripOption(organizerPage, "Hand over or leave");
  await pressDialogButton(organizerPage, "Sam");
  await pressDialogButton(organizerPage, "Make organizer");
  await expect(getListItem(memberPage, "Sam (you)")).toContainText("organizer");
});
