import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Puzzle, solverOf } from '../../../catalogue/puzzle';
import { Disc } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { STATUS_ICONS } from '../../../components/statusIcons';
import { stopwatchText } from '../../../i18n/formats';
import { useSkin } from '../../../theme/skin';
import type { Outcome } from '../../../training/scoring';
import { type Play, resultOf } from '../../../training/solving/play';
import { resultTitle } from '../wording';
import { Headline } from './Headline';
import { LengthPill } from './LengthPill';
import { RatingChange } from './RatingChange';

interface Props {
  readonly puzzle: Puzzle;
  readonly play: Play;
  /** None when a finished test's puzzle is only being reviewed. */
  readonly outcome: Outcome | undefined;
}

export function ResultHeadline({ puzzle, play, outcome }: Props): ReactNode {
  const { t } = useTranslation(['solve', 'common']);
  const skin = useSkin();
  const result = resultOf(play);

  const caption = (): string => {
    if (!outcome || !result) return t(`common:toMove.${solverOf(puzzle)}`);
    const verdict = play.hinted && result === 'solved' ? t('result.withHint') : t(`common:status.${result}`);
    if (outcome.bestMs === undefined) return result === 'failed' ? t('result.saved') : verdict;
    const time = stopwatchText(outcome.bestMs);
    return outcome.newBest ? t('newBest', { time }) : `${verdict} · ${t('bestTime', { time })}`;
  };

  return (
    <Headline
      emblem={
        <Disc color={result ? skin.status[result].ink : skin.actionInk}>
          <Icon name={result ? STATUS_ICONS[result] : 'eye-outline'} size={28} tone="canvas" />
        </Disc>
      }
      title={resultTitle(play, t)}
      caption={caption()}
    >
      {outcome && result ? (
        <RatingChange outcome={outcome} result={result} />
      ) : (
        <LengthPill puzzle={puzzle} />
      )}
    </Headline>
  );
}
