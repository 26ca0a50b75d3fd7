import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSkin } from '../theme/skin';

const SIDE = 24;
const OUTLINES = [0, 1, 2].map(
  (place) =>
    `M${place * SIDE + 12} 2.6l2.9 6.2 6.7.9-4.9 4.7 1.2 6.7-5.9-3.3-5.9 3.3 1.2-6.7-4.9-4.7 6.7-.9z`,
);

interface Props {
  /** From 0 to 3. */
  readonly count: number;
  /** Of one star. */
  readonly size?: number;
}

export function Stars({ count, size = 15 }: Props): ReactNode {
  const { t } = useTranslation();
  const skin = useSkin();
  const gold = skin.star;
  return (
    <View accessible role="img" aria-label={t('stars', { earned: count })}>
      <Svg width={size * 3} height={size} viewBox={`0 0 ${SIDE * 3} ${SIDE}`} aria-hidden>
        {count > 0 && <Path d={OUTLINES.slice(0, count).join('')} fill={gold} stroke={gold} {...EDGE} />}
        {count < 3 && (
          <Path d={OUTLINES.slice(count).join('')} fill="none" stroke={skin.lineStrong} {...EDGE} />
        )}
      </Svg>
    </View>
  );
}

const EDGE = { strokeWidth: 1.6, strokeLinejoin: 'round' } as const;
