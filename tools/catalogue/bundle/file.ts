import { readFileSync } from 'node:fs';
import { printParseErrorCode, visit } from 'jsonc-parser';
import * as v from 'valibot';
import { LEVELS, type Puzzle, THEMES } from '../../../src/catalogue/puzzle';
import { errorAt } from '../errors';
import { replaceFile } from '../replaceFile';

const WholeNumber = v.pipe(v.number(), v.integer());

/** A proof needs the first three fields only. */
const PuzzleRecord = v.object({
  id: v.string(),
  fen: v.string(),
  moves: v.array(v.string()),
  mateIn: v.optional(WholeNumber),
  difficulty: v.optional(WholeNumber),
  theme: v.optional(v.picklist(THEMES)),
  level: v.optional(v.picklist(LEVELS)),
  indexInGroup: v.optional(WholeNumber),
  tags: v.optional(v.array(v.string())),
});
export type PuzzleRecord = Pick<Puzzle, 'id' | 'fen' | 'moves'> &
  Partial<Omit<Puzzle, 'tags'>> & { readonly tags?: readonly string[] };

interface Records {
  readonly records: { readonly puzzle: PuzzleRecord; readonly line: number }[];
  /** One for each element that is not a puzzle. */
  readonly faults: string[];
}

/** The line on which each element of the outermost array begins. Throws at a syntax error. */
function elementLines(text: string, path: string): number[] {
  const lines: number[] = [];
  const onValue = (
    _offset: number,
    _length: number,
    line: number,
    _column: number,
    place: () => unknown[],
  ): void => {
    if (place().length === 1) lines.push(line + 1);
  };
  visit(
    text,
    {
      onObjectBegin: onValue,
      onArrayBegin: onValue,
      onLiteralValue: (_value, ...where) => onValue(...where),
      onError: (code, _offset, _length, line) => {
        throw errorAt(path, line + 1, `not valid JSON (${printParseErrorCode(code)})`);
      },
    },
    { disallowComments: true },
  );
  return lines;
}

export function readRecords(path: string): Records {
  const text = new TextDecoder().decode(readFileSync(path));
  const lines = elementLines(text, path);
  const elements: unknown = JSON.parse(text);
  if (!Array.isArray(elements)) throw errorAt(path, 1, 'expected an array of puzzles');
  const read: Records = { records: [], faults: [] };
  elements.forEach((element, index) => {
    const line = lines[index];
    const { success, output: puzzle, issues } = v.safeParse(PuzzleRecord, element);
    if (success) read.records.push({ puzzle, line });
    else {
      const field = v.getDotPath(issues[0]) ?? 'record';
      read.faults.push(`${element?.id ?? 'No id'} (line ${line}): malformed ${field}: ${issues[0].message}`);
    }
  });
  return read;
}

/** For a file that is about to be built on, where a record that was skipped would be lost. */
export function readBundle(path: string): PuzzleRecord[] {
  const { records, faults } = readRecords(path);
  if (faults.length > 0) throw new Error(faults.map((fault) => `${path}: ${fault}`).join('\n'));
  return records.map(({ puzzle }) => puzzle);
}

/** One record a line. */
export function writeBundle(path: string, puzzles: readonly PuzzleRecord[]): void {
  replaceFile(path, `[\n${puzzles.map((puzzle) => JSON.stringify(puzzle)).join(',\n')}\n]\n`);
}
