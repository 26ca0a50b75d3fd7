import type { Mark } from '../../board/types';
import type { Ply } from '../../chess/line';
import { fromOf, type Move, toOf } from '../../chess/move';
import type { Tag } from '../../chess/patterns/tags';
import { formatSan } from '../../chess/san';
import { boardColors } from '../../theme/tokens';

/** What a move is to a note. It sets the colour of the move and of its arrow. */
export type MoveRole = 'wrong' | 'defence' | 'good' | 'plain';

export interface NotePill {
  readonly text: string;
  readonly mood: 'good' | 'warning' | 'bad' | 'neutral';
}

/** What the coach says about the position on the board. */
export interface Note {
  /** Translated. `<b>` is bold, and a move in English notation stands in its role's tag: `<wrong>Nd3+</wrong>`. */
  readonly text: string;
  /** A verdict above the text. A short phone has no room for it, so the text must do without. */
  readonly pill?: NotePill;
  /** A quiet heading above the text, such as "Why it is mate". */
  readonly label?: string;
  readonly patterns?: readonly Tag[];
  /** Drawn on the board, besides the last move and the check. */
  readonly marks?: readonly Mark[];
}

export interface Phrase {
  readonly text: string;
  readonly kind: 'words' | 'b' | MoveRole;
}

const TAGGED = /<(b|wrong|defence|good|plain)>(.*?)<\/\1>/;

const ARROW_COLORS = {
  wrong: boardColors.wrongArrow,
  defence: boardColors.defenceArrow,
  good: boardColors.goodArrow,
};

/** A move as it stands in a note's text. */
export function taggedMove({ before, move }: Pick<Ply, 'before' | 'move'>, role: MoveRole = 'plain'): string {
  return `<${role}>${formatSan(before, move)}</${role}>`;
}

export function arrowOf(move: Move, role: keyof typeof ARROW_COLORS): Mark {
  return { kind: 'arrow', from: fromOf(move), to: toOf(move), color: ARROW_COLORS[role] };
}

export function phrasesOf(text: string): Phrase[] {
  // Splitting leaves the words before a tag, the tag's name and what it holds, over and over.
  return text.split(TAGGED).flatMap((part, index, parts): Phrase | [] => {
    if (part === '' || index % 3 === 1) return [];
    return { text: part, kind: index % 3 === 0 ? 'words' : (parts[index - 1] as Phrase['kind']) };
  });
}

/** The text without its tags. For a screen reader, `writeMove` puts each move into words. */
export function plainText(text: string, writeMove = (san: string): string => san): string {
  return phrasesOf(text)
    .map((phrase) => (phrase.kind === 'words' || phrase.kind === 'b' ? phrase.text : writeMove(phrase.text)))
    .join('');
}
