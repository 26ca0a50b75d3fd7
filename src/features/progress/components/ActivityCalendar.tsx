import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSkin } from '../../../theme/skin';
import { type Activity, dayOf, RESULTS_FOR_A_DAY, weekOf } from '../../../training/days';

const CELL = { roughPitch: 17, gap: 3, corner: 4 };

/** Strongest first. A day takes the first shade whose results it reaches. */
const SHADES = [
  { results: 3 * RESULTS_FOR_A_DAY, opacity: 1 },
  { results: RESULTS_FOR_A_DAY, opacity: 0.62 },
  { results: 1, opacity: 0.3 },
];

function roundedSquare(left: number, top: number, side: number): string {
  const { corner } = CELL;
  const edge = side - 2 * corner;
  const turn = (x: number, y: number): string => `a${corner} ${corner} 0 0 1 ${x * corner} ${y * corner}`;
  return `M${left + corner} ${top}h${edge}${turn(1, 1)}v${edge}${turn(-1, 1)}h${-edge}${turn(-1, -1)}v${-edge}${turn(1, -1)}z`;
}

interface Props {
  readonly activity: Activity;
  readonly width: number;
}

/** A column for each week that fits, with Monday on top. All days of one shade are one path. */
export function ActivityCalendar({ activity, width }: Props): ReactNode {
  const { t } = useTranslation('progress');
  const skin = useSkin();
  const { today } = activity;
  const weeks = Math.floor(width / CELL.roughPitch);
  const pitch = width / weeks;
  const past = 7 * (weeks - 1) + weekOf(today).indexOf(today);
  const cells = Array.from({ length: past + 1 }, (_, index) => {
    const played = activity.played.get(dayOf(today, index - past)) ?? 0;
    const [left, top] = [Math.floor(index / 7), index % 7].map((place) => place * pitch + CELL.gap / 2);
    return {
      shade: SHADES.find(({ results }) => played >= results),
      outline: roundedSquare(left, top, pitch - CELL.gap),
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
