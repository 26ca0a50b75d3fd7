import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EndingId } from '../../../chess/endings/material';
import { toOf } from '../../../chess/move';
import { Color } from '../../../chess/piece';
import { GlyphButton } from '../../../components/Button';
import { useSkin } from '../../../theme/skin';
import { BoardFirst, BoardPlace } from '../../solve/frame/BoardFirst';
import { BoardScreen } from '../../solve/frame/BoardScreen';
import { type Action, ButtonRow } from '../../solve/frame/ButtonRow';
import { NoteCard } from '../../solve/frame/NoteCard';
import { PositionBoard } from '../../solve/frame/PositionBoard';
import { useLaggingNote } from '../../solve/frame/useLaggingNote';
import { marksOfBox } from '../boxMarks';
import { canTakeBack, isPlayersTurn, shownFinish, shownPly, shownPosition } from '../chase';
import { chaseNote } from '../chaseNote';
import type { OpenChase } from '../useChase';
import { ChaseHeader } from './ChaseHeader';

interface Props extends OpenChase {
  readonly id: EndingId;
  readonly onMethod: () => void;
  readonly onSummary: () => void;
}

export function ChaseView({
  id,
  chase,
  play,
  takeBack,
  askHint,
  startAfresh,
  onMethod,
  onSummary,
}: Props): ReactNode {
  const { t } = useTranslation('endings');
  const coach = useTranslation('coach').t;
  const flipLabel = useTranslation('solve').t('flipBoard');
  const { status } = useSkin();
  const [isFlipped, setFlipped] = useState(false);
  const position = shownPosition(chase);
  const lastPly = shownPly(chase);
  const finish = shownFinish(chase);
  const result = finish && (finish === 'mate' ? 'solved' : 'failed');
  const { note, marks: noteMarks } = useLaggingNote(
    position,
    useCallback(() => chaseNote({ t, coach }, chase, id), [t, coach, chase, id]),
  );
  const marks = useMemo(() => {
    const box = finish
      ? []
      : marksOfBox(position).filter(({ square }) => !lastPly || square !== toOf(lastPly.move));
    return [...box, ...(noteMarks ?? [])];
  }, [finish, position, lastPly, noteMarks]);

  const buttons = (): { others?: Action[]; main?: Action } => {
    if (finish === 'mate')
      return {
        main: { label: t('seeStars'), icon: 'arrow-forward', testID: 'ending-finish', onPress: onSummary },
      };
    const back: Action = {
      label: t('takeBack'),
      icon: 'arrow-undo-outline',
      testID: 'ending-take-back',
      disabled: !canTakeBack(chase),
      onPress: takeBack,
    };
    if (finish)
      return {
        others: [back],
        main: { label: t('newPosition'), icon: 'refresh', testID: 'ending-new', onPress: startAfresh },
      };
    return {
      others: [back, { label: t('hint'), icon: 'bulb-outline', testID: 'ending-hint', onPress: askHint }],
    };
  };
  const barEnd = (
    <>
      <GlyphButton icon="book-outline" label={t('method')} testID="ending-method" onPress={onMethod} />
      <GlyphButton
        icon="swap-vertical"
        label={flipLabel}
        testID="solve-flip"
        onPress={() => setFlipped(!isFlipped)}
      />
    </>
  );
  return (
    <BoardFirst
      board={
        <PositionBoard
          position={position}
          lastPly={lastPly}
          marks={marks}
          side={Color.White}
          isFlipped={isFlipped}
          isWaiting={chase.isReplyHidden}
          onMove={isPlayersTurn(chase) ? play : undefined}
          result={result}
        />
      }
    >
      <BoardScreen
        light={result && status[result].ink}
        header={<ChaseHeader id={id} chase={chase} barEnd={barEnd} />}
        board={<BoardPlace />}
      >
        <NoteCard note={note} testID="ending-note" />
        <ButtonRow {...buttons()} />
      </BoardScreen>
    </BoardFirst>
  );
}
