import type { FirstStep } from '../../firstSteps';
import { ask, show, type Step } from '../lesson';

export const TEAMWORK: Record<FirstStep<'teamwork'>, readonly Step[]> = {
  protectedPieces: [
    show({
      fen: '5rk1/5ppQ/8/8/8/3B4/8/6K1 b - -',
      arrows: ['d3h7'],
      shows: 'mate',
      title: { en: 'Bring a friend', es: 'Mejor con ayuda' },
      words: {
        en: 'The king cannot take the queen, because the bishop *protects* her. Look for a square that *two* of your pieces attack.',
        es: 'El rey no puede capturar la dama, porque el alfil la *defiende*. Busca una casilla que ataquen *dos* piezas tuyas.',
      },
    }),
    ask('mate', '6k1/5p1p/5PpQ/8/8/8/8/6K1 w - -', {
      en: 'Which square next to the king does your *pawn* protect?',
      es: '¿Qué casilla junto al rey defiende tu *peón*?',
    }),
    ask('mate', '5rk1/5ppp/8/8/6Q1/8/1B6/6K1 w - -', {
      en: 'A friend can help from *far away*.',
      es: 'Un amigo puede ayudar *desde muy lejos*.',
    }),
    ask('mate', '5rk1/5ppp/8/6NQ/8/8/8/6K1 w - -'),
    ask('mate', '7k/R7/5N2/8/8/8/8/6K1 w - -'),
    ask('mate', '3qkb2/3p1p2/8/4p3/2B5/5Q2/8/4K3 w - -'),
    ask('mate', '4kb2/5p2/8/6B1/8/8/8/2KR4 w - -'),
  ],
  defenders: [
    show({
      fen: '6k1/5ppp/1n6/8/8/8/8/R3R2K w - -',
      arrows: ['e1e8', 'b6a8'],
      shows: 'mateInOne',
      title: { en: 'Which check?', es: '¿Qué jaque elijo?' },
      words: {
        en: 'Both rooks can give check. But the knight guards a8, so only the check on e8 is mate. Always look at the *black pieces* too.',
        es: 'Las dos torres pueden dar jaque, pero el caballo controla a8. Solo es mate en e8. Mira siempre las *piezas negras*.',
      },
    }),
    ask('mate', '7k/6pp/8/8/8/7b/8/2R1R1K1 w - -', {
      en: 'Where is the black *bishop* looking?',
      es: '¿Hacia dónde mira el *alfil* negro?',
    }),
    ask('mate', '1k6/ppp5/7n/3Q4/8/8/8/6K1 w - -'),
    ask('mate', '4k3/8/4K3/8/8/2b5/R7/7R w - -'),
    ask('mate', '4k3/8/4K3/8/8/8/3r4/Q7 w - -', {
      en: 'Find the check that the black rook cannot *block*.',
      es: 'Busca el jaque que la torre negra no puede *tapar*.',
    }),
    ask('mate', '4nrk1/5p1p/7Q/8/8/3B4/1B6/6K1 w - -'),
  ],
  pinnedPieces: [
    show({
      fen: '4k3/8/8/4n3/8/8/8/4R1K1 b - -',
      arrows: ['e1e5'],
      squares: ['e6', 'e7', 'e8'],
      title: { en: 'A pin', es: 'La clavada' },
      words: {
        en: 'The knight cannot move: the rook would attack the king behind it. We say that the knight is *pinned*.',
        es: 'El caballo no puede moverse: la torre atacaría al rey que está detrás. Decimos que el caballo está *clavado*.',
      },
    }),
    show({
      fen: '3qkb2/3npp2/3N4/8/8/8/4Q3/6K1 b - -',
      shows: 'mate',
      title: { en: 'It cannot help', es: 'No puede ayudar' },
      words: {
        en: 'The pawn on e7 would love to take the knight. But the white queen *pins* it, so this is mate.',
        es: 'Al peón de e7 le encantaría capturar el caballo. Pero la dama blanca lo tiene *clavado*, así que es mate.',
      },
    }),
    ask('mateOrNot', '4R2k/6rp/8/8/8/8/1B6/7K b - -'),
    ask('mateOrNot', '6rk/6p1/7Q/8/8/8/2B5/6K1 b - -'),
    ask('mate', '6rk/6p1/7p/8/8/8/1B1Q4/6K1 w - -', {
      en: 'Your bishop *pins* the pawn on g7. That pawn cannot take anything.',
      es: 'Tu alfil *clava* el peón de g7. Ese peón no puede capturar nada.',
    }),
    ask('mate', 'k7/pn6/8/8/8/8/6B1/3R3K w - -'),
    ask('mate', '7k/6pp/8/4N3/2B5/8/6K1/7R w - -'),
  ],
  hiddenChecks: [
    show({
      fen: '4k3/8/8/8/4B3/8/8/4R1K1 w - -',
      arrows: ['e4c2'],
      squares: ['e2', 'e3', 'e5', 'e6', 'e7'],
      title: { en: 'Surprise!', es: '¡Sorpresa!' },
      words: {
        en: 'The rook hides behind the bishop. When the bishop steps away, the rook gives check. That is a *discovered check*.',
        es: 'La torre se esconde tras el alfil. Cuando el alfil se aparta, la torre da jaque. Es un *jaque a la descubierta*.',
      },
    }),
    ask('check', '8/6k1/8/8/3P4/8/1B6/6K1 w - -', {
      en: 'Give check with the bishop, *without moving it*.',
      es: 'Da jaque con el alfil, pero *sin moverlo*.',
    }),
    ask('mate', '7k/5K2/8/8/7N/8/8/7R w - -'),
    ask('mate', '7k/7p/8/4P3/8/8/1B6/1K4R1 w - -'),
    show({
      fen: '3k4/8/8/6Bq/8/8/8/2KR4 b - -',
      arrows: ['d1d8', 'g5d8'],
      shows: 'check',
      title: { en: 'Double check', es: 'Jaque doble' },
      words: {
        en: 'Here *two* pieces give check at once. The queen cannot take them both, so the king has to move.',
        es: 'Aquí dan jaque *dos* piezas a la vez. La dama no puede capturar las dos, así que el rey tiene que moverse.',
      },
    }),
    ask('mate', '3qkb2/5p2/8/8/8/8/4B3/4R1K1 w - -', {
      en: 'Black can block one check. So give *two at once*.',
      es: 'Las negras pueden tapar un jaque. Pues da *dos a la vez*.',
    }),
    ask('mate', '1q5k/7p/8/4R3/8/8/1B6/7K w - -'),
  ],
};
