import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { CsvError, type Info, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { errorAt, messageOf } from '../errors';

const DELIMITERS = [',', ';', '\t'];
/** An unclosed quote would otherwise swallow the rest of a file of a gigabyte. */
const LONGEST_ROW = 10_000;
const DIALECT: Options = {
  bom: true,
  // The first line that people add so that Excel finds the separator.
  comment: 'sep=',
  comment_no_infix: true,
  max_record_size: LONGEST_ROW,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  skip_records_with_empty_values: true,
  trim: true,
};

interface CsvRecord {
  readonly record: readonly string[];
  readonly info: Info;
}

/** The one that parts the first row into most fields. csv-parse's `delimiter_auto` throws at a quote or a BOM. */
function delimiterOf(start: Buffer): string {
  const widths = DELIMITERS.map(
    (delimiter) => parseAtOnce(start, { ...DIALECT, delimiter, quote: false, to: 1 }).flat().length,
  );
  return DELIMITERS[widths.indexOf(Math.max(...widths))];
}

/** A failure at any stage of a pipeline destroys the last, and so is thrown to whoever reads it. */
const leaveToReader = (): void => undefined;

export async function* csvRecords(path: string): AsyncGenerator<CsvRecord> {
  if (/\.(zst|zip|bz2)$/i.test(path))
    throw new Error(`${path}: unpack it first; only .csv and .csv.gz are read`);
  try {
    const file = createReadStream(path);
    const bytes: Readable = /\.gz$/i.test(path) ? pipeline(file, createGunzip(), leaveToReader) : file;
    await once(bytes, 'readable');
    const start: Buffer | null = bytes.read();
    if (!start) return;
    bytes.unshift(start);
    yield* pipeline(bytes, parse({ ...DIALECT, delimiter: delimiterOf(start), info: true }), leaveToReader);
  } catch (error) {
    throw error instanceof CsvError
      ? errorAt(path, error.lines, error)
      : new Error(`Cannot read ${path}: ${messageOf(error)}`);
  }
}
