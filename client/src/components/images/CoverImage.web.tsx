import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";

// The browser caches images itself, so the first bundle does without expo-image.
export function CoverImage({ url }: { url: string }): ReactNode {
  return <Image source={{ uri: url }} style={StyleSheet.absoluteFill} />;
}
