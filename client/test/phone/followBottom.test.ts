import { act, renderHook } from "@testing-library/react-native";
import { useFollowBottom } from "@/screens/chat/useFollowBottom";

function buildScrollEvent(offset: number, contentHeight: number) {
  return {
    nativeEvent: {
      contentOffset: { y: offset },
      layoutMeasurement: { height: 200 },
      contentSize: { height: contentHeight },
    },
  };
}

test.each([
  ["scrolling up leaves the bottom", buildScrollEvent(1400, 2000), "above"],
  [
    "an offset correction for shorter rows keeps the bottom",
    buildScrollEvent(1400, 1700),
    "bottom",
  ],
])("%s", (_name, event, expectedPosition) => {
  const { result } = renderHook(() => useFollowBottom(undefined));
  act(() => result.current.listProps.onScroll(buildScrollEvent(1800, 2000)));

  act(() => result.current.listProps.onScroll(event));

  expect(result.current.position).toBe(expectedPosition);
});
