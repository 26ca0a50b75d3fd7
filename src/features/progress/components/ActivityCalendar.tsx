import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSkin } from '../../../theme/skin';
import { type Activity, dayOf, RESULTS_FOR_A_DAY, weekOf } from '../../../training/days';
import { roundedBox } from '../../browse/roundedBox';
import { useWidthInCard } from '../useWidthInCard';

const DAY_BOX = { roughPitch: 17, gap: 3, corner: 4 };

/** Strongest first. A day takes the first shade whose results it reaches. */
const SHADES = [
  { results: 3 * RESULTS_FOR_A_DAY, opacity: 1 },
  { results: RESULTS_FOR_A_DAY, opacity: 0.62 },
  { results: 1, opacity: 0.3 },
];

/** A column for each week that fits, with Monday on top. All days of one shade are one path. */
export function ActivityCalendar({ activity }: { readonly activity: Activity }): ReactNode {
  const { t } = useTranslation('progress');
  const skin = useSkin();
  const width = useWidthInCard();
  const { today } = activity;
  const weeks = Math.floor(width / DAY_BOX.roughPitch);
  const pitch = width / weeks;
  const side = pitch - DAY_BOX.gap;
  const past = 7 * (weeks - 1) + weekOf(today).indexOf(today);
  const cells = Array.from({ length: past + 1 }, (_, index) => {
    const played = activity.played.get(dayOf(today, index - past)) ?? 0;
    const [left, top] = [Math.floor(index / 7), index % 7].map((place) => place * pitch + DAY_BOX.gap / 2);
    return {
      shade: SHADES.find(({ results }) => played >= results),
      outline: roundedBox({ left, top, width: side, height: side }, DAY_BOX.corner),
    };
  });
  const pathOf = (shade?: (typeof SHADES)[number]): string =>
    cells.map((cell) => (cell.shade === shade ? cell.outline : '')).join('');
  return (
    <View
      accessible
      role="img"
      aria-label={t('activity.calendar', { count: cells.filter(({ shade }) => shade).length, weeks })}
      testID="calendar"
    >
      <Svg width={width} height={7 * pitch} aria-hidden>
        <Path d={pathOf()} fill={skin.raised} />
        {SHADES.map((shade) => (
          <Path
            key={shade.results}
            d={pathOf(shade)}
            fill={skin.cardAccent.progress}
            opacity={shade.opacity}
          />
        ))}
        <Path d={cells[past].outline} fill="none" stroke={skin.ink} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}
