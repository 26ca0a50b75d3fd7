import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardChoice } from '../../../components/CardChoice';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { useShownPlayer } from '../../../navigation/useShownPlayer';
import { useLiveState } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { SPRINT_PACES } from '../../../training/runPlan';
import { DeviceBests } from '../components/DeviceBests';
import { SprintBars } from '../components/SprintBars';
import { lastPace, sprintsAt } from '../sprints';
import { useStartSprint } from '../useStartSprint';

const PACE_ICONS = { timed: 'stopwatch-outline', untimed: 'infinite' } as const;

export function SprintStartScreen({ navigation }: ScreenProps<'SprintStart'>): ReactNode {
  const { t } = useTranslation('sprint');
  const accent = useSkin().cardAccent.sprint;
  const { profile, runs } = useShownPlayer();
  // Read, not followed: this screen lies under a sprint, whose every answer changes the players.
  const { players } = useLiveState().getState();
  const [pace, setPace] = useState(() => lastPace(runs));
  const start = useStartSprint(pace, (params) => navigation.navigate('Sprint', params));
  return (
    <Screen
      top={<TitleBar overline={profile.name} title={t('title')} />}
      footer={<Button label={t('start')} icon="flash" testID="sprint-start" onPress={start} />}
    >
      <CardChoice
        label={t('pace')}
        testID="sprint"
        options={SPRINT_PACES}
        value={pace}
        onChange={setPace}
        faceOf={(option) => ({
          icon: PACE_ICONS[option],
          accent,
          title: t(`${option}.title`),
          caption: t(`${option}.caption`),
        })}
      />
      <SprintBars sprints={sprintsAt(runs, pace)} />
      <DeviceBests players={players} pace={pace} />
      <AppText variant="caption" tone="inkSoft">
        {t('howItGoes')}
      </AppText>
    </Screen>
  );
}
