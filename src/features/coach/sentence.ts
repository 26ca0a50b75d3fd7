import { roleTaken } from '../../chess/coach/parry';
import type { Refutation } from '../../chess/coach/refutation';
import type { Ply } from '../../chess/line';
import { COLOR_NAMES, type ColorName, type Role, ROLE_NAMES, type RoleName } from '../../chess/piece';
import { formatSan } from '../../chess/san';
import { type Square, squareName } from '../../chess/square';
import type en from './locales/en.json';

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

type SentencePath = Paths<typeof en.refutation>;

export interface Sentence {
  /** In the namespace "coach". */
  readonly key: `refutation.${SentencePath}`;
  readonly values: {
    readonly defender: ColorName;
    readonly movesLeft: number;
    readonly piece?: RoleName;
    readonly square?: string;
  };
  /** English SAN for the sentence's tags `<played/>`, `<defence/>` and `<threat/>`. */
  readonly moves: { readonly played: string; readonly defence?: string; readonly threat?: string };
}

interface Wording {
  readonly path: SentencePath;
  readonly role?: Role;
  readonly square?: Square;
  readonly threat?: Ply;
}

function wordingOf(refutation: Refutation): Wording {
  const turn = refutation.movesLeft === 0 ? 'last' : 'earlier';
  const role = refutation.defence && roleTaken(refutation.defence);
  switch (refutation.kind) {
    case 'kingEscapes':
    case 'checkerTaken':
    case 'checkBlocked':
    case 'tooSlow':
    case 'unproved':
      return { path: `${refutation.kind}.${turn}`, role };
    case 'noThreat':
    case 'notCheck':
    case 'defended':
      return { path: `${refutation.kind}.${role ? 'capture' : 'quiet'}`, role };
    case 'threatParried': {
      const { threat, threatLength, parry } = refutation;
      return { ...parry, threat, path: `${threatLength === 1 ? 'mateThreat' : 'longThreat'}.${parry.how}` };
    }
    default:
      return { path: refutation.kind };
  }
}

function sanOf({ before, move }: Ply): string {
  return formatSan(before, move);
}

export function sentenceOf(refutation: Refutation): Sentence {
  const { played, defence, movesLeft } = refutation;
  const { path, role, square, threat } = wordingOf(refutation);
  return {
    key: `refutation.${path}`,
    values: {
      defender: COLOR_NAMES[played.after.turn],
      movesLeft,
      piece: role && ROLE_NAMES[role],
      square: square === undefined ? undefined : squareName(square),
    },
    moves: { played: sanOf(played), defence: defence && sanOf(defence), threat: threat && sanOf(threat) },
  };
}
