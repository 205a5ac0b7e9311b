import type { ExpoConfig } from "expo/config";
import { match } from "ts-pattern";
import { require as requireTypeScript } from "tsx/cjs/api";
import * as z from "zod";

// Expo compiles this file, but not the TypeScript that it imports.
const { APP_LINK_PATH_PREFIXES }: typeof import("@trailmuster/contract/http") = requireTypeScript(
  "@trailmuster/contract/http",
  __filename,
);

import release from "./release.json";

const environment = z
  .object({
    APP_PROFILE: z.enum(["development", "preview", "production"]).default("production"),
    APP_ID: z.string().default("com.trailmuster.app"),
    APP_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
    APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
    EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/ }).optional(),
    EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: z.string().optional(),
    EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
  })
  .parse(process.env);

// Each profile has its own id, so that the builds install side by side.
const { name, appId } = match(environment.APP_PROFILE)
  .with("development", () => ({ name: "Trailmuster Dev", appId: `${environment.APP_ID}.dev` }))
  .with("preview", () => ({ name: "Trailmuster Preview", appId: `${environment.APP_ID}.preview` }))
  .with("production", () => ({ name: "Trailmuster", appId: environment.APP_ID }))
  .exhaustive();

const linkHosts = environment.EXPO_PUBLIC_API_URL
  ? [new URL(environment.EXPO_PUBLIC_API_URL).hostname]
  : [];

// A development build takes its JavaScript, and so the API's address, from `npm run dev`.
const requiresApiUrl = environment.APP_PROFILE !== "development";

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig["ios"]>["privacyManifests"]>;
type CollectedData = NonNullable<PrivacyManifest["NSPrivacyCollectedDataTypes"]>[number];

function describeCollectedData(type: string, isLinkedToUser: boolean): CollectedData {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  };
}

const LINKED_DATA_TYPES = [
  "EmailAddress",
  "Name",
  "UserID",
  "PhotosorVideos",
  "EmailsOrTextMessages",
  "OtherUserContent",
  "PhoneNumber",
  "OtherFinancialInfo",
  "ProductInteraction",
];

// The union of the PrivacyInfo.xcprivacy files of the native dependencies.
const ACCESSED_API_REASONS = {
  UserDefaults: ["CA92.1", "1C8F.1"],
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  DiskSpace: ["85F4.1", "E174.1"],
};

// Embedded, so that the first screen does not wait for them to load.
const FONT_FILES = ["Regular", "Medium", "SemiBold", "Bold"].map(
  weight => `pretendard-std/dist/public/static/PretendardStd-${weight}.otf`,
);

const config: ExpoConfig = {
  name,
  slug: "trailmuster",
  scheme: "trailmuster",
  version: release.version,
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(environment.APP_BUILD_NUMBER),
    appStoreUrl: environment.APP_STORE_URL,
    supportsTablet: true,
    // Even an empty list adds the entitlement, which a free Apple account cannot sign.
    associatedDomains: linkHosts.length > 0 ? linkHosts.map(host => `applinks:${host}`) : undefined,
    config: { usesNonExemptEncryption: false },
    // Centering a map needs only the approximate location.
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        ...LINKED_DATA_TYPES.map(type => describeCollectedData(type, true)),
        describeCollectedData("CrashData", false),
      ],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: appId,
    versionCode: environment.APP_BUILD_NUMBER,
    // A backup would copy saved chat off the device, and restore an outbox that was already sent.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#2563EB",
    },
    intentFilters: linkHosts.map(host => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: APP_LINK_PATH_PREFIXES.map(prefix => ({
        scheme: "https",
        host,
        pathPrefix: `${prefix}/`,
      })),
    })),
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    // Plugins edit the native files in reverse order, so this one has to be first.
    "./plugins/withoutUnusedPermissions",
    ...(requiresApiUrl ? ["./plugins/withRequiredApiUrl"] : []),
    ["./plugins/withAsyncStorageSize", { megabytes: 200 }],
    // Without the scene life cycle, an Xcode 27 build crashes at launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-background-task",
    ["expo-font", { fonts: FONT_FILES }],
    "expo-web-browser",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#2563EB" }],
    // App Store Connect requires a purpose string for each linked API, even one that is never called.
    [
      "expo-calendar",
      {
        calendarPermission: "Trailmuster uses your calendar only to add the trip that you choose.",
        remindersPermission:
          "Trailmuster doesn't use your reminders. It only adds trips to your calendar.",
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Trailmuster uses only the photos that you choose, for your profile or a trip.",
        cameraPermission:
          "Trailmuster doesn't use the camera. It only opens photos that you choose.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Trailmuster uses your location to center the map. It stays on this device.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission:
          "Trailmuster doesn't use motion data. It only uses your location to center the map.",
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#F8FAFC",
        dark: { backgroundColor: "#0B1220" },
      },
    ],
    [
      "react-native-maps",
      {
        iosGoogleMapsApiKey: environment.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: environment.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
  ],
};

export default config;
