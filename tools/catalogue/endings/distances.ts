import { readFileSync } from 'node:fs';
import { loadEndingTable } from '../../../src/catalogue/endingTables';
import { endingWith, forcesOf, rolesOn } from '../../../src/chess/endings/material';
import { movesToMate, NEVER } from '../../../src/chess/endings/table';
import { parseFen } from '../../../src/chess/fen';
import { opposite, Role, ROLE_NAMES } from '../../../src/chess/piece';
import { errorAt } from '../errors';

function distanceOf(fen: string): string {
  const position = parseFen(fen);
  const roles = rolesOn(position, forcesOf(position, position.turn));
  if (forcesOf(position, opposite(position.turn)).length > 0) {
    throw new Error(
      roles.length > 0 ? 'neither side has a lone king' : 'the lone king is to move, not the stronger side',
    );
  }
  if (roles.includes(Role.Pawn) || (roles.length > 1 && !endingWith(roles))) {
    throw new Error(
      `there is no table for ${roles.map((role) => ROLE_NAMES[role]).join(' and ')}, ` +
        'only for two rooks, queen, rook, two bishops, and bishop and knight',
    );
  }
  if (position.castling !== 0) throw new Error('the tables hold no position with a right to castle');
  const distance = movesToMate(loadEndingTable, position);
  return distance === NEVER ? 'draw' : String(distance);
}

/** An answer for each line that is not blank. Throws at the first that is no lone-king position. */
export function distancesIn(path: string): string[] {
  const lines = new TextDecoder().decode(readFileSync(path)).split(/\r\n|\r|\n/);
  return lines.flatMap((line, index) => {
    try {
      return line.trim() === '' ? [] : distanceOf(line);
    } catch (error) {
      throw errorAt(path, index + 1, error);
    }
  });
}
