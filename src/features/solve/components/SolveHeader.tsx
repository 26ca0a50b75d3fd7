import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Square } from '../../../chess/square';
import { layout } from '../../../components/layout';
import { TITLE_BAR_HEIGHT, TitleBar } from '../../../components/TitleBar';
import { usePlayer } from '../../../state/useApp';
import type { Notation } from '../../../training/settings';
import type { Session, SessionState } from '../session';
import { HEADLINE_HEIGHT } from './Headline';
import { Narrator } from './Narrator';
import { ResultHeadline } from './ResultHeadline';
import { TaskHeadline } from './TaskHeadline';
import { Timer } from './Timer';

export const HEADER_HEIGHT = TITLE_BAR_HEIGHT + HEADLINE_HEIGHT;

export interface Heading {
  /** Follows the player's name above the title. */
  readonly context: string;
  readonly title: string;
  readonly progressBar?: ReactNode;
}

interface Props extends Heading {
  readonly session: Session;
  readonly state: SessionState;
  readonly promotingOn: Square;
  readonly notation: Notation;
}

export const SolveHeader = memo(function SolveHeader(props: Props): ReactNode {
  const { context, title, progressBar, session, state, promotingOn, notation } = props;
  const name = usePlayer((player) => player.profile.name);
  const { puzzle } = session;
  return (
    <View style={layout.column}>
      <TitleBar overline={`${name} · ${context}`} title={title}>
        {session.scoring && <Timer session={session} />}
      </TitleBar>
      {progressBar}
      <View>
        {state.study ? (
          <ResultHeadline puzzle={puzzle} play={state.play} outcome={state.outcome} />
        ) : (
          <TaskHeadline puzzle={puzzle} play={state.play} promotingOn={promotingOn} notation={notation} />
        )}
        <Narrator puzzle={puzzle} state={state} />
      </View>
    </View>
  );
});
