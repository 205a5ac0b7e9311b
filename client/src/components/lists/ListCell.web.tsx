import { type ReactNode, type Ref, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

function getCellIndex(cell: Element): number {
  return Number(cell.getAttribute("data-index"));
}

/** Moves the other cells around the focused one, because a moved element loses focus. */
function sortCells(container: Element): void {
  const cells = Array.from(container.children).sort(
    (first, second) => getCellIndex(first) - getCellIndex(second),
  );
  if (cells.length === 0) return;
  const focusedIndex = cells.findIndex(cell => cell.contains(document.activeElement));
  const anchorIndex = focusedIndex >= 0 ? focusedIndex : Math.floor(cells.length / 2);
  cells.slice(anchorIndex).reduce((previous, cell) => {
    if (previous.nextElementSibling !== cell) previous.after(cell);
    return cell;
  });
  cells.slice(0, anchorIndex + 1).reduceRight((next, cell) => {
    if (next.previousElementSibling !== cell) next.before(cell);
    return cell;
  });
}

interface ListCellProps extends ViewProps {
  index: number;
  ref: Ref<View | null>;
}

/**
 * FlashList's `CellRendererComponent`. Recycling leaves cells in any DOM order, which the Tab key
 * and screen readers follow, so this restores the displayed order.
 */
export function ListCell({ index, ref, onLayout, ...props }: ListCellProps): ReactNode {
  const cellRef = useRef<View & HTMLElement>(null);
  useImperativeHandle<View | null, View | null>(ref, () => cellRef.current, []);
  useLayoutEffect(() => {
    const container = cellRef.current?.parentElement;
    cellRef.current?.setAttribute("data-index", String(index));
    // Deferred until every cell of this commit has its index.
    if (container) queueMicrotask(() => sortCells(container));
  }, [index]);

  // react-native-web calls `onLayout` from a timer. If the cell was recycled meanwhile, its earlier
  // handler reads an index that the list may no longer have, and throws.
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);

  return <View {...props} ref={cellRef} onLayout={event => onLayoutRef.current?.(event)} />;
}
