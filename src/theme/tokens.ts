import tokens from './tokens.json';

export const {
  radius,
  space,
  size,
  avatar: avatarColors,
  board: boardColors,
  figurine: figurineColors,
  tintOpacity,
} = tokens;

/** Wider windows keep their content in a column of this width. */
export const COLUMN_WIDTH = 560;
/** The same for screens that have two columns or a grid. */
export const WIDE_WIDTH = 1080;

export const MOTION_MS = 180;

/** `color` is written as #RRGGBB. */
export function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The faint fill and edge of a surface that carries an accent. */
export function tinted(accent: string): { backgroundColor: string; borderColor: string } {
  return {
    backgroundColor: withOpacity(accent, tintOpacity.wash),
    borderColor: withOpacity(accent, tintOpacity.edge),
  };
}
