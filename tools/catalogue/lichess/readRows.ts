import { errorAt } from '../errors';
import { csvRecords } from './csvRecords';

/** The order of the official file, whose older editions have no header. */
const OFFICIAL_COLUMNS = [
  'PuzzleId',
  'FEN',
  'Moves',
  'Rating',
  'RatingDeviation',
  'Popularity',
  'NbPlays',
  'Themes',
  'GameUrl',
];
/** The two fields of the opening may be left off the rows that have none. */
const OFFICIAL_WIDTHS = [OFFICIAL_COLUMNS.length, OFFICIAL_COLUMNS.length + 2];

interface RowFormat {
  readonly hasHeader: boolean;
  readonly widths: readonly number[];
  readonly indexes: readonly number[];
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

function formatOf(firstRow: readonly string[], columns: readonly string[]): RowFormat {
  const width = firstRow.length;
  const hasHeader = firstRow[OFFICIAL_COLUMNS.indexOf('FEN')]?.split('/').length !== 8;
  return {
    hasHeader,
    widths: !hasHeader && OFFICIAL_WIDTHS.includes(width) ? OFFICIAL_WIDTHS : [width],
    indexes: findColumns(hasHeader ? firstRow : OFFICIAL_COLUMNS.slice(0, width), columns),
  };
}

function fieldsOf(record: readonly string[], { widths, indexes }: RowFormat): string[] {
  if (widths.includes(record.length)) return indexes.map((index) => record[index].trim());
  const advice = record.length > widths[0] ? ': quote any field that holds the separator' : '';
  throw new Error(`The row has ${record.length} fields and should have ${widths.join(' or ')}${advice}`);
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
  let format: RowFormat | undefined;
  for await (const { record, info } of csvRecords(path)) {
    try {
      if (!format) {
        format = formatOf(record, columns);
        if (format.hasHeader) continue;
      }
      yield parseRow(fieldsOf(record, format));
    } catch (error) {
      throw errorAt(path, info.lines, error);
    }
  }
  if (!format) throw errorAt(path, 1, 'The file is empty');
}
