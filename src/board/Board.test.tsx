import { act, render, screen } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';
import { PITFALLS } from '../../test/pitfallPuzzles';
import { drawnPieces, touchSquare } from '../../test/screens/board';
import { piecesIn } from '../../tools/browser/drawnBoard';
import { parseLine } from '../chess/line';
import { Color } from '../chess/piece';
import { formatUci } from '../chess/uci';
import { boardMoveOf, offersIn } from '../components/boardMoves';
import { marksOfPly } from '../components/plyMarks';
import { MOTION_MS } from '../theme/tokens';
import { Board } from './Board';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: String }) }));
jest.useFakeTimers();

const SQUARE = 40;
const settle = () => act(() => jest.advanceTimersByTime(MOTION_MS));
const tap = (...squares) =>
  squares.forEach((square) => (['Grant', 'Release'] as const).forEach((phase) => touchSquare(phase, square)));

/** A board on which White solves, showing so many plies of a puzzle. */
function boardOf({ fen, moves }, plies: number) {
  const line = parseLine(fen, moves);
  const played = [];
  const positionAt = (shown) => line[shown - 1]?.after ?? line[0].before;
  const elementAt = (shown) => (
    <Board
      pieces={positionAt(shown).board}
      lastMove={line[shown - 1] && boardMoveOf(line[shown - 1])}
      offers={shown % 2 === 1 ? offersIn(positionAt(shown)) : []}
      waitingSide={shown % 2 === 1 ? undefined : Color.White}
      marks={shown > 0 ? marksOfPly(line[shown - 1]) : []}
      bottom={Color.White}
      squareSize={SQUARE}
      coordinates
      input="both"
      onMove={(move) => played.push(formatUci(move))}
    />
  );
  render(elementAt(plies));
  return {
    played,
    show: (shown) => screen.rerender(elementAt(shown)),
    piecesAt: (shown) => piecesIn(positionAt(shown)),
  };
}

test.each([
  ['opponentCastles', [1, 0, 2, 0], [2, 2, 0, 0]],
  ['enPassant', [1, 2, 1, 2, 0], [1, 1, 1, 1, 0]],
  ['knightPromotion', [2, 1, 2], [0, 1, 1]],
  ['backRankInTwo', [2, 3, 4, 2, 4, 1], [0, 1, 1, 0, 0, 0]],
])('%s, shown at plies %j, slides %j pieces and then draws just the position', (name, steps, slides) => {
  const { show, piecesAt } = boardOf(PITFALLS[name], 0);
  steps.forEach((shown, step) => {
    show(shown);
    expect(screen.queryAllByTestId('sliding-piece')).toHaveLength(slides[step]);
    settle();
    expect(screen.queryByTestId('sliding-piece')).toBeNull();
    expect(drawnPieces()).toEqual(piecesAt(shown));
  });
});

test('taking up and moving a piece paints nothing larger than a square', () => {
  const { show } = boardOf(PITFALLS.backRankInTwo, 1);
  const drawings = () =>
    new Map(
      screen.UNSAFE_getAllByType(Svg).map((svg) => [
        svg.instance,
        svg
          .findAllByType(Path)
          .map(({ props }) => props.d)
          .join(),
      ]),
    );
  const widthsPaintedBy = (change) => {
    const before = drawings();
    change();
    return [...drawings()]
      .filter(([svg, paths]) => before.get(svg) !== paths)
      .map(([svg]) => svg.props.width);
  };
  expect(widthsPaintedBy(() => tap('e2'))).toEqual([SQUARE, SQUARE]);
  expect(widthsPaintedBy(() => show(2))).toEqual([]);
  expect(widthsPaintedBy(settle)).toEqual([]);
});

test('of two targets tapped within one frame only the first is played', () => {
  const { played } = boardOf(PITFALLS.castlingMate, 1);
  tap('h1');
  act(() => tap('h2', 'h3'));
  expect(played).toEqual(['h1h2']);
});

test('a tap on the rook chooses it in place of the king, and a drag onto it castles', () => {
  const { played } = boardOf(PITFALLS.castlingMate, 1);
  tap('e1', 'h1', 'h2');
  touchSquare('Grant', 'e1');
  touchSquare('Release', 'e1', 3 * SQUARE);
  tap('e1', 'g1');
  expect(played).toEqual(['h1h2', 'e1g1', 'e1g1']);
});

describe('a piece taken up before the reply', () => {
  test('plays by drag or by tap once the reply is on the board, and never sooner', () => {
    const { played, show } = boardOf(PITFALLS.backRankInTwo, 2);
    tap('e1', 'e3');
    touchSquare('Grant', 'e1');
    touchSquare('Release', 'e1', 0, -3 * SQUARE);
    touchSquare('Grant', 'e1');
    show(3);
    expect(played).toEqual([]);
    touchSquare('Release', 'e1', 0, -7 * SQUARE);
    show(2);
    tap('e1');
    show(3);
    tap('e5');
    expect(played).toEqual(['e1e8', 'e1e5']);
  });

  test('leaves the hand if the reply takes it', () => {
    const { played, show, piecesAt } = boardOf(PITFALLS.backRankInTwo, 2);
    touchSquare('Grant', 'e8');
    show(3);
    expect(screen.queryByTestId('held-piece')).toBeNull();
    touchSquare('Release', 'e8', 0, SQUARE);
    settle();
    expect(played).toEqual([]);
    expect(drawnPieces()).toEqual(piecesAt(3));
  });
});
