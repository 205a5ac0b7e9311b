import "../support/nativeModules";
import { act, fireEventAsync, screen, waitFor, within } from "@testing-library/react-native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  View,
} from "react-native";
import { tokenStore } from "@/services/device/token";
import {
  expectText,
  fillField,
  launchApp,
  launchAppAs,
  openLink,
  PUBLIC_URL,
  pressButton,
  pressControl,
  signInWithCode,
} from "../support/app";
import { createCrew, createUser } from "../support/server";

const INVITATION_TEXT = "You're invited. Maya is organizing this trip.";

test("the splash screen stays until the session has loaded", async () => {
  let finishRead: (token: null) => void;
  jest.spyOn(tokenStore, "read").mockReturnValueOnce(
    new Promise(resolve => {
      finishRead = resolve;
    }),
  );
  await launchApp();
  expect(hideSplashScreen).not.toHaveBeenCalled();
  await act(async () => finishRead(null));
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
});

describe("an invite link", () => {
  test.each([`${PUBLIC_URL}/join/`, "trailmuster://join/"])(
    "opens in the running app from %s",
    async prefix => {
      const code = await (await createCrew()).createInviteCode();
      await launchAppAs(await createUser("Priya"));
      await expectText("No trips yet");
      await openLink(`${prefix}${code}`);
      await expectText(INVITATION_TEXT);
    },
  );

  test("that launched the app opens after sign-in", async () => {
    const code = await (await createCrew()).createInviteCode();
    const priya = await createUser("Priya");
    await launchApp(`/join/${code}`);
    await signInWithCode(priya.email);
    await expectText(INVITATION_TEXT);
  });

  test("replaces an earlier one that is waiting for sign-in", async () => {
    const code = await (await createCrew()).createInviteCode();
    const priya = await createUser("Priya");
    await launchApp("/join/AAAAAAAA");
    await openLink(`${PUBLIC_URL}/join/${code}`);
    await signInWithCode(priya.email);
    await expectText(INVITATION_TEXT);
  });
});

describe("with the keyboard open", () => {
  const KEYBOARD_FRAME = { screenX: 0, screenY: 544, width: 390, height: 300 };

  async function openKeyboard() {
    const eventName = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: KEYBOARD_FRAME }));
  }

  async function expectAboveKeyboard(text: string) {
    await expectText(text);
    const avoider = screen
      .UNSAFE_getAllByType(KeyboardAvoidingView)
      .find(candidate => within(candidate).queryByText(text));
    const [nativeView] = avoider.findByType(View).children;
    const layout = { x: 0, y: 0, width: 390, height: 844 };
    await fireEventAsync(nativeView, "layout", { nativeEvent: { layout }, persist() {} });
    expect(nativeView).toHaveStyle({ paddingBottom: KEYBOARD_FRAME.height });
  }

  test("a form stays above it", async () => {
    await launchAppAs(await createUser(), "/app/settings/password");
    await expectText("Save password");
    await openKeyboard();
    await expectAboveKeyboard("Save password");
  });

  test("a new toast appears above it", async () => {
    await launchAppAs(await createUser(), "/app/settings/password");
    await fillField("New password", "granite larch marmot");
    await openKeyboard();
    await pressButton("Save password");
    await expectAboveKeyboard("Password saved");
  });

  test("a dialog closes it", async () => {
    await launchAppAs(await createUser(), "/app/trips/new");
    await fillField("Trip name", "Larch March");
    await openKeyboard();
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    await pressButton("Back");
    await expectText("Discard changes?");
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

test("a dialog hides the screen behind it from screen readers", async () => {
  await launchAppAs(await createUser(), "/app/settings");
  await pressButton("Delete account");
  await expectText("Delete your account?");
  expect(screen.queryByText("Download my data")).toBeNull();
});

if (Platform.OS === "ios") {
  test("VoiceOver reads a field's error", async () => {
    await launchAppAs(await createUser(), "/join");
    await pressButton("Continue");
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        expect.stringContaining("8 letters and digits"),
        { queue: true },
      ),
    );
  });
}

if (Platform.OS === "android") {
  describe("the Back button", () => {
    const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    test("returns from a linked screen to Trips", async () => {
      await launchAppAs(await createUser(), "/join");
      await expectText("Got an invite?");
      await pressHardwareBack();
      await expectText("No trips yet");
    });

    test("asks before it discards typed text", async () => {
      await launchAppAs(await createUser(), "/app/trips/new");
      await fillField("Trip name", "Larch March");
      await pressHardwareBack();
      await expectText("Discard changes?");
    });

    test("closes a dialog but not its screen", async () => {
      await launchAppAs(await createUser(), "/app/trips/new");
      await pressButton(/^Start date/);
      await pressHardwareBack();
      await expectText("New trip");
    });

    test("closes a menu but not its screen", async () => {
      const { maya, tripPath } = await createCrew();
      await launchAppAs(maya, `/app${tripPath}`);
      await pressButton("Trip options");
      await pressHardwareBack();
      expect(screen.queryByText("Trip sheet")).toBeNull();
      await expectText("Overview");
    });

    test("closes a screen that covers a gear selection", async () => {
      const { maya, tripPath } = await createCrew();
      await maya.request("POST", `${tripPath}/gear`, { name: "Stove" });
      await launchAppAs(maya, `/app${tripPath}/gear`);
      await pressButton("Gear list options");
      await pressControl("menuitem", "Select items");
      await pressButton("Trip options");
      await pressControl("menuitem", "Files");
      await expectText("No files yet");
      await pressHardwareBack();
      await expectText("0 selected");
    });

    test("returns from a later step of Sign In to the first", async () => {
      await launchApp();
      await pressButton("Use a password");
      await pressHardwareBack();
      await expectText("Send me a code");
    });
  });
}
