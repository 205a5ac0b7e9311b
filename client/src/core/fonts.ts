// app.config.ts embeds the files. Android finds each by file name, and iOS by PostScript name.
export const fontFamilies = {
  regular: "PretendardStd-Regular",
  medium: "PretendardStd-Medium",
  semibold: "PretendardStd-SemiBold",
  bold: "PretendardStd-Bold",
};

/** The system registers embedded fonts before the app starts. */
export function registerFonts(): void {}
