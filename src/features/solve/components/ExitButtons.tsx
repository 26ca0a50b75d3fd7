import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, GlyphButton } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { useLargeText } from '../../../theme/useLargeText';
import type { Action } from './RoundAction';

/** Where the player can go after the result. */
export interface Exits {
  readonly primary: Action;
  readonly others: readonly Action[];
}

interface Props {
  readonly exits: Exits;
  readonly isShort: boolean;
}

export function ExitButtons({ exits: { primary, others }, isShort }: Props): ReactNode {
  const hasLargeText = useLargeText();
  const labelled = (action: Action): ReactNode => (
    <Button key={action.label} {...action} kind="secondary" style={layout.fill} />
  );
  if (others.length > 1 && !isShort) {
    return (
      <>
        <Button {...primary} />
        <View style={layout.equalRow}>{others.map(labelled)}</View>
      </>
    );
  }
  return (
    <View style={layout.equalRow}>
      {others
        .map((action, index) =>
          index > 0 || hasLargeText ? <GlyphButton key={action.label} {...action} /> : labelled(action),
        )
        .reverse()}
      <Button {...primary} style={layout.fill} />
    </View>
  );
}
