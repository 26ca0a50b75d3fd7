import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, WIDE_WIDTH } from '../theme/tokens';
import { layout } from './layout';

const LEAST_COLUMN = 320;

interface WideRoom {
  /** Inside the gutters. */
  readonly width: number;
  readonly isSplit: boolean;
  /** Of each of the `Columns`. */
  readonly columnWidth: number;
}

/** The room on a screen that uses a wide window, known before layout so that drawings appear in the first frame. */
export function useWideRoom(): WideRoom {
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(WIDE_WIDTH, useWindowDimensions().width - left - right) - 2 * space.gutter;
  const half = (width - space.gutter) / 2;
  const isSplit = half >= LEAST_COLUMN;
  return { width, isSplit, columnWidth: isSplit ? half : width };
}

/** Side by side where each gets a phone's width, and otherwise one under the other. */
export function Columns({
  first,
  second,
}: {
  readonly first: ReactNode;
  readonly second: ReactNode;
}): ReactNode {
  const { isSplit } = useWideRoom();
  const column = [layout.sections, isSplit && layout.fill];
  return (
    <View style={isSplit ? styles.split : layout.sections}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row', gap: space.gutter },
});
