import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { layout } from '../../../components/layout';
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
  const isCrowded = others.length > 1;
  const hasOwnRow = isCrowded && !isShort;
  return (
    <>
      {hasOwnRow && <Button {...primary} />}
      <View style={layout.equalRow}>
        {others.map((action) =>
          isCrowded && isShort ? (
            <IconButton key={action.label} {...action} />
          ) : (
            <Button key={action.label} {...action} kind="secondary" style={layout.fill} />
          ),
        )}
        {!hasOwnRow && <Button {...primary} style={layout.fill} />}
      </View>
    </>
  );
}
