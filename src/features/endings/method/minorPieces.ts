import type { MethodStep } from './methodStep';

export const TWO_BISHOPS: readonly MethodStep[] = [
  {
    kind: 'picture',
    fen: '8/8/3k4/8/3BB3/8/8/5K2 w - -',
    showsBox: true,
    title: { en: 'Side by side', es: 'Los alfiles, juntos' },
    words: {
      en: 'Bishops *side by side* make a wall that the king can neither cross nor attack. The green squares are his box.',
      es: 'Dos alfiles *juntos* forman una barrera que el rey no puede cruzar ni atacar. Las casillas verdes son su jaula.',
    },
  },
  {
    kind: 'picture',
    fen: '8/8/3k4/6K1/3BB3/8/8/8 w - -',
    showsBox: true,
    line: ['g5f6', 'd6d7', 'd4e5', 'd7e8', 'e4d5'],
    title: { en: 'One rank at a time', es: 'Fila a fila' },
    words: {
      en: 'Your *king goes first* and takes squares from his. Then the bishops step up, one after the other, and the wall moves with them.',
      es: 'Tu *rey va delante* y le quita casillas. Después suben los alfiles, uno tras otro, y la barrera avanza con ellos.',
    },
  },
  {
    kind: 'picture',
    fen: '5k2/3B4/6K1/4B3/8/8/8/8 w - -',
    line: ['e5d6', 'f8g8', 'd7e6', 'g8h8', 'd6e5'],
    title: { en: 'Into the corner', es: 'Hacia la esquina' },
    words: {
      en: 'Put your king a *knight’s move from the corner*. The bishops then take the edge from him, square by square.',
      es: 'Pon tu rey a *salto de caballo de la esquina*. Luego los alfiles le van quitando el borde, casilla a casilla.',
    },
  },
];

export const BISHOP_AND_KNIGHT: readonly MethodStep[] = [
  {
    kind: 'picture',
    fen: '1k6/3B4/1K6/2N5/8/8/8/8 w - -',
    squares: ['a8', 'h1'],
    line: ['c5a6', 'b8a8', 'd7c6'],
    shows: 'mateInTwo',
    title: { en: 'The right corner', es: 'La esquina buena' },
    words: {
      en: 'This is the goal. You can force the mate only in a corner of *your bishop’s colour*: here a8 or h1.',
      es: 'Esta es la meta. El mate solo se puede forzar en una esquina del *color de tu alfil*: aquí, a8 o h1.',
    },
  },
  {
    kind: 'picture',
    fen: '7k/8/5K2/4N3/8/3B4/8/8 w - -',
    line: ['e5f7', 'h8g8', 'd3f5', 'g8f8', 'f5h7', 'f8e8'],
    title: { en: 'The wrong corner', es: 'La esquina mala' },
    words: {
      en: 'Push with all three pieces, and he hides in the *wrong corner*. The knight checks him out, and the bishop shuts the door.',
      es: 'Al empujarlo con tus tres piezas, se refugia en la *esquina mala*. El caballo lo saca y el alfil le cierra la puerta.',
    },
  },
  {
    kind: 'picture',
    fen: '4k3/5N1B/5K2/8/8/8/8/8 w - -',
    arrows: ['e5d7', 'd7c5', 'c5b7'],
    line: 'f7e5 e8f8 e5d7 f8e8 f6e6 e8d8 e6d6 d8e8 h7g6 e8d8 d7c5 d8c8 g6f7 c8d8 c5b7'.split(' '),
    title: { en: 'The knight’s W', es: 'La W del caballo' },
    words: {
      en: 'The knight draws a *W*: f7, e5, d7, c5, b7. It takes the dark squares of the edge, the bishop the light ones, and your king follows.',
      es: 'El caballo dibuja una *W*: f7, e5, d7, c5, b7. Él quita las casillas oscuras del borde; el alfil, las claras. Tu rey acompaña.',
    },
  },
  {
    kind: 'picture',
    fen: '8/3N4/2k1K3/8/8/3B4/8/8 b - -',
    showsBox: true,
    title: { en: 'If he runs', es: 'Si intenta escapar' },
    words: {
      en: 'If he leaves the edge halfway, *keep to the W*. With the knight on d7 and the bishop on d3, he is boxed in by the right corner.',
      es: 'Si sale del borde a medio camino, *sigue con la W*. El caballo en d7 y el alfil en d3 lo encierran en la esquina buena.',
    },
  },
];
