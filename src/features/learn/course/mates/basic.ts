import type { PatternLesson } from '../lesson';

export const BASIC_MATES: readonly PatternLesson[] = [
  {
    tag: 'backRankMate',
    picture: { fen: '4R1k1/5ppp/8/8/8/8/8/6K1 b - -' },
    words: {
      en: 'The king’s own pawns fill f7, g7 and h7, so one check along the *back rank* is mate. Whenever a king has no air, count the pieces that guard that rank.',
      es: 'Sus propios peones le quitan al rey f7, g7 y h7, así que un jaque por la *última fila* es mate. Si un rey no tiene aire, cuenta cuántas piezas defienden esa fila.',
    },
    example: 'znjc7ju9',
    exercises: ['0orp3m3w', '112op73m', 'qcb0xqkd', 'g0i2z9ri', 'n1cb76dg', 'y470348o'],
  },
  {
    tag: 'ladderMate',
    picture: { fen: '1R4k1/R7/8/8/8/8/8/6K1 b - -' },
    card: '4R1k1/4R3/8/8/8/8/8/6K1 b - -',
    words: {
      en: 'The rook on a7 *shuts off* the seventh rank, and the rook on b8 mates along the eighth. Checking by turns, two rooks walk a king to the edge rung by rung.',
      es: 'La torre de a7 *corta* la séptima fila y la de b8 da mate por la octava. Dando jaque por turnos, dos torres llevan al rey hasta el borde peldaño a peldaño.',
    },
    example: '7zs74vy9',
    exercises: ['b7jfojii', 'o98b6d01', 'kllp8i7c', '4ccjyks2', 'jxhk7v8f', 'zsgxk4u8'],
  },
  {
    tag: 'smotheredMate',
    picture: { fen: '6rk/5Npp/8/8/8/8/8/6K1 b - -' },
    words: {
      en: 'The king’s own rook and pawns leave no free square, and a *knight’s check* cannot be blocked. If g8 is still empty, a sacrifice may force a defender onto it.',
      es: 'Su torre y sus peones no le dejan al rey ni una casilla, y el *jaque de caballo* no se puede tapar. Si g8 sigue libre, un sacrificio puede obligar a un defensor a ocuparla.',
    },
    example: 'p9n0m46f',
    exercises: ['19n5z34m', 'k7oc0ij0', 'dodsrqrq', '3yjxcgxo', '2ztzg64s', '055fq3h1', 'wvk8y5hk'],
  },
  {
    tag: 'arabianMate',
    picture: { fen: '7k/7R/5N2/8/8/8/8/6K1 b - -' },
    words: {
      en: 'The knight on f6 does *two jobs*: it protects the rook on h7 and takes g8 from the king. With the knight there, the rook would mate on g8 as well.',
      es: 'El caballo de f6 cumple *dos tareas*: defiende la torre de h7 y le quita g8 al rey. Con el caballo ahí, la torre también daría mate en g8.',
    },
    example: '9rday01n',
    exercises: ['xxjsn2u6', 'n5xy9bpi', 'fy205sfe', 'zx13g7ie', 'dsqmblvr', 'unxpfw34', 'ko4k5bwm'],
  },
  {
    tag: 'damianoMate',
    picture: { fen: '5rk1/6pQ/6P1/8/8/8/8/6K1 b - -' },
    words: {
      en: 'The *pawn on g6* protects the queen on h7 and takes f7 from the king. With such a pawn, it can be worth a rook to bring the queen to the edge file with check.',
      es: 'El *peón de g6* apoya a la dama en h7 y le quita f7 al rey. Con un peón así, puede valer la pena entregar una torre para que la dama llegue a la columna h con jaque.',
    },
    example: 'kzc6n8y5',
    exercises: ['3vpqlf5u', '5uvmjp07', '7h5sgrgu', 'ek5fs4sz', '204u5uqb', 'zijz2atk', '3f635zxy'],
  },
  {
    tag: 'epauletteMate',
    picture: { fen: '3rkr2/8/4Q3/8/8/8/8/6K1 b - -' },
    words: {
      en: 'The king’s own rooks stand at *both shoulders*, on d8 and f8. The queen needs no help: from e6 she checks and covers d7, e7 and f7.',
      es: 'El rey lleva una torre *en cada hombro*, en d8 y f8. La dama se basta sola: desde e6 da jaque y controla d7, e7 y f7.',
    },
    example: 's80srvnu',
    exercises: ['crax4gdo', 'hdxw35i9', 'lsdoap65', 'kkjxp0r8', 'rmircraf', 'ronxt6po'],
  },
  {
    tag: 'lolliMate',
    picture: { fen: '6k1/5pQp/5Pp1/8/8/8/8/6K1 b - -' },
    words: {
      en: 'Black’s pawn has gone to g6 and left a *hole on g7*. There the queen mates, protected by the pawn on f6. Her usual way in is through h6.',
      es: 'El peón negro ha avanzado a g6 y ha dejado un *agujero en g7*. Ahí da mate la dama, apoyada por el peón de f6. Suele entrar por h6.',
    },
    example: '4umedku4',
    exercises: ['l7u0cak3', 'lixnd3ow', '3ilp4t2z', 's12zvong', '3kcmsbsu', 'hpjxailh', 'db1l01lc'],
  },
  {
    tag: 'blindSwineMate',
    picture: { fen: '5rk1/6RR/8/8/8/8/8/6K1 b - -' },
    words: {
      en: 'Two rooks on the *seventh rank* eat the pawns with check, and end on g7 and h7. It is mate only because the king’s own rook fills f8.',
      es: 'Dos torres *en séptima* se comen los peones con jaque y acaban en g7 y h7. Solo es mate porque su propia torre le quita f8 al rey.',
    },
    example: 'bjv04lvk',
    exercises: ['z0e7ro77', 'tvq0z9dd', 'ltmzp63r', 'c4apwqj9', 'cwlex0w9', 'c0b4gsbd'],
  },
  {
    tag: 'anderssenMate',
    picture: { fen: '6kR/6P1/5K2/8/8/8/8/8 b - -' },
    words: {
      en: 'The *pawn on g7* protects the rook in the corner. White’s king guards that pawn and f7. When a pawn stands right in front of a king, look for a check beside it.',
      es: 'El *peón de g7* apoya a la torre en la esquina. El rey blanco defiende ese peón y controla f7. Si tienes un peón justo delante del rey, busca un jaque a su lado.',
    },
    example: '5j5y6bwd',
    exercises: ['vnjs71xt', 'xftas7sq', '1aq8ebqx', 's8ht9mls', '9k95rfvm', 'c88c2byy', '6r2x905z'],
  },
  {
    tag: 'operaMate',
    picture: { fen: '3Rk3/5p2/8/6B1/8/8/8/6K1 b - -' },
    card: '3Rk3/5p2/5B2/8/8/8/8/6K1 b - -',
    words: {
      en: 'The bishop on g5 protects the rook on d8 and takes e7 from the king, whose own pawn fills f7. Look for the square beside the king where *file and diagonal meet*.',
      es: 'El alfil de g5 defiende la torre de d8 y le quita e7 al rey; f7 la ocupa su propio peón. Busca junto al rey la casilla donde *se cruzan columna y diagonal*.',
    },
    example: 'xxn0smej',
    exercises: ['20mq0su4', 'ye31eao2', 'k9bn8npu', '3zjlur2g', 'mqg5ycg8', 'ax7yfs15', 'cc5h4mid'],
  },
  {
    tag: 'swallowstailMate',
    picture: { fen: '3r1r2/4k3/4Q3/3P4/8/8/8/6K1 b - -' },
    card: '3r1r2/4k3/2R1Q3/8/8/8/8/6K1 b - -',
    words: {
      en: 'A protected queen *face to face* with the king leaves just two ways out. Here they are d8 and f8, and the king’s own rooks stand on both.',
      es: 'Una dama defendida, pegada al rey *de frente*, solo le deja dos salidas. Aquí son d8 y f8, y las dos están ocupadas por sus propias torres.',
    },
    example: 'qfg8lljx',
    exercises: ['8jwk57e0', 'crbk3351', 'kdm6mo8c', '3q5t5sf8', 'tqmx9mbp', 'gdd8jyy6', 'mj2gwa6r'],
  },
  {
    tag: 'dovetailMate',
    picture: { fen: '5r2/4pk2/6Q1/7P/8/8/8/6K1 b - -' },
    card: '5r2/4pk2/6QR/8/8/8/8/6K1 b - -',
    words: {
      en: 'A protected queen *corner to corner* with the king leaves just two ways out, each a knight’s jump from her. Here the king’s own pawn and rook fill them: e7 and f8.',
      es: 'Una dama defendida, pegada al rey *en diagonal*, solo le deja dos salidas, ambas a salto de caballo de ella. Aquí son e7 y f8, ocupadas por su peón y su torre.',
    },
    example: '742ch970',
    exercises: ['ry8i5bar', 'fi4109ck', 'swrz9dw6', 'ok262uma', '08s7in9m', 'iaxmz6dk', 'd4hc05ro'],
  },
];
