import {
  LANDSCAPE_PALETTES,
  type LandscapeName,
  RIDGE_PATHS,
} from "@trailmuster/contract/tripTypeStyles";
import { type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import { Circle, Defs, LinearGradient, Path, Rect, Stop, Svg } from "./svgElements";

/** The app's illustration. It covers its parent. */
export function Landscape({ name = "alpine" }: { name?: LandscapeName }): ReactNode {
  const { sky, ridges } = LANDSCAPE_PALETTES[name];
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
      {RIDGE_PATHS.map((path, index) => (
        <Path key={path} d={path} fill={ridges[index]} />
      ))}
    </Svg>
  );
}
