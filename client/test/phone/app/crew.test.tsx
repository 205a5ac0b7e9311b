import "../support/nativeModules";
import { screen } from "@testing-library/react-native";
import {
  expectText,
  launchApp,
  launchAppAs,
  openLink,
  PUBLIC_URL,
  pressButton,
  signInWithCode,
} from "../support/app";
import { createCrew, createUser } from "../support/server";

async function createLinkedCrew() {
  const crew = await createCrew();
  const { token } = await crew.maya.request("PUT", `${crew.tripPath}/link`);
  return { ...crew, linkPath: `/g/${token}` };
}

test("a group link shows the trip before sign-in, and the answer survives it", async () => {
  const { linkPath } = await createLinkedCrew();
  const priya = await createUser("Priya");
  await launchApp(linkPath);
  await expectText("Maya invites you to");

  await pressButton("Maybe");
  await signInWithCode(priya.email);

  await expectText(/You're a maybe/);
});

test("a group link takes a member's running app to the trip", async () => {
  const { jonas, linkPath } = await createLinkedCrew();
  await launchAppAs(jonas);
  await expectText("Granite Basin");

  await openLink(`${PUBLIC_URL}${linkPath}`);

  await expectText("Jonas (you)");
});

test("leaving warns that the member's part of the plan goes too", async () => {
  const { jonas, tripPath } = await createCrew();
  await launchAppAs(jonas, `/app${tripPath}`);

  await pressButton("Leave Trip");

  await expectText(/frees your gear, meals, tasks and seats, and deletes your details, cars/);
});

test("invites made together are listed in the order typed, above earlier ones", async () => {
  const { maya, tripPath } = await createCrew();
  const labels = ["Zed", "Ana", "Leo", "Bo", "Sam"].map(name => `${name} Lee`);
  await maya.request("POST", `${tripPath}/invites`, { label: "Ivy Lee" });
  await maya.request("POST", `${tripPath}/invites/batch`, { labels });

  await launchAppAs(maya, `/app${tripPath}/invite`);

  const titles = await screen.findAllByText(/ Lee$/);
  expect(titles.map(title => title.props.children)).toEqual([...labels, "Ivy Lee"]);
});
