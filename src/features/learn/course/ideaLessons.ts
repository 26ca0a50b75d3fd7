import type { PatternLesson } from './lesson';

/** In teaching order: first the ideas that a mate in 1 can show. */
export const IDEA_LESSONS: readonly PatternLesson[] = [
  {
    tag: 'pin',
    picture: { fen: '6rk/6p1/7p/8/8/4Q3/1B6/6K1 w - -' },
    line: ['e3h6'],
    card: '6rk/6p1/5B1Q/8/8/8/8/6K1 b - -',
    words: {
      en: 'The pawn on g7 seems to guard h6, but the bishop *pins* it to the king. Before you count a defender, ask whether it is free to move.',
      es: 'El peón de g7 parece defender h6, pero el alfil lo tiene *clavado*. Antes de contar con un defensor, mira si de verdad puede moverse.',
    },
    example: 'rbj3ctze',
    exercises: ['4vjpy73q', '2mx63qe2', '89vzumse', 'z1damngq', 'j3tyf8l6', 'yjh5d7p2'],
  },
  {
    tag: 'discoveredCheck',
    picture: { fen: '7k/6Rp/5B2/8/8/8/8/6K1 w - -' },
    line: ['g7g6'],
    words: {
      en: 'The rook stands between its bishop and the king. When it steps back, it *uncovers* a check and still covers g8. Black is in check, so the pawn has no time to take it.',
      es: 'La torre está entre su alfil y el rey. Al retroceder *descubre* el jaque y sigue controlando g8. Como las negras están en jaque, el peón no puede capturarla.',
    },
    example: 'hze215hl',
    exercises: ['4n9n1dsx', 'b94ppyyy', 'akqgv1zv', '0ffw70my', 'fwie2ys6', 'shbw3x7n'],
  },
  {
    tag: 'doubleCheck',
    picture: { fen: '3qkb2/3p1p2/8/8/4N3/8/8/4R1K1 w - -' },
    line: ['e4f6'],
    words: {
      en: 'The knight checks from f6 and uncovers the rook. The queen could take one and the bishop could block the other, but no move does both. Against a *double check*, only the king can move.',
      es: 'El caballo da jaque en f6 y descubre el de la torre. La dama podría capturarlo y el alfil podría tapar, pero no las dos cosas. Ante un *jaque doble* solo cabe mover el rey.',
    },
    example: '98cng5cq',
    exercises: ['p6fdn77z', 'u16tyk84', 'qnhonldq', '56egtikc', 'u7l3fxb9', 'p254a660', '54qdcoqm'],
  },
  {
    tag: 'promotion',
    picture: { fen: '6nr/5Ppk/7p/8/8/8/8/6K1 w - -' },
    line: ['f7f8n'],
    words: {
      en: 'A queen on f8 would not even give check, but a *knight* there mates. When a pawn is one step from the last rank, picture each piece that it could become.',
      es: 'Una dama en f8 ni siquiera daría jaque, pero un *caballo* da mate. Cuando un peón esté a un paso de coronar, imagina cada pieza en que puede convertirse.',
    },
    example: 'tv68jvd1',
    exercises: ['08ghn8zf', 'hg34zur3', '6c4xtzll', 'etkujtpl', 'uugussr8', '14r0m2l3', 'xa3e96cy'],
  },
  {
    tag: 'sacrifice',
    picture: { fen: '3r2k1/5ppp/8/8/4Q3/8/8/4R1K1 w - -' },
    line: ['e4e8', 'd8e8', 'e1e8'],
    words: {
      en: 'White *gives up* the queen on e8, since the rook then takes back with mate. Look at every check, even one that seems to lose a piece: after mate, nobody counts the material.',
      es: 'Las blancas *entregan* la dama en e8, porque la torre recaptura con mate. Mira todos los jaques, aunque parezcan perder una pieza: tras el mate nadie cuenta el material.',
    },
    example: '99ipp356',
    exercises: ['kct5j8kp', 'joo3mh7d', 'u1sse4mn', 'qy4n5xb6', 'yiyeh68y', 'nssgw6h8'],
  },
  {
    tag: 'capturingDefender',
    picture: { fen: '5rk1/5ppp/5n2/3N4/8/3Q4/2B5/6K1 w - -' },
    line: ['d5f6', 'g7f6', 'd3h7'],
    words: {
      en: 'The queen would mate on h7, but the knight on f6 guards it. So White *takes the guard* first, and with check, which leaves Black no time to find another.',
      es: 'La dama daría mate en h7, pero el caballo de f6 lo impide. Las blancas *capturan al defensor*, y con jaque, para que no dé tiempo a traer otro.',
    },
    example: 'uoay20i8',
    exercises: ['w2p3p1s4', 'jjlqye5n', 'qyqaf2hv', 'rdrtc16p', 'sz38716l', 'gb71bftu', 'd3u0f0bs'],
  },
  {
    tag: 'deflection',
    picture: { fen: '6k1/3q3p/5PpQ/8/8/8/8/4R1K1 w - -' },
    line: ['e1e8', 'd7e8', 'h6g7'],
    words: {
      en: 'Only Black’s queen stops mate on g7. The rook’s check on e8 *draws her away* from the seventh rank. Find the piece that has a duty, and give it something else to do.',
      es: 'Solo la dama negra impide el mate en g7. El jaque de torre en e8 la *desvía* de la séptima fila. Busca la pieza que tiene una misión y dale otra cosa que hacer.',
    },
    example: 'adirxr1e',
    exercises: ['lkwlugw3', 'jagmkkad', 'zj3i3e3u', 'v2gt737t', 'ia5ib5mx', 'kvd8lys8', 'kek8olt3'],
  },
  {
    tag: 'attraction',
    picture: { fen: '5r1k/4N1pp/8/8/4Q3/3R4/8/6K1 w - -' },
    line: ['e4h7', 'h8h7', 'd3h3'],
    words: {
      en: 'Behind the pawn on h7, the king is safe from the rook. The queen takes that pawn and *lures the king* out to h7. Ask where you would like the king to stand, and offer a piece there.',
      es: 'Tras el peón de h7, el rey está a salvo de la torre. La dama captura ese peón y *atrae al rey* a h7. Piensa dónde te gustaría ver al rey y ofrécele ahí una pieza.',
    },
    example: '8uakh1kk',
    exercises: ['mqxhza0f', 'm09gkinf', 'mgojhak5', '3t4ulkac', '5kcww3z0', '78ula0gr', 'r5z48kx9'],
  },
  {
    tag: 'selfBlock',
    picture: { fen: '4r2k/6pp/7N/3Q4/8/8/8/6K1 w - -' },
    line: ['d5g8', 'e8g8', 'h6f7'],
    words: {
      en: 'After a knight’s check on f7, the king would step to g8. So the queen goes there first: the rook has to take her, and *fills the only way out*.',
      es: 'Tras un jaque de caballo en f7, el rey escaparía por g8. Por eso la dama va antes allí: la torre tiene que capturarla y *cierra la única salida*.',
    },
    example: 'vuxw6hdg',
    exercises: ['1xm70qfb', 'wdnrn63x', '3bqvgb8g', 'kk7hkcgk', '43qj7ute', 'z6993fdr', 'wfreunc3'],
  },
  {
    tag: 'clearance',
    picture: { fen: '5rk1/5ppp/8/7N/7Q/3B4/8/6K1 w - -' },
    line: ['h5f6', 'g7f6', 'h4h7'],
    words: {
      en: 'The queen would mate on h7, but her own knight is in the way. It *clears the file* with check, so Black has no time to defend. Losing it does not matter.',
      es: 'La dama daría mate en h7, pero le estorba su propio caballo. Este *despeja la columna* con jaque, sin dar tiempo a defenderse. No importa perderlo.',
    },
    example: 'gpj7iekx',
    exercises: ['aow5v84l', '4s5p14hh', '2i64j94k', 'a5cohsh9', 'wf109w1f', 'ifkjlnbc', 'njkpi6fy'],
  },
  {
    tag: 'xRayAttack',
    picture: { fen: '6k1/5ppp/4r3/1Q6/8/8/8/4R1K1 w - -' },
    line: ['b5e8', 'e6e8', 'e1e8'],
    words: {
      en: 'The queen looks unprotected on e8, but the rook on e1 backs her up *through* Black’s rook. When that rook takes her, it opens the file itself.',
      es: 'La dama parece indefensa en e8, pero la torre de e1 la apoya *a través* de la torre negra. Al capturarla, esa misma torre deja libre la columna.',
    },
    example: '0dsfip5q',
    exercises: ['qk0zirip', 'gii1tqpk', 'i9bbaiha', '524jcw90', '0qvvbmat', 'kjimzwhb', '3l90d31j'],
  },
  {
    tag: 'interference',
    picture: { fen: '3r1b1k/5Bpp/3p4/5Q1P/8/8/8/5R1K w - -' },
    line: ['f7e8', 'd8e8', 'f5f8', 'e8f8', 'f1f8'],
    words: {
      en: 'The rook on d8 guards f8. White’s bishop steps *between them*, on e8, and the queen threatens mate. Taking the bishop is no help, since White attacks f8 twice.',
      es: 'La torre de d8 defiende f8. El alfil blanco *se interpone* en e8 y la dama amenaza mate. Capturarlo no sirve, porque las blancas atacan f8 dos veces.',
    },
    example: 'tehd1db7',
    exercises: ['30xb5htx', '2dnsx3v2', '0mafepw5', 'sxd0arbk', 'yzeha5bp', 'stdaftph'],
  },
  {
    tag: 'quietMove',
    picture: { fen: '5rk1/5p1p/5Pp1/6Q1/8/8/8/6K1 w - -' },
    line: ['g5h6', 'f8e8', 'h6g7'],
    words: {
      en: 'The queen goes to h6 *without check*, and nothing can stop mate on g7. When checks lead nowhere, look for a threat. First make sure that your own king is safe.',
      es: 'La dama va a h6 *sin dar jaque*, y nada evita el mate en g7. Si los jaques no llevan a nada, busca una amenaza. Antes, comprueba que tu rey está a salvo.',
    },
    example: 'udfhklv7',
    exercises: ['rsdeln2t', 'qxnp5354', 'vrz7qwqz', 'rpeveaza', 'lwh55ve2', 'htmalzt4', 'k2n63gmw'],
  },
  {
    tag: 'zugzwang',
    picture: { fen: '6k1/8/5RK1/8/8/8/8/8 w - -' },
    line: ['f6f7', 'g8h8', 'f7f8'],
    words: {
      en: 'The rook makes a *waiting move* on the f-file, and threatens nothing. But Black has to move, and the only square is h8, where the rook mates from f8.',
      es: 'La torre hace una *jugada de espera* por la columna f, sin amenazar nada. Pero las negras tienen que mover, y solo les queda h8: entonces la torre da mate en f8.',
    },
    example: 'xjbikwzk',
    exercises: ['2mjgr054', 'yu316k8w', '6t8fde6a', '4ikah6fy', '5p9jiog4', 'cjkwi3ws', 'kk7cgco9'],
  },
  {
    tag: 'kingHunt',
    picture: { fen: '7k/7r/6Q1/8/6NP/8/7K/8 w - -' },
    line: ['g6e8', 'h8g7', 'e8e7', 'g7g6', 'e7f6', 'g6h5', 'f6g5'],
    words: {
      en: 'Check after check *drives the king* from h8 to h5, where knight and pawn are waiting. Choose the checks that close the way back, and push the king towards your pieces.',
      es: 'Jaque tras jaque, la dama *empuja al rey* de h8 a h5, donde lo esperan caballo y peón. Elige los jaques que le cortan la retirada y lo acercan a tus piezas.',
    },
    example: '4tw7r5bn',
    exercises: ['43qwmz6y', 'k163p53d', '5wlnwciu', 'gryf26qi', 'wt1o2ww4', 'rwrjqjmv', 'svtoc2yd'],
  },
];
