import type { TFunction } from 'i18next';
import { fromOf } from '../../chess/move';
import { COLOR_NAMES } from '../../chess/piece';
import { formatSan } from '../../chess/san';
import { squareName } from '../../chess/square';
import type { Play } from '../../training/solving/play';

interface Prompt {
  readonly words: string;
  /** A move that follows the words. */
  readonly san?: string;
}

/** What the player needs to know while solving: the hint they asked for, or else the opponent's last move. */
export function promptFor({ solution, played, hint }: Play, t: TFunction<['solve', 'common']>): Prompt {
  if (hint) {
    const { before, move } = solution[played.length];
    if (hint === 'piece') return { words: t('hint.piece', { square: squareName(fromOf(move)) }) };
    return { words: t('hint.move'), san: formatSan(before, move) };
  }
  if (played.length === 0) return { words: '' };
  const { before, move } = played[played.length - (played.length % 2 === 0 ? 2 : 1)];
  return { words: t(`played.${COLOR_NAMES[before.turn]}`), san: formatSan(before, move) };
}

export function resultTitle({ stage }: Play, t: TFunction<['solve', 'common']>): string {
  return t(stage === 'solved' || stage === 'wrongMove' ? `result.${stage}` : 'result.solution');
}
