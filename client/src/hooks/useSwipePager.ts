import { useEffect, useState } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

// Below the thresholds of the enclosing tab pager and scroll view, so that this gesture wins.
const ACTIVATION_DISTANCE = 6;
const MAX_VERTICAL_DISTANCE = 12;
// A released swipe is projected forward at its velocity for this long.
const PROJECTION_SECONDS = 0.2;
// Fractions of a page.
const PAGE_CHANGE_THRESHOLD = 0.2;
const MAX_OVERSCROLL = 0.08;
const SETTLE_ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };

interface SwipePager {
  pageIndex: number;
  /** Moves by `step` pages, and wraps around at either end. */
  movePage(step: number): void;
  gesture: PanGesture;
  /** For the view that holds the pages side by side. */
  trackStyle: AnimatedStyle<ViewStyle>;
}

export function useSwipePager(pageCount: number, pageWidth: number): SwipePager {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const lastIndex = pageCount - 1;
  const pageIndex = Math.min(requestedIndex, lastIndex);
  // In pages, so that it stays valid when the width changes.
  const position = useSharedValue(0);
  useEffect(() => {
    position.set(withTiming(pageIndex, SETTLE_ANIMATION));
  }, [position, pageIndex]);

  const gesture = Gesture.Pan()
    .enabled(pageCount > 1 && pageWidth > 0)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onUpdate(({ translationX }) => {
      const draggedPosition = pageIndex - translationX / pageWidth;
      position.set(clamp(draggedPosition, -MAX_OVERSCROLL, lastIndex + MAX_OVERSCROLL));
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
      const step = Math.abs(distance) > PAGE_CHANGE_THRESHOLD ? Math.sign(distance) : 0;
      const nextIndex = clamp(pageIndex + step, 0, lastIndex);
      position.set(withTiming(nextIndex, SETTLE_ANIMATION));
      scheduleOnRN(setRequestedIndex, nextIndex);
    });
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageWidth }],
  }));
  const movePage = (step: number): void =>
    setRequestedIndex((pageIndex + step + pageCount) % pageCount);
  return { pageIndex, movePage, gesture, trackStyle };
}
