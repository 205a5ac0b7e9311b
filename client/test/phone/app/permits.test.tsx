import "../support/nativeModules";
import { act, screen, waitFor } from "@testing-library/react-native";
import {
  expectOnServer,
  expectText,
  fillField,
  launchAppAs,
  pressButton,
  pressControl,
} from "../support/app";
import { device, tapNotification } from "../support/fakeNotifications";
import { callServer, createCrew, createUser } from "../support/server";

const WHITNEY_ID = "FAC-445860-445860";

async function createWhitneyWatcher() {
  const maya = await createUser();
  await maya.request("POST", "/watch", { permitId: WHITNEY_ID });
  return maya;
}

test("Permit Search finds a permit and opens it", async () => {
  await launchAppAs(await createUser());
  await pressControl("tab", "Permits");
  await fillField("Search permits", "whitney");
  await expectText(/^1 permit ·/);
  await pressButton(/Mt\. Whitney/);
  await expectText(WHITNEY_ID);
});

test("Permit Detail watches a permit, which schedules a local notification", async () => {
  const maya = await createUser();
  device.permission = "undetermined";
  await launchAppAs(maya, `/app/permits/${WHITNEY_ID}`);
  await pressButton("Watch");
  await expectOnServer(maya, "/watch", { items: [{ permitId: WHITNEY_ID }] });
  await waitFor(() => expect([...device.pending.keys()].join()).toContain(WHITNEY_ID));
});

test("a tap on a notification opens Permit Detail", async () => {
  await launchAppAs(await createUser());
  await expectText("No trips yet");
  await act(async () => tapNotification({ content: { data: { permitId: WHITNEY_ID } } }));
  await expectText(WHITNEY_ID);
});

test("a tap on a notification that launches the app opens Permit Detail", async () => {
  tapNotification({ content: { data: { permitId: WHITNEY_ID } } });
  await launchAppAs(await createUser());
  await expectText(WHITNEY_ID);
});

test("Watchlist mutes a permit", async () => {
  const maya = await createWhitneyWatcher();
  await launchAppAs(maya);
  await pressControl("tab", "Watchlist");
  await pressControl("switch", "Alerts for Mt. Whitney");
  await expectOnServer(maya, "/watch", { items: [{ notify: false }] });
});

test("Link Permit links a permit, whose photos then show in Overview", async () => {
  const { maya, tripPath } = await createCrew();
  await launchAppAs(maya, `/app${tripPath}`);
  await pressButton(/Add to this trip/);
  await pressButton("Link Permit");
  await fillField("Search permits", "whitney");
  await expectText(/^1 permit ·/);
  await pressButton(/Mt\. Whitney/);
  await pressButton("Link 1 permit");
  expect(await screen.findByLabelText(/^Mt\. Whitney, photo 1 of/)).toBeTruthy();
  await waitFor(async () => {
    const { events } = await maya.request("GET", `${tripPath}/changes`);
    expect(JSON.stringify(events.at(-1))).toContain(WHITNEY_ID);
  });
});

test("Lottery Entries records an entry", async () => {
  const { maya, tripPath } = await createCrew();
  await maya.request("PUT", `${tripPath}/permits/${WHITNEY_ID}`);
  await launchAppAs(maya, `/app${tripPath}/permits/${WHITNEY_ID}`);
  await pressButton("Add my entry");
  await pressButton("Save entry");
  await expectOnServer(maya, `${tripPath}/entries`, { items: [{ status: "applied" }] });
});

test("Alerts opens the permit of an alert", async () => {
  const desolationId = "FAC-233261-233261";
  const maya = await createUser();
  await maya.request("POST", "/watch", { permitId: desolationId });
  await callServer("openLottery", "233261");
  await launchAppAs(maya, "/app/watchlist");
  await pressButton("Alerts, 1 new");
  await pressButton(/Desolation/);
  await expectText(desolationId);
});
