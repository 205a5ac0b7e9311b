import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

/** A decorative image that covers its parent. It is transparent until it loads, and if it fails. */
export function CoverImage({ url }: { url: string }): ReactNode {
  return <Image source={url} recyclingKey={url} alt="" style={StyleSheet.absoluteFill} />;
}
