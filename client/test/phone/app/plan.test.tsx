import "../support/nativeModules";
import { expectText, fillField, launchAppAs, pressButton, pressControl } from "../support/app";
import { createCrew } from "../support/server";

test("the Plan tab adds a dinner, which its author offers to cook", async () => {
  const { maya, tripPath } = await createCrew();
  await launchAppAs(maya, `/app${tripPath}/plan`);
  await pressButton("Add a camp or meal");
  await pressControl("radio", "Dinner");
  await fillField("Dish (optional)", "Green curry");
  await pressButton("Save");
  await pressButton("I'll cook: Green curry");
  await expectText("Dinner · You");
});
