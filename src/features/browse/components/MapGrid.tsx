import {
  memo,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Puzzle } from '../../../catalogue/puzzle';
import { useWideRoom } from '../../../components/Columns';
import { type Progress, statusOf } from '../../../training/progress';
import { MAP_CELL, MapCell } from './MapCell';

/** The least that the bars above and below the grid take of the window. */
const BARS_HEIGHT = 222;
/** Drawn beyond each edge once the player scrolls. */
const SPARE_ROWS = 10;
/** Safe areas and large text can hide this many of the rows that are taken to be in view. */
const ROWS_IN_DOUBT = 4;

interface RowProps {
  readonly row: number;
  readonly columns: number;
  readonly puzzles: readonly Puzzle[];
  readonly progress: Progress;
  readonly current: Puzzle | undefined;
  readonly onOpen: (number: number) => void;
}

const MapRow = memo(function MapRow({
  row,
  columns,
  puzzles,
  progress,
  current,
  onOpen,
}: RowProps): ReactNode {
  const { t } = useTranslation();
  const fontSize = 14 * Math.min(useWindowDimensions().fontScale, 1.5);
  const width = (useWideRoom().width + 2 * MAP_CELL.margin) / columns;
  return (
    <View style={[styles.row, { top: row * MAP_CELL.height, width: width * columns }]}>
      {puzzles.slice(row * columns, (row + 1) * columns).map((puzzle) => {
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
            width={width}
            fontSize={fontSize}
            onOpen={onOpen}
          />
        );
      })}
    </View>
  );
});

export interface MapGridHandle {
  scrollToTop(number: number): void;
  /** Scrolls only if the cell is out of view. */
  reveal(number: number): void;
}

interface Props extends Omit<RowProps, 'row'> {
  readonly ref: Ref<MapGridHandle>;
  /** Told the number in the middle of the view, or the last one once the end is reached. */
  readonly onScrolledTo: (number: number) => void;
}

/** Draws only the rows in view. Not a FlatList, which shows nothing for a while after each long jump. */
export function MapGrid({ ref, onScrolledTo, ...cells }: Props): ReactNode {
  const { columns } = cells;
  const rowOf = (number: number): number => Math.floor((number - 1) / columns);
  const rowCount = rowOf(cells.puzzles.length) + 1;
  const rowsInView = Math.ceil(Math.max(0, useWindowDimensions().height - BARS_HEIGHT) / MAP_CELL.height) + 1;
  const topRowFor = (number: number): number => Math.max(0, rowOf(number) - Math.floor(rowsInView / 3));
  const [topRow, setTopRow] = useState(() =>
    Math.max(0, Math.min(topRowFor(cells.current?.indexInGroup ?? 1), rowCount - rowsInView + ROWS_IN_DOUBT)),
  );
  const [opening] = useState({ x: 0, y: topRow * MAP_CELL.height });
  const [spareRows, setSpareRows] = useState(0);
  const scroller = useRef<ScrollView>(null);
  // Browsers have no `contentOffset`.
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ ...opening, animated: false });
  }, [opening]);

  const jumpTo = (row: number): void => {
    setTopRow(row);
    scroller.current?.scrollTo({ y: row * MAP_CELL.height, animated: false });
  };
  useImperativeHandle(ref, () => ({
    scrollToTop: (number) => jumpTo(rowOf(number)),
    reveal(number) {
      if (rowOf(number) < topRow || rowOf(number) > topRow + rowsInView - ROWS_IN_DOUBT)
        jumpTo(topRowFor(number));
    },
  }));
  const follow = ({ contentOffset, layoutMeasurement }: NativeScrollEvent): void => {
    const top = contentOffset.y / MAP_CELL.height;
    const bottom = top + layoutMeasurement.height / MAP_CELL.height;
    if (Math.floor(top) !== topRow) setSpareRows(SPARE_ROWS);
    setTopRow(Math.floor(top));
    onScrolledTo(bottom > rowCount - 0.1 ? cells.puzzles.length : Math.ceil(((top + bottom) / 2) * columns));
  };

  const firstDrawn = Math.max(0, Math.min(topRow, rowCount - rowsInView) - spareRows);
  const drawn = Math.min(rowCount - firstDrawn, rowsInView + 2 * spareRows);
  return (
    <ScrollView
      ref={scroller}
      testID="map"
      contentOffset={opening}
      contentContainerStyle={{ height: rowCount * MAP_CELL.height }}
      scrollEventThrottle={16}
      onScrollBeginDrag={() => setSpareRows(SPARE_ROWS)}
      onScroll={({ nativeEvent }) => follow(nativeEvent)}
    >
      {Array.from({ length: drawn }, (_, index) => (
        <MapRow key={firstDrawn + index} row={firstDrawn + index} {...cells} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row', alignSelf: 'center' },
});
