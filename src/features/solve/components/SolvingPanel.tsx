import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, GlyphButton } from '../../../components/Button';
import { ask } from '../../../components/Dialog';
import { layout } from '../../../components/layout';
import { useFormats } from '../../../i18n/formats';
import { useLargeText } from '../../../theme/useLargeText';
import type { OpenAttempt } from '../../../training/scoring';
import type { Session } from '../session';
import { Panel } from './Panel';
import { type Action, RoundAction } from './RoundAction';
import { StakeCard } from './StakeCard';

interface Props {
  readonly session: Session;
  readonly ticket: OpenAttempt;
  readonly isShort: boolean;
}

function FlatAction(action: Action): ReactNode {
  return useLargeText() ? (
    <GlyphButton {...action} style={styles.flat} />
  ) : (
    <Button {...action} kind="secondary" style={styles.flat} />
  );
}

export const SolvingPanel = memo(function SolvingPanel({ session, ticket, isShort }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const formats = useFormats();
  const giveUp = { label: t('giveUp.action'), icon: 'eye-outline' } as const;
  const askToGiveUp = (): void => {
    // Also keeps the second half of a double tap on Next from asking.
    if (session.store.getState().play.stage !== 'thinking') return;
    ask({
      title: t('giveUp.title'),
      message: ticket.stake
        ? t('giveUp.rated', { loss: formats.rating(ticket.stake.loss) })
        : t('giveUp.unrated'),
      answers: [{ ...giveUp, kind: 'danger', testID: 'give-up-confirm', onPress: session.giveUp }],
    });
  };
  const actions: Action[] = [
    { label: t('flip'), icon: 'swap-vertical', testID: 'solve-flip', onPress: session.flip },
    { ...giveUp, testID: 'solve-give-up', onPress: askToGiveUp },
  ];
  if (ticket.hintsAllowed)
    actions.push({
      label: t('hint.action'),
      icon: 'bulb-outline',
      testID: 'solve-hint',
      onPress: session.hint,
    });
  const Shape = isShort ? FlatAction : RoundAction;
  return (
    <Panel
      buttons={
        <View style={[layout.row, layout.centre]}>
          {actions.map((action) => (
            <Shape key={action.label} {...action} />
          ))}
        </View>
      }
    >
      <StakeCard ticket={ticket} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  flat: { flexGrow: 1, flexShrink: 1 },
});
