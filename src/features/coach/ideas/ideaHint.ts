import type { TFunction } from 'i18next';
import { decisivePins, exitsOf } from '../../../chess/ideas/guards';
import { ideaOf } from '../../../chess/ideas/ideaOf';
import type { Ply } from '../../../chess/line';
import { fromOf, toOf } from '../../../chess/move';
import { pinnerOf } from '../../../chess/pins';
import { checkKindOf, isKingMove } from '../../../chess/plies';
import { type Square, squareName } from '../../../chess/square';
import { fitting } from '../fitting';
import type { Note } from '../note';
import { Voice } from './voice';

function givesAway({ move }: Ply, squares: readonly Square[]): boolean {
  return squares.includes(fromOf(move)) || squares.includes(toOf(move));
}

function hintOfMate(voice: Voice, ply: Ply): string {
  const { before, after } = ply;
  const check = checkKindOf(ply);
  if (check === 'double' || check === 'discovered') return voice.say(`hint.${check}Check`);
  const pin = decisivePins(after).find(({ piece }) => pinnerOf(before, piece.square) !== undefined);
  if (pin) return voice.say('hint.pinUsed', { guard: voice.piece(before, pin.piece.square) });
  if (before.isCheck()) return voice.say('hint.crossCheck');
  const exits = exitsOf(before.afterPass());
  if (exits.length === 0) return voice.say('hint.stuck');
  return givesAway(ply, exits)
    ? voice.say('hint.someExits')
    : voice.say('hint.exits', { squares: voice.squares(exits) });
}

function hintOfDrive(voice: Voice, ply: Ply, { move }: Ply): string {
  if (givesAway(ply, [toOf(move)])) return voice.say('hint.tighten');
  return voice.say('hint.drive', { square: squareName(toOf(move)) });
}

function hintOfIdea(voice: Voice, line: readonly Ply[], index: number): string {
  const [ply, reply] = line.slice(index);
  const idea = ideaOf(line, index);
  switch (idea.kind) {
    case 'deflection':
    case 'interference': {
      const guard = voice.piece(ply.before, idea.guard.piece.square);
      return voice.say(`hint.${idea.kind}.${idea.guard.answer}`, { guard });
    }
    case 'pinUsed': {
      const { square } = idea.pin.piece;
      if (pinnerOf(ply.before, square) === undefined) return voice.say('hint.pinMade');
      return voice.say('hint.pinUsed', { guard: voice.piece(ply.before, square) });
    }
    case 'lineOpened':
      return voice.say('hint.lineOpened', { obstacle: voice.piece(ply.before, idea.obstacle.square) });
    case 'cover':
      if (ply.after.isCheck() && isKingMove(reply)) return hintOfDrive(voice, ply, reply);
      if (givesAway(ply, idea.squares)) return voice.say('hint.tighten');
      return voice.say('hint.cover', { squares: voice.squares(idea.squares) });
    case 'drive':
    case 'squeeze':
      return hintOfDrive(voice, ply, reply);
    default:
      return voice.say(`hint.${idea.kind}`, { side: voice.defender() });
  }
}

/** The idea of the solver's move `line[index]`, in a line such as `solutionNote` takes. It names neither piece nor move. */
export function ideaHint(t: TFunction<'coach'>, line: readonly Ply[], index: number): Note {
  const voice = new Voice(t, line[index].before.turn);
  const isMate = index === line.length - 1;
  return { text: fitting([isMate ? hintOfMate(voice, line[index]) : hintOfIdea(voice, line, index)]) };
}
