import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { pickAvatar } from "@/services/device/avatarPicker";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const ENCODED_BYTES = [0xff, 0xd8, 0xff];

test.each([
  ["image/heic", "jpeg"],
  ["image/png", "png"],
])("%s is re-encoded as %s bytes", async (mimeType, format) => {
  const saveAsync = jest.fn(async () => ({
    base64: Buffer.from(ENCODED_BYTES).toString("base64"),
  }));
  ImageManipulator.manipulate.mockReturnValue({
    resize: () => ({ renderAsync: async () => ({ saveAsync }) }),
  });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///photo", mimeType, width: 3024, height: 4032 }],
  });

  const { bytes } = await pickAvatar();

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
  expect([...new Uint8Array(bytes)]).toEqual(ENCODED_BYTES);
});

test("cancelling the picker returns null", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickAvatar()).toBeNull();
});
