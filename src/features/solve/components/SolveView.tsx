import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { NO_SQUARE } from '../../../chess/square';
import { Glow } from '../../../components/Glow';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { usePlayer } from '../../../state/useApp';
import { skinnedSheet, useSkin } from '../../../theme/skin';
import { radius, size, space } from '../../../theme/tokens';
import { resultOf } from '../../../training/solving/play';
import type { Session } from '../session';
import { SIDE_PANEL_WIDTH, useArrangement } from '../useArrangement';
import { useDeviceFeedback } from '../useDeviceFeedback';
import type { Exits } from './ExitButtons';
import { SolveBoard } from './SolveBoard';
import { HEADER_HEIGHT, type Heading, SolveHeader } from './SolveHeader';
import { SolvingPanel } from './SolvingPanel';
import { StudyPanel } from './StudyPanel';

interface Props extends Heading {
  readonly session: Session;
  readonly exits: Exits;
}

/** The one Solve screen, shared by practice, tests and review. */
export function SolveView({ session, exits, ...heading }: Props): ReactNode {
  const skin = useSkin();
  const styles = useSheet();
  const settings = usePlayer((player) => player.settings);
  const { notation } = settings;
  const [promotingOn, setPromotingOn] = useState(NO_SQUARE);
  const { isSideBySide, squareSize, isShort } = useArrangement(HEADER_HEIGHT, settings.coordinates);
  useDeviceFeedback(session, settings.sound);

  // The board paints a move first, and the words about it follow. They never lag into another session.
  const boardState = useStore(session.store);
  const lagging = useDeferredValue(boardState);
  const state = lagging.play.solution === boardState.play.solution ? lagging : boardState;
  const { study } = state;
  const result = resultOf(state.play);

  const header = (
    <SolveHeader {...heading} session={session} state={state} promotingOn={promotingOn} notation={notation} />
  );
  return (
    <Screen
      selfScrolling
      backdrop={
        result && (
          <Glow
            color={skin.status[result].ink}
            x={isSideBySide ? 70 : 10}
            y={45}
            strength={0.18}
            height={200}
          />
        )
      }
    >
      <View style={[layout.fill, isSideBySide && styles.sideBySide]}>
        {!isSideBySide && header}
        <View style={[styles.frame, isSideBySide ? styles.card : styles.band]}>
          <SolveBoard
            session={session}
            state={boardState}
            settings={settings}
            squareSize={squareSize}
            onPromoting={setPromotingOn}
          />
        </View>
        <View style={[layout.fill, isSideBySide && styles.side]}>
          {isSideBySide && header}
          {study && (
            <StudyPanel
              session={session}
              state={state}
              study={study}
              notation={notation}
              exits={exits}
              isShort={isShort}
            />
          )}
          {!study && session.scoring && (
            <SolvingPanel session={session} ticket={session.scoring.ticket} isShort={isShort} />
          )}
        </View>
      </View>
    </Screen>
  );
}

const useSheet = skinnedSheet((skin) => ({
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.tight,
  },
  // Above the panel, for a piece that is dragged off the board.
  frame: { zIndex: 1, alignItems: 'center', borderColor: skin.line, backgroundColor: skin.panel },
  band: { borderTopWidth: size.border, borderBottomWidth: size.border },
  card: { borderWidth: size.border, borderRadius: radius.cell },
  side: { maxWidth: SIDE_PANEL_WIDTH, height: '100%', maxHeight: 720 },
}));
