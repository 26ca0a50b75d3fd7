import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { skinnedSheet } from '../theme/skin';
import { radius, space } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { layout } from './layout';

interface Question {
  readonly title: string;
  readonly message: string;
  /** Cancel is always added. */
  readonly answers: readonly ButtonProps[];
}

const useDialog = create<{ readonly question?: Question }>(() => ({}));

export function ask(question: Question): void {
  useDialog.setState({ question });
}

function close(): void {
  useDialog.setState({ question: undefined });
}

/** One modal serves every question, because iOS cannot present a modal while it dismisses another. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useSheet();
  const { question } = useDialog();
  if (!question) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={close}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[layout.centre, styles.surround]}
        bounces={false}
        keyboardShouldPersistTaps="always"
      >
        <Card style={styles.dialog} onAccessibilityEscape={close}>
          <AppText variant="headline" role="heading">
            {question.title}
          </AppText>
          <AppText tone="inkSoft" style={styles.message}>
            {question.message}
          </AppText>
          {question.answers.map((answer) => (
            <Button
              key={answer.label}
              {...answer}
              onPress={() => {
                close();
                answer.onPress();
              }}
            />
          ))}
          <Button kind="secondary" label={t('cancel')} testID="dialog-cancel" onPress={close} />
        </Card>
        <Pressable style={StyleSheet.absoluteFill} accessible={false} tabIndex={-1} onPress={close} />
      </ScrollView>
    </Modal>
  );
}

const useSheet = skinnedSheet((skin) => ({
  scrim: { backgroundColor: skin.scrim },
  surround: { flexGrow: 1, padding: space.gutter },
  dialog: {
    zIndex: 1,
    width: '100%',
    maxWidth: 400,
    gap: space.tight,
    padding: space.gutter,
    borderRadius: radius.card,
  },
  message: { marginBottom: space.tight },
}));
