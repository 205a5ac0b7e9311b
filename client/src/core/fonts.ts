import type { FontSource } from "expo-font";
import { fontFamilies } from "./theme";

export const fontSources: Record<string, FontSource> = {
  [fontFamilies.regular]: require("pretendard-std/dist/public/static/PretendardStd-Regular.otf"),
  [fontFamilies.medium]: require("pretendard-std/dist/public/static/PretendardStd-Medium.otf"),
  [fontFamilies.semibold]: require("pretendard-std/dist/public/static/PretendardStd-SemiBold.otf"),
  [fontFamilies.bold]: require("pretendard-std/dist/public/static/PretendardStd-Bold.otf"),
};
