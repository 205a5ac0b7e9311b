import chevronLeftIcon from "@iconify-icons/mdi/chevron-left";
import chevronRightIcon from "@iconify-icons/mdi/chevron-right";
import type { Permit, PermitDetail } from "@trailmuster/contract/permits";
import { type ReactNode, useState } from "react";
import { Dimensions, type NativeSyntheticEvent, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { collectGalleryPhotos, type GalleryPhoto } from "@/core/galleryPhotos";
import { radii, sizes, spacing } from "@/core/theme";
import { useIsWide } from "@/hooks/useIsWide";
import { useSwipePager } from "@/hooks/useSwipePager";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { Touchable } from "../controls/Touchable";
import { AfterPaint } from "../layout/AfterPaint";
import { Text } from "../text/Text";
import { Icon } from "./Icon";
import { Photo } from "./Photo";

// Larger captions would cover the photo and each other.
const MAX_CAPTION_SCALE = 1.3;

const STEPS_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

interface PageControlProps {
  label: string;
  onMove(step: number): void;
}

function PageControl({ label, onMove }: PageControlProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // Spread, because React Native's type definitions omit View's `onKeyDown`.
  const keyboardProps = {
    onKeyDown({ nativeEvent }: NativeSyntheticEvent<{ key: string }>): void {
      const step = STEPS_BY_KEY[nativeEvent.key];
      if (step) onMove(step);
    },
  };
  return (
    <View {...keyboardProps} style={styles.pageControl}>
      <View style={styles.pageControlBackground} />
      <Touchable aria-label="Previous photo" onPress={() => onMove(-1)} style={styles.arrow}>
        <Icon icon={chevronLeftIcon} size={20} color={colors.onDark} />
      </Touchable>
      <Text
        aria-live="polite"
        variant="caption"
        weight="semibold"
        color="onDark"
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        style={styles.counter}
      >
        {label}
      </Text>
      <Touchable aria-label="Next photo" onPress={() => onMove(1)} style={styles.arrow}>
        <Icon icon={chevronRightIcon} size={20} color={colors.onDark} />
      </Touchable>
    </View>
  );
}

function Carousel({ photos }: { photos: GalleryPhoto[] }): ReactNode {
  const styles = useStyles();
  // An estimate, so that a swipe works before the first layout event.
  const [width, setWidth] = useState(Dimensions.get("window").width);
  const { pageIndex, movePage, gesture, trackStyle } = useSwipePager(photos.length, width);
  const credit = photos[pageIndex]?.credit;
  // Only the visible photo and its neighbors are downloaded.
  const slides = photos
    .map((photo, index) => ({ ...photo, index }))
    .slice(Math.max(0, pageIndex - 1), pageIndex + 2);
  return (
    <View
      role="group"
      aria-label="Photos"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={StyleSheet.absoluteFill}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, trackStyle]}>
            {slides.map(({ url, permitName, index }) => (
              <View
                key={url}
                aria-hidden={index !== pageIndex}
                style={[styles.slide, { left: `${index * 100}%` }]}
              >
                <Photo url={url} label={`${permitName}, photo ${index + 1} of ${photos.length}`} />
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {credit ? (
        <Text
          variant="caption"
          color="onDark"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          style={styles.credit}
        >
          Photo: {credit}
        </Text>
      ) : null}
      {photos.length > 1 && (
        <PageControl label={`${pageIndex + 1} / ${photos.length}`} onMove={movePage} />
      )}
    </View>
  );
}

interface GalleryProps {
  permits: readonly (Permit | PermitDetail)[];
  /** A strip, for a screen that is not about the photos. */
  compact?: boolean;
}

/** A swipeable gallery of the photos of `permits`. It renders nothing if they have none. */
export function Gallery({ permits, compact }: GalleryProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const photos = collectGalleryPhotos(permits);
  if (photos.length === 0) return null;
  return (
    <View style={isWide && styles.wideFrame}>
      <View style={[styles.frame, { aspectRatio: compact ? 3.4 : 2.1 }]}>
        <AfterPaint>
          <Carousel photos={photos} />
        </AfterPaint>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { width: "100%", overflow: "hidden", backgroundColor: colors.track },
  wideFrame: { overflow: "hidden", margin: spacing.lg, marginBottom: 0, borderRadius: radii.card },
  slide: { position: "absolute", width: "100%", height: "100%" },
  credit: {
    position: "absolute",
    left: spacing.sm,
    bottom: 10,
    maxWidth: "60%",
    overflow: "hidden",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
  pageControl: {
    position: "absolute",
    right: 0,
    bottom: 0,
    flexDirection: "row",
    alignItems: "center",
  },
  // The visible pill is smaller than its buttons' touch targets.
  pageControlBackground: {
    position: "absolute",
    inset: 10,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  arrow: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  counter: { marginHorizontal: -spacing.sm, marginVertical: spacing.md, pointerEvents: "none" },
}));
