import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { fileStore, removeStoredFiles } from "@/services/device/fileStore";
import { openCopyExternally } from "@/services/device/fileViewer";

jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE = { id: "file-1", name: "Middle Fork [v2].gpx", type: "gpx" };
const BYTES = Uint8Array.of(0, 128, 255);

async function saveCopy(file) {
  await fileStore.write(file, BYTES);
  return fileStore.getUri(file);
}

beforeEach(removeStoredFiles);

test("a copy keeps its bytes, outside the cache that the system may empty", async () => {
  const uri = await saveCopy(FILE);

  expect(uri).toMatch(/\/document\/tripFiles\/file-1\/Middle-Fork-v2-\.gpx$/);
  expect([...(await new File(uri).bytes())]).toEqual([...BYTES]);
  expect(await fileStore.listIds()).toEqual([FILE.id]);
});

test("a long name fits the file system and keeps its extension", async () => {
  const uri = await saveCopy({ ...FILE, name: `${"🛶".repeat(200)}.gpx` });

  expect(decodeURIComponent(uri.split("/").at(-1))).toBe(`${"🛶".repeat(60)}.gpx`);
});

test("a removed copy has no URI", async () => {
  await saveCopy(FILE);

  await fileStore.remove(FILE.id);

  expect(await fileStore.getUri(FILE)).toBeUndefined();
});

test("another app is handed a copy that it may read", async () => {
  const uri = await saveCopy(FILE);
  const mimeType = "application/gpx+xml";

  await openCopyExternally(uri, FILE);

  const intent = { data: new File(uri).contentUri, type: mimeType, flags: 1 };
  expect([...shareAsync.mock.calls, ...startActivityAsync.mock.calls]).toEqual([
    Platform.select({
      ios: [uri, { mimeType, dialogTitle: FILE.name }],
      android: ["android.intent.action.VIEW", intent],
    }),
  ]);
});
