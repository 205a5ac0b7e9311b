import { type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { type LandscapeName, landscapePalettes } from "@/core/theme";

const RIDGE_LINES = [
  "M0 178 34 140 72 104 112 156 168 100 226 160 282 146 322 150 368 96 400 124",
  "M0 190 44 168 78 142 122 184 176 170 232 176 300 164 352 148 400 156",
  "M0 222 60 214 126 192 178 216 244 220 296 206 344 222 400 192",
  "M0 254 52 236 104 262 166 246 232 258 292 250 348 256 400 244",
];

/** The app's illustration. It covers its parent. */
export function Landscape({ name = "alpine" }: { name?: LandscapeName }): ReactNode {
  const { sky, ridges } = landscapePalettes[name];
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 300"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky[0]} />
          <Stop offset="0.55" stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect width="400" height="300" fill={`url(#${gradientId})`} />
      <Circle cx="232" cy="112" r="20" fill="white" />
      {RIDGE_LINES.map((line, index) => (
        <Path key={line} d={`${line}V300H0Z`} fill={ridges[index]} />
      ))}
    </Svg>
  );
}
