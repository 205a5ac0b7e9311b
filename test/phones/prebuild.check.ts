import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { buildPrivacyPage } from "@trailmuster/server/web/privacyPages";
import { beforeAll, describe, expect, test } from "vitest";
import { fontFamilies } from "../../client/src/core/fonts";
import { CLIENT_DIRECTORY, RELEASE_SETTINGS, ROOT_DIRECTORY, runExpoCommand } from "./support/expo";
import {
  generateNativeProjects,
  type NativeProjects,
  readLibraryManifests,
  readLibraryPrivacyManifests,
} from "./support/nativeProjects";

/** Apple's data types, each with the words in which the privacy page discloses it. */
const COLLECTED_DATA = [
  { type: "EmailAddress", isLinked: true, disclosure: "Your e-mail address" },
  { type: "Name", isLinked: true, disclosure: "Your name" },
  { type: "UserID", isLinked: true, disclosure: "An account id" },
  { type: "PhotosorVideos", isLinked: true, disclosure: "photo" },
  { type: "EmailsOrTextMessages", isLinked: true, disclosure: "chat messages" },
  { type: "OtherUserContent", isLinked: true, disclosure: "Your trips" },
  { type: "PhoneNumber", isLinked: true, disclosure: "phone number" },
  { type: "OtherFinancialInfo", isLinked: true, disclosure: "expenses, payments" },
  { type: "ProductInteraction", isLinked: true, disclosure: "when you last opened it" },
  { type: "CrashData", isLinked: false, disclosure: "Crash reports" },
];

const PERMISSION_ROW = /^\| (iOS|Android) +\| `(\w+)` +\| \S.+ \|$/gm;

/** Returns the permissions for which docs/phones.md gives a reason. */
async function readDocumentedPermissions(platformName: string) {
  const manual = await readFile(join(ROOT_DIRECTORY, "docs/phones.md"), "utf8");
  const rows = [...manual.matchAll(PERMISSION_ROW)].filter(row => row[1] === platformName);
  return new Set(rows.map(row => row[2]));
}

function listIosPermissions({ ios }: NativeProjects) {
  return Object.keys(ios.info).filter(key => key.endsWith("UsageDescription"));
}

function listApiReasons(privacyManifest): string[] {
  return (privacyManifest.NSPrivacyAccessedAPITypes ?? []).flatMap(api =>
    api.NSPrivacyAccessedAPITypeReasons.map(reason => `${api.NSPrivacyAccessedAPIType} ${reason}`),
  );
}

function findAndroidMapsKey({ android }: NativeProjects) {
  return android.application["meta-data"]?.find(
    ({ $ }) => $["android:name"] === "com.google.android.geo.API_KEY",
  )?.$["android:value"];
}

let release: NativeProjects;

beforeAll(async () => {
  release = await generateNativeProjects(RELEASE_SETTINGS);
});

describe("the iOS project", () => {
  test("takes its id and build number from the settings", () => {
    expect(release.ios.xcodeProject).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.trips"?;/,
    );
    expect(release.ios.info.CFBundleVersion).toBe("42");
  });

  test("opens trailmuster:// links", () => {
    expect(release.ios.info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("trailmuster");
  });

  test("has the server's universal links as its only entitlement", () => {
    expect(release.ios.entitlements).toEqual({
      "com.apple.developer.associated-domains": ["applinks:trips.example.com"],
    });
  });

  test("links Google Maps with the key from the settings", () => {
    expect(release.ios.info.GMSApiKey).toBe("ios-maps-key");
    expect(release.ios.podfile).toContain("react-native-maps/Google");
    expect(release.ios.appDelegate).toContain('GMSServices.provideAPIKey("ios-maps-key")');
  });

  test("has exactly the documented permissions", async () => {
    expect(new Set(listIosPermissions(release))).toEqual(await readDocumentedPermissions("iOS"));
  });

  test.each(["Camera", "Motion", "Calendars", "Reminders"])(
    "has a purpose string for the linked %s API",
    apiName => {
      expect(listIosPermissions(release)).toContain(`NS${apiName}UsageDescription`);
    },
  );

  test("starts React Native from a scene delegate", () => {
    const { UISceneConfigurations } = release.ios.info.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
    expect(release.ios.appDelegate).toContain("ExpoReactNativeFactoryProvider");
    expect(release.ios.appDelegate).not.toContain("startReactNative");
  });

  test("permits the background task", () => {
    expect(release.ios.info.UIBackgroundModes).toContain("processing");
    expect(release.ios.info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      "com.expo.modules.backgroundtask.processing",
    ]);
  });

  test("gives its own reason in each permission prompt", () => {
    for (const key of listIosPermissions(release)) {
      expect(release.ios.info[key]).toMatch(/^Trailmuster (uses|doesn't use) /);
    }
  });

  test("refuses cleartext HTTP", () => {
    expect(release.ios.info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe("the privacy manifest", () => {
  test("declares no tracking", () => {
    expect(release.ios.privacyManifest.NSPrivacyTracking).toBe(false);
  });

  test("declares exactly the data that the server collects", () => {
    expect(release.ios.privacyManifest.NSPrivacyCollectedDataTypes).toMatchObject(
      COLLECTED_DATA.map(({ type, isLinked }) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: isLinked,
        NSPrivacyCollectedDataTypeTracking: false,
      })),
    );
  });

  test.each(COLLECTED_DATA)("agrees with the privacy page on $type", ({ isLinked, disclosure }) => {
    const { blocks } = buildPrivacyPage("support@example.com");
    const heading = isLinked ? "Linked to your account" : "Not linked to you";
    const headingIndex = blocks.findIndex(block => block.heading === heading);
    expect(blocks[headingIndex + 1].items.join(" ")).toContain(disclosure);
  });

  test("repeats the required API reasons of the native libraries", async () => {
    const libraryReasons = (await readLibraryPrivacyManifests()).flatMap(listApiReasons);
    expect(new Set(listApiReasons(release.ios.privacyManifest))).toEqual(new Set(libraryReasons));
  });
});

describe("the Android project", () => {
  test("takes its id and build number from the settings", () => {
    expect(release.android.buildScript).toContain("applicationId 'org.example.trips'");
    expect(release.android.buildScript).toContain("versionCode 42");
  });

  test("opens trailmuster:// links, and only the server's links for members", () => {
    const linkFilters = release.android.activity["intent-filter"]?.filter(filter => filter.data);
    const memberLinks = ["/app/", "/join/", "/g/"].map(pathPrefix => ({
      $: {
        "android:scheme": "https",
        "android:host": "trips.example.com",
        "android:pathPrefix": pathPrefix,
      },
    }));
    expect(linkFilters).toMatchObject([
      { data: [{ $: { "android:scheme": "trailmuster" } }] },
      { $: { "android:autoVerify": "true" }, data: memberLinks },
    ]);
  });

  test("takes its Google Maps key from the settings", () => {
    expect(findAndroidMapsKey(release)).toBe("android-maps-key");
  });

  test("has exactly the documented permissions once library manifests are merged", async () => {
    const declarations = [release.android.manifest, ...(await readLibraryManifests())]
      .flatMap(manifest => manifest["uses-permission"] ?? [])
      .map(({ $ }) => ({
        name: $["android:name"].replace("android.permission.", ""),
        isRemoval: $["tools:node"] === "remove",
      }));
    const removedNames = declarations.filter(({ isRemoval }) => isRemoval).map(({ name }) => name);
    const names = declarations.map(({ name }) => name).filter(name => !removedNames.includes(name));
    expect(new Set(names)).toEqual(await readDocumentedPermissions("Android"));
  });

  test("refuses cleartext HTTP", () => {
    expect(release.android.application.$).not.toHaveProperty("android:usesCleartextTraffic");
  });

  test("lets AsyncStorage hold 200 MB, through the property that the library reads", async () => {
    const libraryScript = await readFile(
      join(
        ROOT_DIRECTORY,
        "node_modules/@react-native-async-storage/async-storage/android/config.gradle",
      ),
      "utf8",
    );
    expect(libraryScript).toContain("'AsyncStorage_db_size_in_MB'");
    expect(release.android.gradleProperties).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
  });

  test("links the service that runs the background task", async () => {
    expect(JSON.stringify(await readLibraryManifests())).toContain(
      "expo.modules.taskManager.TaskJobService",
    );
  });

  test("is excluded from backups", () => {
    expect(release.android.application.$["android:allowBackup"]).toBe("false");
  });
});

test("both projects embed a file for each of the theme's font families", () => {
  const expected = new Set(Object.values(fontFamilies).map(family => `${family}.otf`));
  expect(new Set(release.ios.info.UIAppFonts)).toEqual(expected);
  expect(new Set(release.android.fontFiles)).toEqual(expected);
});

describe("a preview build without Google Maps keys", () => {
  let preview: NativeProjects;

  beforeAll(async () => {
    const { EXPO_PUBLIC_API_URL } = RELEASE_SETTINGS;
    preview = await generateNativeProjects({ APP_PROFILE: "preview", EXPO_PUBLIC_API_URL });
  });

  test("has its own id", () => {
    expect(preview.ios.xcodeProject).toContain("com.trailmuster.app.preview");
    expect(preview.android.buildScript).toContain("applicationId 'com.trailmuster.app.preview'");
  });

  test("does not set up Google Maps", () => {
    expect(preview.ios.podfile).not.toContain("react-native-maps/Google");
    expect(findAndroidMapsKey(preview)).toBeUndefined();
  });
});

describe("a development build without settings", () => {
  let development: NativeProjects;

  beforeAll(async () => {
    development = await generateNativeProjects({ APP_PROFILE: "development" });
  });

  test("has no entitlement, so that a free Apple account can sign it", () => {
    expect(development.ios.entitlements).toEqual({});
  });

  test("loads the entry point of whichever project the bundler serves", () => {
    expect(development.ios.appDelegate).toContain(".expo/.virtual-metro-entry");
  });

  test("may call the dev server over cleartext HTTP", () => {
    expect(development.ios.info.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
    expect(development.android.debugManifest).toContain('android:usesCleartextTraffic="true"');
  });
});

test("prebuild fails without EXPO_PUBLIC_API_URL", async () => {
  await expect(generateNativeProjects({})).rejects.toThrow("require EXPO_PUBLIC_API_URL");
});

test("the configuration that the app reads has APP_STORE_URL", async () => {
  const APP_STORE_URL = "https://apps.apple.com/app/id123456789";
  const output = await runExpoCommand(
    ["expo", "config", "--type", "public", "--json"],
    CLIENT_DIRECTORY,
    { APP_STORE_URL },
  );
  expect(JSON.parse(output).ios.appStoreUrl).toBe(APP_STORE_URL);
});
