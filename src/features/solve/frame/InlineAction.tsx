import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import { radius, size, space } from '../../../theme/tokens';
import type { Action } from './ButtonRow';

export interface InlineActionProps extends Action {
  /** The label is spoken, not shown. */
  readonly isGlyph?: boolean;
}

/** A button with no surface of its own, for the edge of a card. */
export function InlineAction({ label, icon, isGlyph, ...touchable }: InlineActionProps): ReactNode {
  return (
    <Touchable {...touchable} aria-label={label} style={[layout.tightRow, styles.target]}>
      {icon && <Icon name={icon} size={isGlyph ? 19 : 15} tone="actionInk" />}
      {!isGlyph && (
        <AppText variant="control" tone="actionInk" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderRadius: radius.control,
    outlineOffset: -3,
  },
});
