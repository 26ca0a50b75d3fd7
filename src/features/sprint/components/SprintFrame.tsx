import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '../../../components/Button';
import type { Routes } from '../../../navigation/routes';
import { usePlayer } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { TaskHeader } from '../../solve/attempt/TaskHeader';
import { Timer } from '../../solve/attempt/Timer';
import { BoardPlace } from '../../solve/frame/BoardFirst';
import { BoardScreen } from '../../solve/frame/BoardScreen';
import { bestBeside } from '../sprints';
import type { SprintInHand } from '../useSprint';
import { ScorePanel } from './ScorePanel';

type Props = Routes['Sprint'] & Pick<SprintInHand, 'play' | 'made' | 'msLeft'>;

/** The task, the clock and the score around a sprint's board. */
export function SprintFrame({ runId, pace, play, made, msLeft }: Props): ReactNode {
  const { t } = useTranslation('sprint');
  const skin = useSkin();
  const navigation = useNavigation();
  const best = usePlayer(({ runs }) => bestBeside(runs, pace, runId));
  const wholeSecondsLeft = useCallback(() => Math.ceil(msLeft() / 1000) * 1000, [msLeft]);
  return (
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
  );
}
