import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { type GearItem, newGearItemSchema } from "@trailmuster/contract/gear";
import { buildGearItem } from "@trailmuster/contract/gearRules";
import { atom, getDefaultStore } from "jotai";
import { PaperProvider } from "react-native-paper";
import * as checklistRows from "@/screens/gear/checklistRows";
import { GearTab } from "@/screens/gear/GearTab";
import * as itemLabels from "@/screens/gear/itemLabels";

const mockViewAtom = atom({ gear: [] as GearItem[], members: [], pendingIds: new Set() });
const mockSync = {
  submit({ itemId, patch }) {
    getDefaultStore().set(mockViewAtom, view => ({
      ...view,
      gear: view.gear.map(item => (item.id === itemId ? { ...item, ...patch } : item)),
    }));
  },
};

jest.useFakeTimers();
jest.mock("@react-navigation/native", () => ({
  ...jest.requireActual("@react-navigation/native"),
  useRoute: () => ({}),
  useNavigation: () => ({ addListener: jest.fn() }),
}));
jest.mock("@/contexts/SessionContext", () => ({
  useEngine: () => ({ selectors: { getTripView: () => mockViewAtom } }),
}));
jest.mock("@/hooks/useRefreshControl", () => ({ useRefreshControl: () => undefined }));
jest.mock("@/hooks/useSession", () => ({ useProfile: () => ({ id: "maya", unitSystem: "us" }) }));
jest.mock("@/hooks/useSync", () => ({ useSync: () => mockSync }));
jest.mock("@/hooks/useTrips", () => ({
  useTripField: (_tripId, field) => require("jotai").useAtomValue(mockViewAtom)[field],
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () =>
  require("./support/fakeListLayout"),
);

beforeEach(async () => {
  const gear = Array.from({ length: 500 }, (_, index) => {
    const origin = { id: `item-${index}`, tripId: "trip", createdBy: "maya", createdAt: "" };
    return buildGearItem({ ...newGearItemSchema.parse({ name: `Stake ${index}` }), ...origin });
  });
  getDefaultStore().set(mockViewAtom, view => ({ ...view, gear }));
  render(<GearTab tripId="trip" />, { wrapper: PaperProvider });
  // FlashList mounts its rows over several frames.
  await act(() => jest.runAllTimersAsync());
});
afterEach(() => jest.restoreAllMocks());

test("a tick in a list of 500 items renders one row", async () => {
  // A row formats its bringer once per render.
  const formatBringer = jest.spyOn(itemLabels, "formatBringer");

  await act(async () => fireEvent.press(screen.getByLabelText("Packed: Stake 3")));

  expect(screen.getByText("1/500 packed")).toBeOnTheScreen();
  expect(new Set(formatBringer.mock.calls.map(([item]) => item.name))).toEqual(
    new Set(["Stake 3"]),
  );
});

test("a ticked row renders before its list does", async () => {
  const renders = [];
  const { buildChecklistRows } = checklistRows;
  jest.spyOn(itemLabels, "formatBringer").mockImplementation(item => {
    renders.push(item.packed ? "ticked row" : "row");
    return "";
  });
  jest.spyOn(checklistRows, "buildChecklistRows").mockImplementation((...inputs) => {
    renders.push("list");
    return buildChecklistRows(...inputs);
  });

  await act(async () => fireEvent.press(screen.getByLabelText("Packed: Stake 3")));

  expect(renders.slice(0, 2)).toEqual(["ticked row", "list"]);
});

test("a press whose row leaves the list before the release ticks no other item", async () => {
  const store = getDefaultStore();
  const gear = store.get(mockViewAtom).gear.filter(({ name }) => name !== "Stake 3");
  const checkbox = screen.getByLabelText("Packed: Stake 3");
  setTimeout(() => act(() => store.set(mockViewAtom, view => ({ ...view, gear }))), 50);

  // `userEvent` sends only the responder events of a touch.
  fireEvent(checkbox, "touchStart");
  await userEvent.longPress(checkbox, { duration: 100 });

  expect(store.get(mockViewAtom).gear.filter(({ packed }) => packed)).toEqual([]);
});
