import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { Meter } from '../../../components/Meter';
import { size } from '../../../theme/tokens';
import { type Accuracy, percentOf } from '../../../training/statistics';

interface Props extends Accuracy {
  readonly name: string;
  readonly note?: string;
  readonly color: string;
}

export function AccuracyLine({ name, note, color, tried, solved, accuracy }: Props): ReactNode {
  const { t } = useTranslation();
  const count = `${solved}/${tried}`;
  return (
    <View style={styles.line}>
      <View style={layout.wrap}>
        <AppText variant="control" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="figureSmall" tone="inkSoft">
          {note ? `${note} · ${count}` : count}
        </AppText>
        <AppText variant="figure" style={styles.percent}>
          {tried > 0 ? t('percent', { value: percentOf(solved, tried) }) : '–'}
        </AppText>
      </View>
      <Meter parts={[{ share: accuracy, color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.touch, justifyContent: 'center', gap: 5, paddingVertical: 5 },
  name: { flexGrow: 1, flexShrink: 1 },
  percent: { minWidth: 42, textAlign: 'right' },
});
