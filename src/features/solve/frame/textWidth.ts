/** Shares of the font size, rounded up from the sans face at its boldest. */
const GLYPH_WIDTHS: readonly (readonly [glyphs: string, width: number])[] = [
  [' ·.,:;’¡!iíjlI', 0.29],
  ['frt1', 0.46],
  ['mwMW…', 0.9],
];
const USUAL_WIDTH = 0.62;

/** About how wide a line will be, known before it is drawn and the same on every platform. */
export function textWidth(text: string, fontSize: number): number {
  const widthOf = (glyph: string): number =>
    GLYPH_WIDTHS.find(([glyphs]) => glyphs.includes(glyph))?.[1] ?? USUAL_WIDTH;
  return fontSize * [...text].reduce((sum, glyph) => sum + widthOf(glyph), 0);
}
