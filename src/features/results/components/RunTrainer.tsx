import { useNavigation, StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findProblem } from '../../../catalogue/findProblem';
import type { Problem } from '../../../catalogue/puzzle';
import type { Routes } from '../../../navigation/routes';
import { useApp } from '../../../state/useApp';
import { awaitedIn, type Run } from '../../../training/runs';
import { Trainer } from '../../solve/components/Trainer';
import type { Way } from '../../solve/way';
import { RunStrip } from './RunStrip';

interface Props {
  readonly run: Run;
  /** Without help there is neither Retry nor Hint. */
  readonly allowsHelp: boolean;
  readonly context: string;
  /** For a problem that has a name, in place of its number. */
  readonly titleOf?: (problem: Problem) => string | undefined;
  /** The screen that offers to resume it, where "Finish later" leads. */
  readonly resumedFrom?: keyof Routes;
  /** It must leave the screen. */
  readonly showSummary: () => void;
}

/** The way through any planned run: in order, resumable, and ending on its summary however it is left. */
export function RunTrainer({
  run,
  allowsHelp,
  context,
  titleOf,
  resumedFrom = 'Home',
  showSummary,
}: Props): ReactNode {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { id: runId, puzzleIds } = run.plan;
  const awaitedId = awaitedIn(run);
  const awaited = useApp((state) =>
    awaitedId === undefined ? undefined : findProblem(state.catalogue, awaitedId),
  );
  const way: Way = {
    rules: { rated: true, hints: allowsHelp, runId },
    allowsRetry: allowsHelp,
    next: () => awaited,
    heading: (problem) => ({
      context,
      title:
        titleOf?.(problem) ??
        t(run.plan.ofExercises ? 'exerciseInRun' : 'puzzleInRun', {
          number: puzzleIds.indexOf(problem.id) + 1,
          size: puzzleIds.length,
        }),
      strip: <RunStrip run={run} />,
    }),
    exit: awaited && {
      label: t('pause'),
      icon: 'pause',
      onPress: () => navigation.dispatch(StackActions.popTo(resumedFrom)),
    },
    ending: { label: t('seeResults'), onPress: showSummary },
    onBack: awaited ? undefined : showSummary,
  };
  return <Trainer way={way} first={awaited} />;
}
