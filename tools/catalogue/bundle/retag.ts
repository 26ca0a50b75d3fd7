import { readFileSync } from 'node:fs';
import { tagsOf } from '../../../src/chess/patterns/tagsOf';
import { type PuzzleRecord, writeBundle } from './file';

/** Brings a bundle's tags up to date, leaving every other field as it is. Returns how many records changed. */
export function retag(path: string): number {
  const records: PuzzleRecord[] = JSON.parse(readFileSync(path, 'utf8'));
  const retagged = records.map((record) => {
    const tags = tagsOf(record.fen, record.moves);
    return { ...record, tags: tags.length > 0 ? tags : undefined };
  });
  writeBundle(path, retagged);
  return retagged.filter(({ tags }, index) => tags?.join() !== records[index].tags?.join()).length;
}
