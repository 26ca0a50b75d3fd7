import type { FirstStep } from '../../firstSteps';
import { ask, show, type Step } from '../lesson';

export const MATE_IN_ONE: Record<FirstStep<'mateInOne'>, readonly Step[]> = {
  withRook: [
    show({
      fen: 'R3k3/8/4K3/8/8/8/8/8 b - -',
      shows: 'mate',
      title: { en: 'Along the edge', es: 'Por el borde' },
      words: {
        en: 'The rook checks along the *edge*, and the white king shuts the way out. See how the two kings stand face to face.',
        es: 'La torre da jaque por el *borde* y el rey blanco cierra la salida. Fíjate: los dos reyes están frente a frente.',
      },
    }),
    ask('mate', '2k5/8/2K5/8/8/8/8/7R w - -'),
    ask('mate', '6k1/5ppp/8/8/8/8/8/4R1K1 w - -', {
      en: 'This king is shut in by his *own pawns*.',
      es: 'A este rey lo encierran sus *propios peones*.',
    }),
    ask('mate', '5k2/R7/8/8/8/8/8/1R4K1 w - -', {
      en: 'One rook keeps the king on the edge. Give mate with the *other* one.',
      es: 'Una torre no deja salir al rey del borde. Da mate con la *otra*.',
    }),
    ask('mate', '8/8/8/5K1k/8/8/8/1R6 w - -', {
      en: 'The board has *four* edges. Which one is the king on?',
      es: 'El tablero tiene *cuatro* bordes. ¿En cuál está el rey?',
    }),
    ask('mate', '2r3k1/5ppp/8/8/8/8/5PPP/2R3K1 w - -'),
    ask('mate', 'k7/2K5/8/8/8/3R4/8/8 w - -'),
  ],
  withQueen: [
    show({
      fen: '6k1/6Q1/5K2/8/8/8/8/8 b - -',
      shows: 'mate',
      title: { en: 'The queen’s kiss', es: 'El beso de la dama' },
      words: {
        en: 'The queen stands *right next to* the king and covers all his squares. He cannot take her, because her own king protects her.',
        es: 'La dama se pone *pegada* al rey y le quita todas las casillas. Él no puede capturarla, porque la defiende el rey blanco.',
      },
    }),
    ask('mate', '3k4/7Q/3K4/8/8/8/8/8 w - -'),
    ask('mate', '7k/8/5K2/8/8/8/8/6Q1 w - -'),
    ask('mate', '6k1/5ppp/8/8/Q7/8/8/6K1 w - -', {
      en: 'The queen can also give mate from far away, *like a rook*.',
      es: 'La dama también da mate desde lejos, *como una torre*.',
    }),
    ask('mate', '8/8/8/8/k1K5/8/8/1Q6 w - -'),
    ask('mate', '4k3/7R/8/8/8/1Q6/8/6K1 w - -'),
    ask('mate', '3rkr2/8/8/8/8/1Q6/7K/8 w - -', {
      en: 'The black rooks are in their king’s way. Come close, but *not too close*.',
      es: 'Las torres negras estorban a su rey. Acércate, pero *no demasiado*.',
    }),
  ],
  withBishop: [
    show({
      fen: '5K1k/7p/8/4B3/8/8/8/8 b - -',
      shows: 'mate',
      title: { en: 'Down the diagonal', es: 'Por la diagonal' },
      words: {
        en: 'A bishop only attacks squares of *one colour*. It can give mate when the king’s other squares are covered or full.',
        es: 'El alfil solo ataca casillas de *un color*. Da mate cuando las demás casillas del rey están controladas u ocupadas.',
      },
    }),
    ask('mate', 'k1K5/p7/8/8/8/8/8/5B2 w - -'),
    ask('mate', '7k/8/4B1K1/6B1/8/8/8/8 w - -', {
      en: 'You have two bishops. Which one walks on the *same colour* as the black king?',
      es: 'Tienes dos alfiles. ¿Cuál va por casillas del *mismo color* que la del rey negro?',
    }),
    ask('mate', '7k/7p/8/8/8/8/8/1K2B1R1 w - -'),
    ask('mate', '3qkb2/3pp3/8/8/8/8/4B3/6K1 w - -'),
    ask('mate', '2kr4/3p4/8/8/5B2/8/4B3/6K1 w - -'),
  ],
  withKnight: [
    show({
      fen: '6rk/5Npp/8/8/8/8/8/6K1 b - -',
      shows: 'mate',
      title: { en: 'Over the wall', es: 'Por encima del muro' },
      words: {
        en: 'This king hides behind his own pieces. But a knight *jumps*, and nothing can block its check.',
        es: 'Este rey se esconde detrás de sus piezas. Pero el caballo *salta*, y su jaque no se puede tapar.',
      },
    }),
    ask('mate', 'kr6/pp6/8/3N4/8/8/8/6K1 w - -'),
    ask('mate', '5K1k/7p/8/4N3/8/8/8/8 w - -'),
    ask('mate', 'k7/p7/4N3/8/8/8/8/1R4K1 w - -'),
    ask('mate', '5rk1/5p1p/5Bp1/8/6N1/8/8/6K1 w - -'),
    ask('mate', '3rkb2/3ppp2/8/1N6/8/8/8/6K1 w - -'),
  ],
  withPawn: [
    show({
      fen: '7k/5KPp/8/8/8/8/8/8 b - -',
      shows: 'mate',
      title: { en: 'Small but strong', es: 'Pequeño y valiente' },
      words: {
        en: 'Even a pawn can give mate. It must stand next to the king, so it needs a *friend* to protect it.',
        es: 'Hasta un peón puede dar mate. Como se pone junto al rey, necesita un *amigo* que lo defienda.',
      },
    }),
    ask('mate', 'k7/p1K5/1P6/8/8/8/8/8 w - -'),
    ask('mate', '4k3/4P3/3PK3/7p/8/8/8/8 w - -'),
    show({
      fen: '6k1/2P2ppp/8/8/8/8/8/6K1 w - -',
      arrows: ['c7c8q'],
      shows: 'mateInOne',
      title: { en: 'A new piece', es: 'El peón corona' },
      words: {
        en: 'A pawn that reaches the far side *turns into* a new piece. You choose: queen, rook, bishop or knight!',
        es: 'El peón que llega al final *corona*: se convierte en dama, torre, alfil o caballo. ¡Tú eliges!',
      },
    }),
    ask('mate', '4k3/1P6/4K3/8/8/8/8/8 w - -'),
    ask('mate', '2r3k1/3P1ppp/8/8/8/8/8/6K1 w - -'),
    ask('mate', '6nb/5Ppk/6pp/8/8/8/8/6K1 w - -', {
      en: 'A queen is *not always* the best choice. Which new piece would give mate?',
      es: 'La dama *no siempre* es lo mejor. ¿Qué pieza nueva daría mate?',
    }),
  ],
  avoidStalemate: [
    show({
      fen: '7k/8/6K1/8/8/8/8/5Q2 w - -',
      arrows: ['f1f8'],
      squares: ['f7'],
      shows: 'mateInOne',
      title: { en: 'Careful!', es: '¡Cuidado!' },
      words: {
        en: 'On f8 the queen gives mate. One step short, on f7, it is stalemate and nobody wins. Mate is *always a check*.',
        es: 'En f8 la dama da mate. Un paso antes, en f7, ahoga al rey y no gana nadie. El mate *siempre es un jaque*.',
      },
    }),
    ask('mate', 'k7/8/1K6/8/8/8/2Q5/8 w - -'),
    ask('mate', '8/8/8/1R6/8/8/2K5/k7 w - -'),
    ask('mate', '8/8/8/8/8/5K2/Q7/7k w - -'),
    ask('mate', 'k7/2P5/1K6/8/8/8/8/8 w - -'),
    ask('mate', '7k/5K2/8/8/8/8/8/1Q6 w - -'),
  ],
};
