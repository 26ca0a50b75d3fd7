import type { TFunction } from 'i18next';
import { namedMateOf } from '../../../chess/patterns/namedMates';
import { opposite } from '../../../chess/piece';
import type { Position } from '../../../chess/position';
import { fitting } from '../fitting';
import { marksOfMate } from '../mateMarks';
import type { Note } from '../note';
import { mateWordings } from './mateWordings';
import { Voice } from './voice';

/** Why a checkmate is one, whichever side gave it and however it came about. */
export function mateNote(t: TFunction<'coach'>, position: Position): Note {
  const voice = new Voice(t, opposite(position.turn));
  const name = namedMateOf(position);
  return {
    text: fitting(mateWordings(voice, position)),
    label: voice.say('mate.label'),
    patterns: name ? [name] : [],
    marks: marksOfMate(position),
  };
}
