import "../support/nativeModules";
import { screen } from "@testing-library/react-native";
import { expectOnServer, expectText, launchAppAs, pressButton, pressControl } from "../support/app";
import { createCrew, createUser } from "../support/server";

const ENCHANTMENTS_ID = "FAC-233273-233273";

test("a trip started from a lottery has the permit's name and tentative dates", async () => {
  await launchAppAs(await createUser(), `/app/permits/${ENCHANTMENTS_ID}`);
  await expectText("Open now");
  await pressButton("Link to Trip");

  await pressButton("Create a trip");

  expect(await screen.findByLabelText("Trip name")).toHaveDisplayValue("Enchantments");
  expect(screen.getByRole("radio", { name: "Sometime between" })).toBeChecked();
});

test("a win takes the only date that was asked for", async () => {
  const { maya, tripPath } = await createCrew();
  const linkPath = `${tripPath}/permits/${ENCHANTMENTS_ID}`;
  await maya.request("PUT", linkPath);
  await maya.request("PUT", `${linkPath}/entry`, {
    status: "applied",
    requestedDates: ["2099-08-10"],
  });
  await launchAppAs(maya, `/app${linkPath}`);
  await pressButton("Update my entry");

  await pressControl("radio", "Won");
  await pressButton("Save entry");

  await expectOnServer(maya, `${tripPath}/entries`, { items: [{ wonDate: "2099-08-10" }] });
});
