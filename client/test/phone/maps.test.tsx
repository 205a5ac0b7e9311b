import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { Linking, Platform } from "react-native";
import { PaperProvider } from "react-native-paper";
import { LocationMap } from "@/components/map/LocationMap";
import { useSyncStatus } from "@/hooks/useSync";
import { PinDialog } from "@/screens/trips/editor/PinDialog";

const mockAnimateCamera = jest.fn();

jest.mock("@react-navigation/native", () => ({ useNavigation: () => ({ addListener() {} }) }));
jest.mock("@/hooks/useSync", () => ({ useSyncStatus: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View {...props} testID="map" />;
  }
  const Marker = props => <View {...props} testID="marker" />;
  return { __esModule: true, default: MapView, Marker, PROVIDER_GOOGLE: "google" };
});

const KEY_VARIABLE = `EXPO_PUBLIC_GOOGLE_MAPS_${Platform.OS.toUpperCase()}_KEY`;
const PIN = { latitude: 47.525, longitude: -120.82 };
const DEVICE_POSITION = { latitude: 45.5, longitude: -122.6 };

function renderWithProviders(element) {
  // A finite gcTime leaves a timer that keeps jest running.
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <PaperProvider>{element}</PaperProvider>
    </QueryClientProvider>,
  );
}

function renderLocationMap() {
  renderWithProviders(<LocationMap lat={PIN.latitude} lon={PIN.longitude} label="Camp (A&B)" />);
}

async function pressCenterButton() {
  fireEvent.press(screen.getByRole("button", { name: "Center on my location" }));
  await waitFor(() => expect(mockAnimateCamera).toHaveBeenCalled());
  return mockAnimateCamera.mock.lastCall[0].center;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  process.env[KEY_VARIABLE] = "test-key";
  useSyncStatus.mockReturnValue({ isOnline: true });
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValue({ coords: DEVICE_POSITION });
});

afterEach(() => {
  delete process.env[KEY_VARIABLE];
});

test("a Google map marks the pin", () => {
  renderLocationMap();
  expect(screen.getByTestId("map")).toHaveProp("provider", "google");
  expect(screen.getByTestId("marker")).toHaveProp("coordinate", PIN);
});

test("without a key, the coordinates show and no map is mounted", () => {
  delete process.env[KEY_VARIABLE];
  renderLocationMap();
  expect(screen.getByText("47.525, -120.82")).toBeOnTheScreen();
  expect(screen.queryByTestId("map")).toBeNull();
});

test("without a connection, no map is mounted", () => {
  useSyncStatus.mockReturnValue({ isOnline: false });
  renderLocationMap();
  expect(screen.queryByTestId("map")).toBeNull();
});

test("showing the map does not request the location permission", () => {
  renderLocationMap();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("the center button moves the map to the device", async () => {
  renderLocationMap();
  expect(await pressCenterButton()).toEqual(DEVICE_POSITION);
});

test("with the permission denied, the center button falls back to the pin", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  renderLocationMap();
  expect(await pressCenterButton()).toEqual(PIN);
});

test("without a position fix, the center button falls back to the pin", async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));
  renderLocationMap();
  expect(await pressCenterButton()).toEqual(PIN);
});

test("Open in Maps passes the pin and its escaped label to the platform's maps app", () => {
  renderLocationMap();
  fireEvent.press(screen.getByRole("button", { name: "Open in Maps" }));
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://maps.apple.com/?ll=47.525,-120.82&q=Camp%20A%26B",
      android: "geo:47.525,-120.82?q=47.525,-120.82(Camp%20A%26B)",
    }),
  );
});

test("the pin dialog returns the pressed point", () => {
  const onSelect = jest.fn();
  renderWithProviders(<PinDialog initialPin={null} onSelect={onSelect} onDismiss={jest.fn()} />);
  fireEvent.press(screen.getByTestId("map"), { nativeEvent: { coordinate: PIN } });
  fireEvent.press(screen.getByRole("button", { name: "Use this pin" }));
  expect(onSelect).toHaveBeenCalledWith({ lat: PIN.latitude, lon: PIN.longitude });
});
