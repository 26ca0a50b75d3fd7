import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { paletteStyles } from '../theme/palette';
import { radius, size, space } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...view }: ViewProps): ReactNode {
  return <View {...view} style={[useStyles().card, style]} />;
}

/** As a checked radio it is drawn as the chosen one. */
export function TouchableCard({ style, ...touchable }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...touchable}
      style={[styles.card, touchable.role === 'radio' && touchable['aria-checked'] && styles.chosen, style]}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    padding: space.base,
    borderRadius: radius.row,
    borderWidth: size.border,
    borderColor: palette.line,
    backgroundColor: palette.panel,
  },
  chosen: { backgroundColor: palette.actionWash, borderColor: palette.action },
}));
