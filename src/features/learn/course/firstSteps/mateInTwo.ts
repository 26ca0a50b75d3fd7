import type { FirstStep } from '../../firstSteps';
import { ask, compose, show, solve, type Step } from '../lesson';

export const MATE_IN_TWO: Record<FirstStep<'mateInTwo'>, readonly Step[]> = {
  checkThenMate: [
    show({
      fen: '8/6k1/R7/8/8/8/8/1R4K1 w - -',
      arrows: ['b1b7'],
      squares: ['f8', 'g8', 'h8'],
      shows: 'mateInTwo',
      title: { en: 'First a check', es: 'Primero, un jaque' },
      words: {
        en: '*Mate in 2* means: you move, Black answers, and you give mate. Here a check pushes the king to the edge.',
        es: '*Mate en 2* quiere decir: tú juegas, las negras responden y tú das mate. Aquí un jaque empuja al rey al borde.',
      },
    }),
    ask('mate', '5k2/1R6/R7/8/8/8/8/6K1 w - -', {
      en: 'The king had to step back. Now *finish* the job.',
      es: 'El rey ha tenido que retroceder. Ahora, *remata*.',
    }),
    ...solve(['9hzt6s7y', 'rak8ssxq', '5argl0ea', 'otgh6gsc', 'i6oxm0zf'], {
      en: 'Find a check that leaves Black *only one answer*. Then give mate.',
      es: 'Busca un jaque que deje a las negras *una sola respuesta*. Después, da mate.',
    }),
  ],
  giveToMate: [
    show({
      fen: 'r5k1/5ppp/8/8/8/8/4Q3/4R1K1 w - -',
      arrows: ['e2e8', 'a8e8'],
      shows: 'mateInTwo',
      title: { en: 'A clever gift', es: 'Un regalo con trampa' },
      words: {
        en: 'The queen checks on e8, and the black rook has to take her. Giving a piece away on purpose is a *sacrifice*.',
        es: 'La dama da jaque en e8 y la torre negra tiene que capturarla. Entregar una pieza a propósito es un *sacrificio*.',
      },
    }),
    ask('mate', '4r1k1/5ppp/8/8/8/8/8/4R1K1 w - -', {
      en: 'Black took your queen. Show why that was *your plan*.',
      es: 'Las negras han capturado tu dama. Demuestra que ese era *tu plan*.',
    }),
    ...solve(['xwyghb15', '79dm8n3b', 'h11o6wum', 'zhy3hpem'], {
      en: 'Try a check even if Black can *take* your piece. What could you do next?',
      es: 'Prueba un jaque aunque te puedan *capturar* la pieza. ¿Qué harías después?',
    }),
  ],
  closeTheDoor: [
    show({
      fen: '6k1/8/8/8/8/8/1R6/R5K1 w - -',
      arrows: ['b2b7'],
      squares: ['f7', 'g7', 'h7'],
      shows: 'mateInTwo',
      title: { en: 'No check yet', es: 'Todavía sin jaque' },
      words: {
        en: 'If you check now, the king runs away. First shut his *way out* with a quiet move. Mate comes next.',
        es: 'Si das jaque ahora, el rey se escapa. Primero quítale la *salida* con una jugada tranquila. El mate viene después.',
      },
    }),
    ask('mate', '7k/1R6/8/8/8/8/8/R5K1 w - -', {
      en: 'The door is shut. *Now* give check.',
      es: 'La puerta está cerrada. *Ahora sí*: da jaque.',
    }),
    ...solve(
      [
        compose('doorOfTheQueen', '5k2/1Q6/8/4K3/8/8/8/8 b - -', 'f8g8 e5f6 g8h8 b7g7'),
        compose('doorOfTheKing', '6k1/2R5/8/5K2/8/8/8/8 b - -', 'g8h8 f5g6 h8g8 c7c8'),
        compose('doorOfTheKnight', '7k/R7/1p6/8/4N3/8/8/6K1 b - -', 'b6b5 e4f6 b5b4 a7h7'),
        compose('doorOfTheRook', '3k4/8/3K4/8/8/8/8/1R6 b - -', 'd8e8 b1f1 e8d8 f1f8'),
      ],
      {
        en: 'Do not check yet. Find the *quiet move* that takes away the king’s way out.',
        es: 'No des jaque todavía. Busca la *jugada tranquila* que le quita la salida al rey.',
      },
    ),
  ],
  readyForPuzzles: [
    show({
      fen: '4kb1r/p2n1ppp/4q3/4p1B1/4P3/1Q6/PPP2PPP/2KR4 w k -',
      line: ['b3b8', 'd7b8', 'd1d8'],
      shows: 'mateInTwo',
      title: { en: 'Think, then move', es: 'Piensa y luego mueve' },
      words: {
        en: 'See it *all* in your head first. Here the queen checks, the knight takes her, and the rook mates on d8.',
        es: 'Antes de mover, imagínalo *todo*. Aquí la dama da jaque, el caballo la captura y la torre da mate en d8.',
      },
    }),
    ...solve(['qpdsel6q', '5fcju8jt', 'p7aelwiy', 'nrdtwq93', 'nviis8h4', '2skc23a9'], {
      en: 'This is like a real puzzle. Which *colour* are you? Is it mate in *1* or in *2*?',
      es: 'Esto ya es como un problema de verdad. ¿Qué *color* llevas? ¿Es mate en *1* o en *2*?',
    }),
  ],
};
