// Stand-ins for the native modules that the presets lack. Import this before the app.
import "react-native-gesture-handler/jestSetup";
import "./fakeNetworking";
import { AppState, Dimensions } from "react-native";

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Node has these and Hermes does not.
const FEATURES_MISSING_IN_HERMES = [
  [Array.prototype, ["toSorted"]],
  [Object, ["groupBy"]],
  [Intl, ["ListFormat", "PluralRules", "RelativeTimeFormat", "Segmenter"]],
  [globalThis, ["crypto"]],
];

for (const [owner, names] of FEATURES_MISSING_IN_HERMES) {
  for (const name of names) delete owner[name];
}

// A message during a test fails it. This hides only the libraries' deprecation notices at import.
jest.spyOn(console, "error").mockImplementation();
jest.spyOn(console, "warn").mockImplementation();

AppState.currentState = "active";
Dimensions.set({ window: WINDOW, screen: WINDOW });

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () =>
  require("./fakeListLayout"),
);
// The tests have no Maps key, so mounting a map fails here as it does on Android.
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

jest.mock("expo-background-task", () => require("./fakeBackgroundTasks").backgroundTaskModule);
jest.mock("expo-calendar/legacy", () => require("./fakeCalendar").calendarModule);
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock("expo-linking", () => require("./fakeLinking").linkingModule);
jest.mock("expo-notifications", () => require("./fakeNotifications").notificationsModule);
jest.mock("expo-secure-store", () => require("./fakeKeychain").secureStoreModule);
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-task-manager", () => require("./fakeBackgroundTasks").taskManagerModule);
