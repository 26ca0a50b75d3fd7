import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';
import { lendFocus } from '../device/sight';
import { shieldLastTap, type Spot, useShield } from '../device/strayTaps';
import { skinnedSheet } from '../theme/skin';
import { radius, space } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { layout } from './layout';
import { TapShield } from './TapShield';
import { Touchable } from './Touchable';

interface Question {
  readonly title: string;
  readonly message: string;
  /** Cancel is always added. */
  readonly answers?: readonly ButtonProps[];
  /** An answer of one word that cannot be undone. It never appears where the finger is. */
  readonly finalAnswer?: ButtonProps;
}

const useDialog = create<{ readonly question?: Question; readonly askedAt?: Spot }>(() => ({}));

export function ask(question: Question): void {
  shieldLastTap();
  useDialog.setState({ question, askedAt: useShield.getState().spot });
}

function close(): void {
  useDialog.setState({ question: undefined });
}

function Answer({ onPress, ...button }: ButtonProps): ReactNode {
  const answer = (): void => {
    close();
    onPress();
  };
  return <Button {...button} onPress={answer} />;
}

function Dialog({ title, message, answers = [], finalAnswer }: Question): ReactNode {
  const { t } = useTranslation();
  const styles = useSheet();
  const { width } = useWindowDimensions();
  const isFingerOnTheRight = useDialog(({ askedAt }) => (askedAt?.x ?? 0) > width / 2 + 1);
  useEffect(() => lendFocus(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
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
            {title}
          </AppText>
          <AppText tone="inkSoft" style={styles.message}>
            {message}
          </AppText>
          {answers.map((answer) => (
            <Answer key={answer.label} {...answer} />
          ))}
          <View style={[layout.equalRow, isFingerOnTheRight && styles.cancelOnTheRight]}>
            <Button
              kind="secondary"
              label={t('cancel')}
              testID="dialog-cancel"
              onPress={close}
              style={styles.cancel}
            />
            {finalAnswer && <Answer kind="danger" {...finalAnswer} style={styles.finalAnswer} />}
          </View>
        </Card>
        <Touchable
          role="none"
          style={StyleSheet.absoluteFill}
          accessible={false}
          tabIndex={-1}
          onPress={close}
        />
      </ScrollView>
      <TapShield />
    </Modal>
  );
}

/** One modal serves every question, because iOS cannot present a modal while it dismisses another. */
export function DialogHost(): ReactNode {
  const question = useDialog((state) => state.question);
  // A modal lies above everything else, so the shield moves into it.
  return question ? <Dialog {...question} /> : <TapShield />;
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
  // Cancel takes the finger's side, and reaches well past the middle.
  cancelOnTheRight: { flexDirection: 'row-reverse' },
  cancel: { flex: 1 },
  finalAnswer: { width: '40%', paddingHorizontal: space.hair },
}));
