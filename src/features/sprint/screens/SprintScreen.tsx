import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '../../../components/Button';
import type { ScreenProps } from '../../../navigation/routes';
import { usePlayer } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { TaskHeader } from '../../solve/attempt/TaskHeader';
import { Timer } from '../../solve/attempt/Timer';
import { BoardFirst, BoardPlace } from '../../solve/frame/BoardFirst';
import { BoardScreen } from '../../solve/frame/BoardScreen';
import { useOwnBack } from '../../solve/useOwnBack';
import { ScorePanel } from '../components/ScorePanel';
import { SprintBoard } from '../components/SprintBoard';
import { bestBeside } from '../sprints';
import { useSprint } from '../useSprint';

export function SprintScreen({ navigation, route: { params } }: ScreenProps<'Sprint'>): ReactNode {
  const { t } = useTranslation('sprint');
  const skin = useSkin();
  const { runId, pace } = params;
  const showSummary = (): void => navigation.replace('SprintSummary', params);
  const { attempt, play, made, isInSight, msLeft } = useSprint(runId, pace, showSummary);
  const best = usePlayer(({ runs }) => bestBeside(runs, pace, runId));
  useOwnBack(made.length > 0 ? showSummary : undefined);

  const wholeSecondsLeft = useCallback(() => Math.ceil(msLeft() / 1000) * 1000, [msLeft]);

  return (
    <BoardFirst
      board={
        <SprintBoard
          attempt={attempt}
          play={play}
          followsSolve={made.at(-1)?.result === 'solved'}
          isHidden={!isInSight}
        />
      }
    >
      <BoardScreen
        light={skin.cardAccent.sprint}
        header={
          <TaskHeader
            heading={{ context: t(`${pace}.title`), title: t('title') }}
            leading={
              <GlyphButton icon="close" label={t('stop')} testID="back" onPress={() => navigation.goBack()} />
            }
            barEnd={pace === 'timed' && <Timer readMs={wholeSecondsLeft} />}
            play={play}
          />
        }
        board={<BoardPlace />}
      >
        <ScorePanel
          made={made}
          best={best}
          missed={play.stage === 'wrongMove' ? play.solution[play.played.length - 1] : undefined}
        />
      </BoardScreen>
    </BoardFirst>
  );
}
