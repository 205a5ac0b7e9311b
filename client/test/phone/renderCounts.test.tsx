import { NavigationContext } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { atom, getDefaultStore, useAtomValue } from "jotai";
import { Suspense, startTransition, use, useState } from "react";
import { Text, View } from "react-native";
import { VirtualList } from "@/components/lists/VirtualList";
import { useScreenAtomValue } from "@/hooks/useScreenAtomValue";

jest.useFakeTimers();
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () =>
  require("./support/fakeListLayout"),
);

describe("a virtual list", () => {
  const Cell = jest.fn(props => <View {...props} />);
  const getRowKey = row => row.key;

  function buildList(labelsByKey: Record<string, string>) {
    return (
      <VirtualList
        rows={Object.entries(labelsByKey).map(([key, label]) => ({ key, label }))}
        getRowKey={getRowKey}
        renderRow={(row, index) => <Text testID="row">{`${index} ${row.label}`}</Text>}
        CellRendererComponent={Cell}
      />
    );
  }

  beforeEach(async () => {
    render(buildList({ stove: "Stove", tent: "Tent" }));
    await act(() => jest.runAllTimersAsync());
    Cell.mockClear();
  });

  test("displays a changed row without rendering any cell", () => {
    screen.rerender(buildList({ stove: "Gas stove", tent: "Tent" }));

    expect(screen.getByText("0 Gas stove")).toBeOnTheScreen();
    expect(Cell).not.toHaveBeenCalled();
  });

  test("gives each row its new index after an insertion", () => {
    screen.rerender(buildList({ map: "Map", stove: "Stove", tent: "Tent" }));

    const texts = screen.getAllByTestId("row").map(row => row.props.children);
    expect(texts.sort()).toEqual(["0 Map", "1 Stove", "2 Tent"]);
  });

  test("recycles a removed row's element", () => {
    const row = screen.getByText("1 Tent");

    screen.rerender(buildList({ stove: "Stove", map: "Map" }));

    expect(row).toHaveTextContent("1 Map");
  });

  test("unmounts a removed row's element if it has the focus", () => {
    const row = screen.getByText("1 Tent");
    fireEvent(row, "focus");

    screen.rerender(buildList({ stove: "Stove", map: "Map" }));

    expect(row).not.toBeOnTheScreen();
  });
});

test("a virtual list survives a resize during an unfinished transition", async () => {
  const pendingForever = new Promise(() => {});
  const Suspender = () => use(pendingForever);
  const getRowKey = row => row.key;
  let setRowCount: (count: number) => void;
  function Screen() {
    const [rowCount, setCount] = useState(3);
    setRowCount = setCount;
    const rows = Array.from({ length: rowCount }, (_, index) => ({ key: `Row ${index}` }));
    return (
      <Suspense>
        <VirtualList rows={rows} getRowKey={getRowKey} renderRow={row => <Text>{row.key}</Text>} />
        {rowCount === 1 && <Suspender />}
      </Suspense>
    );
  }
  render(<Screen />);
  await act(() => jest.runAllTimersAsync());
  await act(async () => startTransition(() => setRowCount(1)));

  const layout = { x: 0, y: 0, width: 300, height: 500 };
  await act(async () => fireEvent(screen.root, "layout", { nativeEvent: { layout } }));

  expect(screen.getByText("Row 2")).toBeOnTheScreen();
});

describe("a screen's atom value", () => {
  /** Returns the order in which a screen and an ordinary subscriber render one change. */
  async function recordRenders({ isFocused = false, gainsFocus = false }) {
    const countAtom = atom(0);
    const navigation = { isFocused: () => isFocused, addListener: jest.fn() };
    const logRender = jest.fn((_description: string) => null);
    const Screen = () => logRender(`screen ${useScreenAtomValue(countAtom)}`);
    const Sibling = () => logRender(`sibling ${useAtomValue(countAtom)}`);
    render(
      <NavigationContext value={navigation}>
        <Screen />
        <Sibling />
      </NavigationContext>,
    );
    logRender.mockClear();
    const [, emitFocus] = navigation.addListener.mock.lastCall;

    await act(async () => {
      getDefaultStore().set(countAtom, 1);
      if (gainsFocus) emitFocus();
    });
    return [...new Set(logRender.mock.calls.flat())];
  }

  test("a focused screen renders a change in the first pass", async () => {
    expect(await recordRenders({ isFocused: true })).toEqual(["screen 1", "sibling 1"]);
  });

  test("a covered screen renders a change in a later pass", async () => {
    expect(await recordRenders({})).toEqual(["sibling 1", "screen 1"]);
  });

  test("a screen that is uncovered meanwhile renders it in the first pass", async () => {
    expect(await recordRenders({ gainsFocus: true })).toEqual(["screen 1", "sibling 1"]);
  });
});
