import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { pickAvatarJpeg } from "@/services/device/avatarPicker";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

test("a HEIC photo is re-encoded as JPEG bytes", async () => {
  const saveAsync = jest.fn(async () => ({
    base64: Buffer.from(JPEG_SIGNATURE).toString("base64"),
  }));
  ImageManipulator.manipulate.mockReturnValue({
    resize: () => ({ renderAsync: async () => ({ saveAsync }) }),
  });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///photo.heic", width: 3024, height: 4032 }],
  });

  const jpeg = await pickAvatarJpeg();

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  expect([...new Uint8Array(jpeg)]).toEqual(JPEG_SIGNATURE);
});

test("cancelling the picker returns null", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickAvatarJpeg()).toBeNull();
});
