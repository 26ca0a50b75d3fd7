import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isCheckmate } from '../../../chess/rules';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { Notation } from '../../../training/settings';
import type { Study } from '../../../training/solving/study';
import { PatternNotes } from '../../coach/components/PatternNotes';
import { RefutationSentence } from '../../coach/components/RefutationSentence';
import { WhyMateCard } from '../../coach/components/WhyMateCard';
import type { Session, SessionState } from '../session';
import { ExitButtons, type Exits } from './ExitButtons';
import { MoveList } from './MoveList';
import { Panel } from './Panel';
import { StudyTools } from './StudyTools';

interface Props {
  readonly session: Session;
  readonly state: SessionState;
  readonly study: Study;
  readonly notation: Notation;
  readonly exits: Exits;
  readonly isShort: boolean;
}

export const StudyPanel = memo(function StudyPanel({
  session,
  state,
  study,
  notation,
  exits,
  isShort,
}: Props): ReactNode {
  const { t } = useTranslation('solve');
  const isMistake = study.view === 'mistake';
  const end = study.line[study.line.length - 1].after;
  const endsInMate = !isMistake && isCheckmate(end);
  const whatIfNews = state.isAnswering ? 'whatIf.searching' : 'whatIf.unknown';
  const explanation = endsInMate ? (
    <WhyMateCard position={end} />
  ) : (
    <Card aria-live="polite" style={styles.explanation}>
      {isMistake && state.refutation ? (
        <RefutationSentence refutation={state.refutation} notation={notation} />
      ) : (
        <AppText tone="inkSoft">{t(isMistake ? 'defence.searching' : whatIfNews)}</AppText>
      )}
    </Card>
  );
  // The board already shows why it is mate, so a short panel starts with the moves.
  const explainsFirst = isMistake || !isShort;
  return (
    <Panel buttons={<ExitButtons exits={exits} isShort={isShort} />}>
      {explainsFirst && explanation}
      <StudyTools session={session} study={study} hasMistake={state.play.stage === 'wrongMove'} />
      <MoveList
        study={study}
        wrongAt={isMistake ? state.play.played.length - 1 : undefined}
        notation={notation}
        onStep={session.stepTo}
      />
      {!explainsFirst && explanation}
      {endsInMate && <PatternNotes fen={session.puzzle.fen} line={study.line} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  explanation: { minHeight: 74, justifyContent: 'center', paddingVertical: 6 },
});
