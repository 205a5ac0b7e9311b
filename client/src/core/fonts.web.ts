import type { FontSource } from "expo-font";
import { fontFamilies } from "./theme";

export const fontSources: Record<string, FontSource> = {
  [fontFamilies.regular]: require("pretendard-std/dist/web/static/woff2/PretendardStd-Regular.woff2"),
  [fontFamilies.medium]: require("pretendard-std/dist/web/static/woff2/PretendardStd-Medium.woff2"),
  [fontFamilies.semibold]: require("pretendard-std/dist/web/static/woff2/PretendardStd-SemiBold.woff2"),
  [fontFamilies.bold]: require("pretendard-std/dist/web/static/woff2/PretendardStd-Bold.woff2"),
};
