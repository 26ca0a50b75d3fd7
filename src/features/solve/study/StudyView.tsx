import { type ReactNode, useCallback } from 'react';
import type { Tag } from '../../../chess/patterns/tags';
import { useSkin } from '../../../theme/skin';
import type { Study } from '../../../training/solving/study';
import type { Note } from '../../coach/note';
import { BoardFirst, BoardPlace } from '../frame/BoardFirst';
import { BoardScreen } from '../frame/BoardScreen';
import { PositionBoard } from '../frame/PositionBoard';
import { useLaggingNote } from '../frame/useLaggingNote';
import { useFlip } from '../useFlip';
import { useVoices } from '../voices';
import type { Heading } from '../way';
import { boardOfStudy } from './boardOfStudy';
import { type Recap, statusShown, StudyHeader } from './StudyHeader';
import { studyNote } from './studyNote';
import { StudyPanel } from './StudyPanel';
import type { StudyActions } from './useStudy';

interface Props {
  readonly study: Study;
  readonly actions: StudyActions;
  readonly heading: Heading;
  readonly recap: Recap;
  /** In place of the coach's note. */
  readonly note?: Note;
  readonly onPattern?: (pattern: Tag) => void;
  /** A `ButtonRow`. */
  readonly children: ReactNode;
}

/** A study that follows no attempt on this screen. */
export function StudyView({
  study,
  actions,
  heading,
  recap,
  note: given,
  onPattern,
  children,
}: Props): ReactNode {
  const skin = useSkin();
  const voices = useVoices();
  const [isFlipped, flip] = useFlip(study.problem);
  const board = boardOfStudy(study, actions);
  const { note, marks } = useLaggingNote(
    board.position,
    useCallback(() => given ?? studyNote(voices, study), [given, voices, study]),
  );
  const status = statusShown(study, recap.isSolved);
  return (
    <BoardFirst board={<PositionBoard {...board} marks={marks} isFlipped={isFlipped} />}>
      <BoardScreen
        light={status && skin.status[status].ink}
        header={<StudyHeader heading={heading} study={study} recap={recap} onFlip={flip} />}
        board={<BoardPlace />}
      >
        <StudyPanel study={study} note={note} actions={actions} onPattern={onPattern} />
        {children}
      </BoardScreen>
    </BoardFirst>
  );
}
