import type { TFunction } from 'i18next';
import type { PlayedOn } from '../../chess/coach/playOn';
import type { Trade } from '../../chess/coach/trade';
import { COLOR_NAMES } from '../../chess/piece';
import { isCheckmate, isStalemate } from '../../chess/rules';
import { type Note, type NotePill, taggedMove } from './note';
import { tradeWords } from './tradeWords';

function materialSoFar(t: TFunction<'coach'>, trade: Trade | undefined): string {
  if (!trade) return t('playOn.canTakeBack');
  const words = tradeWords(t, trade);
  if (words) return t(`playOn.soFar.${words.kind}`, { ...words });
  if (trade.points === 0) return t('playOn.soFar.even');
  return t(`playOn.soFar.${trade.points > 0 ? 'pointsWon' : 'pointsLost'}`, {
    count: Math.abs(trade.points),
  });
}

/** Says only what is certain: a proved mate, stalemate, or the material that has changed hands. */
export function playOnNote(t: TFunction<'coach'>, playedOn: PlayedOn): Note {
  const { played, sequel, isWithheld, appMatesIn, playerMatesIn, isRecapture, trade } = playedOn;
  const opponent = t(`sides.${COLOR_NAMES[played.after.turn]}`);
  const names = { played: taggedMove(played), opponent };
  const stalemate: NotePill = { text: t('wrongMove.pill.stalemate'), mood: 'neutral' };
  const checkmate = t('playOn.pill.checkmate');
  if (isWithheld) return { text: t('playOn.withheld', names) };
  if (isCheckmate(played.after))
    return { text: t('playOn.playerMated', names), pill: { text: checkmate, mood: 'good' } };
  if (sequel.length === 0)
    return { text: t('wrongMove.stalemate', { ...names, defender: opponent }), pill: stalemate };

  const cast = { ...names, reply: taggedMove(sequel[0]), length: appMatesIn ?? playerMatesIn ?? 0 };
  if (isStalemate(sequel[0].after)) return { text: t('playOn.appStalemated', cast), pill: stalemate };
  if (appMatesIn === 1) return { text: t('playOn.appMated', cast), pill: { text: checkmate, mood: 'bad' } };
  if (appMatesIn)
    return { text: t('playOn.appMates', cast), pill: { text: t('playOn.pill.mateIn', cast), mood: 'bad' } };
  const answer = t(isRecapture ? 'playOn.tookBack' : 'playOn.answers', cast);
  return playerMatesIn
    ? {
        text: `${answer} ${t('playOn.playerMates', cast)}`,
        pill: { text: t('playOn.pill.mateIn', cast), mood: 'good' },
      }
    : {
        text: `${answer} ${materialSoFar(t, trade)}`,
        pill: { text: t('playOn.pill.noQuickMate'), mood: 'neutral' },
      };
}
