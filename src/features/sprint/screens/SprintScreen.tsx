import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { BoardFirst } from '../../solve/frame/BoardFirst';
import { useOwnBack } from '../../solve/useOwnBack';
import { SprintBoard } from '../components/SprintBoard';
import { SprintFrame } from '../components/SprintFrame';
import { useSprint } from '../useSprint';

export function SprintScreen({ navigation, route: { params } }: ScreenProps<'Sprint'>): ReactNode {
  const { runId, pace } = params;
  const showSummary = (): void => navigation.replace('SprintSummary', params);
  const { attempt, play, made, next, isInSight, msLeft } = useSprint(runId, pace, showSummary);
  useOwnBack(made.length > 0 ? showSummary : undefined);

  return (
    <BoardFirst
      board={
        <SprintBoard
          attempt={attempt}
          play={play}
          next={next}
          followsSolve={made.at(-1)?.result === 'solved'}
          isHidden={!isInSight}
        />
      }
    >
      <SprintFrame {...params} play={play} made={made} msLeft={msLeft} />
    </BoardFirst>
  );
}
