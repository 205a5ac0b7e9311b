import { type CSSProperties, memo, type ReactNode } from "react";
import { useTheme } from "@/hooks/useTheme";
import { getPathData, type IconProps, VIEW_BOX } from "./iconShape";

export const Icon = memo(function Icon({ icon, size = 24, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <svg width={size} height={size} viewBox={VIEW_BOX} style={iconStyle} aria-hidden="true">
      <path d={getPathData(icon)} fill={color ?? colors.quiet} />
    </svg>
  );
});

const iconStyle: CSSProperties = { flexShrink: 0 };
