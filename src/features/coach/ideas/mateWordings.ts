import { type Cage, cageOf, type Duty } from '../../../chess/ideas/cage';
import { decisivePins } from '../../../chess/ideas/guards';
import type { PlacedPiece } from '../../../chess/patterns/mateNet';
import { type Color, COLOR_NAMES, opposite, Role } from '../../../chess/piece';
import type { Position } from '../../../chess/position';
import type { Square } from '../../../chess/square';
import { listOf, pieceWords } from '../naming';
import type { Voice } from './voice';

/** The pieces that take part in a mate, and how to name them. */
interface Cast extends Cage {
  readonly voice: Voice;
  nameOf(piece: PlacedPiece): string;
  isLoneChecker(piece: PlacedPiece): boolean;
}

function castOf(voice: Voice, cage: Cage, winner: Color): Cast {
  const { checkers, helpers } = cage;
  const pieces = [...checkers, ...helpers].flatMap(({ piece, protects }) => [piece, ...protects]);
  return {
    ...cage,
    voice,
    nameOf({ role, square }) {
      if (role === Role.King) return pieceWords(voice.t, role, COLOR_NAMES[winner]).the;
      const hasTwin = pieces.some((other) => other.role === role && other.square !== square);
      return pieceWords(voice.t, role, hasTwin ? 'placed' : 'plain', square).the;
    },
    isLoneChecker: ({ square }) => checkers.length === 1 && square === checkers[0].piece.square,
  };
}

function squaresHeld({ covers, protects }: Duty): Square[] {
  return [...covers, ...protects.map(({ square }) => square)];
}

/** Two of a kind are named once: "the rooks". */
function namesOf({ voice, nameOf }: Cast, duties: readonly Duty[]): string[] {
  const names = duties.map(({ piece }) =>
    duties.some((other) => other.piece.role === piece.role && other.piece !== piece)
      ? pieceWords(voice.t, piece.role, 'pair').the
      : nameOf(piece),
  );
  return [...new Set(names)];
}

function dutySentence(
  { voice, checkers, nameOf, isLoneChecker }: Cast,
  { piece, covers, protects }: Duty,
): string {
  // A pronoun is clear only if the sentence before names one piece.
  const byPronoun = protects.length === 1 && isLoneChecker(protects[0]) && checkers[0].protects.length === 0;
  const deeds = [
    isLoneChecker(piece) && voice.say('mate.checks'),
    byPronoun && voice.say('mate.protectsChecker', { ward: voice.role(protects[0].role) }),
    !byPronoun &&
      protects.length > 0 &&
      voice.say('mate.protects', { wards: listOf(voice.t, protects.map(nameOf)) }),
    covers.length > 0 && voice.say('mate.covers', { squares: voice.squares(covers) }),
  ].filter((deed) => typeof deed === 'string');
  return `${nameOf(piece)} ${listOf(voice.t, deeds)}`;
}

function checkSentence(cast: Cast): string {
  const { voice, checkers } = cast;
  if (checkers.length === 1) return dutySentence(cast, checkers[0]);
  const pieces = listOf(voice.t, namesOf(cast, checkers));
  const held = checkers.flatMap(squaresHeld);
  if (held.length === 0) return voice.say('mate.double', { pieces });
  return voice.say('mate.doubleCovering', { pieces, squares: voice.squares(held) });
}

/** Every square still has its piece, in one sentence: "the bishop covers d7; c7 is blocked". */
function terseSentence({ voice, nameOf, blockers }: Cast, duties: readonly Duty[]): string {
  const clauses = duties.map((duty, index) => {
    const values = { piece: nameOf(duty.piece), squares: voice.squares(squaresHeld(duty)) };
    return index === 0
      ? `${values.piece} ${voice.say('mate.covers', values)}`
      : voice.say('mate.likewise', values);
  });
  if (blockers.length > 0) {
    const squares = voice.squares(blockers.map(({ square }) => square));
    clauses.push(voice.say(blockers.length === 1 ? 'mate.blockedOne' : 'mate.blocked', { squares }));
  }
  return clauses.join('; ');
}

/** The pieces without their squares. */
function rollCall(cast: Cast, duties: readonly Duty[]): string {
  const { voice, blockers } = cast;
  if (duties.length + Math.sign(blockers.length) < 2) return terseSentence(cast, duties);
  const names = namesOf(cast, duties);
  if (blockers.length === 0) return voice.say('mate.coverRest', { pieces: listOf(voice.t, names) });
  const own = voice.say(blockers.length === 1 ? 'mate.ownPiece' : 'mate.ownPieces', {
    piece: voice.role(blockers[0].role),
  });
  return voice.say('mate.shutIn', { pieces: listOf(voice.t, [...names, own]) });
}

/** No sentence starts with a square, which takes no capital. */
function paragraph(...sentences: string[]): string {
  return `${sentences.filter(Boolean).join('. ')}.`.replace(/\. (?=[a-h][1-8])/, '; ');
}

/** Ways to say why a position is mate, fullest first. */
export function* mateWordings(voice: Voice, position: Position): Generator<string> {
  const cast = castOf(voice, cageOf(position), opposite(position.turn));
  const { checkers, helpers, blockers } = cast;
  const pins = decisivePins(position).map((pin) => ({
    guard: pieceWords(voice.t, pin.piece.role, 'placed', pin.piece.square),
    cannot: voice.duty('cannot', pin),
  }));
  const backers = helpers.filter(({ protects }) => protects.some(cast.isLoneChecker));
  const others = helpers.filter((helper) => !backers.includes(helper));
  // "Protects her" has to come straight after the sentence about her.
  const openingWith = (duties: readonly Duty[]): string[] => {
    const told = { ...cast, checkers: duties };
    return [checkSentence(told), ...backers.map((backer) => dutySentence(told, backer))];
  };

  const full = [
    ...openingWith(checkers),
    ...others.map((duty) => dutySentence(cast, duty)),
    blockers.length > 0 ? voice.blockers('mate', blockers) : '',
  ];
  yield paragraph(...full, ...pins.map((pin) => voice.say('mate.pin', pin)));
  const pinned = pins.map((pin) => voice.say('mate.pinned', pin));
  yield paragraph(...full, ...pinned);

  const bySquares = openingWith(
    checkers.map((duty) => ({ ...duty, covers: squaresHeld(duty), protects: [] })),
  );
  const bare = openingWith(checkers.map((duty) => ({ ...duty, covers: [], protects: [] })));
  const endings = [terseSentence(cast, others), rollCall(cast, others)];
  for (const opening of [bySquares, bare]) {
    for (const ending of endings) yield paragraph(...opening, ending, ...pinned);
  }
  yield paragraph(bare[0], rollCall(cast, helpers), ...pinned);
  yield paragraph(bare[0], voice.say('mate.noWayOut'), ...pinned);
  yield paragraph(bare[0], ...pinned);
}
