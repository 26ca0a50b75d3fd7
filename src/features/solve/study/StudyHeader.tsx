import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPuzzle } from '../../../catalogue/puzzle';
import { hasMove } from '../../../chess/moveGeneration';
import { COLOR_NAMES, opposite } from '../../../chess/piece';
import { GlyphButton } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { STATUS_ICONS } from '../../../components/statusIcons';
import { useSkin } from '../../../theme/skin';
import { awaitsAnswer, shownPly, shownPosition, type Study } from '../../../training/solving/study';
import { taggedMove } from '../../coach/note';
import { BoardHeader, type BoardHeaderProps } from '../frame/BoardHeader';
import { IconEmblem } from '../frame/Emblem';
import { Narrator } from '../frame/Narrator';
import { useTitles } from '../useTitles';
import type { Heading } from '../way';
import { SaveStar } from './SaveStar';

/** What the header says of the attempt that is studied. */
export interface Recap extends Pick<BoardHeaderProps, 'caption' | 'time' | 'figure'> {
  /** Over the solution. */
  readonly headline: string;
  readonly isSolved: boolean;
  /** Told to a screen reader with the headline. */
  readonly spoken?: string;
}

type Subject = 'solved' | 'solution' | 'wrongMove' | 'beforeMistake' | 'ownLine';

const ICONS: Record<Subject, IconName> = {
  solved: STATUS_ICONS.solved,
  solution: 'eye-outline',
  wrongMove: STATUS_ICONS.failed,
  beforeMistake: 'arrow-undo-outline',
  ownLine: 'git-branch-outline',
};

function subjectOf({ own, view, mistake, shown }: Study, isSolved: boolean): Subject {
  if (own) return 'ownLine';
  if (view === 'mistake' && mistake) return shown > mistake.at ? 'wrongMove' : 'beforeMistake';
  return isSolved ? 'solved' : 'solution';
}

/** Green or red only while the board shows what earned it. */
export function statusShown(study: Study, isSolved: boolean): 'solved' | 'failed' | undefined {
  const subject = subjectOf(study, isSolved);
  if (subject === 'wrongMove') return 'failed';
  return subject === 'solved' ? subject : undefined;
}

export interface StudyHeaderProps {
  readonly heading: Heading;
  readonly study: Study;
  readonly recap: Recap;
  readonly onFlip: () => void;
}

export function StudyHeader({ heading, study, recap, onFlip }: StudyHeaderProps): ReactNode {
  const { t } = useTranslation('solve');
  const skin = useSkin();
  const subject = subjectOf(study, recap.isSolved);
  const status = statusShown(study, recap.isSolved);
  const headline = subject === 'solved' || subject === 'solution' ? recap.headline : t(`result.${subject}`);
  const ply = shownPly(study);
  const position = shownPosition(study);
  const playsOn = study.own !== undefined && hasMove(position);
  const answerer = awaitsAnswer(study) ? position.turn : opposite(position.turn);
  return (
    <>
      <BoardHeader
        {...useTitles(heading)}
        barEnd={
          <>
            {isPuzzle(study.problem) && <SaveStar puzzleId={study.problem.id} />}
            <GlyphButton icon="swap-vertical" label={t('flipBoard')} testID="solve-flip" onPress={onFlip} />
          </>
        }
        emblem={
          <IconEmblem icon={ICONS[subject]} color={status ? skin.status[status].ink : skin.actionInk} />
        }
        headline={headline}
        caption={playsOn ? t('result.playOn', { side: t(`sides.${COLOR_NAMES[answerer]}`) }) : recap.caption}
        time={playsOn ? undefined : recap.time}
        figure={recap.figure}
      />
      <Narrator text={status && recap.spoken ? `${headline}. ${recap.spoken}` : headline} />
      <Narrator text={ply ? taggedMove(ply) : ''} />
    </>
  );
}
