import { memo, type ReactNode } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { Touchable } from '../../../components/Touchable';
import { useSkin } from '../../../theme/skin';
import { radius } from '../../../theme/tokens';
import { TEXT_STYLES } from '../../../theme/typography';
import type { Status } from '../../../training/status';
import { roundedBox } from '../roundedBox';

/** A cell includes half of the gap on each side, which is also where the ring of the current one goes. */
export const MAP_CELL = { height: 54, margin: 4 };

const MARKS: Partial<Record<Status, string>> = {
  solved: 'm-4 0l3 3l5 -6',
  failed: 'm-3 -3l6 6m0 -6l-6 6',
  failedThenSolved: 'm4 1a4 4 0 1 1 -3 -4m-1.5 -2.2l2.2 2.2l-2.2 2.2',
};

function outlineOf(width: number, inset: number): string {
  const box = { left: inset, top: inset, width: width - 2 * inset, height: MAP_CELL.height - 2 * inset };
  return roundedBox(box, radius.cell + MAP_CELL.margin - inset);
}

interface Props {
  readonly number: number;
  readonly label: string;
  readonly status: Status;
  readonly isCurrent: boolean;
  readonly width: number;
  readonly fontSize: number;
  readonly onOpen: (number: number) => void;
}

export const MapCell = memo(function MapCell({
  number,
  label,
  status,
  isCurrent,
  width,
  fontSize,
  onOpen,
}: Props): ReactNode {
  const skin = useSkin();
  const { ink, wash, edge } =
    isCurrent && status === 'unseen'
      ? { ink: skin.onAction, wash: skin.action, edge: skin.action }
      : skin.status[status];
  const mark = MARKS[status];
  return (
    <Touchable aria-label={label} testID={`cell-${number}`} onPress={() => onOpen(number)}>
      <Svg width={width} height={MAP_CELL.height} aria-hidden>
        <Path d={outlineOf(width, MAP_CELL.margin + 0.5)} fill={wash} stroke={edge} />
        {isCurrent && <Path d={outlineOf(width, 1)} fill="none" stroke={skin.actionInk} strokeWidth={2} />}
        {mark && (
          <Path
            d={`M${width - 15} 14${mark}`}
            fill="none"
            stroke={ink}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        <Text
          x={width / 2}
          y={MAP_CELL.height / 2 + fontSize * 0.4}
          fill={ink}
          fontFamily={TEXT_STYLES.figure.fontFamily}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {number}
        </Text>
      </Svg>
    </Touchable>
  );
});
