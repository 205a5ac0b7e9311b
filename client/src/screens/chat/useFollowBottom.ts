import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import type { Message } from "@trailmuster/contract/messages";
import { type RefObject, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

/** Absorbs the rounding of fractional offsets and heights. */
const BOTTOM_TOLERANCE = 4;

export interface BottomFollower {
  listRef: RefObject<FlashListRef<Message> | null>;
  listProps: Pick<
    FlashListProps<Message>,
    "onLoad" | "onScroll" | "onLayout" | "onContentSizeChange"
  >;
  /** False from when the user scrolls up until the list is back at the bottom. */
  isFollowing: boolean;
  scrollToBottom(): void;
}

/**
 * Keeps the list at its bottom while the user has not scrolled up. FlashList's own
 * `autoscrollToBottomThreshold` loses the bottom when the keyboard or the composer shrinks the list.
 */
export function useFollowBottom(): BottomFollower {
  const listRef = useRef<FlashListRef<Message>>(null);
  const lastOffsetRef = useRef(0);
  const [isFollowing, setIsFollowing] = useState(true);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const bottomDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (bottomDistance <= BOTTOM_TOLERANCE) setIsFollowing(true);
    else if (contentOffset.y < lastOffsetRef.current) setIsFollowing(false);
    lastOffsetRef.current = contentOffset.y;
  }

  function scrollToBottom(): void {
    setIsFollowing(true);
    // FlashList's scrollToEnd is deferred by a timer, which would override a scroll by the user.
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function handleResize(): void {
    if (isFollowing) scrollToBottom();
  }

  return {
    listRef,
    listProps: {
      onLoad: scrollToBottom,
      onScroll: handleScroll,
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
    isFollowing,
    scrollToBottom,
  };
}
