import { existsSync, readFileSync } from 'node:fs';
import type { AnswerRecords } from '../../../src/catalogue/bundledAnswers';
import { packTurn } from '../../../src/chess/coach/packedAnswers';
import { parseLine, solverTurns } from '../../../src/chess/line';
import { formatUci, parseUci } from '../../../src/chess/uci';
import { contentId } from '../identity';
import type { PuzzleLine } from '../puzzleLine';
import { replaceFile } from '../replaceFile';
import { verdictOf } from './score';
import type { Findings } from './workFile';

const SEAL_LENGTH = 4;

function sealOf(puzzle: PuzzleLine): string {
  return contentId(puzzle).slice(-SEAL_LENGTH);
}

export function isRecordOf(record: string | undefined, puzzle: PuzzleLine): record is string {
  return record?.startsWith(`${sealOf(puzzle)} `) ?? false;
}

export function packRecord(puzzle: PuzzleLine, findings: Findings): string {
  const turns = solverTurns(parseLine(puzzle.fen, puzzle.moves)).map(({ before }, turn) =>
    packTurn(before, (move) => {
      const found = findings[turn][formatUci(move)];
      return found && { reply: parseUci(before.after(move), found[0]), verdict: verdictOf(found[1]) };
    }),
  );
  return [sealOf(puzzle), ...turns].join(' ');
}

export function readAnswers(path: string): AnswerRecords {
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {};
}

/** One record a line. */
export function writeAnswers(path: string, records: AnswerRecords): void {
  replaceFile(path, `${JSON.stringify(records, null, 2)}\n`);
}
