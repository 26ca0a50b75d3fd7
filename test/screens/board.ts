import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { G, Path } from 'react-native-svg';
import art from '../../src/board/pieceArt.json';

const styleOf = (element) => StyleSheet.flatten(element.props.style);

function viewAround(element) {
  return element.type === 'View' ? element : viewAround(element.parent);
}

/** The pieces in view, known by outline and paint and placed by their frames, as `piecesIn` lists them. */
export function drawnPieces() {
  const cornerOf = (element) => `${styleOf(element).left} ${styleOf(element).top}`;
  const squares = new Map(
    screen.getAllByTestId(/^square-/).map((square) => [cornerOf(square), square.props.testID.slice(-2)]),
  );
  return screen
    .getByTestId('board')
    .findAllByType(Path)
    .flatMap((path) => {
      const role = Object.entries(art.pieces).find(([, { body }]) => path.props.d === `M0 0${body[0]}`);
      const frame = viewAround(path);
      if (!role || styleOf(frame).opacity === 0) return [];
      const isWhite = frame.findAllByType(G).some(({ props }) => props.fill === art.paint.white.fill);
      return `${squares.get(cornerOf(frame))} ${isWhite ? 'white' : 'black'} ${role[0]}`;
    })
    .sort();
}

/** One phase of a touch that began on `square`, and has since travelled so many points to the right and down. */
export function touchSquare(
  phase: 'Grant' | 'Move' | 'Release' | 'Terminate',
  square: string,
  pageX = 0,
  pageY = 0,
) {
  const touch = { identifier: 1, pageX, pageY, locationX: 9, locationY: 9 };
  fireEvent(screen.getByTestId(`square-${square}`), `responder${phase}`, {
    nativeEvent: { ...touch, changedTouches: [touch] },
  });
}
