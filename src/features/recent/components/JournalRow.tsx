import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { useFormats } from '../../../i18n/formats';
import { useSkin } from '../../../theme/skin';
import { space } from '../../../theme/tokens';
import { tallyOf } from '../../../training/attempt';
import type { Day } from '../../../training/days';
import { ResultRow } from '../../results/components/ResultRow';
import type { JournalLine } from '../journal';

interface Props {
  readonly line: JournalLine;
  readonly today: Day;
}

export const JournalRow = memo(function JournalRow({ line, today }: Props): ReactNode {
  const { t } = useTranslation('recent');
  const skin = useSkin();
  const formats = useFormats();
  const navigation = useNavigation();
  const { attempts } = line;
  if (line.kind === 'result') {
    const { index } = line;
    return (
      <View style={layout.listItem}>
        <ResultRow
          attempt={attempts[index]}
          onPress={() => navigation.navigate('SecondLook', { attempts, index, context: t('title') })}
        />
      </View>
    );
  }
  const { solved, ratingDelta } = tallyOf(attempts);
  if (line.kind === 'tasks') {
    return (
      <Card accessible testID="recent-tasks" style={[layout.roomyRow, layout.listItem]}>
        <Icon name="school-outline" color={skin.cardAccent.learn} />
        <AppText variant="control" style={layout.fill}>
          {t('inLessons', { count: attempts.length })}
        </AppText>
        <AppText variant="figure" tone="inkSoft">{`${solved}/${attempts.length}`}</AppText>
      </Card>
    );
  }
  const score = t('solvedOf', { solved, all: attempts.length });
  return (
    <View testID="recent-day" style={styles.day}>
      <Section
        label={formats.day(line.day, today)}
        note={ratingDelta === undefined ? score : `${score} · ${formats.ratingChange(ratingDelta)}`}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingVertical: space.tight },
});
