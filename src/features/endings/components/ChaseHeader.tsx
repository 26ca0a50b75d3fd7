import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadEndingTable } from '../../../catalogue/endingTables';
import type { EndingId } from '../../../chess/endings/material';
import { movesToMate, NEVER } from '../../../chess/endings/table';
import { useSkin } from '../../../theme/skin';
import { taggedMove } from '../../coach/note';
import { BoardHeader } from '../../solve/frame/BoardHeader';
import { IconEmblem, SideEmblem } from '../../solve/frame/Emblem';
import { useMateFigure } from '../../solve/frame/useMateFigure';
import { type Chase, shownFinish } from '../chase';

interface Props {
  readonly id: EndingId;
  readonly chase: Chase;
  readonly barEnd: ReactNode;
}

export function ChaseHeader({ id, chase, barEnd }: Props): ReactNode {
  const { t } = useTranslation(['endings', 'common']);
  const { status } = useSkin();
  const { start, rounds, isReplyHidden } = chase;
  const defence = rounds.at(-1)?.defence;
  const distance = movesToMate(loadEndingTable, defence?.after ?? start);
  const figure = useMateFigure(distance);
  const finish = shownFinish(chase);
  const bar = { overline: t('title'), title: t(`names.${id}`), barEnd };

  if (finish) {
    const isMate = finish === 'mate';
    return (
      <BoardHeader
        {...bar}
        emblem={
          <IconEmblem
            icon={isMate ? 'checkmark' : 'close'}
            color={status[isMate ? 'solved' : 'failed'].ink}
          />
        }
        headline={t(`finishes.${finish}.title`)}
        caption={isMate ? t('matedIn', { moves: rounds.length }) : t('drawn')}
      />
    );
  }
  const number = rounds.length + (isReplyHidden ? 0 : 1);
  return (
    <BoardHeader
      {...bar}
      emblem={<SideEmblem side="white" />}
      headline={t('common:toMove.white')}
      caption={
        defence && !isReplyHidden
          ? t('moveAfter', { number, move: taggedMove(defence) })
          : t('move', { number })
      }
      figure={distance === NEVER ? undefined : figure}
    />
  );
}
