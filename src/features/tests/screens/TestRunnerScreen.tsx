import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { SolveView } from '../../solve/components/SolveView';
import { useSession } from '../../solve/useSession';
import { useApp } from '../../../state/useApp';
import { awaitedIn } from '../../../training/runs';
import { RunStrip } from '../../results/components/RunStrip';
import { useRun } from '../../results/useRun';

export function TestRunnerScreen({ navigation, route }: ScreenProps<'TestRunner'>): ReactNode {
  const { t } = useTranslation(['tests', 'solve']);
  const { runId } = route.params;
  const test = useRun(runId);
  const current = useApp((state) => state.catalogue.find(awaitedIn(test) ?? ''));
  const [session, open] = useSession(current, { kind: 'test', testId: runId });
  const goOn = (): void => {
    if (current) open(current);
    else navigation.replace('TestSummary', { runId });
  };
  return (
    <SolveView
      session={session}
      context={t('test')}
      title={t('position', {
        number: test.plan.puzzleIds.indexOf(session.puzzle.id) + 1,
        size: test.plan.puzzleIds.length,
      })}
      progressBar={<RunStrip run={test} />}
      exits={{
        primary: {
          label: current ? t('solve:next') : t('seeResults'),
          icon: 'arrow-forward',
          testID: 'solve-next',
          onPress: goOn,
        },
        others: current
          ? [
              {
                label: t('pause'),
                icon: 'pause',
                testID: 'solve-back',
                onPress: () => navigation.popTo('Home'),
              },
            ]
          : [],
      }}
    />
  );
}
