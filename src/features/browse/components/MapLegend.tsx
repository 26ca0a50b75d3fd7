import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { STATUS_ICONS } from '../../../components/statusIcons';
import { AccentTile } from '../../../components/Tile';
import { useSkin } from '../../../theme/skin';

export const MapLegend = memo(function MapLegend(): ReactNode {
  const { t } = useTranslation();
  const skin = useSkin();
  return (
    <View style={layout.spread} aria-hidden>
      {(['solved', 'failed', 'failedThenSolved', 'unseen'] as const).map((status) => (
        <View key={status} style={layout.tightRow}>
          <AccentTile accent={skin.status[status].ink} size={18}>
            {status !== 'unseen' && (
              <Icon name={STATUS_ICONS[status]} size={12} color={skin.status[status].ink} />
            )}
          </AccentTile>
          <AppText variant="micro" tone="inkSoft" maxFontSizeMultiplier={1.5}>
            {t(`status.${status}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
});
