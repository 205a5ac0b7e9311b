import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.3;

/** True if the system's text size needs side-by-side content to be stacked. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
