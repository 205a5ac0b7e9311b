import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { newGearItemSchema } from "@trailmuster/contract/gear";
import { ImportPreview } from "@/screens/gear/importing/ImportPreview";
import * as itemLabels from "@/screens/gear/itemLabels";

const mockScope = { crew: [], assignees: [], unitSystem: "us" };

jest.useFakeTimers();
jest.mock("@/screens/gear/useGearScope", () => ({ useGearScope: () => mockScope }));
jest.mock("@/hooks/useTrips", () => ({}));
jest.mock("@/components/images/Avatar", () => ({}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () =>
  require("./support/fakeListLayout"),
);

test("deselecting an item renders only its row", async () => {
  const items = ["Stove", "Tent", "Tarp"].map(name => newGearItemSchema.parse({ name }));
  render(<ImportPreview list={{ items }} target={{ tripId: "trip", gear: [] }} />);
  await act(() => jest.runAllTimersAsync());
  // Each render of a row calls it once.
  const formatItemWeight = jest.spyOn(itemLabels, "formatItemWeight");

  fireEvent.press(screen.getByRole("checkbox", { name: "Include Tent" }));

  expect(formatItemWeight.mock.calls.map(([item]) => item.name)).toEqual(["Tent"]);
});
