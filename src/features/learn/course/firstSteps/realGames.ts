import type { FirstStep } from '../../firstSteps';
import { show, solve, type Step } from '../lesson';

export const REAL_GAMES: Record<FirstStep<'realGames'>, readonly Step[]> = {
  fullerBoards: [
    show({
      fen: 'r1bqkb1r/pppp1ppp/2n2n2/4p2Q/2B1P3/8/PPPP1PPP/RNB1K1NR w KQkq -',
      arrows: ['h5f7'],
      shows: 'mateInOne',
      title: { en: 'So many pieces!', es: '¡Cuántas piezas!' },
      words: {
        en: 'Most of them do not matter. First find the *black king*. Then try *every check* in your head, one by one.',
        es: 'Casi ninguna importa. Primero busca el *rey negro*. Luego prueba en tu cabeza *todos los jaques*, uno por uno.',
      },
    }),
    show({
      fen: 'r1bqkb1r/pppp1Qpp/2n2n2/4p3/2B1P3/8/PPPP1PPP/RNB1K1NR b KQkq -',
      shows: 'mate',
      title: { en: 'Two more signs', es: 'Dos signos más' },
      words: {
        en: 'We write this move <plain>Qxf7#</plain>. The *x* means that the queen takes, and the *#* means mate.',
        es: 'Esta jugada se escribe <plain>Qxf7#</plain>. La *x* indica que la dama captura, y el signo *#*, que da mate.',
      },
    }),
    ...solve(['ddskpofb', 'tmv3pd9w', 'qb6tjrd2', 'q14gx1lx', '6ve84d8w', 'hq2qqpd5'], {
      en: 'Find the black king. Which *checks* do you have? Which one leaves him no way out?',
      es: 'Busca el rey negro. ¿Qué *jaques* tienes? ¿Cuál lo deja sin salida?',
    }),
  ],
  asBlack: [
    show({
      fen: 'rnbqkbnr/pppp1ppp/8/4p3/6P1/5P2/PPPPP2P/RNBQKBNR b KQkq -',
      arrows: ['d8h4'],
      shows: 'mateInOne',
      title: { en: 'The other side', es: 'Desde el otro lado' },
      words: {
        en: 'Now you play *Black*, so the board is turned round. Your pawns still walk up the screen. Hunt the *white king*!',
        es: 'Ahora llevas las *negras* y el tablero está girado. Tus peones siguen avanzando hacia arriba. ¡Atrapa al *rey blanco*!',
      },
    }),
    ...solve(['n8r91ra8', 'u1liz2yk', '214qsv1l', '1naa1jnm', '2t1oao8i', 'c152o0tj'], {
      en: 'You have the *black* pieces. Find the white king, and give him mate.',
      es: 'Llevas las piezas *negras*. Busca el rey blanco y dale mate.',
    }),
  ],
};
