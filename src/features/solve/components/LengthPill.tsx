import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mateLength, type Puzzle } from '../../../catalogue/puzzle';
import { Pill } from '../../../components/Pill';
import { usePalette } from '../../../theme/palette';

export function LengthPill({ puzzle }: { readonly puzzle: Puzzle }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      label={t('mateIn', { length: mateLength(puzzle) })}
      accent={usePalette().themeAccent[puzzle.theme]}
    />
  );
}
