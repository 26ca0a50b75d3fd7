import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import licences from '../../../../assets/licences.json';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen selfScrolling top={<TitleBar overline={t('about.title')} title={t('licences.title')} />}>
      <FlatList
        data={licences}
        tabIndex={0}
        initialNumToRender={2}
        windowSize={5}
        contentContainerStyle={layout.column}
        renderItem={({ item }) => (
          <Card style={[layout.stack, layout.listItem]}>
            <AppText variant="label" tone="inkQuiet">
              {item.licence}
            </AppText>
            <AppText variant="strong">{item.packages.join(', ')}</AppText>
            <AppText variant="caption" tone="inkSoft">
              {item.text}
            </AppText>
          </Card>
        )}
      />
    </Screen>
  );
}
