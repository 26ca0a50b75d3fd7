import type { PuzzleRecord } from '../bundle/file';
import { contentId } from '../identity';
import { findStockfish } from '../stockfish';
import { onEveryCore } from '../workers';
import { isRecordOf, packRecord, readAnswers, writeAnswers } from './answersFile';
import type { AnswerOrder } from './worker';
import { appendFindings, type Findings, openWorkFile } from './workFile';

const REPORT_EVERY_MS = 30_000;

export interface AnsweringOptions {
  readonly answers: string;
  readonly work: string;
  readonly stockfish: string;
}

function turnsIn(puzzles: readonly PuzzleRecord[]): number {
  return puzzles.reduce((turns, { moves }) => turns + moves.length / 2, 0);
}

async function analyse(
  puzzles: readonly PuzzleRecord[],
  stockfish: string,
  keep: (key: string, findings: Findings) => void,
): Promise<void> {
  const start = performance.now();
  const done: PuzzleRecord[] = [];
  const reporting = setInterval(() => {
    const minutesLeft = ((turnsIn(puzzles) / turnsIn(done) - 1) * (performance.now() - start)) / 60_000;
    console.log(`Answered ${done.length} of ${puzzles.length}; minutes left: ${Math.ceil(minutesLeft)}`);
  }, REPORT_EVERY_MS).unref();
  const waiting = puzzles.values();
  await onEveryCore<AnswerOrder, Findings>(require.resolve('./worker'), puzzles.length, async (answer) => {
    for (const puzzle of waiting) {
      keep(contentId(puzzle), await answer({ stockfish, fen: puzzle.fen, moves: puzzle.moves }));
      done.push(puzzle);
    }
  });
  clearInterval(reporting);
}

/** Analyses only the puzzles that neither file holds. Each is in the work file as soon as it is done. */
export async function answerAll(
  puzzles: readonly PuzzleRecord[],
  { answers, work, stockfish }: AnsweringOptions,
): Promise<void> {
  const kept = readAnswers(answers);
  const found = openWorkFile(work);
  const open = puzzles.filter(
    (puzzle) => !found.has(contentId(puzzle)) && !isRecordOf(kept[puzzle.id], puzzle),
  );
  console.log(`Puzzles and exercises to answer: ${open.length} of ${puzzles.length}`);
  if (open.length > 0) {
    await analyse(open, findStockfish(stockfish), (key, findings) => {
      appendFindings(work, key, findings);
      found.set(key, findings);
    });
  }
  const records = puzzles.map((puzzle) => {
    const findings = found.get(contentId(puzzle));
    return [puzzle.id, findings ? packRecord(puzzle, findings) : kept[puzzle.id]];
  });
  writeAnswers(answers, Object.fromEntries(records));
  console.log(`Wrote ${answers}`);
}
