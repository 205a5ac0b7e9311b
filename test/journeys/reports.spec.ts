import { createChat } from "./support/chatFixture";
import { getButton } from "./support/crewActions";
import { expect, type Fixtures, test } from "./support/fixtures";

async function openReportDialog({ server, openApp }: Pick<Fixtures, "server" | "openApp">) {
  const { maya, path, postAsJonas } = await createChat(server);
  await postAsJonas("Buy my watches");
  const page = await openApp(maya, { path });
  await page.getByRole("button", { name: "Options for Jonas's message" }).click();
  await getButton(page, "Report").click();
  return page;
}

test("a report mails the message and the reason to support", async ({ server, openApp }) => {
  const page = await openReportDialog({ server, openApp });

  await page.getByRole("textbox", { name: "What's wrong?" }).fill("Advertising");
  await getButton(page, "Send report").click();

  await expect(page.getByText("Report sent.")).toBeVisible();
  const report = server.mailbox.mails.find(mail => mail.to === "support@trailmuster.example");
  expect(report?.text).toContain("Buy my watches");
  expect(report?.text).toContain("Advertising");
});

test("a report keeps its reason when the chat moves to the side pane", async ({
  server,
  openApp,
}) => {
  const page = await openReportDialog({ server, openApp });
  const reasonField = page.getByRole("textbox", { name: "What's wrong?" });
  await reasonField.fill("Advertising");

  await page.setViewportSize({ width: 1024, height: 768 });

  await expect(page.getByRole("region", { name: "Chat" })).toBeVisible();
  await expect(reasonField).toHaveValue("Advertising");
});

test("a report cannot be cancelled while a retry could still mail it", async ({
  server,
  openApp,
}) => {
  const page = await openReportDialog({ server, openApp });
  await page.context().setOffline(true);

  await getButton(page, "Send report").click();

  await expect(getButton(page, "Cancel")).toBeDisabled();
  await expect(page.getByRole("alert")).toContainText("cannot be reached");
  await expect(getButton(page, "Cancel")).toBeEnabled();
});
