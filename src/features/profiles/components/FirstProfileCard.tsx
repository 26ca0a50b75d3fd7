import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { skinnedSheet } from '../../../theme/skin';
import { radius, size, space } from '../../../theme/tokens';
import { MAX_PROFILES } from '../../../training/profile';

export function FirstProfileCard({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation('profiles');
  const styles = useSheet();
  return (
    <Card style={styles.card}>
      <View style={[layout.row, layout.centre]}>
        {Array.from({ length: MAX_PROFILES }, (_, seat) => (
          <View key={seat} style={[layout.centre, styles.seat, seat === 0 && styles.nextSeat]}>
            {seat === 0 ? (
              <Icon name="person-add" tone="actionInk" />
            ) : (
              <Icon name="person-outline" tone="lineStrong" />
            )}
          </View>
        ))}
      </View>
      <View style={layout.stack}>
        <AppText variant="headline" centred>
          {t('first.title')}
        </AppText>
        <AppText tone="inkSoft" centred>
          {t('first.message')}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const useSheet = skinnedSheet((skin) => ({
  card: { gap: 18, padding: space.gutter, borderRadius: radius.card },
  seat: {
    width: 46,
    height: 46,
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderStyle: 'dashed',
    borderColor: skin.lineStrong,
  },
  nextSeat: { borderStyle: 'solid', borderColor: skin.action, backgroundColor: skin.actionWash },
}));
