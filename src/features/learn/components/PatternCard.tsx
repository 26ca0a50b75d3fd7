import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Diagram } from '../../../board/Diagram';
import type { Mark } from '../../../board/types';
import { parseFen } from '../../../chess/fen';
import { parseLine } from '../../../chess/line';
import type { Position } from '../../../chess/position';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { marksOfPly } from '../../../components/plyMarks';
import { Stars } from '../../../components/Stars';
import { size, space } from '../../../theme/tokens';
import type { PatternLesson } from '../course/lesson';
import { cropOf } from '../crop';
import { marksOfCheck } from '../lessonMarks';

/** An idea is shown with its first move played. */
function faceOf({ card, picture, line = [] }: PatternLesson): [Position, Mark[]] {
  const first = card ? undefined : parseLine(picture.fen, line.slice(0, 1)).at(0);
  if (first) return [first.after, marksOfPly(first)];
  const position = parseFen(card ?? picture.fen);
  return [position, marksOfCheck(position)];
}

interface Props {
  readonly lesson: PatternLesson;
  readonly stars: number;
  readonly width: number;
}

export const PatternCard = memo(function PatternCard({ lesson, stars, width }: Props): ReactNode {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  const [position, marks] = faceOf(lesson);
  return (
    <TouchableCard
      testID={`open-${lesson.tag}`}
      style={[styles.card, { width }]}
      onPress={() => navigation.navigate('Lesson', { id: lesson.tag, isInCourse: true })}
    >
      <Diagram pieces={position.board} marks={marks} crop={cropOf(position)} size={width - 2 * size.border} />
      <View style={styles.words}>
        <AppText variant="control" maxFontSizeMultiplier={1.5}>
          {t(`patterns.${lesson.tag}.short`)}
        </AppText>
        <Stars count={stars} />
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  words: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 1,
    paddingVertical: space.tight,
    paddingLeft: 9,
  },
});
