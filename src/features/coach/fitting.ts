import { plainText } from './note';

/** Characters in three lines of the narrowest phone. */
export const NOTE_ROOM = 115;

/** A clause may open a sentence or not, so capitals come last. A square keeps its small letter. */
function withCapitals(text: string): string {
  return text.replace(
    /(^|\. )([a-z])(?![1-8])/g,
    (_, stop: string, letter: string) => stop + letter.toUpperCase(),
  );
}

/** The first of several wordings, fullest first, that a note has room for; failing that, the last. */
export function fitting(wordings: Iterable<string>): string {
  let text = '';
  for (text of wordings) if (plainText(text).length <= NOTE_ROOM) break;
  return withCapitals(text);
}
