import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { skinnedSheet } from '../../../theme/skin';
import { size, space } from '../../../theme/tokens';
import { lineOf, type Study } from '../../../training/solving/study';
import { NoteText } from '../../coach/components/NoteText';
import { Narrator } from '../frame/Narrator';
import { NoteHead, type NoteHeadProps } from '../frame/NoteHead';
import { useVoices } from '../voices';
import { listedMoves } from './listedMoves';
import { MoveChip } from './MoveChip';
import { noteOnPly, type StudyNote } from './studyNote';
import { useKeptInView } from './useKeptInView';

interface Props extends NoteHeadProps {
  readonly study: Study;
  /** Of the position on the board. */
  readonly note: StudyNote;
  readonly onStep: (shown: number) => void;
}

/** Beside a large board: every move of the line with its note, as in a book. */
export function AnnotatedLine({ study, onStep, ...head }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const styles = useSheet();
  const voices = useVoices();
  const { scroller, onViewLayout, onPlaced } = useKeptInView(study.shown - 1);
  const { problem, solution, knowsSolution, mistake, view, own, judgements } = study;
  // Stepping changes none of the notes.
  const texts = useMemo(() => {
    const lines = { problem, solution, knowsSolution, mistake, view, own, judgements, shown: 0 };
    return lineOf(lines).map((_, index) => noteOnPly(voices, lines, index).text);
  }, [voices, problem, solution, knowsSolution, mistake, view, own, judgements]);

  const { text: shownText, topic = 'note' } = head.note;
  const words = (text: string): ReactNode =>
    text === shownText ? <NoteText text={text} testID={topic} /> : <NoteText text={text} tone="inkSoft" />;
  const moves = listedMoves(study);
  const isListed = moves.some(({ index }) => texts[index] === shownText);
  return (
    <Card style={styles.card} testID="note-card">
      <View style={styles.head}>
        <NoteHead {...head} />
        {(!isListed || moves[0].index > 0) && words(isListed ? texts[0] : shownText)}
      </View>
      <ScrollView ref={scroller} tabIndex={0} onLayout={onViewLayout} persistentScrollbar>
        <View role="radiogroup" aria-label={t('moves.label')}>
          {moves.map((move) => (
            <View
              key={move.index}
              style={styles.entry}
              onLayout={({ nativeEvent }) => onPlaced(move.index, nativeEvent.layout)}
            >
              <View style={styles.move}>
                <MoveChip {...move} onStep={onStep} />
              </View>
              <View style={[layout.fill, styles.note]}>
                {texts[move.index] !== texts[move.index - 1] && words(texts[move.index])}
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
      <Narrator text={shownText} />
    </Card>
  );
}

const useSheet = skinnedSheet((skin) => ({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  head: {
    minHeight: 96,
    paddingLeft: 12,
    paddingRight: space.tight,
    paddingBottom: space.tight,
    borderBottomWidth: size.border,
    borderColor: skin.line,
  },
  entry: { flexDirection: 'row', paddingHorizontal: space.tight, paddingTop: space.hair },
  move: { minWidth: 104, alignItems: 'flex-start', paddingRight: space.hair },
  note: { paddingTop: 11, paddingBottom: space.tight },
}));
