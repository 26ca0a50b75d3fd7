import type { TFunction } from 'i18next';
import type { Trade } from '../../chess/coach/trade';
import { type Role, ROLE_NAMES } from '../../chess/piece';
import { listOf, pieceWords } from './naming';

/** More pieces than these make a list that nobody can take in. */
const MOST_A_SIDE = 2;
const MOST_IN_ALL = 3;

interface TradeWords {
  readonly kind: 'even' | 'wins' | 'loses' | 'trades' | 'winsFor' | 'losesFor';
  readonly won: string;
  readonly lost: string;
}

function named(t: TFunction<'coach'>, roles: readonly Role[]): string {
  if (roles.length === 0) return '';
  if (roles[0] === roles[1]) return t('material.two', { pieces: pieceWords(t, roles[0]).plural });
  const names = roles.map((role) => t(`material.one.${ROLE_NAMES[role]}`));
  return listOf(t, names);
}

function kindOf({ won, lost, points }: Trade): TradeWords['kind'] {
  if (lost.length === 0) return won.length === 0 ? 'even' : 'wins';
  if (won.length === 0) return 'loses';
  if (Math.abs(points) <= 1) return 'trades';
  return points > 0 ? 'winsFor' : 'losesFor';
}

/** Undefined where naming the pieces would be too long or would hide a promotion. */
export function tradeWords(t: TFunction<'coach'>, trade: Trade): TradeWords | undefined {
  const { won, lost, hasPromotion } = trade;
  if (hasPromotion || Math.max(won.length, lost.length) > MOST_A_SIDE) return undefined;
  if (won.length + lost.length > MOST_IN_ALL) return undefined;
  return { kind: kindOf(trade), won: named(t, won), lost: named(t, lost) };
}
