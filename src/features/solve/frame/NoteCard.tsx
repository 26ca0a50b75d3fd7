import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { skinnedSheet } from '../../../theme/skin';
import { radius } from '../../../theme/tokens';
import { NoteText } from '../../coach/components/NoteText';
import { Narrator } from './Narrator';
import { NoteHead, type NoteHeadProps } from './NoteHead';
import { useArrangement } from './useArrangement';
import { useOverflow } from './useOverflow';

/** A row of pills, less the margins of their touch targets. */
const PILLS_HEIGHT = 25;

interface Props extends NoteHeadProps {
  readonly testID?: string;
}

/** Takes the height that the panel has left. A screen reader says each new note. */
export function NoteCard({ note, action, onPattern, testID = 'note' }: Props): ReactNode {
  const styles = useSheet();
  const { isTight } = useArrangement();
  const { hasMoreAfter, watchers } = useOverflow('height');
  const [cardHeight, setCardHeight] = useState(0);
  const [textHeight, setTextHeight] = useState(0);
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [note.text]);
  const hasPatterns = Boolean(note.patterns?.length);
  const hasHead = !isTight && (hasPatterns || Boolean(note.pill ?? note.label ?? action));
  // A tight card keeps only pills that lead somewhere, after the text, and wholly out of view if they do not fit.
  const hasFoot = isTight && hasPatterns && onPattern !== undefined;
  const isFootHidden = hasFoot && textHeight + PILLS_HEIGHT + 12 > cardHeight;
  return (
    <Card
      style={styles.card}
      testID="note-card"
      onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
    >
      <ScrollView ref={scroller} tabIndex={0} {...watchers} contentContainerStyle={styles.content}>
        {hasHead && <NoteHead note={note} action={action} onPattern={onPattern} />}
        <View
          style={[hasHead ? styles.underHead : styles.alone, isFootHidden && { minHeight: cardHeight + 2 }]}
        >
          <View onLayout={({ nativeEvent }) => setTextHeight(nativeEvent.layout.height)}>
            <NoteText text={note.text} testID={testID} />
          </View>
        </View>
        {hasFoot && (
          <View style={styles.foot}>
            <NoteHead note={{ text: note.text, patterns: note.patterns }} onPattern={onPattern} />
          </View>
        )}
      </ScrollView>
      {hasMoreAfter && (
        <View style={styles.more} testID="note-more">
          <Icon name="chevron-down" size={14} tone="actionInk" />
        </View>
      )}
      <Narrator text={note.text} />
    </Card>
  );
}

const useSheet = skinnedSheet((skin) => ({
  card: { flex: 1, maxHeight: 260, marginBottom: 'auto', padding: 0, overflow: 'hidden' },
  content: { flexGrow: 1, paddingLeft: 12, paddingRight: 8 },
  underHead: { marginTop: -3, paddingBottom: 6 },
  alone: { flexGrow: 1, justifyContent: 'center', paddingVertical: 5 },
  foot: { marginTop: -12, marginBottom: -7 },
  more: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: skin.lifted,
    pointerEvents: 'none',
  },
}));
