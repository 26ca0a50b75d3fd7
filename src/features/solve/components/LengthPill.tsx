import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mateLength, type Puzzle } from '../../../catalogue/puzzle';
import { Pill } from '../../../components/Pill';
import { useSkin } from '../../../theme/skin';

export function LengthPill({ puzzle }: { readonly puzzle: Puzzle }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill label={t('mateIn', { length: mateLength(puzzle) })} accent={useSkin().themeAccent[puzzle.theme]} />
  );
}
