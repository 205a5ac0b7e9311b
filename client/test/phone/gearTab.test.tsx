import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { type GearItem, newGearItemSchema } from "@trailmuster/contract/gear";
import { buildGearItem } from "@trailmuster/contract/gearRules";
import { atom, getDefaultStore } from "jotai";
import { PaperProvider } from "react-native-paper";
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
  useRoute: () => ({}),
  useNavigation: () => ({ addListener: jest.fn() }),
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

test("a tick in a list of 500 items renders one row", async () => {
  const gear = Array.from({ length: 500 }, (_, index) => {
    const origin = { id: `item-${index}`, tripId: "trip", createdBy: "maya", createdAt: "" };
    return buildGearItem({ ...newGearItemSchema.parse({ name: `Stake ${index}` }), ...origin });
  });
  getDefaultStore().set(mockViewAtom, view => ({ ...view, gear }));
  render(<GearTab tripId="trip" />, { wrapper: PaperProvider });
  // FlashList mounts its rows over several frames.
  await act(() => jest.runAllTimersAsync());
  // A row formats its bringer once per render.
  const formatBringer = jest.spyOn(itemLabels, "formatBringer");

  fireEvent.press(screen.getByLabelText("Packed: Stake 3"));

  expect(screen.getByText("1/500 packed")).toBeOnTheScreen();
  expect(formatBringer).toHaveBeenCalledTimes(1);
}, 120_000);
