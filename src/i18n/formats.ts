import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type Language, languageFor } from './language';

const DATE_LOCALES = { en: enUS, es };
const WEEKDAY_AND_DATE = { en: 'EEEE d MMMM', es: "EEEE d 'de' MMMM" };
const DECIMAL_MARKS = { en: '.', es: ',' };

interface Formats {
  rating(tenths: number): string;
  /** Always signed, with a true minus. A loss keeps its sign even when it rounds to nothing. */
  ratingChange(tenths: number, isLoss?: boolean): string;
  dateAndTime(time: number): string;
  weekdayAndDate(time: number): string;
  /** In words during the last week, then as a date. */
  day(time: number, now: number): string;
}

export function formatsFor(language: Language, t: TFunction): Formats {
  const locale = DATE_LOCALES[language];
  const rating = (tenths: number): string => (tenths / 10).toFixed(1).replace('.', DECIMAL_MARKS[language]);
  return {
    rating,
    ratingChange: (tenths, isLoss = tenths < 0) => (isLoss ? '−' : '+') + rating(Math.abs(tenths)),
    dateAndTime: (time) => format(time, 'PPp', { locale }),
    weekdayAndDate: (time) => format(time, WEEKDAY_AND_DATE[language], { locale }),
    day(time, now) {
      const count = differenceInCalendarDays(now, time);
      if (count < 0 || count > 6) return format(time, 'PP', { locale });
      return count === 0 ? t('today') : t('daysAgo', { count });
    },
  };
}

export function useFormats(): Formats {
  const { t, i18n } = useTranslation();
  return useMemo(() => formatsFor(languageFor(i18n.language), t), [i18n.language, t]);
}

/** As a stopwatch shows it: 0:07, 12:30, 1:02:03. */
export function stopwatchText(milliseconds: number): string {
  const seconds = Math.floor(milliseconds / 1000);
  const minutes = Math.floor(seconds / 60);
  const padded = (part: number): string => String(part % 60).padStart(2, '0');
  return `${minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${padded(minutes)}`}:${padded(seconds)}`;
}
