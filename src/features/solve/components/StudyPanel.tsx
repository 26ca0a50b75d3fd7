import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isCheckmate } from '../../../chess/rules';
import { AppText } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { showToast } from '../../../components/Toast';
import { size } from '../../../theme/tokens';
import type { Notation } from '../../../training/settings';
import { nextChoiceOfDefence, type Study } from '../../../training/solving/study';
import { PatternNotes } from '../../coach/components/PatternNotes';
import { RefutationSentence } from '../../coach/components/RefutationSentence';
import { WhyMateCard } from '../../coach/components/WhyMateCard';
import type { Session, SessionState } from '../session';
import { MoveList } from './MoveList';
import { Panel } from './Panel';

interface Props {
  readonly session: Session;
  readonly state: SessionState;
  readonly study: Study;
  readonly notation: Notation;
  readonly buttons: ReactNode;
}

/** The ways from one line to another. */
function StudyTools({ session, state, study }: Pick<Props, 'session' | 'state' | 'study'>): ReactNode {
  const { t } = useTranslation('solve');
  const choiceOfDefence = nextChoiceOfDefence(study);
  const tool = { kind: 'secondary', style: styles.tool } as const;
  const inviteDefence = (shown: number): void => {
    session.stepTo(shown);
    showToast(t('whatIf.invite'));
  };
  return (
    <View style={[layout.row, styles.tools]}>
      {study.view !== 'solution' && (
        <Button
          {...tool}
          label={t(study.view === 'whatIf' ? 'whatIf.back' : 'result.solution')}
          icon="eye-outline"
          testID="solve-solution"
          onPress={session.showSolution}
        />
      )}
      {study.view === 'solution' && state.play.stage === 'wrongMove' && (
        <Button
          {...tool}
          label={t('moves.yours')}
          icon="arrow-undo-outline"
          testID="solve-mistake"
          onPress={session.showMistake}
        />
      )}
      {study.view === 'solution' && choiceOfDefence !== undefined && (
        <Button
          {...tool}
          label={t('whatIf.action')}
          icon="git-branch-outline"
          testID="solve-what-if"
          onPress={() => inviteDefence(choiceOfDefence)}
        />
      )}
      <IconButton icon="swap-vertical" label={t('flipBoard')} testID="solve-flip" onPress={session.flip} />
    </View>
  );
}

export function StudyPanel({ session, state, study, notation, buttons }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const isMistake = study.view === 'mistake';
  const end = study.line[study.line.length - 1].after;
  const endsInMate = !isMistake && isCheckmate(end);
  const whatIfNews = state.isAnswering ? 'whatIf.searching' : 'whatIf.unknown';
  return (
    <Panel buttons={buttons}>
      {endsInMate ? (
        <WhyMateCard position={end} />
      ) : (
        <Card aria-live="polite" style={styles.explanation}>
          {isMistake && state.refutation ? (
            <RefutationSentence refutation={state.refutation} notation={notation} />
          ) : (
            <AppText tone="inkSoft">{t(isMistake ? 'defence.searching' : whatIfNews)}</AppText>
          )}
        </Card>
      )}
      <MoveList
        study={study}
        wrongAt={isMistake ? state.play.played.length - 1 : undefined}
        notation={notation}
        onStep={session.stepTo}
      />
      <StudyTools session={session} state={state} study={study} />
      {endsInMate && <PatternNotes fen={session.puzzle.fen} line={study.line} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  explanation: { minHeight: 74, justifyContent: 'center', paddingVertical: 6 },
  tools: { justifyContent: 'flex-end' },
  tool: { flex: 1, minHeight: size.touch },
});
