import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/Section';
import { stopwatchText } from '../../../i18n/formats';
import { useSkin } from '../../../theme/skin';
import { percentOf, type ThemeStatistics } from '../../../training/statistics';
import { MeterLine, MeterLines } from '../../results/components/MeterLine';

export function ThemeSection({ themes }: { readonly themes: readonly ThemeStatistics[] }): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const skin = useSkin();
  return (
    <Section label={t('byTheme')} note={t('firstAttempts')}>
      <MeterLines>
        {themes.map(({ theme, tried, solved, accuracy, medianMs }) => (
          <MeterLine
            key={theme}
            name={t(`common:themes.${theme}`)}
            note={`${medianMs === undefined ? '' : `${t('median', { time: stopwatchText(medianMs) })} · `}${solved}/${tried}`}
            figure={tried > 0 ? t('common:percent', { value: percentOf(solved, tried) }) : '–'}
            share={accuracy}
            color={skin.themeAccent[theme]}
          />
        ))}
      </MeterLines>
    </Section>
  );
}
