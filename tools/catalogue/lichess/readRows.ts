import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { CsvError, type Info, parse } from 'csv-parse';
import { messageOf } from '../errors';

/** An unclosed quote would otherwise swallow the rest of a file of a gigabyte. */
const LONGEST_ROW = 10_000;

interface CsvRecord {
  readonly record: readonly string[];
  readonly info: Info;
}

function errorAt(path: string, line: unknown, cause: unknown): Error {
  return new Error(`${path}, line ${line}: ${messageOf(cause)}`);
}

async function* readRecords(path: string): AsyncGenerator<CsvRecord> {
  if (/\.(zst|zip|bz2)$/i.test(path))
    throw new Error(`${path}: unpack it first; only .csv and .csv.gz are read`);
  const parser = parse({
    bom: true,
    delimiter: [',', ';', '\t'],
    info: true,
    max_record_size: LONGEST_ROW,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  const unpacking = /\.gz$/i.test(path) ? [createGunzip()] : [];
  // A failure at any stage destroys the parser, and so is thrown by the loop below.
  pipeline([createReadStream(path), ...unpacking, parser], () => undefined);
  try {
    yield* parser;
  } catch (error) {
    throw error instanceof CsvError
      ? errorAt(path, error.lines, error)
      : new Error(`Cannot read ${path}: ${messageOf(error)}`);
  }
}

/** Spreadsheets and people vary a name's case and spacing: `Puzzle ID` is `PuzzleId`. */
function findColumns(header: readonly string[], columns: readonly string[]): number[] {
  const names = header.map((name) => name.replace(/[\s_-]/g, '').toLowerCase());
  return columns.map((column) => {
    const index = names.indexOf(column.toLowerCase());
    if (index < 0)
      throw new Error(`No ${column} column: the first row must be a header that names ${columns.join(', ')}`);
    if (index !== names.lastIndexOf(column.toLowerCase())) throw new Error(`Two columns are named ${column}`);
    return index;
  });
}

/**
 * Streams a CSV file, handing `parseRow` each row's fields for the named `columns`.
 * Whatever goes wrong, `parseRow`'s errors included, is thrown with the file and the line.
 */
export async function* readRows<Row>(
  path: string,
  columns: readonly string[],
  parseRow: (fields: string[]) => Row,
): AsyncGenerator<Row> {
  let header: { width: number; indexes: number[] } | undefined;
  for await (const { record, info } of readRecords(path)) {
    try {
      if (!header) {
        header = { width: record.length, indexes: findColumns(record, columns) };
        continue;
      }
      if (record.length !== header.width) {
        const advice = record.length > header.width ? ': quote any field with a comma, semicolon or tab' : '';
        throw new Error(`The row has ${record.length} fields and the header has ${header.width}${advice}`);
      }
      yield parseRow(header.indexes.map((index) => record[index].trim()));
    } catch (error) {
      throw errorAt(path, info.lines, error);
    }
  }
  if (!header) throw errorAt(path, 1, 'The file is empty');
}
