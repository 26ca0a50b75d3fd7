import type { ReactNode } from 'react';
import { useFormats } from '../i18n/formats';
import { useSkin } from '../theme/skin';
import type { Tenths } from '../training/rating';
import { Pill } from './Pill';

export function TrendPill({ change }: { readonly change: Tenths }): ReactNode {
  const { cardAccent } = useSkin();
  const label = useFormats().ratingChange(change);
  return (
    <Pill
      label={label}
      icon={change < 0 ? 'trending-down' : 'trending-up'}
      accent={change < 0 ? cardAccent.mistakes : cardAccent.progress}
    />
  );
}
