import type { TFunction } from 'i18next';
import type { Trade } from '../../chess/coach/trade';
import { type Role, ROLE_NAMES } from '../../chess/piece';

/** More pieces than these make a list that nobody can take in. */
const MOST_A_SIDE = 2;
const MOST_IN_ALL = 3;

interface TradeWords {
  readonly kind: 'even' | 'wins' | 'loses' | 'trades' | 'winsFor' | 'losesFor';
  readonly won: string;
  readonly lost: string;
}

function listOf(t: TFunction<'coach'>, roles: readonly Role[]): string {
  const [first = '', second] = roles.map((role) => t(`material.one.${ROLE_NAMES[role]}`));
  if (!second) return first;
  if (first !== second) return t('material.pair', { first, second });
  return t('material.two', { pieces: t(`material.several.${ROLE_NAMES[roles[0]]}`) });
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
  return { kind: kindOf(trade), won: listOf(t, won), lost: listOf(t, lost) };
}
