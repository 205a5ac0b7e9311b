import { memo, type ReactNode } from "react";
import type { IconData } from "@/core/iconData";
import { useTheme } from "@/hooks/useTheme";
import { Path, Svg } from "./svgElements";

interface IconProps {
  icon: IconData;
  size?: number;
  color?: string;
}

// Every Material Design icon is a single path on a 24-unit grid.
const PATH_DATA = / d="([^"]+)"/;
const ICON_STYLE = { flexShrink: 0 };

export const Icon = memo(function Icon({ icon, size = 24, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={ICON_STYLE} aria-hidden>
      <Path d={PATH_DATA.exec(icon.body)?.[1]} fill={color ?? colors.quiet} />
    </Svg>
  );
});
