import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COLOR_NAMES } from '../../../chess/piece';
import { NO_SQUARE, type Square, squareName } from '../../../chess/square';
import { movesLeftAfter, type Play } from '../../../training/solving/play';
import { taggedMove } from '../../coach/note';
import { BoardHeader, type BoardHeaderProps } from '../frame/BoardHeader';
import { SideEmblem } from '../frame/Emblem';
import { Narrator } from '../frame/Narrator';
import { useMateFigure } from '../frame/useMateFigure';
import { useTitles } from '../useTitles';
import type { Heading } from '../way';

interface Props extends Pick<BoardHeaderProps, 'leading' | 'barEnd'> {
  readonly heading: Heading;
  readonly play: Play;
  readonly promotingOn?: Square;
}

/** Above the board while an attempt lasts: who is to move, the opponent's last move, and the mate's length. */
export function TaskHeader({ heading, play, promotingOn = NO_SQUARE, ...bar }: Props): ReactNode {
  const { t } = useTranslation(['solve', 'common']);
  const { solution, played, stage } = play;
  const solver = COLOR_NAMES[solution[0].after.turn];
  const figure = useMateFigure(movesLeftAfter(play, 0));
  const headline = t(`common:toMove.${solver}`);
  const reply = played[played.length - (played.length % 2 === 0 ? 2 : 1)];
  const lastMove = reply ? t(`played.${COLOR_NAMES[reply.before.turn]}`, { move: taggedMove(reply) }) : '';
  const news = played.length === 1 ? [lastMove, headline, figure.text].join('. ') : lastMove;
  return (
    <>
      <BoardHeader
        {...useTitles(heading)}
        {...bar}
        emblem={<SideEmblem side={solver} />}
        headline={headline}
        caption={promotingOn === NO_SQUARE ? lastMove : t('choosePiece', { square: squareName(promotingOn) })}
        figure={figure}
      />
      <Narrator text={stage === 'thinking' ? news : ''} />
    </>
  );
}
