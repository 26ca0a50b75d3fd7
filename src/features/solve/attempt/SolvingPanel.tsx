import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPuzzle, mateLength } from '../../../catalogue/puzzle';
import { ask } from '../../../components/Dialog';
import { layout } from '../../../components/layout';
import { useFormats } from '../../../i18n/formats';
import { usePlayer } from '../../../state/useApp';
import { useLargeText } from '../../../theme/useLargeText';
import type { Note } from '../../coach/note';
import { ButtonRow } from '../frame/ButtonRow';
import { NoteCard } from '../frame/NoteCard';
import { useArrangement } from '../frame/useArrangement';
import type { LiveAttempt } from './liveAttempt';
import { RoundAction, type RoundActionProps } from './RoundAction';
import { StakeCard } from './StakeCard';

/** The stake in one line, a note of three, and round buttons. */
const ROOMY_PANEL = 250;

interface Props {
  readonly attempt: LiveAttempt;
  readonly note: Note | undefined;
  readonly onFlip: () => void;
}

export const SolvingPanel = memo(function SolvingPanel({ attempt, note, onFlip }: Props): ReactNode {
  const { t } = useTranslation('solve');
  const formats = useFormats();
  const isQuiet = usePlayer((player) => player.settings.hideFigures);
  const hasLargeText = useLargeText();
  const isRoomy = useArrangement().panelHeight >= ROOMY_PANEL && !hasLargeText;
  const { stake, hintsAllowed, problem } = attempt.open;

  // An exercise has no stake to show, so it says what is asked.
  const task = isPuzzle(problem)
    ? undefined
    : { label: t('result.costsNothing'), text: t('briefing', { count: mateLength(problem) }) };
  const shownNote = note ?? task;

  const giveUp = { label: t('giveUp.action'), icon: 'eye-outline' } as const;
  const askToGiveUp = (): void =>
    ask({
      title: t('giveUp.title'),
      message: stake
        ? t(isQuiet ? 'giveUp.quiet' : 'giveUp.rated', { loss: formats.rating(stake.loss) })
        : t('giveUp.unrated'),
      answers: [{ ...giveUp, kind: 'danger', testID: 'give-up-confirm', onPress: attempt.giveUp }],
    });
  const actions: RoundActionProps[] = [
    { label: t('flip'), icon: 'swap-vertical', testID: 'solve-flip', onPress: onFlip },
    { ...giveUp, testID: 'solve-give-up', onPress: isPuzzle(problem) ? askToGiveUp : attempt.giveUp },
  ];
  if (hintsAllowed)
    actions.push({
      label: t('hint.action'),
      icon: 'bulb-outline',
      testID: 'solve-hint',
      onPress: attempt.hint,
    });

  return (
    <>
      {isPuzzle(problem) && <StakeCard open={attempt.open} isBrief={note !== undefined} />}
      {shownNote && <NoteCard note={shownNote} />}
      {isRoomy ? (
        <View style={[layout.row, layout.centre]}>
          {actions.map((action) => (
            <RoundAction key={action.testID} {...action} />
          ))}
        </View>
      ) : (
        <ButtonRow others={actions} />
      )}
    </>
  );
});
