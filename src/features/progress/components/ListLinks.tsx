import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { useSkin } from '../../../theme/skin';
import { useLargeText } from '../../../theme/useLargeText';
import type { Player } from '../../../training/player';
import { savedPuzzles } from '../../../training/rounds';

export function ListLinks({ player }: { readonly player: Player }): ReactNode {
  const { t } = useTranslation(['recent', 'saved', 'common']);
  const skin = useSkin();
  const navigation = useNavigation();
  const isStacked = useLargeText();
  // Side by side there is no room for chevrons.
  const shape = isStacked ? {} : { style: [layout.fill, styles.half], children: false };
  return (
    <View style={isStacked ? layout.stack : layout.equalRow}>
      <Row
        {...shape}
        leading={<Icon name="time-outline" color={skin.cardAccent.progress} />}
        title={t('title')}
        caption={t('caption')}
        testID="progress-recent"
        onPress={() => navigation.navigate('Recent')}
      />
      <Row
        {...shape}
        leading={<Icon name="star" color={skin.star} />}
        title={t('saved:title')}
        caption={t('common:puzzles', { count: savedPuzzles(player).length })}
        testID="progress-saved"
        onPress={() => navigation.navigate('Saved')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  half: { paddingRight: 0 },
});
