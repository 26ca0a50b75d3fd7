import type { ReactNode } from 'react';
import type { IconName } from '../../../components/Icon';
import { useSkin } from '../../../theme/skin';
import type { Note } from '../../coach/note';
import { BoardHeader } from '../../solve/frame/BoardHeader';
import { BoardScreen } from '../../solve/frame/BoardScreen';
import { type Action, ButtonRow } from '../../solve/frame/ButtonRow';
import { IconEmblem } from '../../solve/frame/Emblem';
import { NoteCard } from '../../solve/frame/NoteCard';
import { PositionBoard, type PositionBoardProps } from '../../solve/frame/PositionBoard';
import type { Heading } from '../../solve/way';

interface Props {
  readonly heading: Heading;
  readonly icon: IconName;
  readonly headline: string;
  readonly caption: string;
  readonly board: PositionBoardProps;
  readonly note: Note;
  readonly others?: readonly Action[];
  readonly main?: Action;
  /** At the end of the title bar. */
  readonly barEnd?: ReactNode;
}

/** A board with words under it, as pictures, questions and the tour show it. */
export function LessonFrame({
  heading,
  icon,
  headline,
  caption,
  board,
  note,
  others,
  main,
  barEnd,
}: Props): ReactNode {
  const { status, cardAccent } = useSkin();
  // A wrong answer costs nothing here, so it is amber and not red.
  const light = board.result && status[board.result === 'solved' ? 'solved' : 'failedThenSolved'].ink;
  return (
    <BoardScreen
      light={light}
      header={
        <BoardHeader
          overline={heading.context}
          title={heading.title}
          barEnd={barEnd}
          strip={heading.strip}
          emblem={<IconEmblem icon={icon} color={light ?? cardAccent.learn} />}
          headline={headline}
          caption={caption}
        />
      }
      board={<PositionBoard {...board} />}
    >
      <NoteCard note={note} testID="lesson-note" />
      <ButtonRow others={others} main={main} />
    </BoardScreen>
  );
}
