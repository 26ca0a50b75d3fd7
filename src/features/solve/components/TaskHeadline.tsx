import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PieceIcon } from '../../../board/PieceIcon';
import { type Puzzle, solverOf } from '../../../catalogue/puzzle';
import { Role } from '../../../chess/piece';
import { NO_SQUARE, type Square, squareName } from '../../../chess/square';
import { Disc } from '../../../components/Avatar';
import { MoveText } from '../../../components/MoveText';
import { boardColors } from '../../../theme/tokens';
import type { Notation } from '../../../training/settings';
import type { Play } from '../../../training/solving/play';
import { promptFor } from '../wording';
import { Headline } from './Headline';
import { LengthPill } from './LengthPill';

interface Props {
  readonly puzzle: Puzzle;
  readonly play: Play;
  readonly promotingOn: Square;
  readonly notation: Notation;
}

export function TaskHeadline({ puzzle, play, promotingOn, notation }: Props): ReactNode {
  const { t } = useTranslation(['solve', 'common']);
  const solver = solverOf(puzzle);
  const { words, san } =
    promotingOn === NO_SQUARE
      ? promptFor(play, t)
      : { words: t('choosePiece', { square: squareName(promotingOn) }) };
  return (
    <Headline
      emblem={
        <Disc color={solver === 'white' ? boardColors.darkSquare : boardColors.lightSquare}>
          <PieceIcon role={Role.King} paint={solver} size={32} />
        </Disc>
      }
      title={t(`common:toMove.${solver}`)}
      caption={words}
      afterCaption={san !== undefined && <MoveText san={san} notation={notation} />}
    >
      <LengthPill puzzle={puzzle} />
    </Headline>
  );
}
