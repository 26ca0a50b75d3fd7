import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Puzzle } from '../../../catalogue/puzzle';
import type { ScreenProps } from '../../../navigation/routes';
import { Trainer } from '../../solve/components/Trainer';
import type { Way } from '../../solve/way';
import { useApp } from '../../../state/useApp';
import { awaitedIn } from '../../../training/runs';
import { RunStrip } from '../../results/components/RunStrip';
import { useRun } from '../../results/useRun';

export function TestRunnerScreen({ navigation, route }: ScreenProps<'TestRunner'>): ReactNode {
  const { t } = useTranslation('tests');
  const { runId } = route.params;
  const test = useRun(runId);
  const current = useApp((state) => state.catalogue.find(awaitedIn(test) ?? ''));
  const { puzzleIds } = test.plan;
  const showScore = (): void => navigation.replace('TestSummary', { runId });
  const way: Way<Puzzle> = {
    rules: { rated: true, hints: false, runId },
    allowsRetry: false,
    next: () => current,
    heading: ({ id }) => ({
      context: t('test'),
      title: t('position', { number: puzzleIds.indexOf(id) + 1, size: puzzleIds.length }),
      strip: <RunStrip run={test} />,
    }),
    exit: current && { label: t('pause'), icon: 'pause', onPress: () => navigation.popTo('Home') },
    ending: { label: t('seeResults'), onPress: showScore },
    onBack: current ? undefined : showScore,
  };
  return <Trainer way={way} first={current} />;
}
