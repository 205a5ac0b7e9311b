import { expect, test } from "vitest";
import metroConfig from "../../dev/metro.config.cjs";
import { buildExpoEnvironment } from "../../dev/server/expo";

const LAN_ADDRESS = "192.0.2.7";

test("the bundler runs offline by default", () => {
  expect(buildExpoEnvironment({}, 3000, LAN_ADDRESS).EXPO_OFFLINE).toBe("1");
});

test("EXPO_OFFLINE=0 turns offline mode off", () => {
  expect(buildExpoEnvironment({ EXPO_OFFLINE: "0" }, 3000, LAN_ADDRESS).EXPO_OFFLINE).toBe("0");
});

test("the bundle gets the API's address, because a development build has no manifest", () => {
  expect(buildExpoEnvironment({}, 3000, LAN_ADDRESS)).toMatchObject({
    EXPO_PUBLIC_DEV_HOST: LAN_ADDRESS,
    EXPO_PUBLIC_DEV_API_PORT: "3000",
  });
});

test.each(["ios", "android"])("an %s development build is served the dev entry point", platform => {
  const requestUrl = `/.expo/.virtual-metro-entry.bundle?platform=${platform}`;
  expect(metroConfig.server.rewriteRequestUrl(requestUrl)).toMatch(/^\/dev\/client\/index\b/);
});
