import { createChat } from "./support/chatFixture";
import { getButton } from "./support/crewActions";
import { expect, test } from "./support/fixtures";

test("a report cannot be cancelled while a retry could still mail it", async ({
  server,
  openApp,
}) => {
  const { maya, path, postAsJonas } = await createChat(server);
  await postAsJonas("Buy my watches");
  const page = await openApp(maya, { path });
  await page.getByRole("button", { name: "Options for Jonas's message" }).click();
  await getButton(page, "Report").click();
  await page.context().setOffline(true);

  await getButton(page, "Send report").click();

  await expect(getButton(page, "Cancel")).toBeDisabled();
  await expect(page.getByRole("alert")).toContainText("cannot be reached");
  await expect(getButton(page, "Cancel")).toBeEnabled();
});
