import type { Locator } from '@playwright/test';
import art from '../../src/board/pieceArt.json';
import { COLOR_NAMES, colorOf, ROLE_NAMES, roleOf } from '../../src/chess/piece';
import type { Position } from '../../src/chess/position';
import { squareName, SQUARES } from '../../src/chess/square';

/** A position as "a1 white rook" and so on, in order. */
export function piecesIn({ board }: Position): string[] {
  return SQUARES.filter((square) => board[square] !== 0)
    .map(
      (square) =>
        `${squareName(square)} ${COLOR_NAMES[colorOf(board[square])]} ${ROLE_NAMES[roleOf(board[square])]}`,
    )
    .sort();
}

/**
 * The same list, from the picture: each piece in view is known by its outline and its paint, and placed by where it
 * lies on the screen. One that is drawn twice is listed twice, and one that fits no square is "astray".
 */
export function piecesDrawnOn(board: Locator): Promise<string[]> {
  return board.evaluate((element, { pieces, paint }) => {
    const squares = [...element.querySelectorAll<HTMLElement>('[data-testid^=square-]')].map((square) => ({
      name: square.dataset.testid?.slice(-2),
      box: square.getBoundingClientRect(),
    }));
    const outlines = element.querySelectorAll(':not(button) > svg > g > path:first-child');
    return [...outlines]
      .flatMap((outline) => {
        const role = Object.entries(pieces).find(([, { body }]) =>
          outline.getAttribute('d')?.endsWith(body[0]),
        );
        const drawn = outline.closest('svg')?.getBoundingClientRect();
        if (!role || !drawn || !outline.checkVisibility({ opacityProperty: true })) return [];
        const square = squares.find(({ box }) =>
          (['x', 'y', 'width'] as const).every((side) => Math.abs(box[side] - drawn[side]) < 1),
        );
        const color = outline.parentElement?.getAttribute('fill') === paint.white.fill ? 'white' : 'black';
        return `${square?.name ?? 'astray'} ${color} ${role[0]}`;
      })
      .sort();
  }, art);
}
