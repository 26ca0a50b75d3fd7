import { useTranslation } from 'react-i18next';
import { themeFor } from '../../../catalogue/puzzle';
import { Pill } from '../../../components/Pill';
import { useSkin } from '../../../theme/skin';
import type { KeyFigure } from './BoardHeader';

/** "Mate in 3", in the colour of its theme. */
export function useMateFigure(length: number): KeyFigure {
  const { t } = useTranslation();
  const color = useSkin().themeAccent[themeFor(length)];
  const text = t('mateIn', { length });
  return { text, color, inFull: <Pill label={text} accent={color} /> };
}
