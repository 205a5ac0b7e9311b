import type { TripFile } from "@trailmuster/contract/files";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

const MAX_ZOOM_SCALE = 6;

export interface FilePreviewProps {
  /** Its type is one of `PREVIEW_FILE_TYPES`. */
  file: TripFile;
  uri: string;
}

export function FilePreview({ file, uri }: FilePreviewProps): ReactNode {
  if (file.type === "pdf") {
    return <WebView source={{ uri }} originWhitelist={["file://"]} javaScriptEnabled={false} />;
  }
  // The image cache would keep a copy after the session ends.
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
      <Image
        source={uri}
        accessibilityLabel={file.name}
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={false}
        style={styles.fill}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
