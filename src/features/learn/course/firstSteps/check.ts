import type { FirstStep } from '../../firstSteps';
import { ask, show, type Step } from '../lesson';

export const CHECK: Record<FirstStep<'check'>, readonly Step[]> = {
  giveCheck: [
    show({
      fen: '6k1/8/8/8/3R4/8/8/6K1 w - -',
      squares: ['d1', 'd2', 'd3', 'a4', 'b4', 'c4'],
      title: { en: 'Squares have names', es: 'Las casillas' },
      words: {
        en: 'Every square has a name: a *letter* from a to h, then a *number* from 1 to 8. This rook stands on *d4*.',
        es: 'Cada casilla tiene un nombre: la *letra* de su columna y el *número* de su fila. Esta torre está en *d4*.',
      },
    }),
    show({
      fen: '8/4k3/8/8/8/8/4R3/6K1 b - -',
      arrows: ['e2e7'],
      shows: 'check',
      title: { en: 'This is check', es: 'Esto es jaque' },
      words: {
        en: 'When a piece attacks the king, we say *check*. Here the white rook attacks the black king.',
        es: 'Cuando una pieza ataca al rey, decimos que le da *jaque*. Aquí la torre blanca ataca al rey negro.',
      },
    }),
    ask('check', '8/4k3/8/8/8/8/R7/6K1 w - -', {
      en: 'A *rook* attacks in straight lines. Move it so that it points at the black king.',
      es: 'La *torre* ataca en línea recta. Muévela para que apunte al rey negro.',
    }),
    show({
      fen: '8/R3k3/8/8/8/8/8/6K1 b - -',
      squares: ['a7'],
      arrows: ['a7e7'],
      shows: 'check',
      title: { en: 'Writing a move', es: 'Así se anota' },
      words: {
        en: 'We write this move <plain>Ra7+</plain>: the *piece*, then its new *square*. The + means check.',
        es: 'Esta jugada se escribe <plain>Ra7+</plain>: la *pieza* y la *casilla* a la que va. El signo + quiere decir jaque.',
      },
    }),
    ask('check', '4k3/8/8/8/8/8/8/5BK1 w - -', {
      en: 'A *bishop* attacks along diagonals. Find the diagonal that leads to the king.',
      es: 'El *alfil* ataca en diagonal. Busca la diagonal que lleva hasta el rey.',
    }),
    ask('check', '8/5pkp/6p1/8/8/8/8/3Q2K1 w - -', {
      en: 'The *queen* attacks like a rook and like a bishop. She cannot attack through a pawn.',
      es: 'La *dama* ataca como la torre y como el alfil, pero no puede atravesar los peones.',
    }),
    ask('check', '6k1/8/8/8/4N3/8/8/6K1 w - -', {
      en: 'A *knight* jumps in an L. Put it one jump away from the king.',
      es: 'El *caballo* salta en forma de L. Ponlo a un salto del rey.',
    }),
    ask('check', '8/8/4k3/8/3P4/2K5/8/8 w - -', {
      en: 'A *pawn* can give check too. It walks straight ahead, but it attacks one step diagonally.',
      es: 'El *peón* también da jaque. Avanza de frente, pero ataca un paso en diagonal.',
    }),
  ],
  safeCheck: [
    show({
      fen: '4k3/3Q4/8/8/8/8/8/6K1 b - -',
      arrows: ['e8d7'],
      shows: 'check',
      title: { en: 'A bad check', es: 'Un jaque malo' },
      words: {
        en: 'Oops! The king can just *take* the queen. Before you give check, look: can your piece be taken there?',
        es: '¡Vaya! El rey puede *capturar* la dama. Antes de dar jaque, mira si te pueden capturar la pieza.',
      },
    }),
    ask('safeCheck', '4k3/8/8/8/8/8/8/3R2K1 w - -'),
    ask('safeCheck', '4k3/8/p7/8/8/8/4B3/6K1 w - -'),
    ask('safeCheck', '4k3/6p1/8/8/4N3/8/8/6K1 w - -'),
    ask('safeCheck', '6k1/8/1n6/8/8/8/8/R6K w - -'),
    ask('safeCheck', 'r5k1/6pp/5n2/8/8/8/8/3Q2K1 w - -'),
  ],
  moveKing: [
    show({
      fen: '4r1k1/8/8/8/8/8/8/4K3 w - -',
      arrows: ['e8e1'],
      squares: ['d1', 'd2', 'f1', 'f2'],
      shows: 'check',
      title: { en: 'Step away', es: 'El rey se aparta' },
      words: {
        en: 'When your king is in check, you must save him at once. There are three ways. The first: *move* him to a safe square.',
        es: 'Si tu rey está en jaque, tienes que salvarlo enseguida. Hay tres maneras. La primera: *moverlo* a una casilla segura.',
      },
    }),
    ask('flee', '3r2k1/8/8/8/3K4/8/8/8 w - -'),
    ask('flee', '6k1/8/b7/2b5/8/8/6P1/6K1 w - -'),
    ask('flee', '6k1/8/8/8/8/7P/5PP1/3r2K1 w - -'),
    ask('flee', '7r/8/8/5k2/7K/8/8/8 w - -', {
      en: 'Two kings may *never touch*. Find the one safe square.',
      es: 'Los dos reyes *nunca pueden tocarse*. Busca la única casilla segura.',
    }),
    ask('flee', '8/8/8/7b/8/4k3/2n5/4K3 w - -'),
  ],
  takeAttacker: [
    show({
      fen: '6k1/8/8/8/8/2B5/5PP1/4r1K1 w - -',
      arrows: ['c3e1'],
      shows: 'check',
      title: { en: 'Take it!', es: '¡Captúrala!' },
      words: {
        en: 'The second way out: *take* the piece that gives check. Here the bishop can take the rook.',
        es: 'La segunda manera: *capturar* la pieza que da jaque. Aquí el alfil puede capturar la torre.',
      },
    }),
    ask('capture', '6k1/8/8/R3q3/8/8/8/4K3 w - -'),
    ask('capture', '6k1/8/8/8/8/5n2/6PP/6K1 w - -'),
    ask('capture', '6k1/8/8/3N4/1b6/8/8/4K3 w - -'),
    ask('capture', '6k1/8/8/8/8/8/5qPP/6K1 w - -', {
      en: 'The *king* can take too, if nothing protects the piece.',
      es: 'El *rey* también puede capturar, si nadie defiende la pieza.',
    }),
    ask('capture', '6k1/8/3b4/8/8/5N2/5PPq/5RK1 w - -', {
      en: 'This time the queen has a helper. Which piece can *take* her?',
      es: 'Esta vez la dama tiene ayuda. ¿Qué pieza puede *capturarla*?',
    }),
  ],
  blockCheck: [
    show({
      fen: '4r1k1/8/8/8/8/8/8/4KB2 w - -',
      arrows: ['f1e2'],
      squares: ['e2', 'e3', 'e4', 'e5', 'e6', 'e7'],
      shows: 'check',
      title: { en: 'Make a shield', es: 'Pon un escudo' },
      words: {
        en: 'The third way out: *block* the check. Put one of your pieces between the attacker and your king.',
        es: 'La tercera manera: *tapar* el jaque. Pon una pieza tuya entre tu rey y la pieza que lo ataca.',
      },
    }),
    ask('block', '4r1k1/8/8/8/8/8/R7/4K3 w - -'),
    ask('block', '4k3/8/8/8/1b6/8/1PP5/4K3 w - -'),
    ask('block', '6k1/8/8/3q4/8/8/7P/5B1K w - -'),
    ask('block', '2r3k1/8/8/8/8/8/1P2N3/2K5 w - -'),
    ask('block', '6k1/8/8/8/8/6NP/5PP1/r5K1 w - -'),
  ],
  findWayOut: [
    show({
      fen: '4r1k1/8/8/1B6/8/8/8/4K3 w - -',
      arrows: ['e1f2', 'b5e8', 'b5e2'],
      shows: 'check',
      title: { en: 'Three ways out', es: 'Las tres salidas' },
      words: {
        en: 'In check? Ask three things. Can I *move* my king? Can I *take* the attacker? Can I *block*? Here all three work.',
        es: '¿Te dan jaque? Hazte tres preguntas: ¿puedo *mover* el rey?, ¿puedo *capturar*?, ¿puedo *tapar*? Aquí valen las tres.',
      },
    }),
    ask('escape', '6k1/8/8/8/8/3B4/5PPP/4r1K1 w - -'),
    ask('escape', '6k1/8/8/2B5/8/8/5nPP/6RK w - -', {
      en: 'A knight jumps, so you can *never block* its check. What else can you do?',
      es: 'El caballo salta, así que su jaque *no se puede tapar*. ¿Qué más puedes hacer?',
    }),
    ask('escape', '4k3/8/8/8/7b/8/3P4/3QKB2 w - -'),
    ask('escape', '1k6/8/8/7Q/8/8/6PP/3r3K w - -'),
    ask('escape', '4k3/8/8/8/7q/8/3PP1PP/3QKB2 w - -'),
    ask('escape', '4r1k1/8/8/8/8/5n2/8/3QK3 w - -', {
      en: '*Two* pieces give check at once! Only one of the three ways can help.',
      es: '¡Te dan jaque *dos* piezas a la vez! Solo sirve una de las tres salidas.',
    }),
  ],
};
