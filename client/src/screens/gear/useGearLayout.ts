import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useIsWide } from "@/hooks/useIsWide";
import { MIN_TABLE_WIDTH } from "./GearTableCells";

/** "stacked" is the list at large text sizes, with the Claim button on a line of its own. */
export type GearLayout = "list" | "stacked" | "table";

/** Also returns the list's `onLayout`, because Chat and the side rail take part of the window. */
export function useGearLayout(): [GearLayout, (event: LayoutChangeEvent) => void] {
  const isTextLarge = useIsTextLarge();
  const [fitsTable, setFitsTable] = useState(useIsWide());

  function measureLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser reports no width for a hidden tab.
    if (layout.width > 0) setFitsTable(layout.width >= MIN_TABLE_WIDTH);
  }

  if (isTextLarge) return ["stacked", measureLayout];
  return [fitsTable ? "table" : "list", measureLayout];
}
