import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { skinnedSheet } from '../../../theme/skin';
import { radius, size as sizes } from '../../../theme/tokens';
import { type Activity, dayCounts, weekOf } from '../../../training/days';

interface Props {
  readonly activity: Activity;
  /** Of each day's disc. */
  readonly size: number;
}

/** Monday to Sunday, with a tick on each day that counts. */
export function Week({ activity, size }: Props): ReactNode {
  const { t } = useTranslation('today');
  const styles = useSheet();
  const { today } = activity;
  const week = weekOf(today);
  const counted = week.filter((day) => dayCounts(activity, day));
  return (
    <View
      accessible
      role="img"
      aria-label={t('daysThisWeek', { count: counted.length })}
      testID="week"
      style={layout.tightRow}
    >
      {week.map((day, weekday) => (
        <View
          key={day}
          style={[
            layout.centre,
            styles.day,
            day === today && styles.today,
            counted.includes(day) && styles.counted,
            { width: size, height: size },
          ]}
        >
          {counted.includes(day) ? (
            <Icon name="checkmark" size={size * 0.6} tone="canvas" />
          ) : (
            <AppText variant="figureSmall" tone={day === today ? 'ink' : 'inkQuiet'} allowFontScaling={false}>
              {t('weekdayLetters')[weekday]}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useSheet = skinnedSheet(({ line, star }) => ({
  day: { borderRadius: radius.pill, borderWidth: sizes.border, borderColor: line },
  today: { borderColor: star },
  counted: { borderColor: star, backgroundColor: star },
}));
