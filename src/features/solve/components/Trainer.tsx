import { type ReactNode, useDeferredValue, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useHandOver } from '../../../board/useHandOver';
import type { Problem } from '../../../catalogue/puzzle';
import { useLiveState } from '../../../state/useApp';
import { useAttempt } from '../attempt/useAttempt';
import { type Action, ButtonRow } from '../frame/ButtonRow';
import { type Unveiler, UpcomingBoard } from '../frame/UpcomingBoard';
import { useOwnBack } from '../useOwnBack';
import type { Way } from '../way';
import { AttemptView } from './AttemptView';

interface Props<Served extends Problem> {
  readonly way: Way<Served>;
  /** Read only when the screen opens, and needed then. */
  readonly first: Served | undefined;
}

/** Leads the player along a way to train: an attempt, its study, and on to what the way says comes next. */
export function Trainer<Served extends Problem>({ way, first }: Props<Served>): ReactNode {
  const { t } = useTranslation('solve');
  const app = useLiveState();
  const { attempt, problem, made, begin } = useAttempt(first, way.rules);
  const { exit, ending, onBack, allowsRetry, isLesson = false } = way;
  const leave = useOwnBack(onBack && (() => onBack(made)));

  const tellOpened = useEffectEvent(() => way.onOpen?.(problem));
  const painted = useDeferredValue(attempt);
  useEffect(() => {
    tellOpened();
  }, [painted]);
  const tellResult = useEffectEvent(() => way.onResult?.(made[made.length - 1], made));
  useEffect(() => {
    if (made.length > 0) tellResult();
  }, [made]);

  const findNext = (): Served | undefined => {
    const { player } = app.getState();
    return player && way.next(player, problem, made);
  };
  const isResultPainted = useDeferredValue(made).at(-1)?.id === attempt.open.id;
  const upcoming = isResultPainted ? findNext() : undefined;
  const upcomingBoard = useRef<Unveiler>(null);
  const soon = useHandOver((work: () => void) => work());
  const goOnTo = (next: Served): void => {
    if (soon(() => begin(next)) && next === upcoming) upcomingBoard.current?.unveil();
  };

  const onward = (): Action => {
    const next = upcoming ?? findNext();
    return {
      label: next ? t('next') : ending.label,
      icon: 'arrow-forward',
      testID: 'solve-next',
      onPress: () => (next ? goOnTo(next) : leave(() => ending.onPress(made))),
    };
  };
  const buttons = (knowsSolution: boolean): ReactNode => {
    const retry: Action = {
      label: t('retry'),
      icon: 'refresh',
      testID: 'solve-retry',
      onPress: () => begin(problem),
    };
    const back = exit
      ? [{ ...exit, testID: 'solve-back', onPress: () => leave(() => exit.onPress(made)) }]
      : [];
    if (isLesson && !knowsSolution) return <ButtonRow others={back} main={retry} />;
    return <ButtonRow others={allowsRetry ? [...back, retry] : back} main={onward()} />;
  };

  return (
    <AttemptView
      attempt={attempt}
      heading={() => way.heading(problem, made)}
      briefing={() => way.briefing?.(problem)}
      isLesson={isLesson}
      buttons={buttons}
      upcoming={upcoming && <UpcomingBoard problem={upcoming} ref={upcomingBoard} />}
      onGoOn={() => onward().onPress()}
    />
  );
}
