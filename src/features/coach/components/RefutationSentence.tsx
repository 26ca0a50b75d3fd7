import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Refutation } from '../../../chess/coach/refutation';
import { useAnnouncement } from '../../../components/Announcement';
import { AppText } from '../../../components/AppText';
import { MoveText } from '../../../components/MoveText';
import { spokenMove } from '../../../i18n/notation';
import { useSkin } from '../../../theme/skin';
import { size, space } from '../../../theme/tokens';
import type { Notation } from '../../../training/settings';
import { type Sentence, sentenceOf } from '../sentence';

type MoveName = keyof Sentence['moves'];

const MOVE_TAG = /<(played|defence|threat)\/>/g;
/** The played move and the defence take the colours of their arrows. */
const CHIP_STATUS = { played: 'failed', defence: 'failedThenSolved', threat: 'unseen' } as const;

interface Props {
  readonly refutation: Refutation;
  readonly notation: Notation;
}

/** Laid out word by word, because phones do not align a view inside text with its baseline. */
export const RefutationSentence = memo(function RefutationSentence({
  refutation,
  notation,
}: Props): ReactNode {
  const { t } = useTranslation(['common', 'coach']);
  const skin = useSkin();
  const { key, values, moves } = sentenceOf(refutation);
  const text = t(`coach:${key}`, values);
  const spoken = text.replace(MOVE_TAG, (_, name: MoveName) => spokenMove(moves[name] ?? '', t));
  useAnnouncement(spoken);

  const chip = (name: MoveName): ReactNode => {
    const { ink, wash, edge } = skin.status[CHIP_STATUS[name]];
    return (
      <View key={name} style={[styles.chip, { backgroundColor: wash, borderColor: edge }]}>
        <MoveText san={moves[name] ?? ''} notation={notation} color={ink} />
      </View>
    );
  };
  return (
    <View accessible role="note" aria-label={spoken} testID="refutation" style={styles.sentence}>
      {text.split(' ').map((word, place) => (
        <View key={place} style={styles.word} aria-hidden>
          {`${word}\u00a0`
            .split(MOVE_TAG)
            .map((part, index) =>
              index % 2 === 1 ? chip(part as MoveName) : part !== '' && <AppText key={index}>{part}</AppText>,
            )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  sentence: { flexDirection: 'row', flexWrap: 'wrap' },
  word: { flexDirection: 'row', alignItems: 'center', minHeight: 26 },
  chip: { paddingHorizontal: space.hair, paddingVertical: 2, borderRadius: 7, borderWidth: size.border },
});
