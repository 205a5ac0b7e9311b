import "../support/nativeModules";
import { screen } from "@testing-library/react-native";
import { expectText, fillField, launchAppAs, pressButton } from "../support/app";
import { createCrew } from "../support/server";

test("someone who is owed money is asked how to pay them, until they have said", async () => {
  const { maya, tripPath } = await createCrew();
  await launchAppAs(maya, `/app${tripPath}/costs`);
  await pressButton("Add expense");
  await fillField("What for", "Groceries");
  await fillField("Amount", "90");
  await pressButton("Save");

  await pressButton("Say how to pay you");
  await fillField("How to pay", "Cash");
  await pressButton("Save");

  await expectText("Jonas pays you $45.00");
  expect(screen.queryByText("Say how to pay you")).toBeNull();
});
