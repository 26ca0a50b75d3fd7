import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mark } from '../../../board/types';
import { parseFen } from '../../../chess/fen';
import { parseLine } from '../../../chess/line';
import { Color } from '../../../chess/piece';
import type { Position } from '../../../chess/position';
import { isCheckmate } from '../../../chess/rules';
import { usePlayer } from '../../../state/useApp';
import type { Action } from '../../solve/frame/ButtonRow';
import type { Heading } from '../../solve/way';
import type { PictureStep } from '../course/lesson';
import { marksOfPicture } from '../lessonMarks';
import { useWords } from '../useWords';
import { LessonFrame } from './LessonFrame';

interface Props {
  readonly step: PictureStep;
  readonly heading: Heading;
  readonly onward: Action;
  /** Skips ahead. It is offered until a move of the line has been shown. */
  readonly shortcut?: Action;
  /** Marks that follow the line from position to position. */
  readonly marksIn?: (position: Position) => Mark[];
}

export function PictureView({ step, heading, onward, shortcut, marksIn }: Props): ReactNode {
  const { t } = useTranslation(['learn', 'solve']);
  const say = useWords();
  const autoFlip = usePlayer((player) => player.settings.autoFlip);
  const [played, setPlayed] = useState(0);
  const board = useMemo(() => {
    const { fen, shows, squares, arrows = [], line = [] } = step;
    const start = parseFen(fen);
    const lastPly = parseLine(fen, line.slice(0, played)).at(-1);
    const position = lastPly?.after ?? start;
    const side = shows === 'mateInOne' || shows === 'mateInTwo' ? start.turn : Color.White;
    const coming = line.slice(played, played + 1);
    const drawn = lastPly ? { arrows: coming } : { arrows: [...coming, ...arrows], squares };
    return {
      position,
      lastPly,
      side,
      marks: [...(marksIn?.(position) ?? []), ...marksOfPicture(position, drawn, side)],
    };
  }, [step, played, marksIn]);

  const stepOn: Action = {
    label: t('solve:moves.next'),
    icon: 'play',
    testID: 'lesson-move',
    onPress: () => setPlayed(played + 1),
  };
  const replay: Action = {
    label: t('buttons.replay'),
    icon: 'refresh',
    testID: 'lesson-replay',
    onPress: () => setPlayed(0),
  };
  const shows = played > 0 && isCheckmate(board.position) ? 'mate' : step.shows;
  const other = played > 0 ? replay : shortcut;
  return (
    <LessonFrame
      heading={heading}
      icon="eye-outline"
      headline={step.title ? say(step.title) : t('picture.title')}
      caption={t(`picture.${step.title ? (shows ?? 'look') : 'bare'}`)}
      // The words say which side is at the bottom, whatever the setting.
      board={{ ...board, isFlipped: board.side === Color.Black && !autoFlip }}
      note={{ text: say(step.words), label: step.title ? undefined : t('picture.label') }}
      others={other && [other]}
      main={played < (step.line?.length ?? 0) ? stepOn : onward}
    />
  );
}
