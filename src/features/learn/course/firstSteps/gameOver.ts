import type { FirstStep } from '../../firstSteps';
import { ask, show, type Step } from '../lesson';

export const GAME_OVER: Record<FirstStep<'gameOver'>, readonly Step[]> = {
  mateOrNot: [
    show({
      fen: '3R2k1/5ppp/8/8/8/8/8/6K1 b - -',
      shows: 'mate',
      title: { en: 'No way out', es: 'Sin salida' },
      words: {
        en: 'The king is in check. Black cannot move him, take the rook or block. That is *checkmate*, or just *mate*. White wins!',
        es: 'El rey está en jaque y las negras no pueden moverlo, ni capturar, ni tapar. Es *jaque mate*. ¡Ganan las blancas!',
      },
    }),
    show({
      fen: '3R2k1/5ppp/8/8/8/8/8/6K1 b - -',
      shows: 'mate',
      title: { en: 'Read the marks', es: 'Lee las marcas' },
      words: {
        en: 'A *little rook* shows that the rook covers that square: it attacks it. A *cross* shows that the king’s own piece is in the way.',
        es: 'Una *torrecita* indica que la torre controla esa casilla: la ataca. Una *cruz* indica que al rey le estorba una pieza suya.',
      },
    }),
    ask('mateOrNot', '3R2k1/5pp1/7p/8/8/8/8/6K1 b - -'),
    ask('mateOrNot', '4k3/4Q3/4K3/8/8/8/8/8 b - -'),
    ask('mateOrNot', '4R1k1/5ppp/8/2b5/8/8/8/7K b - -'),
    ask('mateOrNot', 'R3k3/1R6/8/8/8/8/8/6K1 b - -'),
    ask('mateOrNot', 'R3k3/7R/8/3b4/8/8/8/6K1 b - -'),
    ask('mateOrNot', '5rk1/5pQp/8/8/8/8/8/6K1 b - -'),
    ask('mateOrNot', '6rk/5Npp/8/8/8/8/8/6K1 b - -'),
  ],
  stalemate: [
    show({
      fen: '7k/5Q2/6K1/8/8/8/8/8 b - -',
      shows: 'stalemate',
      title: { en: 'Stuck, but safe', es: 'El rey ahogado' },
      words: {
        en: 'It is Black’s turn. Black has no move, but the king is *not in check*. That is *stalemate*. It is a draw: nobody wins.',
        es: 'Les toca a las negras. No tienen jugada, pero su rey *no está en jaque*: está *ahogado*. Son tablas y no gana nadie.',
      },
    }),
    ask('howItStands', 'k7/8/1Q6/8/8/8/8/2K5 b - -'),
    ask('howItStands', 'k7/1Q6/2K5/8/8/8/8/8 b - -'),
    ask('howItStands', '4k3/4P3/4K3/8/8/8/8/8 b - -'),
    ask('howItStands', '7k/5Q2/6K1/p7/8/8/8/8 b - -'),
    ask('howItStands', '2R3k1/8/6K1/8/8/8/8/8 b - -'),
    ask('howItStands', 'R3k3/8/3K4/8/8/8/8/8 b - -'),
    ask('howItStands', '7k/6R1/5K2/1p6/1P6/8/8/8 b - -'),
  ],
};
