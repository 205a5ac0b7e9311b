import "../support/nativeModules";
import { screen, waitFor } from "@testing-library/react-native";
import { addCalendarDays } from "@trailmuster/contract/calendarDays";
import { getLocalDate } from "@trailmuster/contract/dates";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";
import { removeStoredFiles } from "@/services/device/fileStore";
import {
  expectText,
  killAppInBackground,
  launchApp,
  launchAppAs,
  pressButton,
  pressControl,
  setNetworkConnected,
} from "../support/app";
import { createCrew, type TestUser } from "../support/server";

async function uploadPdf(user: TestUser, tripPath: string) {
  const picked = new File(Paths.cache, "picked");
  picked.write("%PDF-1.4 é");
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "Permit.pdf", uri: picked.uri }] });
  await launchAppAs(user, `/app${tripPath}/files`);
  await pressButton("Add a file");
  await expectText("Saved on this device");
}

test("a picked PDF is uploaded, downloads by itself, and opens with no signal", async () => {
  const { maya, tripPath } = await createCrew();
  await uploadPdf(maya, tripPath);
  await killAppInBackground();
  await removeStoredFiles();
  await launchApp(`/app${tripPath}/files`);
  await expectText("Saved on this device");
  await setNetworkConnected(false);

  await pressButton(/^Permit\.pdf/);

  const expectViewer = Platform.select({
    ios: () =>
      expect(screen.UNSAFE_getByType("WebView").props.source.uri).toMatch(/^file:.*Permit\.pdf$/),
    android: () => expect(startActivityAsync.mock.lastCall[1].type).toBe("application/pdf"),
  });
  await waitFor(expectViewer);
});

test("Show permit is offered until the check-out", async () => {
  const { maya, tripPath } = await createCrew();
  const today = getLocalDate(Date.now());
  await maya.request("PATCH", tripPath, { startDate: today, endDate: addCalendarDays(today, 1) });
  await uploadPdf(maya, tripPath);
  await pressButton("Options for Permit.pdf");
  await pressControl("menuitem", "Mark as the permit");
  await pressButton("Back");
  await expectText("Show permit");

  const checkOut = { checkedOutAt: new Date().toISOString(), expectedDueOutAt: null };
  await maya.request("PUT", `${tripPath}/safety/check-out`, checkOut);

  await expectText("Take it back");
  expect(screen.queryByText("Show permit")).toBeNull();
});
