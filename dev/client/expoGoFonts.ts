import type { FontSource } from "expo-font";
import { fontFamilies } from "@/core/fonts";

/** A build of the app embeds these files, but Expo Go has to load them. */
export const EXPO_GO_FONTS: Record<string, FontSource> = {
  [fontFamilies.regular]: require("pretendard-std/dist/public/static/PretendardStd-Regular.otf"),
  [fontFamilies.medium]: require("pretendard-std/dist/public/static/PretendardStd-Medium.otf"),
  [fontFamilies.semibold]: require("pretendard-std/dist/public/static/PretendardStd-SemiBold.otf"),
  [fontFamilies.bold]: require("pretendard-std/dist/public/static/PretendardStd-Bold.otf"),
};
