import type { PatternLesson } from '../lesson';

export const ADVANCED_MATES: readonly PatternLesson[] = [
  {
    tag: 'anastasiaMate',
    picture: { fen: '8/4N1pk/8/8/8/7R/8/6K1 b - -' },
    card: '8/4N1pk/8/7R/8/8/8/6K1 b - -',
    words: {
      en: 'The *knight on e7* takes g8 and g6 from the king, whose own pawn fills g7. A check down the edge file is then mate, so it can be worth a queen to open it.',
      es: 'El *caballo de e7* le quita g8 y g6 al rey; g7 la ocupa su propio peón. Así, un jaque por la columna h es mate, y abrirla bien puede valer una dama.',
    },
    example: '1t1465c9',
    exercises: ['7sdzmkwd', '77kxa3zs', 'ljgodkoe', 's8v9k4z1', 'bvb47prv', '4ylg1p9k', 'dx8ael0n'],
  },
  {
    tag: 'grecoMate',
    picture: { fen: '7k/6p1/8/7Q/2B5/8/8/6K1 b - -' },
    card: '7k/6n1/4B2Q/8/8/8/8/6K1 b - -',
    words: {
      en: 'From far away, the *bishop on c4* takes g8 from the king, whose own pawn fills g7. All that is left is to open the edge file, often with a knight’s check on g6.',
      es: 'Desde lejos, el *alfil de c4* le quita g8 al rey; g7 la ocupa su propio peón. Basta con abrir la columna h, a menudo con un jaque de caballo en g6.',
    },
    example: 'dq6yfioe',
    exercises: ['hkc756b7', 'szvdkefi', 'wtx4wq5j', 'retpcfg9', 'rc4jjff0', 'a2r9uwmj', 'd9rvppxe'],
  },
  {
    tag: 'hookMate',
    picture: { fen: '7R/6pk/6N1/5P2/8/8/8/6K1 b - -' },
    card: '5Rk1/6pN/6P1/8/8/8/8/6K1 b - -',
    words: {
      en: 'The pawn protects the knight and the knight protects the rook, so the king can take no link of the *chain*. The rook covers g8 and h6, and a black pawn fills g7.',
      es: 'El peón defiende al caballo y el caballo a la torre: el rey no puede romper la *cadena*. La torre controla g8 y h6, y un peón negro ocupa g7.',
    },
    example: 'vm94bx7z',
    exercises: ['kyxsxero', 'yruqlafq', '6ys9r02u', 'uceeq93x', 'qrc2yzp6', '0i8uwein'],
  },
  {
    tag: 'cornerMate',
    picture: { fen: '7k/5N1p/8/8/8/8/8/5KR1 b - -' },
    card: '7k/5N1p/6R1/8/8/8/8/6K1 b - -',
    words: {
      en: 'The rook *shuts off the g-file*, and the king’s own pawn fills h7. A king that cannot move needs only one check, and the knight gives it from f7.',
      es: 'La torre *corta la columna g*, y al rey su propio peón le quita h7. A un rey que no puede moverse le basta un jaque, y el caballo lo da desde f7.',
    },
    example: 's38qllbo',
    exercises: ['hpape81i', '4phe6uqt', 'fls77ywj', 'jh1rypvq', '2crcl0ux', 'ub2lpx3s'],
  },
  {
    tag: 'pillsburysMate',
    picture: { fen: '5rk1/5p1p/8/8/8/8/1B6/5KR1 b - -' },
    card: '4R1k1/5p1p/7B/8/8/8/8/6K1 b - -',
    words: {
      en: 'The rook checks down the *open g-file*, and the bishop on b2 takes the corner from the king. Think of it whenever the pawn on g7 is gone, or can be taken.',
      es: 'La torre da jaque por la *columna g abierta* y el alfil de b2 le quita la esquina al rey. Piensa en este mate cuando falte el peón de g7 o puedas capturarlo.',
    },
    example: 'y92gvgnb',
    exercises: ['sv7qvvuu', 'e0lfoy21', 'kx635cq6', '4253uwxx', '5nmdlx0b', '2srtb5cd', 'yc0ldu0m'],
  },
  {
    tag: 'morphysMate',
    picture: { fen: '7k/7p/5B2/8/8/8/8/5KR1 b - -' },
    card: '7k/7p/5BR1/8/8/8/8/6K1 b - -',
    words: {
      en: 'The rook shuts off the g-file, and the king’s own pawn fills h7. The bishop mates on the *long diagonal*. Often a rook’s check drives the king into the corner first.',
      es: 'La torre corta la columna g, y al rey su propio peón le quita h7. El alfil da mate por la *gran diagonal*. A menudo, un jaque de torre lo arrincona primero.',
    },
    example: 'fz9ajyuz',
    exercises: ['fy6tqo86', '0o8ffaxf', 'fakdbsb7', 'wmn5d3lg', 'uxc7no9h', 'lweej0pi', '5iah1773'],
  },
  {
    tag: 'bodenMate',
    picture: { fen: '2kr4/3p4/B7/8/5B2/8/8/6K1 b - -' },
    card: '2kr4/3p4/B2B4/8/8/8/8/6K1 b - -',
    words: {
      en: 'The bishops’ *diagonals cross*: one checks from a6, and the other covers c7 and b8. Look for it after long castling, when the king’s own pieces fill d8 and d7.',
      es: 'Las *diagonales se cruzan*: un alfil da jaque desde a6 y el otro controla c7 y b8. Búscalo tras el enroque largo, cuando sus propias piezas le quiten d8 y d7 al rey.',
    },
    example: 'z8u5yyju',
    exercises: ['cw1t4dp9', 'pp44cpm8', 'd8tsswkj', 'i7evwbjw', 'b7xk6xly', '18zhmlzn', 'gqp6o3u5'],
  },
  {
    tag: 'doubleBishopMate',
    picture: { fen: '7k/7p/8/3BB3/8/8/8/6K1 b - -' },
    card: '7k/7p/4BB2/8/8/8/8/6K1 b - -',
    words: {
      en: 'The bishops work on *neighbouring diagonals*: the one on d5 covers g8, and the one on e5 mates. The king’s own pawn fills h7.',
      es: 'Los alfiles actúan por *diagonales contiguas*: el de d5 controla g8 y el de e5 da mate. Al rey su propio peón le quita h7.',
    },
    example: 'rma437ds',
    exercises: ['xy7adyvo', 'a9cblfvx', 'pk3f2kgz', 'p7e2zush', 'gc8p81f7', 'prr10ywq', 'ni0tlq85'],
  },
  {
    tag: 'triangleMate',
    picture: { fen: '8/4p3/4k3/3R1Q2/8/8/8/6K1 b - -' },
    words: {
      en: 'Queen and rook protect each other, with *one square between them*. They cover every square round the king but e7, where a black pawn stands. The board’s edge would do as well.',
      es: 'Dama y torre se defienden entre sí, con *una casilla en medio*. Controlan todas las salidas del rey menos e7, que ocupa su peón. El borde del tablero serviría igual.',
    },
    example: 'mfjs61bw',
    exercises: ['9x2mdprq', '6wmdeopk', 'hz5hwuy3', '7nh1xzsg', '4648es8r', 'kng7ydbf', 'twszbu1p'],
  },
  {
    tag: 'killBoxMate',
    picture: { fen: '4Rk2/8/6Q1/8/8/8/8/6K1 b - -' },
    words: {
      en: 'Rook and queen stand on opposite corners of a *box* of three squares by three. The rook checks from e8; the queen protects it and covers f7, g7 and g8.',
      es: 'Torre y dama ocupan esquinas opuestas de una *caja* de tres por tres. La torre da jaque desde e8; la dama la defiende y controla f7, g7 y g8.',
    },
    example: 'm10092q5',
    exercises: ['unlyx0fm', 'gu05hrj5', '1ac5i79a', 'zwtpl3kh', '32ldechk', 'z8wlb96x', 'y0hfhq16'],
  },
  {
    tag: 'vukovicMate',
    picture: { fen: '4k3/4R3/4NP2/8/8/8/8/6K1 b - -' },
    words: {
      en: 'The rook, protected by the pawn, checks face to face and holds the seventh rank. The *knight right behind it* takes d8 and f8 from the king.',
      es: 'La torre, apoyada por el peón, da jaque de frente y controla la séptima fila. El *caballo, justo detrás*, le quita d8 y f8 al rey.',
    },
    example: 'ehbwd073',
    exercises: ['vgq3ofzl', '7sc6dy4x', '5dzdxqto', 'dw529j9a', 'szp30m9w', 'm39sq7f6', 'dt2qhg87'],
  },
  {
    tag: 'balestraMate',
    picture: { fen: '4k3/8/2B2Q2/8/8/8/8/6K1 b - -' },
    words: {
      en: 'A *knight’s jump* from the king, the queen covers d8, e7, f7 and f8 without giving check. The bishop checks from the other side, through the last free square, d7.',
      es: '*A salto de caballo* del rey, la dama controla d8, e7, f7 y f8 sin dar jaque. El alfil lo da desde el otro lado, a través de d7, la única casilla que quedaba.',
    },
    example: '1l1f2zgj',
    exercises: ['az2bwlod', '7ui3lp0v', 'pf5hhopq', 'lla8urok', 'n1sht2c7', 'jg8fp6ok', 'piyv5xhu'],
  },
  {
    tag: 'blackburneMate',
    picture: { fen: '5rk1/7B/8/6N1/8/8/1B6/6K1 b - -' },
    card: '5rk1/8/5BBN/8/8/8/8/6K1 b - -',
    words: {
      en: 'One bishop checks from h7, and the other covers g7 and h8. The knight protects the first and covers f7. With *three minor pieces* placed like this, the queen can be given up.',
      es: 'Un alfil da jaque desde h7 y el otro controla g7 y h8. El caballo defiende al primero y controla f7. Con *tres piezas menores* así, hasta la dama se puede entregar.',
    },
    example: '6wyj4e9a',
    exercises: ['zhlvmjel', '8sman4ci', 'mdjt2czh', 'bbxs5bmw', 'csy321fv', 'hz2ikasm', 'twywuxbl'],
  },
];
