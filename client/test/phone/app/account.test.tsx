import "../support/nativeModules";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { tokenStore } from "@/services/device/token";
import {
  expectOnServer,
  expectText,
  fillField,
  launchApp,
  launchAppAs,
  pressButton,
  pressControl,
  restartApp,
  signInWithCode,
} from "../support/app";
import { deliverLink } from "../support/fakeLinking";
import { waitForSharedFile } from "../support/files";
import { callServer, createCrew, createUser } from "../support/server";

const PASSWORD = "granite larch marmot";

test("Sign In and Profile Setup lead a new user to Trips", async () => {
  await launchApp();
  await signInWithCode("new@example.com");
  await fillField("Your name", "Maya");
  await pressButton("Continue");
  await expectText("No trips yet");
});

test("Sign In accepts a password", async () => {
  const maya = await createUser();
  await maya.request("PUT", "/me/password", { password: PASSWORD });
  await launchApp();
  await pressButton("Use a password");
  await fillField("E-mail", maya.email);
  await fillField("Password", PASSWORD);
  await pressButton("Sign in");
  await expectText("No trips yet");
});

test("a token that outlived an uninstall in the keychain is discarded", async () => {
  await launchAppAs(await createUser());
  await expectText("No trips yet");
  await AsyncStorage.clear();
  await restartApp();
  await expectText("Send me a code");
  expect(await tokenStore.read()).toBeNull();
});

test("Settings changes the units", async () => {
  const maya = await createUser();
  await launchAppAs(maya);
  await pressControl("tab", "Settings");
  await pressControl("radio", "Metric (kg, g)");
  await expectOnServer(maya, "/me", { unitSystem: "metric" });
});

test("Settings shares the user's data as a file", async () => {
  const maya = await createUser();
  await launchAppAs(maya, "/app/settings");
  await pressButton("Download my data");
  expect((await waitForSharedFile()).text).toContain(maya.email);
});

test("Settings signs out", async () => {
  await launchAppAs(await createUser(), "/app/settings");
  await pressButton("Sign out");
  await expectText("Sign out?");
  await pressButton("Sign out");
  await expectText("Send me a code");
  expect(await tokenStore.read()).toBeNull();
});

test("sign-out removes the exported data file", async () => {
  await launchAppAs(await createUser(), "/app/settings");
  await pressButton("Download my data");
  const { uri } = await waitForSharedFile();
  await pressButton("Sign out");
  await expectText("Sign out?");
  await pressButton("Sign out");
  await expectText("Send me a code");
  expect(new File(uri).exists).toBe(false);
});

test("the code step survives a restart", async () => {
  await launchApp();
  await fillField("E-mail", "restart@example.com");
  await pressButton("Send me a code");
  await expectText("Check your e-mail");
  await restartApp();
  await expectText(/We sent a six-digit code to restart@example.com/);
});

test("a sign-in link that arrives while the app runs asks for a tap", async () => {
  await launchApp();
  await expectText("Send me a code");
  await act(async () => deliverLink("trailmuster://app/sign-in#email=a%40example.com&linkToken=1"));
  await expectText("Sign in on this device as a@example.com?");
});

test("Settings deletes the account", async () => {
  await launchAppAs(await createUser(), "/app/settings");
  await pressButton("Delete account");
  await pressButton("Delete my account");
  await expectText("Your account was deleted.");
});

test("Edit Profile saves the name", async () => {
  await launchAppAs(await createUser("Maya"), "/app/settings");
  await pressButton(/Maya/);
  await fillField("Your name", "Maya Lin");
  await pressButton("Save");
  await expectText("Maya Lin");
});

test("Edit Profile uploads a photo as a binary body", async () => {
  const base64 = await callServer("createJpegBase64");
  const image = { saveAsync: async () => ({ uri: "file:///avatar.jpg", base64 }) };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///photo.heic" }] });
  ImageManipulator.manipulate.mockReturnValue({ resize: () => ({ renderAsync: () => image }) });
  const maya = await createUser();
  await launchAppAs(maya, "/app/settings/profile");
  await pressButton("Add a photo");
  await expectText("Change photo");
  await pressButton("Save");
  await expectOnServer(maya, "/me", { avatarUrl: expect.any(String) });
});

test("Password sets a password", async () => {
  const maya = await createUser();
  await launchAppAs(maya, "/app/settings/password");
  await fillField("New password", PASSWORD);
  await pressButton("Save password");
  await expectText("Password saved");
  await expectOnServer(maya, "/me", { hasPassword: true });
});

test("Blocked People unblocks a person", async () => {
  const { maya, jonas } = await createCrew();
  await maya.request("PUT", `/me/blocks/${jonas.id}`);
  await launchAppAs(maya, "/app/settings/blocked");
  await pressButton("Unblock Jonas");
  await expectText("Nobody is blocked");
});
