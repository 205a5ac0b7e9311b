import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 375;

/** True on a small phone, where a dense row gives up a column to its title. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
