import { Chess, SQUARES } from 'chess.js';
import { loadBundledCatalogue } from '../../../../catalogue/bundled';
import { formatFen } from '../../../../chess/fen';
import { parseLine } from '../../../../chess/line';
import { NAMED_MATES } from '../../../../chess/patterns/tags';
import en from './en.json';
import es from './es.json';

const file = (square) => square.charCodeAt(0) - 97;
const rank = (square) => square[1] - 1;
const offset = (from, to) => [file(to) - file(from), rank(to) - rank(from)];
/** '01' for neighbours on a file or rank, '11' on a diagonal, '12' for a knight's jump. */
const apart = (from, to) => offset(from, to).map(Math.abs).sort().join('');
const touch = (from, to) => ['01', '11'].includes(apart(from, to));
const slope = (from, to) => Math.sign(offset(from, to).reduce((files, ranks) => files * ranks));

/** The final position as chess.js sees it, so that the recognisers are not their own judge. */
function factsOf({ fen, moves }) {
  const chess = new Chess(formatFen(parseLine(fen, moves).at(-1).after));
  const [loser, winner] = chess.turn() === 'w' ? 'wb' : 'bw';
  const [king] = chess.findPiece({ type: 'k', color: loser });
  chess.remove(king);
  const ofType = (types, squares) => squares.filter((square) => types.includes(chess.get(square).type));
  const attackers = (square, types = 'pnbrqk') => ofType(types, chess.attackers(square, winner));
  const ring = SQUARES.filter((square) => touch(king, square));
  const own = ring.filter((square) => chess.get(square)?.color === loser);
  const open = ring.filter((square) => !own.includes(square));
  return {
    king,
    own,
    open,
    attackers,
    checkers: (types) => attackers(king, types),
    /** The squares that the king would step to without one piece of these types. */
    duties: (types) =>
      open
        .filter((escape) => attackers(escape).length === 1)
        .flatMap((escape) => attackers(escape, types).map((piece) => ({ piece, escape }))),
    edges: [file, rank].filter((axis) => axis(king) % 7 === 0),
    isHome: rank(king) === (loser === 'w' ? 0 : 7),
  };
}

const mates =
  (types, how = () => true) =>
  (facts) =>
    facts.checkers(types).some((checker) => how(checker, facts));
const covers =
  (types, how = () => true) =>
  (facts) =>
    facts.duties(types).some((duty) => how(duty, facts));
const protects = (types, checkerTypes, how = () => true) =>
  mates(
    checkerTypes,
    (checker, facts) =>
      touch(checker, facts.king) &&
      facts.attackers(checker, types).some((piece) => how(piece, checker, facts)),
  );
const matesFrom = (types, place) => mates(types, (checker, { king }) => apart(checker, king) === place);
const matesAlongEdge = (axis) =>
  mates('rq', (checker, { king, edges }) => edges.includes(axis) && axis(checker) === axis(king));
const isWall = ({ piece, escape }, king, axis) => axis(piece) === axis(escape) && axis(piece) !== axis(king);
const secondBishop = (isParallel) =>
  mates('b', (checker, { king, duties }) =>
    duties('b').some(
      ({ piece, escape }) =>
        piece !== checker && (slope(piece, escape) === slope(checker, king)) === isParallel,
    ),
  );
const tailIsFilled = mates(
  'q',
  (queen, { own }) => own.filter((square) => apart(queen, square) === '12').length === 2,
);
const isHemmedIn = ({ own }) => own.length > 0;
const isCornered = ({ edges }) => edges.length === 2;
const isAtHome = ({ isHome }) => isHome;

/** Each phrase of a description, with what it says of the board. */
const CLAIMS = {
  backRankMate: {
    'A rook or queen mates': matesAlongEdge(rank),
    'a king shut in on its back rank by its own pieces': ({ isHome, open, king }) =>
      isHome && open.every((square) => rank(square) === rank(king)),
  },
  smotheredMate: {
    'A knight mates': mates('n'),
    'a king that is surrounded by its own pieces': ({ open }) => open.length === 0,
  },
  anastasiaMate: {
    'A rook or queen mates down the edge file': matesAlongEdge(file),
    'a knight': covers('n'),
    'and the king’s own piece bar the way out': isHemmedIn,
  },
  arabianMate: {
    'A rook mates the king in the corner': isCornered,
    'protected by a knight': protects('n', 'r'),
  },
  hookMate: {
    'A rook mates, protected by a knight that a pawn protects in turn': protects(
      'n',
      'r',
      (knight, _, { king, attackers }) => touch(knight, king) && attackers(knight, 'p').length > 0,
    ),
  },
  bodenMate: {
    'Bishops on crossing diagonals mate': secondBishop(false),
    'a king hemmed in by its own pieces': isHemmedIn,
  },
  doubleBishopMate: {
    'Two bishops work on neighbouring diagonals: one mates and the other covers the escape':
      secondBishop(true),
  },
  dovetailMate: {
    'The queen mates from the next diagonal square': matesFrom('q', '11'),
    'the king’s own pieces fill both escapes': tailIsFilled,
  },
  epauletteMate: {
    'A queen or rook mates head-on a king that has one of its own pieces on each side': mates(
      'rq',
      (checker, { king, own }) => {
        const across = file(checker) === file(king) ? rank : file;
        return (
          apart(checker, king)[0] === '0' &&
          own.filter((square) => across(square) === across(king)).length === 2
        );
      },
    ),
  },
  swallowstailMate: {
    'The queen mates face to face': matesFrom('q', '01'),
    'the king’s own pieces fill both escapes behind it': tailIsFilled,
  },
  operaMate: { 'A rook mates right beside the king, protected by a bishop': protects('b', 'r') },
  pillsburysMate: {
    'A rook mates': mates('r'),
    'while a bishop covers an escape that the rook cannot reach': covers('b'),
  },
  morphysMate: {
    'A bishop mates': mates('b'),
    'while a rook cuts the king off along the next file or rank': covers('r', (duty, { king }) =>
      [file, rank].some((axis) => isWall(duty, king, axis)),
    ),
  },
  cornerMate: {
    'A rook or queen keeps the king': covers('rq'),
    'in the corner': isCornered,
    'and a knight mates it there': mates('n'),
  },
  killBoxMate: {
    'Queen and rook, on opposite corners of a box of three squares by three, mate the king inside it': (
      facts,
    ) =>
      ['qr', 'rq'].some(([first, second]) =>
        facts
          .checkers(first)
          .some((checker) =>
            facts
              .duties(second)
              .some(
                ({ piece }) =>
                  apart(piece, checker) === '22' &&
                  [file, rank].every(
                    (axis) => (axis(piece) - axis(facts.king)) * (axis(checker) - axis(facts.king)) <= 0,
                  ),
              ),
          ),
      ),
  },
  triangleMate: {
    'The queen mates, protected by a rook two squares away; with the king they form a triangle': protects(
      'r',
      'q',
      (rook, queen, { king }) => apart(rook, queen) === '02' && apart(rook, king) === '11',
    ),
  },
  vukovicMate: {
    'A protected rook mates face to face': protects('pnbrqk', 'r'),
    'and the knight behind it stops the king stepping aside': mates('r', (rook, { king, duties }) =>
      duties('n').some(
        ({ piece, escape }) =>
          `${offset(king, rook)}` === `${offset(rook, piece)}` && apart(escape, rook) === '11',
      ),
    ),
  },
  blindSwineMate: {
    'Two rooks stand side by side next to the king: one mates and the other protects it': protects(
      'r',
      'r',
      (other, rook, { king }) => touch(other, rook) && touch(other, king),
    ),
  },
  balestraMate: {
    'A bishop mates': mates('b'),
    'while the queen, a knight’s jump from the king, cuts off its escape': covers(
      'q',
      ({ piece }, { king }) => apart(piece, king) === '12',
    ),
  },
  damianoMate: {
    'The queen, protected by a pawn, mates from the rook’s file': protects('p', 'q', (_, queen) =>
      /[ah]/.test(queen),
    ),
    'a king on its back rank': isAtHome,
  },
  ladderMate: {
    'One major piece holds the king on the edge while another mates along it': covers('rq', (duty, facts) =>
      facts.edges.some((axis) => isWall(duty, facts.king, axis) && matesAlongEdge(axis)(facts)),
    ),
  },
  lolliMate: {
    'The queen, protected by a pawn, mates from the knight’s file': protects('p', 'q', (_, queen) =>
      /[bg]/.test(queen),
    ),
    'a king on its back rank': isAtHome,
  },
  grecoMate: {
    'A rook or queen mates down the edge file': matesAlongEdge(file),
    'a bishop': covers('b'),
    'and the king’s own piece': isHemmedIn,
    'keep it in the corner': isCornered,
  },
  anderssenMate: {
    'A rook or queen mates': matesAlongEdge(rank),
    'on the back rank': isAtHome,
    'protected by a pawn right in front of the king': protects(
      'p',
      'rq',
      (pawn, _, { king }) => file(pawn) === file(king),
    ),
  },
  blackburneMate: {
    'Two bishops and a knight mate a king on the edge': mates('bn', (_, { edges }) => edges.length > 0),
    'and all three are needed': ({ checkers, duties }) =>
      `${['b', 'n'].map((type) => new Set([...checkers(type), ...duties(type).map(({ piece }) => piece)]).size)}` ===
      '2,1',
  },
};

const { puzzles } = loadBundledCatalogue();
const wordsOf = (text) => text.match(/[\w’-]+/g);

describe.each(NAMED_MATES)('the description of %s', (name) => {
  test('is true of every puzzle with that name', () => {
    expect(wordsOf(Object.keys(CLAIMS[name]).join(' '))).toEqual(wordsOf(en[name].description));
    const named = puzzles.filter(({ tags }) => tags?.includes(name));
    const untruths = named.flatMap((puzzle) => {
      const facts = factsOf(puzzle);
      return Object.entries(CLAIMS[name]).flatMap(([phrase, holds]) =>
        holds(facts) ? [] : `${puzzle.id}: ${phrase}`,
      );
    });
    expect(named).not.toHaveLength(0);
    expect(untruths).toEqual([]);
  });

  test('names the same pieces in Spanish', () => {
    const mentions = ({ description }, pieces) =>
      pieces.map((piece) => description.toLowerCase().includes(piece));
    expect(mentions(es[name], ['peón', 'caballo', 'alfil', 'torre', 'dama'])).toEqual(
      mentions(en[name], ['pawn', 'knight', 'bishop', 'rook', 'queen']),
    );
  });
});
