import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Level, LEVEL_BANDS, levelOfRating } from '../../../catalogue/puzzle';
import { LevelBars } from '../../../components/LevelBars';
import { Section } from '../../../components/Section';
import { type Tenths, toPoints } from '../../../training/rating';

export function bandOf(level: Level): string {
  const { from, to } = LEVEL_BANDS[level];
  return to === Infinity ? `${from}+` : `${from}–${to}`;
}

/** Heads a choice of level with the hint that matches the rating. */
export function LevelSection({
  rating,
  children,
}: {
  readonly rating: Tenths;
  readonly children: ReactNode;
}): ReactNode {
  const { t } = useTranslation(['browse', 'common']);
  const fitting = levelOfRating(toPoints(rating));
  const hint =
    toPoints(rating) < LEVEL_BANDS.INT.from
      ? t('startEasy')
      : t('fits', { level: t(`common:levels.${fitting}`) });
  return (
    <Section label={t('level')} note={hint} noteIcon={<LevelBars level={fitting} />}>
      {children}
    </Section>
  );
}
