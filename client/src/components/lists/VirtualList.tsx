import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useLayoutEffect,
  useMemo,
  useState,
} from "react";
import { View } from "react-native";
import { ListCell } from "./ListCell";

export type VirtualListHandle = FlashListRef<string>;

interface RowProps<Row> {
  rows: readonly Row[];
  /** Called for each mounted row on every render, so it should return a memoized component. */
  renderRow(row: Row, index: number): ReactNode;
  /** Must return unique keys, and keep its identity between renders. */
  getRowKey(row: Row): string;
  /** A row is recycled only as another of its type. */
  getRowType?(row: Row): string;
}

export interface VirtualListProps<Row>
  extends RowProps<Row>,
    Omit<FlashListProps<string>, "data" | "renderItem" | "keyExtractor" | "getItemType"> {
  ref?: Ref<VirtualListHandle>;
}

const DEFAULT_PROPS = {
  CellRendererComponent: ListCell,
  // FlashList's default on phones. Its web default is double.
  drawDistance: 250,
  // Anchoring to a visible row would hide the header, and any row that is added above that one.
  maintainVisibleContentPosition: { disabled: true },
  // By default the first screen is mounted and measured two rows at a time.
  overrideProps: { initialDrawBatchSize: 16 },
};

const RenderKeyContext = createContext<(key: string) => ReactNode>(() => null);

/**
 * A row that was touched or focused is remounted, not recycled. Otherwise, if it left the list,
 * the unfinished press or the next key press would act on the row that took over its cell.
 */
function RowContent({ rowKey }: { rowKey: string }): ReactNode {
  const renderKey = use(RenderKeyContext);
  const [activeKey, setActiveKey] = useState<string | null>(null);
  const [remountCount, setRemountCount] = useState(0);
  if (activeKey !== null && activeKey !== rowKey) {
    setActiveKey(null);
    setRemountCount(remountCount + 1);
  }
  const markActive = (): void => setActiveKey(rowKey);
  return (
    <View key={remountCount} onTouchStart={markActive} onFocus={markActive}>
      {renderKey(rowKey)}
    </View>
  );
}

// Not by index, because FlashList does not call this again for a row that has only moved.
const renderItem = ({ item }: { item: string }): ReactElement => <RowContent rowKey={item} />;
const extractKey = (key: string): string => key;

/**
 * FlashList renders a cell again whenever its item or `renderItem` has a new identity. It is given
 * only keys and a constant function here, so a change to one row renders no other row's cell.
 */
function KeyedList<Row extends object>({
  rows,
  renderRow,
  getRowKey,
  getRowType,
  ...props
}: VirtualListProps<Row>): ReactNode {
  const keys = useMemo(() => rows.map(getRowKey), [rows, getRowKey]);
  const indexesByKey = useMemo(() => new Map(keys.map((key, index) => [key, index])), [keys]);

  function renderKey(key: string): ReactNode {
    const index = indexesByKey.get(key) ?? -1;
    return rows[index] && renderRow(rows[index], index);
  }

  return (
    <RenderKeyContext value={renderKey}>
      <FlashList
        {...DEFAULT_PROPS}
        {...props}
        data={keys}
        renderItem={renderItem}
        keyExtractor={extractKey}
        getItemType={(_key, index) => rows[index] && getRowType?.(rows[index])}
      />
    </RenderKeyContext>
  );
}

/**
 * FlashList changes its layouts while it renders, so an interrupted transition would corrupt them.
 * It gets new props in a synchronous render that follows the caller's commit and effects.
 */
export function VirtualList<Row extends object>(props: VirtualListProps<Row>): ReactNode {
  const [committedProps, setCommittedProps] = useState(props);
  useLayoutEffect(() => setCommittedProps(props), [props]);
  return useMemo(() => <KeyedList {...committedProps} />, [committedProps]);
}

/** For an effect that scrolls to a new row, which the list gets only after that effect. */
export function runAfterListUpdate(callback: () => void): void {
  queueMicrotask(callback);
}
