// Runs the whole app against the real server.
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { timeoutManager } from "@tanstack/react-query";
import {
  act,
  configure,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { Provider } from "jotai";
import { AppState } from "react-native";
// Loaded here, so that compiling it does not count toward the first test's timeouts.
import "@/navigation/deferredScreens";
import { clearInitialURL } from "@/services/device/initialUrl";
import { tokenStore } from "@/services/device/token";
import { writeSession } from "@/sync/storage/sessionStorage";
import { App } from "../../../App";
import { resetCalendar } from "./fakeCalendar";
import { keychain } from "./fakeKeychain";
import { deliverLink } from "./fakeLinking";
import { setSignal } from "./fakeNetworking";
import { resetDevice } from "./fakeNotifications";
import { callServer, startServer, stopServer, type TestUser } from "./server";

export const PUBLIC_URL = "https://trailmuster.example";

configure({ asyncUtilTimeout: 30_000 });

// The query cache's five-minute expiry timers would keep jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeAll(startServer);
afterAll(stopServer);

beforeEach(async () => {
  // Responses and socket frames arrive at any time, so their updates cannot be inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
  jest.clearAllMocks();
  clearInitialURL();
  resetDevice();
  resetCalendar();
  keychain.lockState = "unlocked";
  setSignal(true);
});

afterEach(() => {
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
});

/** Starts the app with whatever the device has stored, by a link to `path` if one is given. */
export async function launchApp(path?: string) {
  const services = { apiUrl: await callServer("getUrl"), publicUrl: PUBLIC_URL };
  if (path) deliverLink(`${PUBLIC_URL}${path}`);
  await renderAsync(<App services={services} />, { wrapper: Provider });
}

export async function storeSession(user: TestUser) {
  const session = { token: user.token, profile: await user.request("GET", "/me") };
  await writeSession({ storage: AsyncStorage, tokenStore }, session);
}

export async function launchAppAs(user: TestUser, path?: string) {
  await storeSession(user);
  await launchApp(path);
}

export async function restartApp() {
  await screen.unmountAsync();
  clearInitialURL();
  await launchApp();
}

/** Keeps only what the app writes at once: a suspended process runs no timer and no cleanup. */
export async function killAppInBackground() {
  for (const [type, listener] of AppState.addEventListener.mock.calls) {
    if (type === "change") listener("background");
  }
  await new Promise(setImmediate);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await screen.unmountAsync();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries);
  clearInitialURL();
}

export function openLink(url: string) {
  return act(async () => deliverLink(url));
}

export function setNetworkConnected(isConnected: boolean) {
  setSignal(isConnected);
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  return act(async () => listener({ isConnected }));
}

export async function pressControl(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeTruthy();
}

/** Waits until the server answers `GET path` with a body that matches `expected`. */
export async function expectOnServer(user: TestUser, path: string, expected: object) {
  await waitFor(async () => expect(await user.request("GET", path)).toMatchObject(expected));
}

export async function signInWithCode(email: string) {
  await fillField("E-mail", email);
  await pressButton("Send me a code");
  await expectText("Check your e-mail");
  await fillField("Code", await callServer("getLatestCode", email));
}
