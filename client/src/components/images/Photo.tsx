import landscapeIcon from "@iconify-icons/mdi/image-filter-hdr";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { Icon } from "./Icon";

interface PhotoProps {
  url: string | undefined;
  /** The accessible name. Without one, the photo is decorative. */
  label?: string;
}

/** Covers its parent. A placeholder shows while the image loads, and if it is missing or fails. */
export function Photo({ url, label }: PhotoProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string>();
  const isAvailable = url !== undefined && url !== failedUrl;
  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-hidden={!label}
      aria-label={isAvailable ? label : "Photo unavailable"}
      style={[StyleSheet.absoluteFill, styles.placeholder]}
    >
      <Icon icon={landscapeIcon} size={32} color={colors.outline} />
      {isAvailable && (
        <Image
          source={url}
          recyclingKey={url}
          accessibilityLabel=""
          // The browser's image dragging would cancel the gallery's swipe.
          draggable={false}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: { alignItems: "center", justifyContent: "center", backgroundColor: colors.track },
}));
