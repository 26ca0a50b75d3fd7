import { Command, Option } from 'commander';
import { loadBundledCatalogue } from '../../../src/catalogue/bundled';
import { findProblem } from '../../../src/catalogue/findProblem';
import { mateLength, type Problem } from '../../../src/catalogue/puzzle';
import { ideaOf } from '../../../src/chess/ideas/ideaOf';
import { parseLine, solverTurns } from '../../../src/chess/line';
import { formatSan } from '../../../src/chess/san';
import { solutionNote } from '../../../src/features/coach/ideas/solutionNote';
import { coachLocales } from '../../../src/features/coach/locales';
import { plainText } from '../../../src/features/coach/note';
import { createTranslator } from '../../../src/i18n/translator';

const LONG_MATE = 5;

function kindsIn({ fen, moves }: Problem): string[] {
  const line = parseLine(fen, moves);
  return solverTurns([...line.keys()].slice(0, -1)).map((index) => ideaOf(line, index).kind);
}

function printShares(): void {
  const { puzzles } = loadBundledCatalogue();
  const all = puzzles.flatMap(kindsIn);
  const long = puzzles.filter((puzzle) => mateLength(puzzle) >= LONG_MATE).flatMap(kindsIn);
  const rows = [...new Set(all)].map((kind) => {
    const countIn = (kinds: string[]): number => kinds.filter((other) => other === kind).length;
    const shareOf = (kinds: string[]): number => Number(((100 * countIn(kinds)) / kinds.length).toFixed(1));
    return { kind, moves: countIn(all), '%': shareOf(all), [`% in mates of ${LONG_MATE}+`]: shareOf(long) };
  });
  console.table(rows.sort((first, second) => second.moves - first.moves));
  console.log(`${all.length} of the solver's moves come before the last.`);
}

function printNotes(id: string, language: string): void {
  const problem = findProblem(loadBundledCatalogue(), id);
  if (!problem) throw new Error(`No puzzle or exercise has the id "${id}"`);
  const t = createTranslator(language, [coachLocales]).getFixedT(null, 'coach');
  const line = parseLine(problem.fen, problem.moves);
  console.log(id);
  line.slice(1).forEach(({ before, move }, index) => {
    console.log(`  ${formatSan(before, move).padEnd(8)}${plainText(solutionNote(t, line, index + 1).text)}`);
  });
}

export const ideasCommand = new Command('ideas')
  .description(
    "print the coach's note on each move of some solutions or, with no id, how often each idea occurs",
  )
  .argument('[ids...]', 'puzzles or exercises')
  .addOption(new Option('--language <code>', 'of the notes').choices(['en', 'es']).default('en'))
  .action((ids: string[], { language }: { language: string }) => {
    if (ids.length === 0) printShares();
    for (const id of ids) printNotes(id, language);
  });
