import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import { getPathData, type IconProps, VIEW_BOX } from "./iconShape";

export const Icon = memo(function Icon({ icon, size = 24, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} style={styles.icon} aria-hidden>
      <Path d={getPathData(icon)} fill={color ?? colors.quiet} />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
