import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Pill } from '../../../components/Pill';
import { Touchable } from '../../../components/Touchable';
import { useSkin } from '../../../theme/skin';
import { size } from '../../../theme/tokens';
import type { PatternDiagnosis } from '../../../training/diagnosis';

interface Props {
  readonly pattern: PatternDiagnosis;
  readonly onLesson: () => void;
  readonly onDrill: () => void;
}

export function PatternLine({ pattern, onLesson, onDrill }: Props): ReactNode {
  const { t } = useTranslation(['progress', 'coach']);
  const { status, inkSoft } = useSkin();
  const { tag, tried, solved, expected, grade } = pattern;
  const name = t(`coach:patterns.${tag}.name`);
  const accents = { weak: status.failed.ink, strong: status.solved.ink, asExpected: inkSoft };
  const figures = { solved, tried, expected: Math.round(expected) };
  return (
    <View style={styles.line}>
      <Touchable
        testID={`pattern-${tag}`}
        style={[layout.wrap, layout.fill, styles.pattern]}
        onPress={onLesson}
      >
        <View style={styles.words}>
          <AppText variant="control">{`${name}\u00a0›`}</AppText>
          <AppText variant="micro" tone="inkSoft">
            {tried === 0
              ? t('patterns.untried')
              : t(grade ? 'patterns.countAndExpected' : 'patterns.count', figures)}
          </AppText>
        </View>
        {grade && <Pill label={t(`patterns.grades.${grade}`)} accent={accents[grade]} />}
      </Touchable>
      <Touchable
        aria-label={t('patterns.drill', { pattern: name })}
        testID={`drill-${tag}`}
        style={[layout.centre, styles.drill]}
        onPress={onDrill}
      >
        <Icon name="play-circle-outline" size={26} tone="actionInk" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  pattern: { minHeight: size.touch, paddingVertical: 7 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  drill: { width: size.touch, marginRight: -10 },
});
