// A browser draws SVG itself, which spares react-native-svg's download and its work per element.
export const Circle = "circle";
export const Defs = "defs";
export const LinearGradient = "linearGradient";
export const Path = "path";
export const Rect = "rect";
export const Stop = "stop";
export const Svg = "svg";
