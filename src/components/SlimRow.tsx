import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../theme/tokens';
import { AppText } from './AppText';
import { GlyphButton } from './Button';
import { TouchableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface Props {
  readonly icon: IconName;
  readonly accent: string;
  readonly title: string;
  readonly caption?: string;
  readonly testID: string;
  readonly onPress: () => void;
  /** Adds a button that turns the offer down. */
  readonly onDecline?: () => void;
}

/** One line that offers something to do now. */
export function SlimRow({ icon, accent, title, caption, testID, onPress, onDecline }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.equalRow}>
      <TouchableCard testID={testID} onPress={onPress} style={[layout.row, layout.fill, styles.row]}>
        <Icon name={icon} size={18} color={accent} />
        <View style={[layout.spread, layout.fill]}>
          <AppText variant="control">{title}</AppText>
          {caption !== undefined && (
            <AppText variant="micro" tone="inkSoft">
              {caption}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={16} tone="inkSoft" />
      </TouchableCard>
      {onDecline && (
        <GlyphButton icon="close" label={t('decline')} testID={`${testID}-decline`} onPress={onDecline} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, paddingVertical: space.hair, borderRadius: radius.control },
});
