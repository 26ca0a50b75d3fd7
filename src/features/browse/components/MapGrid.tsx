import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Puzzle } from '../../../catalogue/puzzle';
import { useColumnWidth } from '../../../components/useColumnWidth';
import { type Progress, statusOf } from '../../../training/progress';
import { CELL, MapCell } from './MapCell';

const COLUMNS = 5;
/** About what the bars above and below the grid take of the window. */
const BARS_HEIGHT = 230;

export interface MapGridHandle {
  scrollToTop(number: number): void;
  /** Scrolls only if the cell is out of view. */
  reveal(number: number): void;
}

interface Props {
  readonly ref: Ref<MapGridHandle>;
  readonly puzzles: readonly Puzzle[];
  readonly progress: Progress;
  readonly current: Puzzle | undefined;
  readonly onOpen: (number: number) => void;
  /** Told the number in the middle of the view, or the last one once the end is reached. */
  readonly onScrolledTo: (number: number) => void;
}

export function MapGrid({ ref, puzzles, progress, current, onOpen, onScrolledTo }: Props): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const cellWidth = (useColumnWidth() + 2 * CELL.margin) / COLUMNS;
  const rows = useMemo(
    () => Array.from({ length: Math.ceil(puzzles.length / COLUMNS) }, (_, row) => row),
    [puzzles],
  );
  const rowsInView = Math.max(2, Math.ceil((height - BARS_HEIGHT) / CELL.height));
  const rowOf = (number: number): number => Math.floor((number - 1) / COLUMNS);
  const topRowFor = (number: number): number =>
    Math.max(
      0,
      Math.min(rowOf(number) - Math.floor(rowsInView / 3), rows.length - rowsInView + 3, rows.length - 1),
    );
  const [firstRow] = useState(() => topRowFor(current?.indexInGroup ?? 1));
  const list = useRef<FlatList<number>>(null);
  const topRow = useRef(firstRow);

  useImperativeHandle(ref, () => {
    const scrollToRow = (row: number): void =>
      list.current?.scrollToOffset({ offset: row * CELL.height, animated: false });
    return {
      scrollToTop: (number) => scrollToRow(rowOf(number)),
      reveal(number) {
        const rowsDown = rowOf(number) - topRow.current;
        if (rowsDown < 0 || rowsDown > rowsInView - 3) scrollToRow(topRowFor(number));
      },
    };
  });

  const renderRow = ({ item: row }: { item: number }): ReactElement => (
    <View style={[styles.row, { width: cellWidth * COLUMNS }]}>
      {puzzles.slice(row * COLUMNS, (row + 1) * COLUMNS).map((puzzle) => {
        const number = puzzle.indexInGroup;
        const status = statusOf(progress, puzzle);
        const label = `${t('puzzleNumber', { number })}, ${t(`status.${status}`)}`;
        return (
          <MapCell
            key={number}
            number={number}
            label={label}
            status={status}
            isCurrent={puzzle === current}
            width={cellWidth}
            fontSize={14 * Math.min(fontScale, 1.5)}
            onOpen={onOpen}
          />
        );
      })}
    </View>
  );

  return (
    <FlatList
      ref={list}
      testID="map"
      data={rows}
      renderItem={renderRow}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, length: CELL.height, offset: index * CELL.height })}
      initialScrollIndex={firstRow}
      initialNumToRender={rowsInView}
      windowSize={3}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        topRow.current = contentOffset.y / CELL.height;
        const bottomRow = topRow.current + layoutMeasurement.height / CELL.height;
        onScrolledTo(
          bottomRow > rows.length - 0.1
            ? puzzles.length
            : Math.ceil(((topRow.current + bottomRow) / 2) * COLUMNS),
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center' },
});
