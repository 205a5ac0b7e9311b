import "../support/nativeModules";
import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import {
  expectOnServer,
  expectText,
  fillField,
  killAppInBackground,
  launchApp,
  launchAppAs,
  openLink,
  PUBLIC_URL,
  pressButton,
  restartApp,
  setNetworkConnected,
  signInWithCode,
  storeSession,
} from "../support/app";
import { keychain } from "../support/fakeKeychain";
import { setSignal } from "../support/fakeNetworking";
import { tapNotification } from "../support/fakeNotifications";
import { createCrew, createUser } from "../support/server";

const WHITNEY_ID = "FAC-445860-445860";

describe("a locked keychain", () => {
  beforeEach(async () => {
    await storeSession(await createUser());
  });

  test("is readable once the phone has been unlocked since it started", async () => {
    keychain.lockState = "locked";
    await launchApp();
    await expectText("No trips yet");
  });

  test("is read again when it unlocks just after the launch", async () => {
    keychain.lockState = "lockedSinceBoot";
    await launchApp();
    keychain.lockState = "unlocked";
    await expectText("No trips yet");
  });

  test("keeps the session for the next launch", async () => {
    keychain.lockState = "lockedSinceBoot";
    await launchApp();
    await expectText("Send me a code");
    expect(console.error).toHaveBeenCalledWith(new Error("User interaction is not allowed."));
    console.error.mockClear();
    keychain.lockState = "unlocked";
    await restartApp();
    await expectText("No trips yet");
  });
});

describe("after a kill in the background", () => {
  test("a message that had just arrived is readable offline", async () => {
    const { maya, jonas, tripPath } = await createCrew();
    await launchAppAs(maya, `/app${tripPath}/chat`);
    await expectText("No messages yet");
    await jonas.request("POST", `${tripPath}/messages`, { id: randomUUID(), text: "I'll drive" });
    await expectText("I'll drive");
    await killAppInBackground();
    setSignal(false);
    await launchApp(`/app${tripPath}/chat`);
    await expectText("I'll drive");
  });

  test("a message that was waiting is sent once", async () => {
    const { maya, jonas, tripPath } = await createCrew();
    await launchAppAs(maya, `/app${tripPath}/chat`);
    await fillField("Message the crew", "At the pass");
    await setNetworkConnected(false);
    await pressButton("Send");
    await killAppInBackground();
    setSignal(true);
    await launchApp();
    await expectOnServer(jonas, `${tripPath}/messages`, { items: [{ text: "At the pass" }] });
  });
});

describe("the link of an alert mail", () => {
  const path = `/app/permits/${WHITNEY_ID}`;

  test("opens the permit in the running app", async () => {
    await launchAppAs(await createUser());
    await expectText("No trips yet");
    await openLink(`${PUBLIC_URL}${path}`);
    await expectText(WHITNEY_ID);
  });

  test("opens the permit from a cold start, with Trips behind it", async () => {
    await launchAppAs(await createUser(), path);
    await expectText(WHITNEY_ID);
    await pressButton("Back");
    await expectText("No trips yet");
  });

  test("opens the permit after sign-in", async () => {
    const maya = await createUser();
    await launchApp(path);
    await signInWithCode(maya.email);
    await expectText(WHITNEY_ID);
  });
});

test("a notification that launched the app does not open again at the next launch", async () => {
  tapNotification({ content: { data: { permitId: WHITNEY_ID } } });
  await launchAppAs(await createUser());
  await expectText(WHITNEY_ID);
  await restartApp();
  await expectText("No trips yet");
  expect(screen.queryByText(WHITNEY_ID)).toBeNull();
});
