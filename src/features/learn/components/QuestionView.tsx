import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Color, COLOR_NAMES } from '../../../chess/piece';
import { GlyphButton } from '../../../components/Button';
import type { Note } from '../../coach/note';
import type { Action } from '../../solve/frame/ButtonRow';
import type { Heading } from '../../solve/way';
import { marksOfCheck } from '../lessonMarks';
import { type Answer, claimsFor, type Goal } from '../questions/judge';
import { findingNote, hintsFor, instructionFor } from '../questions/notes';
import { useQuestion } from '../questions/useQuestion';
import { LessonFrame } from './LessonFrame';

const ICONS = { solved: 'checkmark', failed: 'refresh', open: 'help' } as const;

interface Props {
  readonly goal: Goal;
  readonly fen: string;
  /** In place of the goal's own instruction. */
  readonly text?: string;
  readonly heading: Heading;
  /** Offered once the answer is right. */
  readonly onward: Action;
  readonly onAnswer?: (isRight: boolean) => void;
}

export function QuestionView({ goal, fen, text, heading, onward, onAnswer }: Props): ReactNode {
  const { t } = useTranslation(['learn', 'common']);
  const coach = useTranslation('coach').t;
  const { question, tries, hints, finding, ply, give, takeBack, askHint } = useQuestion(goal, fen);
  const position = ply?.after ?? question.position;
  const note = useMemo((): Note => {
    if (finding) return findingNote({ t, coach }, finding, position);
    const hint = hints > 0 && hintsFor({ t, coach }, question).slice(0, hints).at(-1);
    return hint || { text: text ?? instructionFor({ t, coach }, question) };
  }, [t, coach, question, position, finding, hints, text]);
  const marks = useMemo(
    () => [...(ply ? [] : marksOfCheck(position)), ...(note.marks ?? [])],
    [ply, position, note],
  );

  const answerWith = (answer: Answer): void => {
    const { isRight } = give(answer);
    onAnswer?.(isRight);
  };
  const buttons = (): { others?: Action[]; main?: Action; barEnd?: ReactNode } => {
    if (finding?.isRight) return { main: onward };
    const hint = {
      label: t('buttons.hint'),
      icon: 'bulb-outline',
      testID: 'lesson-hint',
      onPress: askHint,
    } as const;
    if (ply) {
      return {
        others: [hint],
        main: { label: t('buttons.tryAgain'), icon: 'refresh', testID: 'lesson-again', onPress: takeBack },
      };
    }
    const claims = claimsFor(goal).map((claim) => ({
      label: t(`buttons.${claim}`),
      testID: `lesson-${claim}`,
      onPress: () => answerWith(claim),
    }));
    // Beside three answers, the hint would look like a fourth.
    if (claims.length > 1) return { others: claims, barEnd: <GlyphButton {...hint} /> };
    const onlyClaim = claims.at(0);
    return { others: [hint], main: onlyClaim && { ...onlyClaim, label: t('buttons.itIsMate') } };
  };

  const result = finding && (finding.isRight ? 'solved' : 'failed');
  const verdict = finding?.why === 'mate' ? 'mate' : result;
  return (
    <LessonFrame
      heading={heading}
      icon={ICONS[result ?? 'open']}
      headline={verdict ? t(`verdicts.${verdict}.title`) : t(`goals.${goal}.title`)}
      caption={verdict ? t(`verdicts.${verdict}.caption`) : t(`common:toMove.${COLOR_NAMES[position.turn]}`)}
      board={{
        position,
        lastPly: ply,
        marks,
        side: Color.White,
        moves: tries,
        onMove: ply || finding?.isRight ? undefined : answerWith,
        result,
      }}
      note={note}
      {...buttons()}
    />
  );
}
