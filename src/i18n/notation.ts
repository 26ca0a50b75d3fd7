import type { TFunction } from 'i18next';
import { type Role, ROLE_LETTERS, ROLE_NAMES } from '../chess/piece';

const SPOKEN_SIGNS = {
  'O-O-O': 'longCastle',
  'O-O': 'shortCastle',
  x: 'takes',
  '=': 'promotes',
  '+': 'check',
  '#': 'mate',
} as const;

/** Splits a move in English notation into its pieces and the text around them. */
export function sanParts(san: string): (Role | string)[] {
  return (san.match(/[KQRBN]|[^KQRBN]+/g) ?? []).map((part) =>
    /^[KQRBN]$/.test(part) ? (ROLE_LETTERS.indexOf(part) as Role) : part,
  );
}

/** A move in words, for screen readers: "Rook takes e8 checkmate". */
export function spokenMove(san: string, t: TFunction): string {
  const inWords = (text: string): string =>
    text.replace(
      /O-O-O|O-O|[x=+#]/g,
      (sign) => ` ${t(`spoken.${SPOKEN_SIGNS[sign as keyof typeof SPOKEN_SIGNS]}`)} `,
    );
  return sanParts(san)
    .map((part) => (typeof part === 'string' ? inWords(part) : t(`roles.${ROLE_NAMES[part]}`)))
    .join(' ')
    .replace(/ +/g, ' ')
    .trim();
}
