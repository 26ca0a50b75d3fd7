import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import type { TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  readonly leading: ReactNode;
  readonly title: string;
  readonly caption: string;
}

export function RowWords({ title, caption }: Pick<Props, 'title' | 'caption'>): ReactNode {
  return (
    <View style={layout.fill}>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="caption" tone="inkSoft">
        {caption}
      </AppText>
    </View>
  );
}

/** A card row. Its children stand at the end, in place of the chevron. */
export function Row({ leading, title, caption, children, style, ...touchable }: Props): ReactNode {
  return (
    <TouchableCard {...touchable} style={[layout.roomyRow, styles.row, style]}>
      {leading}
      <RowWords title={title} caption={caption} />
      {children ?? <Icon name="chevron-forward" size={18} tone="inkSoft" />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
});
