import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROLE_NAMES } from '../chess/piece';
import { sanParts } from '../i18n/notation';
import type { Notation } from '../training/settings';
import { AppText } from './AppText';
import { Figurine } from './Figurine';

interface Props {
  /** With English letters. */
  readonly san: string;
  readonly notation: Notation;
  readonly color?: string;
  readonly largestScale?: number;
}

/** A move as the player likes to read it. Whatever holds it gives screen readers the move in words. */
export function MoveText({ san, notation, color, largestScale = 1.5 }: Props): ReactNode {
  const { t } = useTranslation();
  const parts = sanParts(san);
  const shown =
    notation === 'letters'
      ? [parts.map((part) => (typeof part === 'string' ? part : t(`letters.${ROLE_NAMES[part]}`))).join('')]
      : parts;
  return (
    <View style={styles.move} aria-hidden>
      {shown.map((part, index) =>
        typeof part === 'string' ? (
          <AppText key={index} variant="figure" color={color} maxFontSizeMultiplier={largestScale}>
            {part}
          </AppText>
        ) : (
          <Figurine key={index} role={part} black={notation === 'figBlack'} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  move: { flexDirection: 'row', alignItems: 'center' },
});
