import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Puzzle } from '../../../catalogue/puzzle';
import type { ScreenProps } from '../../../navigation/routes';
import { useActions, useApp, usePlayer } from '../../../state/useApp';
import { nextPuzzle } from '../../../training/next';
import { dueReviews } from '../../../training/progress';
import { Trainer } from '../../solve/components/Trainer';
import type { Way } from '../../solve/way';
import { useSource } from '../useSource';

export function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>): ReactNode {
  const { t } = useTranslation(['practice', 'common']);
  const { puzzleId, source } = route.params;
  const { name, returnLabel, returnThere } = useSource(source);
  const { rememberPuzzle } = useActions();
  const clock = useApp((state) => state.clock);
  const first = useApp((state) => state.catalogue.find(puzzleId));
  const reviewsLeft = usePlayer(({ progress }) =>
    source.kind === 'review' ? dueReviews(progress, clock.now()).length : 0,
  );
  const way: Way<Puzzle> = {
    rules: { rated: true, hints: true },
    allowsRetry: true,
    next: (player, after) => nextPuzzle(player, source, clock.now(), after),
    heading({ level, indexInGroup }) {
      const number = t('common:puzzleNumber', { number: indexInGroup });
      // A short phone shows only the title, so that is where a drill is named.
      return source.kind === 'map'
        ? { context: t(`common:levels.${level}`), title: number }
        : { context: reviewsLeft > 0 ? t('left', { count: reviewsLeft }) : number, title: name };
    },
    onOpen: (puzzle) => rememberPuzzle(puzzle, source),
    exit: { label: returnLabel, icon: 'grid-outline', onPress: returnThere },
    ending: {
      label: t('finish'),
      onPress: (made) => navigation.replace('PracticeSummary', { source, made }),
    },
  };
  return <Trainer way={way} first={first} />;
}
