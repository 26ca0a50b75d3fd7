import { type ReactNode, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { tintOpacity } from '../theme/tokens';

export interface Plot {
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
  /** The ratings at its bottom and top. */
  readonly lowest: number;
  readonly highest: number;
}

export function heightOf(rating: number, { top, bottom, lowest, highest }: Plot): number {
  return bottom - (bottom - top) * (highest === lowest ? 0.5 : (rating - lowest) / (highest - lowest));
}

interface Props {
  /** Two or more. */
  readonly ratings: readonly number[];
  readonly plot: Plot;
  readonly color: string;
}

/** The line of a rating chart, to be drawn inside an SVG. */
export function RatingCurve({ ratings, plot, color }: Props): ReactNode {
  const id = useId();
  const step = (plot.right - plot.left) / (ratings.length - 1);
  const line = `M${ratings.map((rating, index) => `${plot.left + index * step} ${heightOf(rating, plot)}`).join('L')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={tintOpacity.glow} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${line}V${plot.bottom}H${plot.left}z`} fill={`url(#${id})`} />
      <Path
        d={line}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={plot.right} cy={heightOf(ratings[ratings.length - 1], plot)} r={3.5} fill={color} />
    </>
  );
}
