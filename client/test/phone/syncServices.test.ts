import NetInfo from "@react-native-community/netinfo";
import { setItemAsync } from "expo-secure-store";
import { subscribeToNetwork } from "@/services/device/network";
import { tokenStore } from "@/services/device/token";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
  setItemAsync: jest.fn(),
}));

test("the token is stored under a valid key and is readable while the phone is locked", async () => {
  await tokenStore.write("secret");

  expect(setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), "secret", {
    keychainAccessible: "afterFirstUnlock",
  });
});

test("NetInfo probes our own server", () => {
  subscribeToNetwork("https://api.example", jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://api.example/health" }),
  );
});
