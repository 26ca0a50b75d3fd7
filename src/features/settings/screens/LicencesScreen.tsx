import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import licences from '../../../../assets/licences.json';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';

const SHOWN_AT_ONCE = 2;

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation('settings');
  // Some notices are many screens long, which stalls a virtualised list, so the rest follow the first frame.
  const shown = useDeferredValue(licences.length, SHOWN_AT_ONCE);
  return (
    <Screen top={<TitleBar overline={t('about.title')} title={t('licences.title')} />}>
      <View style={layout.stack}>
        {licences.slice(0, shown).map(({ licence, packages, text }, index) => (
          <Card key={index} style={layout.stack}>
            <AppText variant="label" tone="inkQuiet">
              {licence}
            </AppText>
            <AppText variant="strong">{packages.join(', ')}</AppText>
            <AppText variant="caption" tone="inkSoft">
              {text}
            </AppText>
          </Card>
        ))}
      </View>
    </Screen>
  );
}
