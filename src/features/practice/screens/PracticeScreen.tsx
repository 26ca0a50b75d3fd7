import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { remark } from '../../../components/Remark';
import type { ScreenProps } from '../../../navigation/routes';
import { useApp, useLiveState } from '../../../state/useApp';
import { nextPuzzle } from '../../../training/next';
import { SolveView } from '../../solve/components/SolveView';
import { useSession } from '../../solve/useSession';

const SCREEN_OF_PLACE = {
  mistakes: 'Mistakes',
  review: 'Home',
  atMyRating: 'Themes',
  pattern: 'Progress',
} as const;

export function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>): ReactNode {
  const { t } = useTranslation(['solve', 'common', 'practice']);
  const { puzzleId, source } = route.params;
  const liveState = useLiveState();
  const firstPuzzle = useApp((state) => state.catalogue.find(puzzleId));
  const [session, open] = useSession(firstPuzzle, { kind: 'practice', source });
  const { puzzle } = session;

  const openNext = (): void => {
    const { player, clock } = liveState.getState();
    const next = player && nextPuzzle(player, source, clock.now(), puzzle);
    if (next) open(next);
    else remark(t(`practice:noneLeft.${source.kind}`));
  };
  const returnToPlace = (): void => {
    if (source.kind === 'map') navigation.popTo('PuzzleMap', { level: source.level, theme: source.theme });
    else navigation.popTo(SCREEN_OF_PLACE[source.kind]);
  };

  return (
    <SolveView
      session={session}
      context={t(`common:levels.${puzzle.level}`)}
      title={t('common:puzzleNumber', { number: puzzle.indexInGroup })}
      exits={{
        primary: { label: t('next'), icon: 'arrow-forward', testID: 'solve-next', onPress: openNext },
        others: [
          { label: t('retry'), icon: 'refresh', testID: 'solve-retry', onPress: () => open(puzzle) },
          {
            label: t(`practice:backTo.${source.kind}`),
            icon: 'grid-outline',
            testID: 'solve-back',
            onPress: returnToPlace,
          },
        ],
      }}
    />
  );
}
