import { useWindowDimensions } from "react-native";
import { breakpoints } from "@/core/theme";

export function useIsWide(): boolean {
  return useWindowDimensions().width >= breakpoints.wide;
}
