import { type ReactNode, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { marginsOf } from '../../../board/layout';
import type { Problem } from '../../../catalogue/puzzle';
import type { Move } from '../../../chess/move';
import { isCheckmate } from '../../../chess/rules';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { usePlayer } from '../../../state/useApp';
import type { Play } from '../../../training/solving/play';
import { arrowOf } from '../../coach/note';
import { boardOfAttempt } from '../../solve/attempt/boardOfAttempt';
import type { LiveAttempt } from '../../solve/attempt/liveAttempt';
import { PositionBoard, type PositionBoardProps } from '../../solve/frame/PositionBoard';
import { type Unveiler, UpcomingBoard } from '../../solve/frame/UpcomingBoard';
import { useArrangement } from '../../solve/frame/useArrangement';

/** The position in which the player went wrong, with both moves drawn on it. */
function boardOfMiss({ solution, played }: Play): Partial<PositionBoardProps> {
  const step = played.length - 1;
  return {
    position: played[step].before,
    lastPly: played[step - 1],
    marks: [arrowOf(played[step].move, 'wrong'), arrowOf(solution[step].move, 'good')],
  };
}

interface Props {
  readonly attempt: LiveAttempt;
  readonly play: Play;
  readonly next: Problem | undefined;
  /** The mate before this exercise was never drawn, so it is heard and felt as this one appears. */
  readonly followsSolve: boolean;
  readonly isHidden: boolean;
}

export function SprintBoard({ attempt, play, next, followsSolve, isHidden }: Props): ReactNode {
  const { t } = useTranslation('sprint');
  const { squareSize } = useArrangement();
  const { top, bottom } = marginsOf(usePlayer((player) => player.settings.coordinates));
  const board = boardOfAttempt(attempt, play);
  const { position } = board;
  const upcomingBoard = useRef<Unveiler>(null);
  const unveilOnMate = useCallback(
    (move: Move) => isCheckmate(position.after(move)) && upcomingBoard.current?.unveil(),
    [position],
  );
  return (
    <View style={[layout.centre, { height: top + 8 * squareSize + bottom }]}>
      {isHidden && <AppText variant="headline">{t('paused')}</AppText>}
      <View style={isHidden && styles.hidden}>
        <PositionBoard
          {...board}
          {...(play.stage === 'wrongMove' && boardOfMiss(play))}
          {...(play.stage === 'setup' && followsSolve && { result: 'solved' })}
          onChoose={unveilOnMate}
          upcoming={next && <UpcomingBoard key={next.id} problem={next} ref={upcomingBoard} />}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
