import "react-native-gesture-handler/jestSetup";
import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Provider, useAtomValue } from "jotai";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Gallery } from "@/components/images/Gallery";
import { LotteryBadge } from "@/components/permits/LotteryBadge";
import { useBookingSite } from "@/hooks/useBookingSite";
import { toastsAtom } from "@/hooks/useToast";
import { buildPermit, buildWindow } from "../unit/permits/permitRecords";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-02-01T15:00:00Z") });
});
afterEach(() => {
  jest.useRealTimers();
});

/** Returns the toast that is shown afterwards. */
async function openBookingSite() {
  const { result } = renderHook(
    () => ({ open: useBookingSite(), toast: useAtomValue(toastsAtom).at(-1) }),
    { wrapper: Provider },
  );
  await act(() => result.current.open("https://booking.example/1"));
  return result.current.toast;
}

test("closing the in-app browser is not an error", async () => {
  jest.mocked(openBrowserAsync).mockResolvedValue({ type: "cancel" });
  expect(await openBookingSite()).toBeUndefined();
});

test("a browser that cannot open shows the error with Copy", async () => {
  jest.mocked(openBrowserAsync).mockRejectedValue(new Error("No matching browser activity"));
  expect(await openBookingSite()).toMatchObject({
    message: "Couldn't open the booking site. Try again or copy the link.",
    action: { label: "Copy" },
  });
});

test("the badge changes at the exact time that a window opens", () => {
  render(<LotteryBadge windows={[buildWindow("2027-02-01T15:00:20Z", "2027-03-01T00:00:00Z")]} />);
  act(() => jest.advanceTimersByTime(19_999));
  expect(screen.queryByText("Open now")).toBeNull();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByText("Open now")).toBeOnTheScreen();
});

test("the gallery moves to the next photo and shows its credit", () => {
  const photoUrls = ["https://cdn.example/a.webp", "https://cdn.example/b.webp"];
  const permit = buildPermit("1", { photoUrls, photoCredits: { [photoUrls[1]]: "A. Ranger" } });
  render(<Gallery permits={[permit]} />, { wrapper: GestureHandlerRootView });
  fireEvent.press(screen.getByRole("button", { name: "Next photo" }));
  expect(screen.getByRole("img", { name: "Granite Basin, photo 2 of 2" })).toBeOnTheScreen();
  expect(screen.getByText("Photo: A. Ranger")).toBeOnTheScreen();
});

test("the gallery is hidden when there are no photos", () => {
  render(<Gallery permits={[buildPermit("1")]} />);
  expect(screen.toJSON()).toBeNull();
});
