import "../support/nativeModules";
import { randomUUID } from "node:crypto";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { TEXT_LIMITS } from "@trailmuster/contract/limits";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { AccessibilityInfo, Dimensions, Platform, Share } from "react-native";
import PagerView from "react-native-pager-view";
import {
  expectOnServer,
  expectText,
  fillField,
  launchAppAs,
  pressButton,
  pressControl,
  restartApp,
  setNetworkConnected,
} from "../support/app";
import { createCrew, createUser } from "../support/server";

const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

function setWindowWidth(width: number) {
  return act(async () => Dimensions.set({ window: { ...Dimensions.get("window"), width } }));
}

test("the trip editor creates a trip with dates from the calendar", async () => {
  const maya = await createUser();
  await launchAppAs(maya);
  await pressButton("Create");
  await fillField("Trip name", "Larch March");
  await pressButton(/^Start date/);
  await pressButton("Next month");
  await pressButton(/ 10, \d{4}$/);
  await pressButton(/ 15, \d{4}$/);
  await pressButton("Save");
  await expectText("Maya (you)");
  await expectOnServer(maya, "/trips", {
    items: [{ name: "Larch March", endDate: expect.stringMatching(/-15$/) }],
  });
});

test("the trip editor saves a pin, which Overview shows without a Maps key", async () => {
  const { maya, tripPath } = await createCrew();
  await launchAppAs(maya);
  await pressButton(/Granite Basin/);
  await pressButton("Trip options");
  await pressControl("menuitem", "Edit");
  await fillField("Map pin (optional)", "47.5278, -120.8207");
  await pressButton("Save");
  await expectText("Open in Maps");
  await expectOnServer(maya, tripPath, { lat: 47.5278, lon: -120.8207 });
});

test("Overview lets a member leave", async () => {
  const { jonas, tripPath } = await createCrew();
  await launchAppAs(jonas, `/app${tripPath}`);
  await pressButton("Leave Trip");
  await pressButton("Leave");
  await expectText("No trips yet");
});

test("Trip Sheet shares the plan", async () => {
  const { maya, tripPath } = await createCrew();
  await launchAppAs(maya, `/app${tripPath}/sheet`);
  await pressButton("Share");
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("- Maya (organizer)") });
});

test("Invite shares a new invite", async () => {
  const { maya, tripPath } = await createCrew();
  await launchAppAs(maya, `/app${tripPath}/invite`);
  await pressButton("Create invite");
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(share.mock.lastCall[0].message).toMatch(/https:\/\/trailmuster\.example\/join\/\w{8}/);
});

test("Invite Accept joins a trip by its code", async () => {
  const { createInviteCode } = await createCrew();
  const code = await createInviteCode();
  await launchAppAs(await createUser("Priya"));
  await pressButton("Enter a code");
  await fillField("Invite code", code);
  await pressButton("Continue");
  await pressButton("Join");
  await expectText("Priya (you)");
});

test("Gear adds, claims and packs an item", async () => {
  const { maya, tripPath } = await createCrew();
  await launchAppAs(maya, `/app${tripPath}`);
  await pressControl("tab", "Gear");
  await pressButton("Add item");
  await fillField("Item name", "Stove");
  await pressButton("Add");
  await pressButton("Claim Stove");
  await pressControl("checkbox", "Packed: Stove");
  await expectOnServer(maya, `${tripPath}/gear`, {
    items: [{ name: "Stove", assigneeId: maya.id, packed: true }],
  });
});

test("Overview's count of unclaimed gear opens only those items", async () => {
  const { maya, tripPath } = await createCrew();
  await maya.request("POST", `${tripPath}/gear`, { name: "Stove" });
  await launchAppAs(maya, `/app${tripPath}`);
  await pressButton("See the gear");
  expect(await screen.findByRole("radio", { name: "Unclaimed", checked: true })).toBeTruthy();
});

test("Gear Import adds the items of a picked file", async () => {
  const { maya, tripPath } = await createCrew();
  const file = new File(Paths.cache, "kit.csv");
  file.create();
  file.write("Item Name,qty\nCafetière,1\nFuel,2\n");
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: "kit.csv" }] });
  await launchAppAs(maya, `/app${tripPath}/gear`);
  await pressButton("Import a file or text");
  await pressButton(/Choose a file/);
  await pressButton("Add 2 items");
  await expectOnServer(maya, `${tripPath}/gear`, {
    items: [{ name: "Cafetière" }, { name: "Fuel", quantity: 2 }],
  });
});

test("Gear Import adds a skipped row once it is ticked", async () => {
  const { maya, tripPath } = await createCrew();
  await launchAppAs(maya, `/app${tripPath}/gear`);
  await pressButton("Import a file or text");
  await fillField("Or paste a list", "Item,Qty\nFuel,2\nDutch oven,0");
  await pressButton("Preview");
  await pressControl("checkbox", "Include Dutch oven");
  await pressButton("Add 2 items");
  await expectOnServer(maya, `${tripPath}/gear`, {
    items: [{ name: "Fuel" }, { name: "Dutch oven", quantity: 1 }],
  });
});

test("Chat sends a message", async () => {
  const { maya, jonas, tripPath } = await createCrew();
  await launchAppAs(maya, `/app${tripPath}/chat`);
  await fillField("Message the crew", "Trailhead at six");
  await pressButton("Send");
  await expectOnServer(jonas, `${tripPath}/messages`, { items: [{ text: "Trailhead at six" }] });
});

test("Chat receives a message over the socket", async () => {
  const { maya, jonas, tripPath } = await createCrew();
  await launchAppAs(maya, `/app${tripPath}/chat`);
  await expectText("No messages yet");
  await jonas.request("POST", `${tripPath}/messages`, { id: randomUUID(), text: "I'll drive" });
  await expectText("I'll drive");
});

test("Reply opens the Chat tab if a rotation has closed the side pane", async () => {
  const { maya, jonas, tripPath } = await createCrew();
  await jonas.request("POST", `${tripPath}/messages`, { text: "Who drives?" });
  await launchAppAs(maya, `/app${tripPath}`);
  await setWindowWidth(844);
  await pressButton(/Options for Jonas's message/);
  await setWindowWidth(390);
  await pressButton("Reply");
  expect(screen.getByRole("tab", { name: /Chat/ })).toBeSelected();
  await expectText("Replying to Jonas");
});

if (Platform.OS === "ios") {
  test("VoiceOver does not read a draft's error from a preloaded Chat tab", async () => {
    const { maya, tripPath } = await createCrew();
    await launchAppAs(maya, `/app${tripPath}/chat`);
    await fillField("Message the crew", "a".repeat(TEXT_LIMITS.message + 1));
    await screen.unmountAsync();
    await launchAppAs(maya, `/app${tripPath}`);
    await screen.findByRole("tab", { name: "Overview", selected: true });
    AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

    // The pager renders its other tabs only after its first layout.
    const layout = Dimensions.get("window");
    await fireEventAsync(screen.UNSAFE_getByType(PagerView), "layout", { nativeEvent: { layout } });
    await screen.findByLabelText("Message the crew", { includeHiddenElements: true });

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
  });
}

test("Unsent Changes sends a message that was written offline before a restart", async () => {
  const { maya, jonas, tripPath } = await createCrew();
  await launchAppAs(maya, `/app${tripPath}/chat`);
  await fillField("Message the crew", "At the pass");
  await setNetworkConnected(false);
  await pressButton("Send");
  await expectText("sending");
  await restartApp();
  await pressButton("1 change waiting");
  await pressButton("Try now");
  await expectText(/Still no connection/);
  await setNetworkConnected(true);
  await expectText("All caught up");
  await expectOnServer(jonas, `${tripPath}/messages`, { items: [{ text: "At the pass" }] });
});
