/**
 * Named features, each a whole number or a flag, so that the trainer reads exactly what the trees are later
 * asked about. The model knows them by their order: changing any of them means training again.
 */
export type Measures = Readonly<Record<string, number | boolean>>;

export type Row = Int32Array;

export function rowOf(...groups: readonly Measures[]): Row {
  const values: number[] = [];
  for (const group of groups) for (const value of Object.values(group)) values.push(Number(value));
  return new Int32Array(values);
}

export function hundredths(value: number): number {
  return Math.round(100 * value);
}

export function sumOf<Item>(items: readonly Item[], measure: (item: Item) => number | boolean): number {
  let sum = 0;
  for (const item of items) sum += Number(measure(item));
  return sum;
}

export function countOf<Item>(items: readonly Item[], test: (item: Item) => boolean): number {
  return sumOf(items, test);
}

export function largestOf<Item>(items: readonly Item[], measure: (item: Item) => number, floor = 0): number {
  let largest = floor;
  for (const item of items) largest = Math.max(largest, measure(item));
  return largest;
}

export function joinRows(rows: readonly Row[]): Row {
  const joined = new Int32Array(sumOf(rows, (row) => row.length));
  let end = 0;
  for (const row of rows) {
    joined.set(row, end);
    end += row.length;
  }
  return joined;
}
