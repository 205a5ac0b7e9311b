import "../support/nativeModules";
import { screen, waitFor } from "@testing-library/react-native";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import { BackgroundTaskResult } from "expo-background-task";
import { syncInBackground } from "@/contexts/backgroundSync";
import { defineBackgroundTask } from "@/services/device/backgroundTask";
import * as engineModule from "@/sync/engine";
import {
  expectOnServer,
  expectText,
  fillField,
  killAppInBackground,
  launchApp,
  launchAppAs,
  PUBLIC_URL,
  pressButton,
  pressControl,
  setNetworkConnected,
} from "../support/app";
import { registeredTasks, runRegisteredTasks } from "../support/fakeBackgroundTasks";
import { setSignal } from "../support/fakeNetworking";
import { device, tapNotification } from "../support/fakeNotifications";
import { callServer, createCrew } from "../support/server";

const startEngine = jest.spyOn(engineModule, "startEngine");
const countRunningEngines = () =>
  startEngine.mock.calls.filter(([context]) => !context.signal.aborted).length;

beforeAll(async () => {
  const services = { apiUrl: await callServer("getUrl"), publicUrl: PUBLIC_URL };
  defineBackgroundTask(() => syncInBackground(services));
});

beforeEach(() => registeredTasks.clear());

/** Opens Maya's app on the trip's chat. */
async function openChat() {
  const crew = await createCrew();
  const { maya, jonas, tripPath } = crew;
  await launchAppAs(maya, `/app${tripPath}/chat`);
  await screen.findByLabelText("Message the crew");
  async function mentionMaya() {
    const message = { text: "Can you drive?", mentionIds: [maya.id] };
    await jonas.request("POST", `${tripPath}/messages`, message);
    await callServer("runAlertJobAfter", 2 * MINUTE_MS);
  }
  return { ...crew, mentionMaya };
}

describe("a closed app's task", () => {
  test("sends the outbox, and leaves no engine running", async () => {
    const { jonas, tripPath } = await openChat();
    await setNetworkConnected(false);
    await fillField("Message the crew", "We're out");
    await pressButton("Send");
    await killAppInBackground();
    setSignal(true);

    expect(await runRegisteredTasks()).toEqual([BackgroundTaskResult.Success]);

    const { items } = await jonas.request("GET", `${tripPath}/messages`);
    expect(items).toMatchObject([{ text: "We're out" }]);
    expect(countRunningEngines()).toBe(0);
  });

  test("notifies of a mention once, and a tap opens it without signal", async () => {
    const { mentionMaya } = await openChat();
    await killAppInBackground();
    await mentionMaya();

    await runRegisteredTasks();
    await runRegisteredTasks();

    expect(device.delivered).toMatchObject([
      { content: { title: "Granite Basin", body: "Jonas: Can you drive?" } },
    ]);
    setSignal(false);
    tapNotification(device.delivered[0]);
    await launchApp();
    await expectText("Can you drive?");
  });

  test("notifies of a lottery that another device began to watch", async () => {
    const { maya } = await openChat();
    await runRegisteredTasks();
    await killAppInBackground();
    await maya.request("POST", "/watch", { permitId: "445860" });
    await callServer("openLottery", "445860");

    await runRegisteredTasks();

    expect(device.delivered).toMatchObject([
      { content: { title: "Mt. Whitney: applications are open" } },
    ]);
  });

  test("finishes on the app's engine if the app opens meanwhile", async () => {
    const { mentionMaya } = await openChat();
    await killAppInBackground();
    await mentionMaya();

    const run = runRegisteredTasks();
    await launchApp();
    await run;

    expect(device.delivered).toHaveLength(1);
    expect(countRunningEngines()).toBe(1);
  });
});

test("an open app's task starts no second engine", async () => {
  await openChat();

  await runRegisteredTasks();

  expect(startEngine).toHaveBeenCalledTimes(1);
  expect(countRunningEngines()).toBe(1);
});

test("the end of the session unregisters the task", async () => {
  const { maya } = await openChat();
  expect([...registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]);

  await maya.request("POST", "/auth/sign-out");

  await waitFor(() => expect(registeredTasks.size).toBe(0));
});

test("Notifications sets the trip's level", async () => {
  const { maya, tripPath } = await createCrew();
  await launchAppAs(maya, `/app${tripPath}/notifications`);

  await pressControl("radio", "Off");

  await expectOnServer(maya, "/me", { notificationLevels: { [tripPath.split("/")[2]]: "off" } });
});
