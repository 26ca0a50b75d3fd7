import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useActions, useApp } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';

/** Stands in for the whole app while the saved data cannot be opened. */
export function RepairScreen(): ReactNode {
  const { t } = useTranslation('recovery');
  const skin = useSkin();
  const { repair } = useActions();
  const phase = useApp((state) => state.phase);
  const repairFailed = useApp((state) => state.repairFailed);
  if (phase === 'newerFormat') {
    return (
      <Screen>
        <Notice
          icon="arrow-up-circle-outline"
          accent={skin.actionInk}
          title={t('newerFormat.title')}
          message={t('newerFormat.message')}
        />
      </Screen>
    );
  }
  const isRepairing = phase === 'repairing';
  return (
    <Screen
      footer={
        <Button
          label={t(isRepairing ? 'repairing' : 'repair')}
          icon="build-outline"
          testID="repair"
          disabled={isRepairing}
          onPress={repair}
        />
      }
    >
      <Notice
        icon="build-outline"
        accent={skin.status.failedThenSolved.ink}
        title={t('corrupt.title')}
        message={t('corrupt.message')}
      />
      {repairFailed && (
        <AppText role="alert" color={skin.status.failed.ink} centred>
          {t('repairFailed')}
        </AppText>
      )}
    </Screen>
  );
}
