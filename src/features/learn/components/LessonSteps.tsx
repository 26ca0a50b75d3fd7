import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mateLength } from '../../../catalogue/puzzle';
import { useActions } from '../../../state/useApp';
import { Trainer } from '../../solve/components/Trainer';
import { Walkthrough } from '../../solve/components/Walkthrough';
import type { Action } from '../../solve/frame/ButtonRow';
import type { Heading, Way } from '../../solve/way';
import { exerciseOf, type LessonId } from '../course/course';
import { isTask, problemOfQuestion } from '../course/lesson';
import { isFirstStep } from '../firstSteps';
import type { OpenLesson } from '../useLesson';
import { useWords } from '../useWords';
import { PictureView } from './PictureView';
import { QuestionView } from './QuestionView';

const RULES = { rated: false, hints: true };

interface Props {
  readonly id: LessonId;
  readonly lesson: OpenLesson;
  readonly heading: Heading;
}

/** Shows the step in hand. Steps of one kind that follow each other share a board. */
export function LessonSteps({ id, lesson, heading }: Props): ReactNode {
  const { t } = useTranslation(['learn', 'coach']);
  const say = useWords();
  const { beginAttempt, recordAttempt } = useActions();
  const { steps, at, missed, left, goTo, goOn, noteAnswer } = lesson;
  const step = steps[at];
  const following = steps.at(at + 1);

  const label = (): string => {
    if (!following) return t('buttons.finish');
    if (following.kind === 'example') return t('buttons.example');
    return t(!isTask(step) && isTask(following) ? 'buttons.nowYou' : 'buttons.next');
  };
  // An id for each step, so that a double tap cannot skip a picture.
  const onward: Action = {
    label: label(),
    icon: 'arrow-forward',
    testID: `lesson-next-${at}`,
    onPress: goOn,
  };

  switch (step.kind) {
    case 'picture': {
      const resume =
        left && at === 0
          ? {
              label: t('buttons.resume'),
              testID: 'lesson-resume',
              onPress: () => goTo(left),
            }
          : undefined;
      return <PictureView key={at} step={step} heading={heading} onward={onward} shortcut={resume} />;
    }
    case 'question': {
      const onAnswer = (isRight: boolean): void => {
        noteAnswer(isRight);
        if (missed.includes(at)) return;
        // The first answer is a result like an exercise's, so that a beginner's day counts too.
        const open = beginAttempt(problemOfQuestion(id, at, step), RULES);
        recordAttempt(open, { result: isRight ? 'solved' : 'failed', activeMs: 0 });
      };
      return (
        <QuestionView
          goal={step.goal}
          fen={step.fen}
          text={step.words && say(step.words)}
          heading={heading}
          onward={onward}
          onAnswer={onAnswer}
        />
      );
    }
    case 'example': {
      const problem = exerciseOf(step.exercise);
      const opening = { text: t('example.start', { length: mateLength(problem) }) };
      return (
        <Walkthrough
          key={at}
          problem={problem}
          heading={heading}
          headline={t('example.title')}
          opening={opening}
          ending={onward}
        />
      );
    }
    case 'exercise': {
      const problem = exerciseOf(step.exercise);
      const reminder = isFirstStep(id)
        ? step.words && say(step.words)
        : t(`coach:patterns.${id}.description`);
      const way: Way = {
        rules: RULES,
        allowsRetry: true,
        isLesson: true,
        heading: () => heading,
        briefing: () => (reminder ? { label: t('picture.label'), text: reminder } : undefined),
        next: () => (following?.kind === 'exercise' ? exerciseOf(following.exercise) : undefined),
        // Next has put the following exercise on the board, while Retry opens the same one.
        onOpen(opened) {
          if (opened !== problem) goOn();
        },
        onResult: ({ result }) => noteAnswer(result === 'solved'),
        ending: onward,
      };
      return <Trainer way={way} first={problem} />;
    }
  }
}
