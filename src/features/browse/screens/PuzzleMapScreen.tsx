import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Puzzle } from '../../../catalogue/puzzle';
import { AppText } from '../../../components/AppText';
import { Button, GlyphButton } from '../../../components/Button';
import { useWideRoom } from '../../../components/Columns';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { space } from '../../../theme/tokens';
import { placeOnMap } from '../../../training/continue';
import { nearestUnsolved } from '../../../training/nearest';
import { mapOf } from '../../../training/practiceSource';
import { MapGrid, type MapGridHandle } from '../components/MapGrid';
import { MapLegend } from '../components/MapLegend';
import { RANGE_SIZE, RangeChips } from '../components/RangeChips';

const rangeOf = (number: number): number => Math.max(0, Math.floor((number - 1) / RANGE_SIZE));

export function PuzzleMapScreen({
  navigation,
  route: { params: group },
}: ScreenProps<'PuzzleMap'>): ReactNode {
  const { t } = useTranslation(['browse', 'common']);
  const player = useShownPlayer();
  const { progress } = player;
  const puzzles = progress.catalogue.group(group.level, group.theme);
  const [jumpedTo, setJumpedTo] = useState<Puzzle>();
  const current = jumpedTo ?? placeOnMap(player, group);
  const [range, setRange] = useState(rangeOf(current?.indexInGroup ?? 1));
  // Fives and tens, so that a number is found by its last digit.
  const columns = useWideRoom().isSplit ? 10 : 5;
  const grid = useRef<MapGridHandle>(null);
  useEffect(() => {
    if (current) grid.current?.reveal(current.indexInGroup);
  }, [current]);

  const open = useCallback(
    (number: number) => {
      const puzzle = puzzles[number - 1];
      navigation.navigate('Practice', { puzzleId: puzzle.id, source: mapOf(puzzle) });
    },
    [navigation, puzzles],
  );
  useEffect(() => navigation.addListener('focus', () => setJumpedTo(undefined)), [navigation]);
  const jumpToRating = (): void => {
    const nearest = nearestUnsolved(progress, group);
    setJumpedTo(nearest);
    if (nearest) grid.current?.reveal(nearest.indexInGroup);
  };

  return (
    <Screen
      selfScrolling
      isWide
      top={
        <TitleBar
          overline={`${t(`common:levels.${group.level}`)} · ${t('common:puzzles', { count: puzzles.length })}`}
          title={t(`common:themes.${group.theme}`)}
        >
          <GlyphButton
            icon="locate"
            label={t('atMyRating.jump')}
            testID="map-my-rating"
            disabled={!current}
            onPress={jumpToRating}
          />
        </TitleBar>
      }
      footer={
        current ? (
          <Button
            label={t('continueWith', { number: current.indexInGroup })}
            icon="play"
            testID="map-continue"
            onPress={() => open(current.indexInGroup)}
          />
        ) : (
          <AppText variant="strong" centred>
            {t('groupComplete')}
          </AppText>
        )
      }
    >
      <View style={[layout.column, layout.wide, styles.guides]}>
        <RangeChips
          total={puzzles.length}
          range={range}
          onChoose={(chosen) => grid.current?.scrollToTop(chosen * RANGE_SIZE + 1)}
        />
        <MapLegend />
      </View>
      <MapGrid
        key={columns}
        ref={grid}
        columns={columns}
        puzzles={puzzles}
        progress={progress}
        current={current}
        onOpen={open}
        onScrolledTo={(number) => setRange(rangeOf(number))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  guides: { gap: 12, paddingBottom: space.tight },
});
