import "../support/nativeModules";
import { screen, waitFor } from "@testing-library/react-native";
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
  setNetworkConnected,
} from "../support/app";
import { createCrew } from "../support/server";

test("a picked PDF is uploaded, downloads by itself, and opens with no signal", async () => {
  const { maya, tripPath } = await createCrew();
  const picked = new File(Paths.cache, "picked");
  picked.write("%PDF-1.4 é");
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "Permit.pdf", uri: picked.uri }] });
  await launchAppAs(maya, `/app${tripPath}/files`);
  await pressButton("Add a file");
  await expectText("Saved on this device");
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
