import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import type { IconData } from "@/core/iconData";
import { useTheme } from "@/hooks/useTheme";

interface IconProps {
  icon: IconData;
  size?: number;
  color?: string;
}

// Every Material Design icon is a single path on a 24-unit grid.
const PATH_DATA = / d="([^"]+)"/;

export function Icon({ icon, size = 24, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path d={PATH_DATA.exec(icon.body)?.[1]} fill={color ?? colors.quiet} />
    </Svg>
  );
}
