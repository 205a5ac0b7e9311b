import type { IconData } from "@/core/iconData";

export interface IconProps {
  icon: IconData;
  size?: number;
  color?: string;
}

// Every Material Design icon is a single path on a 24-unit grid.
export const VIEW_BOX = "0 0 24 24";
const PATH_DATA = / d="([^"]+)"/;

export function getPathData(icon: IconData): string | undefined {
  return PATH_DATA.exec(icon.body)?.[1];
}
