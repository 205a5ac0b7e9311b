const FONT_WEIGHTS = { regular: 400, medium: 500, semibold: 600, bold: 700 };

// Each file holds every weight. The ranges are those of Pretendard's own style sheet.
const FONT_SUBSETS: Record<string, { url: string; unicodeRange: string }> = {
  cyrillicExtended: {
    url: require("pretendard-std/dist/web/variable/woff2-dynamic-subset/PretendardStdVariable.subset.0.woff2"),
    unicodeRange: "U+0460-052F, U+1C80-1C88, U+20B4, U+2DE0-2DFF, U+A640-A69F, U+FE2E-FE2F",
  },
  cyrillic: {
    url: require("pretendard-std/dist/web/variable/woff2-dynamic-subset/PretendardStdVariable.subset.1.woff2"),
    unicodeRange: "U+0400-045F, U+0490-0491, U+04B0-04B1, U+2116",
  },
  greekExtended: {
    url: require("pretendard-std/dist/web/variable/woff2-dynamic-subset/PretendardStdVariable.subset.2.woff2"),
    unicodeRange: "U+1F00-1FFF",
  },
  greek: {
    url: require("pretendard-std/dist/web/variable/woff2-dynamic-subset/PretendardStdVariable.subset.3.woff2"),
    unicodeRange: "U+0370-03FF",
  },
  vietnamese: {
    url: require("pretendard-std/dist/web/variable/woff2-dynamic-subset/PretendardStdVariable.subset.4.woff2"),
    unicodeRange:
      "U+0102-0103, U+0110-0111, U+0128-0129, U+0168-0169, U+01A0-01A1, U+01AF-01B0, U+1EA0-1EF9, U+20AB",
  },
  latinExtended: {
    url: require("pretendard-std/dist/web/variable/woff2-dynamic-subset/PretendardStdVariable.subset.5.woff2"),
    unicodeRange:
      "U+0100-024F, U+0259, U+1E00-1EFF, U+2020, U+20A0-20AB, U+20AD-20CF, U+2113, U+2C60-2C7F, U+A720-A7FF",
  },
  latin: {
    url: require("pretendard-std/dist/web/variable/woff2-dynamic-subset/PretendardStdVariable.subset.6.woff2"),
    unicodeRange:
      "U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+2074, U+20AC, U+2122, U+2191, U+2193, U+2212, U+2215, U+FEFF, U+FFFD",
  },
};

function getFamilyName(weight: number): string {
  return `PretendardStd-${weight}`;
}

function buildFontStack(weight: number): string {
  return `${getFamilyName(weight)}, system-ui, sans-serif`;
}

export const fontFamilies = {
  regular: buildFontStack(FONT_WEIGHTS.regular),
  medium: buildFontStack(FONT_WEIGHTS.medium),
  semibold: buildFontStack(FONT_WEIGHTS.semibold),
  bold: buildFontStack(FONT_WEIGHTS.bold),
};

/** The browser fetches a subset when text first needs it, and shows the system's font meanwhile. */
export function registerFonts(): void {
  for (const weight of Object.values(FONT_WEIGHTS)) {
    for (const [subsetName, { url, unicodeRange }] of Object.entries(FONT_SUBSETS)) {
      const descriptors = { weight: String(weight), unicodeRange, display: "swap" } as const;
      const fontFace = new FontFace(getFamilyName(weight), `url("${url}")`, descriptors);
      document.fonts.add(fontFace);
      // Starts now, so that a cached copy is ready for the first paint.
      if (subsetName === "latin") fontFace.load().catch(() => {});
    }
  }
}
