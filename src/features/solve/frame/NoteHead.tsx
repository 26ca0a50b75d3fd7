import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tag } from '../../../chess/patterns/tags';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { Pill } from '../../../components/Pill';
import { Touchable } from '../../../components/Touchable';
import { useSkin } from '../../../theme/skin';
import { size } from '../../../theme/tokens';
import type { Note } from '../../coach/note';
import type { Action } from './ButtonRow';
import { InlineAction } from './InlineAction';

const STATUS_OF_MOOD = {
  good: 'solved',
  warning: 'failedThenSolved',
  bad: 'failed',
  neutral: 'unseen',
} as const;

export interface NoteHeadProps {
  readonly note: Note;
  /** A link at the end of the row. A tight panel leaves it out. */
  readonly action?: Action;
  readonly onPattern?: (pattern: Tag) => void;
}

/** The row above a note's text: its verdict and its patterns, or else its label. */
export function NoteHead({
  note: { pill, label, patterns = [] },
  action,
  onPattern,
}: NoteHeadProps): ReactNode {
  const { t } = useTranslation('coach');
  const skin = useSkin();
  const nameOf = (pattern: Tag): string => t(`patterns.${pattern}.${patterns.length > 1 ? 'short' : 'name'}`);
  return (
    <View style={styles.head}>
      <View style={[layout.fill, layout.wrap, styles.pills]}>
        {pill && (
          <Pill
            label={pill.text}
            icon={pill.mood === 'good' ? 'checkmark' : undefined}
            accent={skin.status[STATUS_OF_MOOD[pill.mood]].ink}
          />
        )}
        {label && !pill && patterns.length === 0 && (
          <AppText variant="label" tone="inkQuiet" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        )}
        {patterns.map((pattern) =>
          onPattern ? (
            <Touchable
              key={pattern}
              aria-label={t(`patterns.${pattern}.name`)}
              testID={`pill-${pattern}`}
              style={styles.target}
              onPress={() => onPattern(pattern)}
            >
              <Pill label={`${nameOf(pattern)} ›`} accent={skin.actionInk} />
            </Touchable>
          ) : (
            <Pill key={pattern} label={nameOf(pattern)} accent={skin.actionInk} />
          ),
        )}
      </View>
      {action && <InlineAction {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  pills: { minHeight: size.touch, alignContent: 'center', columnGap: 6 },
  target: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
});
