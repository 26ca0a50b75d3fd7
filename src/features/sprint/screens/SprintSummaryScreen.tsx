import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Celebration } from '../../../components/Celebration';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useSkin } from '../../../theme/skin';
import { tallyOf } from '../../../training/attempt';
import { ResultList } from '../../results/components/ResultList';
import { SummaryButtons } from '../../results/components/SummaryButtons';
import { useRun } from '../../results/useRun';
import { bestBeside } from '../sprints';
import { useStartSprint } from '../useStartSprint';

export function SprintSummaryScreen({ navigation, route }: ScreenProps<'SprintSummary'>): ReactNode {
  const { t } = useTranslation(['sprint', 'results']);
  const skin = useSkin();
  const { runId, pace } = route.params;
  const { profile, runs } = useShownPlayer();
  const { answers } = useRun(runId);
  const again = useStartSprint(pace, (params) => navigation.replace('Sprint', params));
  const count = tallyOf(answers).solved;
  const best = bestBeside(runs, pace, runId);
  const standing = best > 0 ? t('yourBest', { best }) : undefined;
  const listOf = (result: 'solved' | 'failed', label: string): ReactNode => (
    <ResultList
      label={label}
      attempts={answers.filter((answer) => answer.result === result)}
      context={t('title')}
    />
  );
  return (
    <Screen
      top={<TitleBar overline={`${profile.name} · ${t(`${pace}.title`)}`} title={t('title')} />}
      footer={
        <SummaryButtons more={{ label: t('again'), icon: 'flash', testID: 'sprint-again', onPress: again }} />
      }
    >
      <Celebration
        emblem={<Icon name="flash" size={60} color={skin.cardAccent.sprint} />}
        title={t('mates', { count })}
        caption={count > best ? t('newBest') : standing}
        isQuiet={count <= best}
      />
      {listOf('failed', t('results:worthALook'))}
      {listOf('solved', t('solved'))}
    </Screen>
  );
}
