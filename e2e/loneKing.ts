import { loadEndingTable } from '../src/catalogue/endingTables';
import { quickestMoves } from '../src/chess/endings/bestPlay';
import { Color, makePiece, Role, ROLE_NAMES } from '../src/chess/piece';
import { Position } from '../src/chess/position';
import { isCheckmate } from '../src/chess/rules';
import { parseSquare } from '../src/chess/square';
import { formatUci } from '../src/chess/uci';
import type { Driver } from '../tools/browser/driver';

/** From the drawing, once it is the player's turn. */
export async function drawnPosition(app: Driver) {
  await app.myTurn();
  await app.get('sliding-piece').waitFor({ state: 'hidden' });
  const position = new Position();
  for (const [square, color, name] of (await app.drawnBoard()).map((piece) => piece.split(' '))) {
    const role = Object.values(Role).find((candidate) => ROLE_NAMES[candidate] === name)!;
    position.place(makePiece(color === 'white' ? Color.White : Color.Black, role), parseSquare(square));
  }
  return position;
}

/** Gives the mate, and the moves that it took. */
export async function mateByBestPlay(app: Driver) {
  for (let moves = 1; ; moves++) {
    const position = await drawnPosition(app);
    const [move] = quickestMoves(loadEndingTable, position);
    await app.move(formatUci(move));
    if (isCheckmate(position.after(move))) return { mate: position.after(move), moves };
  }
}
