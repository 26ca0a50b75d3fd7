import type { TFunction } from 'i18next';
import { loadEndingTable } from '../../catalogue/endingTables';
import { adviceFor, suggestionFor } from '../../chess/endings/advice';
import { effectOf } from '../../chess/endings/effect';
import type { EndingId } from '../../chess/endings/material';
import { type Finish, finishOf, type Round } from '../../chess/endings/round';
import type { Ply } from '../../chess/line';
import { toOf } from '../../chess/move';
import { Color } from '../../chess/piece';
import type { Position } from '../../chess/position';
import { materialOf } from '../../chess/rules';
import type { Square } from '../../chess/square';
import { mateNote } from '../coach/ideas/mateNote';
import { pieceWordsOn, squareList } from '../coach/naming';
import { arrowOf, type Note, taggedMove } from '../coach/note';
import { marksOfEnd } from '../learn/lessonMarks';
import { type Chase, shownPosition } from './chase';
import { targetsFrom } from './merit';

interface Voices {
  readonly t: TFunction<'endings'>;
  readonly coach: TFunction<'coach'>;
}

interface Fact {
  readonly kind: string;
  readonly piece?: Square;
  readonly squares?: readonly Square[];
}

/** A fact's figures, with its piece and its squares put into words. */
function valuesOf({ coach }: Voices, position: Position, fact: Fact): Record<string, unknown> {
  return {
    ...fact,
    piece: fact.piece === undefined ? undefined : pieceWordsOn(coach, position, fact.piece, Color.White),
    squares: fact.squares && squareList(coach, fact.squares),
  };
}

function moveNote(voices: Voices, { attack, cost }: Round, defence: Ply): Note {
  const { t } = voices;
  const effect = effectOf(attack, defence, cost === 0);
  const advice = adviceFor(loadEndingTable, defence.after);
  const isSaidAlready = effect.kind === 'kingCloser' && advice?.kind === 'approach';
  const remarks = [
    t(`effects.${effect.kind}`, { ...valuesOf(voices, attack.after, effect) }),
    advice &&
      t(`advice.${isSaidAlready ? 'keepComing' : advice.kind}`, {
        ...valuesOf(voices, defence.after, advice),
      }),
  ];
  const verdict =
    cost === 0
      ? t('verdict.best', { move: taggedMove(attack, 'good') })
      : t('verdict.costly', {
          move: taggedMove(attack),
          count: cost,
          better: taggedMove(suggestionFor(loadEndingTable, attack.before).ply, 'good'),
        });
  return {
    text: [verdict, ...remarks].join(' ').trim(),
    pill:
      cost === 0
        ? { text: t('pills.best'), mood: 'good' }
        : { text: t('pills.costly', { count: cost }), mood: 'warning' },
  };
}

function drawNote({ t, coach }: Voices, { attack, defence }: Round, finish: Exclude<Finish, 'mate'>): Note {
  const capture = finish === 'lostPiece' ? defence : undefined;
  const replace = {
    move: taggedMove(attack, 'wrong'),
    reply: defence && taggedMove(defence, 'defence'),
    piece: capture && pieceWordsOn(coach, capture.before, toOf(capture.move), Color.White),
    rest: capture && t(materialOf(capture.after, Color.White) > 0 ? 'rest.onePiece' : 'rest.kings'),
  };
  return {
    text: t(`finishes.${finish}.why`, { replace }),
    pill: { text: t('pills.draw'), mood: 'bad' },
    marks: marksOfEnd(attack.after),
  };
}

function hintNote({ t }: Voices, position: Position): Note {
  const { ply, plan = 'other' } = suggestionFor(loadEndingTable, position);
  return {
    text: t(`hints.${plan}`, { move: taggedMove(ply, 'good') }),
    label: t('hint'),
    marks: [arrowOf(ply.move, 'good')],
  };
}

/** It tells of the reply from the start, so that it does not change when the reply is shown. */
export function chaseNote(voices: Voices, chase: Chase, id: EndingId): Note {
  const { t, coach } = voices;
  const round = chase.rounds.at(-1);
  if (chase.isHintShown) return hintNote(voices, shownPosition(chase));
  if (!round) return { text: t('task', targetsFrom(chase.start, id)), label: t('perfectDefence') };
  const finish = finishOf(round);
  if (finish && finish !== 'mate') return drawNote(voices, round, finish);
  return round.defence
    ? moveNote(voices, round, round.defence)
    : { ...mateNote(coach, round.attack.after), patterns: undefined };
}
