import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, GlyphButton } from '../../../components/Button';
import { remark } from '../../../components/Remark';
import { useKey } from '../../../device/input';
import { size } from '../../../theme/tokens';
import { nextChoiceOfDefence, type Study } from '../../../training/solving/study';
import type { Session } from '../session';

interface Props {
  readonly session: Session;
  readonly study: Study;
  readonly hasMistake: boolean;
}

/** Steps along the line, and leads from one line to another. */
export function StudyTools({ session, study, hasMistake }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const { view, line, shown } = study;
  const choiceOfDefence = nextChoiceOfDefence(study);
  const stepBack = (): void => session.stepBy(-1);
  const stepOn = (): void => session.stepBy(1);
  useKey('ArrowLeft', stepBack);
  useKey('ArrowRight', stepOn);
  const inviteDefence = (choice: number): void => {
    session.stepTo(choice);
    remark(t('whatIf.invite'));
  };
  return (
    <View style={styles.tools}>
      <GlyphButton
        icon="chevron-back"
        label={t('moves.previous')}
        testID="step-back"
        disabled={shown === 0}
        style={styles.step}
        onPress={stepBack}
      />
      <GlyphButton
        icon="chevron-forward"
        label={t('moves.next')}
        testID="step-on"
        disabled={shown === line.length}
        style={styles.step}
        onPress={stepOn}
      />
      {view !== 'solution' && (
        <Button
          kind="secondary"
          label={t('result.solution')}
          icon="eye-outline"
          testID="solve-solution"
          style={styles.way}
          onPress={session.showSolution}
        />
      )}
      {view === 'solution' && choiceOfDefence !== undefined && (
        <Button
          kind="secondary"
          label={t('whatIf.action')}
          icon="git-branch-outline"
          testID="solve-what-if"
          style={styles.way}
          onPress={() => inviteDefence(choiceOfDefence)}
        />
      )}
      {view === 'solution' && hasMistake && (
        <GlyphButton
          label={t('moves.yours')}
          icon="arrow-undo-outline"
          testID="solve-mistake"
          onPress={session.showMistake}
        />
      )}
      <GlyphButton icon="swap-vertical" label={t('flipBoard')} testID="solve-flip" onPress={session.flip} />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  step: { flexGrow: 1 },
  way: { flexGrow: 4, minHeight: size.touch },
});
