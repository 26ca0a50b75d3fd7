import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MoveText } from '../../../components/MoveText';
import { spokenMove } from '../../../i18n/notation';
import { usePlayer } from '../../../state/useApp';
import { type Tone, useSkin } from '../../../theme/skin';
import { type Phrase, phrasesOf, plainText } from '../note';

/** What a line may break after. A move and the full stop that follows it are one word. */
function wordsOf(text: string): Phrase[][] {
  const words: Phrase[][] = [[]];
  for (const { text: phrase, kind } of phrasesOf(text)) {
    for (const piece of phrase.match(/[^ ]* |[^ ]+/g) ?? []) {
      words[words.length - 1].push({ kind, text: piece.replace(' ', '\u00a0') });
      if (piece.endsWith(' ')) words.push([]);
    }
  }
  return words;
}

interface Props {
  /** A note's text, with its tags. */
  readonly text: string;
  readonly tone?: Tone;
  readonly testID?: string;
}

/** Laid out word by word, because phones do not align a figurine inside text with its baseline. */
export const NoteText = memo(function NoteText({ text, tone = 'ink', testID }: Props): ReactNode {
  const { t } = useTranslation();
  const skin = useSkin();
  const notation = usePlayer((player) => player.settings.notation);
  const { solved, failed, failedThenSolved } = skin.status;
  const inks = { wrong: failed.ink, defence: failedThenSolved.ink, good: solved.ink, plain: skin.ink };

  const draw = (phrase: Phrase, key: number): ReactNode =>
    phrase.kind === 'words' || phrase.kind === 'b' ? (
      <AppText key={key} variant={phrase.kind === 'b' ? 'strong' : 'body'} tone={tone}>
        {phrase.text}
      </AppText>
    ) : (
      <MoveText key={key} san={phrase.text} notation={notation} color={inks[phrase.kind]} />
    );
  return (
    <View accessible role="note" aria-label={plainText(text, (san) => spokenMove(san, t))} testID={testID}>
      <View style={[styles.word, styles.lines]} aria-hidden>
        {wordsOf(text).map((word, place) =>
          word.length === 1 ? (
            draw(word[0], place)
          ) : (
            <View key={place} style={styles.word}>
              {word.map(draw)}
            </View>
          ),
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  word: { flexDirection: 'row', alignItems: 'center' },
  lines: { flexWrap: 'wrap' },
});
