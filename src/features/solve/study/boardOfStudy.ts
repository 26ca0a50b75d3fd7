import { awaitsAnswer, shownPly, shownPosition, type Study } from '../../../training/solving/study';
import type { PositionBoardProps } from '../frame/PositionBoard';
import type { StudyActions } from './useStudy';

/** What a `PositionBoard` needs to show a study. */
export function boardOfStudy(study: Study, actions: StudyActions): PositionBoardProps {
  const isWaiting = awaitsAnswer(study);
  return {
    position: shownPosition(study),
    lastPly: shownPly(study),
    side: study.solution[0].after.turn,
    onMove: isWaiting ? undefined : actions.move,
    isWaiting,
  };
}
