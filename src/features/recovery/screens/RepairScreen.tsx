import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Announcement } from '../../../components/Announcement';
import { Button } from '../../../components/Button';
import { ask } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import type { OpeningPhase } from '../../../state/appData';
import { useActions, useApp } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';

const ICONS = {
  corrupt: 'build-outline',
  repairFailed: 'alert-circle-outline',
  partlyUnread: 'eye-off-outline',
  hanging: 'hourglass-outline',
  newerFormat: 'arrow-up-circle-outline',
} as const;

const hasOwnWords = (phase: OpeningPhase): phase is keyof typeof ICONS => phase in ICONS;

function RepairButtons({ phase }: { readonly phase: OpeningPhase }): ReactNode {
  const { t } = useTranslation('recovery');
  const { repair, goOnWithoutUnread } = useActions();
  const askToGoOn = (): void =>
    ask({
      title: t('goOn.title'),
      message: t('goOn.message'),
      finalAnswer: { label: t('goOn.confirm'), testID: 'repair-go-on-confirm', onPress: goOnWithoutUnread },
    });
  return (
    <>
      {phase === 'partlyUnread' && (
        <Button kind="secondary" label={t('goOn.action')} testID="repair-go-on" onPress={askToGoOn} />
      )}
      <Button
        label={phase === 'corrupt' ? t('repair') : t(phase === 'repairing' ? 'repairing' : 'tryAgain')}
        icon="build-outline"
        testID="repair"
        disabled={phase === 'repairing'}
        onPress={repair}
      />
    </>
  );
}

/** Stands in for the whole app while the saved data is not open. */
export function RepairScreen(): ReactNode {
  const { t } = useTranslation('recovery');
  const skin = useSkin();
  const phase = useApp((state) => state.phase);
  const topic = hasOwnWords(phase) ? phase : 'corrupt';
  const canRepair = topic !== 'hanging' && topic !== 'newerFormat';
  return (
    <Screen footer={canRepair && <RepairButtons phase={phase} />}>
      <Notice
        icon={ICONS[topic]}
        accent={canRepair ? skin.status.failedThenSolved.ink : skin.actionInk}
        title={t(`${topic}.title`)}
        message={t(`${topic}.message`)}
      />
      <Announcement message={phase === 'repairing' ? t('repairing') : t(`${topic}.title`)} />
    </Screen>
  );
}
