import { ListCell } from "./ListCell";

/** The FlashList props of a trip tab's list. */
export const LIST_PROPS = {
  CellRendererComponent: ListCell,
  // FlashList's default on phones. Its web default is double, which slows the first paint.
  drawDistance: 250,
  // Anchoring to a row would scroll the header away when a row is added above that one.
  maintainVisibleContentPosition: { disabled: true },
};
