import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useActions, useApp } from '../../../state/useApp';
import type { RepairReport } from '../../../storage/opening';
import { useSkin } from '../../../theme/skin';
import { toPoints } from '../../../training/rating';
import { LossLines } from '../components/LossLines';

export function RepairReportScreen({ report }: { readonly report: RepairReport }): ReactNode {
  const { t } = useTranslation('recovery');
  const { solved, failedThenSolved } = useSkin().status;
  const { dismissRepairReport } = useActions();
  const players = useApp((state) => state.players);
  const { losses, attemptsKept } = report;
  const isAllKept = losses.length === 0;
  const ownerless = losses.filter(({ profileId = '' }) => !attemptsKept.has(profileId));
  return (
    <Screen
      footer={
        <Button
          label={t('report.continue')}
          icon="arrow-forward"
          testID="repair-continue"
          onPress={dismissRepairReport}
        />
      }
    >
      <Notice
        icon={isAllKept ? 'checkmark-done' : 'build-outline'}
        accent={isAllKept ? solved.ink : failedThenSolved.ink}
        title={t('report.title')}
        message={t(isAllKept ? 'report.nothingLost' : 'report.someLost')}
      />
      <View style={layout.stack}>
        {players.map(({ profile }) => (
          <Card key={profile.id} style={layout.roomyRow}>
            <Avatar avatar={profile.avatar} />
            <View style={layout.fill}>
              <AppText variant="strong">{profile.name}</AppText>
              <AppText variant="caption" color={solved.ink}>
                {t('report.kept', { count: attemptsKept.get(profile.id) ?? 0 })}
              </AppText>
              <LossLines losses={losses.filter(({ profileId }) => profileId === profile.id)} />
              {profile.isStartInDoubt && (
                <AppText variant="caption" tone="inkSoft">
                  {t('report.startInDoubt', { elo: toPoints(profile.startRating) })}
                </AppText>
              )}
            </View>
          </Card>
        ))}
        {ownerless.length > 0 && (
          <Card>
            <AppText variant="strong">{t('report.device')}</AppText>
            <LossLines losses={ownerless} />
          </Card>
        )}
      </View>
    </Screen>
  );
}
