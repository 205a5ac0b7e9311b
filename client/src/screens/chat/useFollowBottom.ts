import type { FlashListProps } from "@shopify/flash-list";
import { type RefObject, useCallback, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import type { VirtualListHandle } from "@/components/lists/VirtualList";
import { spacing } from "@/core/theme";

/** Absorbs the rounding of fractional offsets and heights. */
const BOTTOM_TOLERANCE = 4;

interface BottomFollower {
  listRef: RefObject<VirtualListHandle | null>;
  listProps: Pick<
    FlashListProps<string>,
    "initialScrollIndex" | "onLoad" | "onScroll" | "onLayout" | "onContentSizeChange"
  >;
  /** `unknown` lasts until a list that opens at `initialIndex` has measured its rows. */
  position: "unknown" | "bottom" | "above";
  scrollToBottom(): void;
  scrollToRow(index: number): void;
}

/** True if the rows from `index` on fit in the list, so that scrolling there reaches the bottom. */
function fitsFromIndex(list: VirtualListHandle, index: number): boolean {
  const height = list.getChildContainerDimensions().height - (list.getLayout(index)?.y ?? 0);
  return height <= list.getWindowSize().height + BOTTOM_TOLERANCE;
}

/**
 * Keeps the list at its bottom while the user has not scrolled up. FlashList's own
 * `autoscrollToBottomThreshold` loses the bottom when the keyboard or the composer shrinks the list.
 */
export function useFollowBottom(initialIndex: number | undefined): BottomFollower {
  const listRef = useRef<VirtualListHandle>(null);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });
  const [position, setPosition] = useState<BottomFollower["position"]>(
    initialIndex === undefined ? "bottom" : "unknown",
  );

  const positionRef = useRef(position);
  // React can render again even if a state is set to its current value.
  const changePosition = useCallback((nextPosition: BottomFollower["position"]) => {
    if (positionRef.current !== nextPosition) setPosition(nextPosition);
    positionRef.current = nextPosition;
  }, []);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const bottomDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const { offset, contentHeight } = lastScrollRef.current;
    // FlashList itself lowers the offset when the rows above shrink, as they can on a rotation.
    const hasContentShrunk = contentSize.height < contentHeight;
    if (bottomDistance <= BOTTOM_TOLERANCE) changePosition("bottom");
    else if (contentOffset.y < offset && !hasContentShrunk) changePosition("above");
    lastScrollRef.current = { offset: contentOffset.y, contentHeight: contentSize.height };
  }

  const scrollToBottom = useCallback(() => {
    changePosition("bottom");
    // FlashList's scrollToEnd is deferred by a timer, which would override a scroll by the user.
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [changePosition]);

  const scrollToRow = useCallback(
    (index: number) => {
      const list = listRef.current;
      if (!list || fitsFromIndex(list, index)) return scrollToBottom();
      changePosition("above");
      list.scrollToIndex({ index, viewOffset: -spacing.xl });
    },
    [scrollToBottom, changePosition],
  );

  function handleLoad(): void {
    const list = listRef.current;
    if (list && initialIndex !== undefined && !fitsFromIndex(list, initialIndex)) {
      changePosition("above");
    } else {
      scrollToBottom();
    }
  }

  function handleResize(): void {
    if (positionRef.current === "bottom") scrollToBottom();
  }

  return {
    listRef,
    listProps: {
      initialScrollIndex: initialIndex,
      onLoad: handleLoad,
      onScroll: handleScroll,
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
    position,
    scrollToBottom,
    scrollToRow,
  };
}
