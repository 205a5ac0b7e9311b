import "../support/nativeModules";
import { screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform, Share } from "react-native";
import { shareFile } from "@/services/device/files";
import {
  expectText,
  launchAppAs,
  pressButton,
  pressControl,
  setNetworkConnected,
} from "../support/app";
import { calendar } from "../support/fakeCalendar";
import { waitForSharedFile } from "../support/files";
import { createCrew, createUser } from "../support/server";

const CANCELLED_PICK = { canceled: true, assets: null };

describe("Add to calendar", () => {
  beforeEach(async () => {
    const { maya, tripPath } = await createCrew();
    await maya.request("PATCH", tripPath, { locationText: "Stuart Lake", notes: "Meet at six" });
    await launchAppAs(maya, `/app${tripPath}`);
    await expectText("Meet at six");
    await pressButton("Trip options");
  });

  test("opens the add-event dialog with the trip, without a connection", async () => {
    await setNetworkConnected(false);
    await pressControl("menuitem", "Add to calendar");
    expect(calendar.presentedEvents).toMatchObject([
      {
        title: "Granite Basin",
        location: "Stuart Lake",
        notes: expect.stringMatching(/^Meet at six\n\nCrew: Maya/),
        allDay: true,
      },
    ]);
  });

  test("says what was added, where the system reports a save", async () => {
    await pressControl("menuitem", "Add to calendar");
    const expectedCount = Platform.OS === "ios" ? 1 : 0;
    await waitFor(() =>
      expect(screen.queryAllByText("Added the trip's dates to your calendar")).toHaveLength(
        expectedCount,
      ),
    );
  });

  test("reports a missing calendar app", async () => {
    calendar.isInstalled = false;
    await pressControl("menuitem", "Add to calendar");
    await expectText(/^Couldn't open a calendar app/);
  });
});

describe("the share sheet", () => {
  test("gets a file URI with no character that java.net.URI refuses", async () => {
    await shareFile({ name: "Basin [50%] ^ #2/3.csv", mimeType: "text/csv", text: "Cafetière" });
    expect(await waitForSharedFile()).toEqual({
      uri: `${Paths.cache.uri}Basin-50-2-3.csv`,
      text: "Cafetière",
    });
  });

  test("is replaced by the clipboard if it fails to open", async () => {
    jest.spyOn(Share, "share").mockRejectedValueOnce(new Error("Failed to open share dialog"));
    const { maya, tripPath } = await createCrew();
    await launchAppAs(maya, `/app${tripPath}/sheet`);
    await pressButton("Share");
    await waitFor(() =>
      expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining("Granite Basin")),
    );
  });
});

describe("the file picker", () => {
  beforeEach(async () => {
    const { maya, tripPath } = await createCrew();
    await launchAppAs(maya, `/app${tripPath}/gear`);
    await pressButton("Import a file or text");
  });

  test("opens again after it is cancelled", async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED_PICK);
    await pressButton(/Choose a file/);
    await pressButton(/Choose a file/);
    await waitFor(() => expect(getDocumentAsync).toHaveBeenCalledTimes(2));
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("reports a file that its provider cannot deliver", async () => {
    getDocumentAsync.mockRejectedValue(new Error("Failed to read the selected document"));
    await pressButton(/Choose a file/);
    await expectText(/^Couldn't open that file/);
  });
});

describe("the photo picker", () => {
  beforeEach(async () => {
    await launchAppAs(await createUser(), "/app/settings/profile");
  });

  test("opens again after it is cancelled", async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_PICK);
    await pressButton("Add a photo");
    await pressButton("Add a photo");
    await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalledTimes(2));
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("reports a photo that cannot be read", async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error("Failed to read picked image"));
    await pressButton("Add a photo");
    await expectText(/^That photo couldn't be read/);
  });
});
