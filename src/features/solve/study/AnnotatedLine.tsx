import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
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
export function AnnotatedLine({ study, note, action, onStep, onPattern }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const styles = useSheet();
  const voices = useVoices();
  const { scroller, onViewLayout, onPlaced } = useKeptInView(study.shown - 1);
  const { problem, solution, knowsSolution, mistake, view, own, judgements } = study;
  const { topic = 'note' } = note;
  // Stepping changes none of the notes.
  const notes = useMemo(() => {
    const lines = { problem, solution, knowsSolution, mistake, view, own, judgements, shown: 0 };
    return lineOf(lines).map((_, index) => noteOnPly(voices, lines, index));
  }, [voices, problem, solution, knowsSolution, mistake, view, own, judgements]);

  // A reply's note repeats that of the move which it answers.
  const newsAt = (index: number): StudyNote => {
    const said = notes[index - 1]?.text;
    const { text } = notes[index];
    return said && text.startsWith(said) ? { text: text.slice(said.length).trim() } : notes[index];
  };
  const entryAt = (index: number): ReactNode => {
    const { text, pill, patterns = [] } = newsAt(index);
    const isShown = notes[index].text === note.text;
    return (
      <>
        {(pill || patterns.length > 0) && <NoteHead note={{ text, pill, patterns }} onPattern={onPattern} />}
        {text !== '' && (
          <Pressable accessible={false} tabIndex={-1} onPress={() => onStep(index + 1)}>
            <NoteText text={text} tone={isShown ? 'ink' : 'inkQuiet'} testID={isShown ? topic : undefined} />
          </Pressable>
        )}
      </>
    );
  };
  const moves = listedMoves(study);
  const isListed = notes.some(({ text }) => text === note.text);
  return (
    <Card style={styles.card} testID="note-card">
      <View style={styles.head}>
        <NoteHead
          note={{ text: '', label: isListed ? t('study.label.start') : note.label }}
          action={action}
        />
        {isListed ? moves[0].index > 0 && entryAt(0) : <NoteText text={note.text} testID={topic} />}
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
              <View style={[layout.fill, styles.note]}>{entryAt(move.index)}</View>
            </View>
          ))}
        </View>
      </ScrollView>
      <Narrator text={note.text} />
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
  entry: { flexDirection: 'row', paddingHorizontal: space.tight, paddingVertical: 6 },
  move: { minWidth: 96, alignItems: 'flex-start', paddingRight: space.hair },
  note: { justifyContent: 'center' },
}));
