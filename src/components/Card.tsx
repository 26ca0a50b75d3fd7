import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { skinnedSheet } from '../theme/skin';
import { radius, size, space } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...view }: ViewProps): ReactNode {
  return <View {...view} style={[useSheet().card, style]} />;
}

/** As a checked radio it is drawn as the chosen one. */
export function TouchableCard({ style, ...touchable }: TouchableProps): ReactNode {
  const styles = useSheet();
  return (
    <Touchable
      {...touchable}
      style={[styles.card, touchable.role === 'radio' && touchable['aria-checked'] && styles.chosen, style]}
    />
  );
}

const useSheet = skinnedSheet((skin) => ({
  card: {
    padding: space.base,
    borderRadius: radius.row,
    borderWidth: size.border,
    borderColor: skin.line,
    backgroundColor: skin.panel,
  },
  chosen: { backgroundColor: skin.actionWash, borderColor: skin.action },
}));
