import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { Provider } from "jotai";
import { AppState } from "react-native";
import { ServicesContext } from "@/contexts/ServicesContext";
import { useAlertNotifications } from "@/hooks/useAlertNotifications";
import { useSignOutCleanup } from "@/hooks/useSignOutCleanup";
import { useWatchPermits } from "@/hooks/useWatchPermits";
import { createUserStorage } from "@/sync/storage/userStorage";
import { device, resetDevice, tapNotification } from "./support/fakeNotifications";

const PERMIT = {
  id: "FAC-1-1",
  name: "Mt. Whitney",
  windows: [
    { opensAt: "2099-02-01T15:00:00.000Z", closesAt: "2099-02-02T15:00:00.000Z", resultsAt: null },
  ],
};
const mockWatchlist = {
  items: [{ permitId: PERMIT.id, permit: PERMIT, notify: true, createdAt: "2027-01-01" }],
  isLoading: false,
};
const mockSession = { status: "signedIn" };
const mockLinkTo = jest.fn();
const mockStorage = createUserStorage(AsyncStorage, "maya", new AbortController().signal, () => {});
const mockApi = { request: jest.fn() };

jest.mock(
  "expo-background-task",
  () => require("./support/fakeBackgroundTasks").backgroundTaskModule,
);
jest.mock("expo-task-manager", () => require("./support/fakeBackgroundTasks").taskManagerModule);
jest.mock("expo-notifications", () => require("./support/fakeNotifications").notificationsModule);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-navigation/native", () => ({ useLinkTo: () => mockLinkTo }));
jest.mock("@/contexts/SessionContext", () => ({
  useSessionContext: () => ({ session: mockSession, engine: null }),
}));
jest.mock("@/hooks/useApi", () => ({ useApi: () => mockApi }));
jest.mock("@/hooks/useSession", () => ({
  useProfile: () => ({ id: "maya" }),
}));
jest.mock("@/hooks/useSync", () => ({
  useSync: () => ({ submit() {}, savePermit() {} }),
  useUserStorage: () => mockStorage,
  useSyncStatus: () => ({ isOnline: true }),
}));
jest.mock("@/hooks/useSavedPermits", () => ({
  useWatchlist: () => mockWatchlist,
  useSavedPermits: jest.fn().mockReturnValue(new Map()),
}));
jest.mock("@/hooks/useTrips", () => ({
  useTripList: () => ({ isLoading: false }),
  useOwnEntries: jest.fn().mockReturnValue([]),
}));

function renderAlertHooks(pushGateway?: object) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } });
  const wrapper = ({ children }) => (
    <ServicesContext value={{ pushGateway }}>
      <QueryClientProvider client={client}>
        <Provider>{children}</Provider>
      </QueryClientProvider>
    </ServicesContext>
  );
  return renderHook(
    () => {
      useAlertNotifications();
      useSignOutCleanup();
      return useWatchPermits();
    },
    { wrapper },
  );
}

function waitForPendingCount(expectedCount: number) {
  return waitFor(() => expect(device.pending.size).toBe(expectedCount));
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockApi.request.mockResolvedValue({ items: [] });
  resetDevice();
  await AsyncStorage.clear();
  AppState.currentState = "active";
  mockSession.status = "signedIn";
});

test("the first watch asks for permission, and granting it schedules the alert", async () => {
  device.permission = "undetermined";
  const { result } = renderAlertHooks();
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(device.permission).toBe("undetermined");

  await act(async () => result.current.watchPermits([PERMIT]));

  await waitForPendingCount(1);
});

test("a phone that registers with a gateway cancels its own schedule", async () => {
  const { unmount } = renderAlertHooks();
  await waitForPendingCount(1);
  unmount();

  renderAlertHooks({ register: async () => "installation-1" });

  await waitForPendingCount(0);
  expect(mockApi.request).toHaveBeenCalledWith({
    method: "PUT",
    url: "/me/push",
    data: { token: "installation-1" },
  });
});

test("a phone whose gateway has no token schedules the alert itself", async () => {
  renderAlertHooks({ register: async () => null });

  await waitForPendingCount(1);
});

test.each([
  ["withdraws its own", "installation-1", ["installation-1", null]],
  ["keeps another device's", "installation-2", ["installation-1"]],
])(
  "a phone that loses its token %s registration",
  async (_name, pushInstallationId, expectedTokens) => {
    const listSentTokens = () =>
      mockApi.request.mock.calls
        .filter(([{ url }]) => url === "/me/push")
        .map(([{ data }]) => data.token);
    mockApi.request.mockResolvedValue({ items: [], pushInstallationId });
    const { unmount } = renderAlertHooks({ register: async () => "installation-1" });
    await waitFor(() => expect(listSentTokens()).toHaveLength(1));
    unmount();

    renderAlertHooks({ register: async () => null });
    await waitForPendingCount(1);

    expect(listSentTokens()).toEqual(expectedTokens);
  },
);

test("a tap opens the permit", async () => {
  renderAlertHooks();
  await waitForPendingCount(1);
  const [request] = device.pending.values();

  tapNotification(request);

  expect(mockLinkTo.mock.calls).toEqual([[`/app/permits/${PERMIT.id}`]]);
});

test("the tap that launched the app opens the permit only once", async () => {
  tapNotification({ content: { data: { permitId: PERMIT.id } } });

  renderAlertHooks().unmount();
  renderAlertHooks();
  await waitForPendingCount(1);

  expect(mockLinkTo.mock.calls).toEqual([[`/app/permits/${PERMIT.id}`]]);
});

test("the end of the session cancels the schedule", async () => {
  const { rerender } = renderAlertHooks();
  await waitForPendingCount(1);

  mockSession.status = "signedOut";
  rerender({});

  await waitForPendingCount(0);
});
