import type { MethodStep } from './methodStep';

export const TWO_ROOKS: readonly MethodStep[] = [
  {
    kind: 'picture',
    fen: '8/8/8/5k2/R7/8/8/1R2K3 w - -',
    showsBox: true,
    title: { en: 'A rook is a wall', es: 'La torre es una barrera' },
    words: {
      en: 'The king cannot cross the rank of the rook on a4. The green squares are his *box*. Shrink it until he is on the edge.',
      es: 'El rey no puede cruzar la fila de la torre de a4. Las casillas verdes son su *jaula*. Redúcela hasta llevarlo al borde.',
    },
  },
  {
    kind: 'picture',
    fen: '8/8/8/5k2/R7/8/8/1R2K3 w - -',
    line: ['b1b5', 'f5f6', 'a4a6', 'f6f7', 'b5b7', 'f7f8', 'a6a8'],
    title: { en: 'The ladder', es: 'La escalera' },
    words: {
      en: 'One rook stays as the wall, and the other checks on the next rank. They *take turns*, like feet on a ladder.',
      es: 'Una torre hace de barrera y la otra da jaque en la fila siguiente. *Se van turnando*, peldaño a peldaño.',
    },
  },
  {
    kind: 'picture',
    fen: '8/8/2k5/1R6/R7/8/8/4K3 w - -',
    line: ['b5h5', 'c6b6', 'a4g4', 'b6c6', 'g4g6'],
    title: { en: 'Keep your distance', es: 'Las torres, lejos del rey' },
    words: {
      en: 'When the king comes near a rook, slide it to the *far side* of the same rank. The wall holds, and the ladder goes on.',
      es: 'Si el rey se acerca a una torre, llévala al *otro extremo* de su fila. La barrera se mantiene y la escalera sigue.',
    },
  },
];

export const QUEEN: readonly MethodStep[] = [
  {
    kind: 'picture',
    fen: '8/8/8/4k3/8/3Q4/8/4K3 b - -',
    showsBox: true,
    line: ['e5e6', 'd3d4', 'e6f7', 'd4e5', 'f7f8', 'e5e6'],
    title: { en: 'A knight’s move away', es: 'A salto de caballo' },
    words: {
      en: 'Put the queen a *knight’s move* from the king, then copy his steps. His box, in green, shrinks without a single check.',
      es: 'Pon la dama a *salto de caballo* del rey y copia sus pasos. Su jaula, en verde, se reduce sin dar un solo jaque.',
    },
  },
  {
    kind: 'picture',
    fen: '7k/5Q2/8/8/8/8/8/4K3 b - -',
    shows: 'stalemate',
    title: { en: 'Stop at the corner', es: 'Cuidado en la esquina' },
    words: {
      en: 'One knight’s move too many! The king is not in check and has no move. That is *stalemate*, and the game is a draw.',
      es: '¡Un salto de caballo de más! El rey no está en jaque y no puede mover. Está *ahogado*, y la partida es tablas.',
    },
  },
  {
    kind: 'picture',
    fen: '7k/4Q3/8/8/4K3/8/8/8 w - -',
    showsBox: true,
    line: ['e4f5', 'h8g8', 'f5g6', 'g8h8', 'e7g7'],
    title: { en: 'Bring your king', es: 'Acerca tu rey' },
    words: {
      en: 'Leave him *two squares on the edge* and let the queen rest. Walk your king up, and mate where he protects her.',
      es: 'Déjale *dos casillas del borde* y no toques más la dama. Acerca tu rey y da mate donde él la defienda.',
    },
  },
];

export const ROOK: readonly MethodStep[] = [
  {
    kind: 'picture',
    fen: '8/8/5k2/8/3R4/3K4/8/8 w - -',
    showsBox: true,
    line: ['d4e4', 'f6f5', 'd3d4', 'f5f6', 'e4e5'],
    title: { en: 'Shrink the box', es: 'Reduce la jaula' },
    words: {
      en: 'The rook shuts the king in a *box*. Shrink it whenever that is safe. When it is not, step up with your king, guarding the rook.',
      es: 'La torre encierra al rey en una *jaula*. Redúcela siempre que sea seguro. Si no, avanza tu rey sin dejar sola la torre.',
    },
  },
  {
    kind: 'picture',
    fen: '4k3/8/4K3/8/8/8/8/R7 w - -',
    squares: ['d7', 'e7', 'f7'],
    line: ['a1a8'],
    shows: 'mateInOne',
    title: { en: 'The opposition', es: 'La oposición' },
    words: {
      en: 'Kings face to face are in *opposition*. Yours takes the three squares between them, so a check along the edge is mate.',
      es: 'Frente a frente, los reyes están en *oposición*. El tuyo quita tres casillas, y el jaque por el borde es mate.',
    },
  },
  {
    kind: 'picture',
    fen: '6k1/R7/5K2/8/8/8/8/8 w - -',
    showsBox: true,
    line: ['a7b7', 'g8h8', 'f6g6', 'h8g8', 'b7b8'],
    title: { en: 'The waiting move', es: 'La jugada de espera' },
    words: {
      en: 'If you step in front of him, he steps aside. So *wait* with the rook, and follow him until he must face your king.',
      es: 'Si te pones enfrente, él se aparta. Haz una *jugada de espera* y síguelo hasta que tenga que ponerse frente a tu rey.',
    },
  },
];
