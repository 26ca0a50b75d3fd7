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
import { useActions } from '../../../state/useApp';
import type { RepairReport } from '../../../storage/inspect';
import { useSkin } from '../../../theme/skin';

export function RepairReportScreen({ report }: { readonly report: RepairReport }): ReactNode {
  const { t } = useTranslation('recovery');
  const { solved, failed } = useSkin().status;
  const { dismissRepairReport } = useActions();
  const lostAnything = report.appearanceLost || report.profiles.some(({ lost }) => lost.length > 0);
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
        icon="checkmark-done"
        accent={solved.ink}
        title={t('report.title')}
        message={t(lostAnything ? 'report.someLost' : 'report.nothingLost')}
      />
      <View style={layout.stack}>
        {report.profiles.map(({ profile, attemptsKept, lost }) => (
          <Card key={profile.id} style={layout.roomyRow}>
            <Avatar avatar={profile.avatar} />
            <View style={layout.fill}>
              <AppText variant="strong">{profile.name}</AppText>
              <AppText variant="caption" color={solved.ink}>
                {t('report.kept', { count: attemptsKept })}
              </AppText>
              {lost.map((loss) => (
                <AppText key={loss} variant="caption" color={failed.ink}>
                  {t(`report.lost.${loss}`)}
                </AppText>
              ))}
            </View>
          </Card>
        ))}
        {report.appearanceLost && (
          <AppText variant="caption" color={failed.ink} centred>
            {t('report.appearanceLost')}
          </AppText>
        )}
      </View>
    </Screen>
  );
}
