import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useIsTextLarge } from "./useIsTextLarge";
import { useIsWide } from "./useIsWide";

const MIN_TABLE_WIDTH = 620;

/** "stacked" is the list at large text sizes, with a row's button on a line of its own. */
export type ListLayout = "list" | "stacked" | "table";

/** Also returns the list's `onLayout`, because Chat and the side rail take part of the window. */
export function useListLayout(): [ListLayout, (event: LayoutChangeEvent) => void] {
  const isTextLarge = useIsTextLarge();
  const [fitsTable, setFitsTable] = useState(useIsWide());

  function measureLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser reports no width for a hidden tab.
    if (layout.width > 0) setFitsTable(layout.width >= MIN_TABLE_WIDTH);
  }

  if (isTextLarge) return ["stacked", measureLayout];
  return [fitsTable ? "table" : "list", measureLayout];
}
