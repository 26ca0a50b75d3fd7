import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { SolveView } from '../../solve/components/SolveView';
import { useSession } from '../../solve/useSession';
import { TestProgressBar } from '../components/TestProgressBar';
import { useTest } from '../useTest';

export function TestRunnerScreen({ navigation, route }: ScreenProps<'TestRunner'>): ReactNode {
  const { t } = useTranslation(['tests', 'solve']);
  const { testId } = route.params;
  const test = useTest(testId);
  const [session, open] = useSession(test.current, { kind: 'test', testId });
  const goOn = (): void => {
    if (test.current) open(test.current);
    else if (navigation.isFocused()) navigation.replace('TestSummary', { testId });
  };
  return (
    <SolveView
      session={session}
      context={t('test')}
      title={t('position', { number: test.puzzles.indexOf(session.puzzle) + 1, size: test.puzzles.length })}
      progressBar={<TestProgressBar test={test} />}
      exits={{
        primary: {
          label: test.current ? t('solve:next') : t('seeResults'),
          icon: 'arrow-forward',
          testID: 'solve-next',
          onPress: goOn,
        },
        others: test.current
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
