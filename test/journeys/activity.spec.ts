import { createSession } from "@trailmuster/server/auth/sessions";
import { createChat } from "./support/chatFixture";
import { getButton } from "./support/crewActions";
import { expect, test } from "./support/fixtures";

test("a banner leads to what changed for the user, then goes on every device", async ({
  server,
  openApp,
}) => {
  const { maya, jonas, tripPath } = await createChat(server);
  await maya.put(`${tripPath}/organizer`, { userId: jonas.id });
  const token = await createSession(server.context, jonas.id);
  const page = await openApp(jonas, { path: `/app${tripPath}/gear` });
  const secondPage = await openApp({ ...jonas, token }, { path: `/app${tripPath}` });
  const sentence = "Maya made you the organizer";
  const secondBanner = secondPage.getByRole("status").filter({ hasText: sentence });
  await expect(secondBanner).toBeVisible();

  await getButton(page, "View").click();

  await expect(page.getByRole("article").filter({ hasText: "New" })).toContainText(sentence);
  await expect(secondBanner).toBeHidden();
});
