import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { layout } from '../../../components/layout';
import { MoveText } from '../../../components/MoveText';
import { usePlayer } from '../../../state/useApp';
import { phrasesOf } from '../../coach/note';
import { FittedLine } from './FittedLine';

/** A figurine and four characters. */
const MOVE_WIDTH = 56;

interface Props {
  /** It may end in a tagged move. */
  readonly text: string;
  readonly time: string | undefined;
  readonly room: number;
  readonly variant: 'caption' | 'micro';
}

/** The line under a headline. */
export function Caption({ text, time, room, variant }: Props): ReactNode {
  const notation = usePlayer((player) => player.settings.notation);
  const [words = '', san] = phrasesOf(text).map((phrase) => phrase.text.trim());
  const dot = time && words && ' · ';
  return (
    <View style={[layout.tightRow, styles.line]}>
      <FittedLine
        text={[time, dot, words].join('')}
        room={san ? room - MOVE_WIDTH : room}
        variant={variant}
        tone="inkSoft"
      >
        {time && <Text testID="timer">{time}</Text>}
        {dot}
        <Text testID="solve-caption">{words}</Text>
      </FittedLine>
      {san && <MoveText san={san} notation={notation} largestScale={1} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 17 },
});
