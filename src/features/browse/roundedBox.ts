interface Box {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

/** Its outline as path data, so that many boxes can be one SVG path. */
export function roundedBox({ left, top, width, height }: Box, corner: number): string {
  const across = width - 2 * corner;
  const down = height - 2 * corner;
  const turn = (x: number, y: number): string => `a${corner} ${corner} 0 0 1 ${x * corner} ${y * corner}`;
  return `M${left + corner} ${top}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}
