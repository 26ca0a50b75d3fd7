import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Meter } from '../../../components/Meter';
import { size } from '../../../theme/tokens';

interface Props {
  readonly name: string;
  readonly note?: string;
  readonly figure: string;
  /** From 0 to 1. */
  readonly share: number;
  readonly color: string;
  readonly testID?: string;
}

/** A named figure over its bar. */
export function MeterLine({ name, note, figure, share, color, testID }: Props): ReactNode {
  return (
    <View testID={testID} style={styles.line}>
      <View style={layout.wrap}>
        <AppText variant="control" style={styles.name}>
          {name}
        </AppText>
        {note !== undefined && (
          <AppText variant="figureSmall" tone="inkSoft">
            {note}
          </AppText>
        )}
        <AppText variant="figure" style={styles.figure}>
          {figure}
        </AppText>
      </View>
      <Meter parts={[{ share, color }]} />
    </View>
  );
}

export function MeterLines({ children }: { readonly children: ReactNode }): ReactNode {
  return <Card style={styles.lines}>{children}</Card>;
}

const styles = StyleSheet.create({
  lines: { paddingVertical: 6 },
  line: { minHeight: size.touch, justifyContent: 'center', gap: 5, paddingVertical: 5 },
  name: { flexGrow: 1, flexShrink: 1 },
  figure: { minWidth: 42, textAlign: 'right' },
});
