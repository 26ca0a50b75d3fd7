import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { NO_SQUARE } from '../../../chess/square';
import { Glow } from '../../../components/Glow';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { TOP_BAR_HEIGHT, TopBar } from '../../../components/TopBar';
import { usePlayer } from '../../../state/useApp';
import { paletteStyles, usePalette } from '../../../theme/palette';
import { radius, size, space } from '../../../theme/tokens';
import { resultOf } from '../../../training/solving/play';
import type { Session } from '../session';
import { SIDE_PANEL_WIDTH, useArrangement } from '../useArrangement';
import { useDeviceFeedback } from '../useDeviceFeedback';
import { ExitButtons, type Exits } from './ExitButtons';
import { HEADLINE_HEIGHT } from './Headline';
import { Narrator } from './Narrator';
import { ResultHeadline } from './ResultHeadline';
import { SolveBoard } from './SolveBoard';
import { SolvingPanel } from './SolvingPanel';
import { StudyPanel } from './StudyPanel';
import { TaskHeadline } from './TaskHeadline';
import { Timer } from './Timer';

interface Props {
  readonly session: Session;
  /** Follows the player's name above the title. */
  readonly context: string;
  readonly title: string;
  readonly progressBar?: ReactNode;
  readonly exits: Exits;
}

/** The one Solve screen, shared by practice, tests and review. */
export function SolveView({ session, context, title, progressBar, exits }: Props): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const name = usePlayer((player) => player.profile.name);
  const settings = usePlayer((player) => player.settings);
  const state = useStore(session.store);
  const [promotingOn, setPromotingOn] = useState(NO_SQUARE);
  const { isSideBySide, squareSize, isShort } = useArrangement(
    TOP_BAR_HEIGHT + HEADLINE_HEIGHT,
    settings.coordinates,
  );
  useDeviceFeedback(session, settings.sound);
  const { puzzle, scoring } = session;
  const { play, study, outcome } = state;
  const result = resultOf(play);

  const header = (
    <View style={layout.column}>
      <TopBar eyebrow={`${name} · ${context}`} title={title}>
        {scoring && <Timer session={session} />}
      </TopBar>
      {progressBar}
      <View>
        {study ? (
          <ResultHeadline puzzle={puzzle} play={play} outcome={outcome} />
        ) : (
          <TaskHeadline puzzle={puzzle} play={play} promotingOn={promotingOn} notation={settings.notation} />
        )}
        <Narrator puzzle={puzzle} state={state} />
      </View>
    </View>
  );
  return (
    <Screen
      selfScrolling
      backdrop={
        result && (
          <Glow
            color={palette.status[result].ink}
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
            state={state}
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
              notation={settings.notation}
              buttons={<ExitButtons exits={exits} isShort={isShort} />}
            />
          )}
          {!study && scoring && <SolvingPanel session={session} ticket={scoring.ticket} isShort={isShort} />}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = paletteStyles((palette) => ({
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.tight,
  },
  // Above the panel, for a piece that is dragged off the board.
  frame: { zIndex: 1, alignItems: 'center', borderColor: palette.line, backgroundColor: palette.panel },
  band: { borderTopWidth: size.border, borderBottomWidth: size.border },
  card: { borderWidth: size.border, borderRadius: radius.cell },
  side: { maxWidth: SIDE_PANEL_WIDTH, height: '100%', maxHeight: 720 },
}));
