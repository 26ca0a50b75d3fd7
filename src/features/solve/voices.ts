import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** A note takes its words from this screen or from the coach. */
export interface Voices {
  readonly t: TFunction<'solve'>;
  readonly coach: TFunction<'coach'>;
}

export function useVoices(): Voices {
  const { t } = useTranslation('solve');
  const { t: coach } = useTranslation('coach');
  return useMemo(() => ({ t, coach }), [t, coach]);
}

export function sentences(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}
