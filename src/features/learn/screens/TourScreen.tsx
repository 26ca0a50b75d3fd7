import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explainWrongMove } from '../../../chess/coach/wrongMove';
import { formatFen } from '../../../chess/fen';
import { parseLine } from '../../../chess/line';
import { Color } from '../../../chess/piece';
import { useFormats } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/routes';
import { usePlayer } from '../../../state/useApp';
import { stakeFor, toPoints } from '../../../training/rating';
import { arrowOf } from '../../coach/note';
import { wrongMoveNote } from '../../coach/wrongMoveNote';
import { useDecline } from '../../useDecline';
import { LessonFrame } from '../components/LessonFrame';
import { LessonStrip } from '../components/LessonStrip';
import { QuestionView } from '../components/QuestionView';
import { exerciseOf } from '../course/course';
import { TOUR } from '../course/tour';

const STOPS = [
  { name: 'move', icon: 'hand-left-outline' },
  { name: 'wrong', icon: 'close' },
  { name: 'coach', icon: 'chatbubble-outline' },
  { name: 'stake', icon: 'trending-up' },
  { name: 'mate', icon: 'help' },
] as const;

/** How a puzzle goes, acted out on an exercise. Nothing in it is a result. */
export function TourScreen({ navigation }: ScreenProps<'Tour'>): ReactNode {
  const { t } = useTranslation(['learn', 'common']);
  const coach = useTranslation('coach').t;
  const formats = useFormats();
  const decline = useDecline();
  const input = usePlayer((player) => player.settings.input);
  const rating = usePlayer((player) => player.progress.rating);
  const [at, setAt] = useState(0);
  const { mistake, onlyMove, invitation, explanation } = useMemo(() => {
    const { fen, moves } = exerciseOf(TOUR.exercise);
    const [, played, defence] = parseLine(fen, [moves[0], TOUR.mistake, TOUR.defence]);
    const refutation = explainWrongMove(played, parseLine(fen, moves).slice(1), { reply: defence.move });
    return {
      mistake: played,
      onlyMove: [played.move],
      invitation: [arrowOf(played.move, 'good')],
      explanation: wrongMoveNote(coach, refutation),
    };
  }, [coach]);

  const strip = <LessonStrip length={STOPS.length} at={at} />;
  const heading = { context: t('tour.length'), title: t('tour.title'), strip };
  const goOn = (): void => setAt(at + 1);
  const { name, icon } = STOPS[at];
  if (name === 'mate') {
    return (
      <QuestionView
        goal="mate"
        fen={formatFen(mistake.before)}
        text={t('tour.mate')}
        heading={heading}
        onAnswer={() => decline('tour')}
        onward={{
          label: t('common:done'),
          icon: 'checkmark',
          testID: 'summary-done',
          onPress: navigation.goBack,
        }}
      />
    );
  }

  const { gain, loss } = stakeFor(rating, toPoints(rating));
  const facts = {
    how: t(`tour.how.${input}`),
    from: TOUR.mistake.slice(0, 2),
    to: TOUR.mistake.slice(2),
    stake: `${formats.ratingChange(gain)} / ${formats.ratingChange(loss, true)}`.replace(/ /g, '\u00a0'),
  };
  const afterMistake = { position: mistake.after, lastPly: mistake, result: 'failed' } as const;
  const boards = {
    move: { position: mistake.before, marks: invitation, moves: onlyMove, onMove: goOn },
    wrong: afterMistake,
    coach: { ...afterMistake, marks: explanation.marks },
    stake: { position: mistake.before },
  };
  return (
    <LessonFrame
      heading={heading}
      icon={icon}
      headline={t(`tour.${name}.title`)}
      caption={t(`tour.${name}.caption`)}
      board={{ side: Color.White, ...boards[name] }}
      note={name === 'coach' ? explanation : { text: t(`tour.${name}.words`, facts) }}
      main={{ label: t('buttons.next'), icon: 'arrow-forward', testID: `tour-${name}`, onPress: goOn }}
    />
  );
}
