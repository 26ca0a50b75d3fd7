import { loadEndingTable } from '../src/catalogue/endingTables';
import { movesToMate } from '../src/chess/endings/table';
import { legalMoves } from '../src/chess/rules';
import { formatUci } from '../src/chess/uci';
import { expect, test } from './fixtures';
import { drawnPosition, mateByBestPlay } from './loneKing';

test('offline, the lone king lasts as long as he can, and Take back restores the board', async ({ ana }) => {
  await ana.page.context().setOffline(true);
  await ana.tap('home-learn', 'open-ending-twoRooks', 'ending-play');
  const quickest = movesToMate(loadEndingTable, await drawnPosition(ana));
  const { mate, moves } = await mateByBestPlay(ana);
  await ana.expectBoard(mate);
  expect(moves).toBe(quickest);

  await ana.tap('ending-finish', 'summary-again');
  const start = await drawnPosition(ana);
  await ana.move(formatUci(legalMoves(start)[0]), 'touch drag');
  await ana.tap('ending-take-back');
  await ana.expectBoard(start);
  await ana.tap('back');
  await expect(ana.get('open-ending-twoRooks')).toHaveAccessibleName('Two rooks, 3 of 3 stars');
});
