import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewStyle } from 'react-native';

/** The rows in sight get this long to load their pictures before others are drawn. */
const HEAD_START_MS = 400;

interface SteadyListProps<Row> {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
  /** Stands in until the row has been laid out. */
  guessHeight: (row: Row) => number;
  viewportHeight: number;
  onScroll: (offset: number) => void;
  contentStyle: ViewStyle;
}

interface Place {
  key: string;
  /** How far the list is scrolled past the top of that row. */
  past: number;
  offset: number;
}

/**
 * A long list that knows its whole height, so that it can be dragged to any point at once, and that holds
 * its top row still when rows arrive above it. Browsers lack `maintainVisibleContentPosition`.
 */
export function SteadyList<Row extends { key: string }>({
  rows,
  renderRow,
  guessHeight,
  viewportHeight,
  onScroll,
  contentStyle,
}: SteadyListProps<Row>): ReactElement {
  const list = useRef<FlatList<Row>>(null);
  const place = useRef<Place | null>(null);
  const focused = useIsFocused();
  const [measured, setMeasured] = useState<ReadonlyMap<string, number>>(new Map());
  const [drawsAhead, setDrawsAhead] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawsAhead(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);

  const layouts = useMemo(() => {
    const all = [];
    let offset = 0;
    for (const [index, row] of rows.entries()) {
      const length = measured.get(row.key) ?? guessHeight(row);
      all.push({ key: row.key, index, offset, length });
      offset += length;
    }
    return all;
  }, [rows, measured, guessHeight]);

  // A covered screen cannot scroll in a browser, so it catches up when it comes back.
  useLayoutEffect(() => {
    const held = place.current;
    const row = layouts.find(({ key }) => key === held?.key);
    if (!focused || !held || !row || Math.abs(row.offset + held.past - held.offset) < 1) return;
    place.current = { ...held, offset: row.offset + held.past };
    list.current?.scrollToOffset({ offset: place.current.offset, animated: false });
  }, [layouts, focused]);

  function scrolled({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (nativeEvent.layoutMeasurement.height === 0) return;
    const offset = nativeEvent.contentOffset.y;
    const top = layouts.find((row) => row.offset + row.length > offset);
    place.current = top ? { key: top.key, past: offset - top.offset, offset } : null;
    onScroll(offset);
  }

  function laidOut(index: number, height: number): void {
    const layout = layouts[index];
    if (!layout || height === 0 || Math.abs(height - layout.length) < 1) return;
    setMeasured((heights) => new Map(heights).set(layout.key, height));
  }

  return (
    <FlatList
      ref={list}
      testID="chart-list"
      data={rows}
      renderItem={({ item, index }) => (
        <View onLayout={({ nativeEvent }) => laidOut(index, nativeEvent.layout.height)}>{renderRow(item)}</View>
      )}
      getItemLayout={(_rows, index) => layouts[index] ?? { index, offset: 0, length: 0 }}
      initialNumToRender={layouts.filter(({ offset }) => offset < viewportHeight).length}
      maxToRenderPerBatch={4}
      windowSize={drawsAhead ? 5 : 1}
      onScroll={scrolled}
      scrollEventThrottle={16}
      contentContainerStyle={contentStyle}
    />
  );
}
