import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieceIcon } from '../../../board/PieceIcon';
import { ENDING_IDS, ENDING_ROLES } from '../../../chess/endings/material';
import { TouchableCard } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { Stars } from '../../../components/Stars';
import { space } from '../../../theme/tokens';
import type { Player } from '../../../training/player';
import { starsOn } from '../../learn/standing';
import { lessonIdOf } from '../merit';

/** The five endings, on Learn's hub. */
export function EndingsSection({ player }: { readonly player: Player }): ReactNode {
  const { t } = useTranslation(['endings', 'common']);
  const navigation = useNavigation();
  return (
    <Section label={t('title')} note={t('perfectDefence')}>
      <View style={layout.equalRow}>
        {ENDING_IDS.map((id) => {
          const earned = starsOn(player, lessonIdOf(id));
          return (
            <TouchableCard
              key={id}
              aria-label={`${t(`names.${id}`)}, ${t('common:stars', { earned })}`}
              testID={`open-${lessonIdOf(id)}`}
              style={styles.card}
              onPress={() => navigation.navigate('Ending', { id })}
            >
              <View style={styles.pieces}>
                {ENDING_ROLES[id].map((role, nth) => (
                  <View key={nth} style={styles.piece}>
                    <PieceIcon role={role} paint="white" size={30} />
                  </View>
                ))}
              </View>
              <Stars count={earned} />
            </TouchableCard>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: space.tight },
  pieces: { flexDirection: 'row' },
  piece: { marginHorizontal: -4 },
});
