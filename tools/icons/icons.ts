import { Resvg, type RenderedImage } from '@resvg/resvg-js';
import { readFileSync } from 'node:fs';
import path from 'node:path';

interface Icon {
  pixels: number;
  /** SVG on a 1024 square, made of the artwork's `#board` and `#knight`. */
  drawing: string;
}

const BOARD = '<use href="#board"/>';
const KNIGHT = '<use href="#knight"/>';

/** Android's launchers promise to show only a central circle, 61% as wide as the layer. */
const SAFE_KNIGHT = `<g transform="translate(512 512) scale(.62) translate(-528 -540)">${KNIGHT}</g>`;

/** Themed icons keep only opacity, so the light fills become solid and the dark lines become gaps. */
const STENCIL = `
  <filter id="stencil" color-interpolation-filters="sRGB">
    <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  1.25 0 0 1 -1.125"/>
  </filter>
  <g filter="url(#stencil)">${SAFE_KNIGHT}</g>`;

const tile = (content: string): string => `
  <clipPath id="tile"><rect width="1024" height="1024" rx="228"/></clipPath>
  <g clip-path="url(#tile)">${BOARD}${content}</g>`;

export const ICONS = {
  icon: { pixels: 1024, drawing: BOARD + KNIGHT },
  'adaptive-background': { pixels: 432, drawing: BOARD },
  'adaptive-foreground': { pixels: 1024, drawing: SAFE_KNIGHT },
  'adaptive-monochrome': { pixels: 1024, drawing: STENCIL },
  splash: { pixels: 512, drawing: tile(KNIGHT) },
  favicon: {
    pixels: 48,
    drawing: tile(`<g transform="translate(512 512) scale(1.2) translate(-536 -526)">${KNIGHT}</g>`),
  },
} satisfies Record<string, Icon>;

export function renderIcon({ pixels, drawing }: Icon): RenderedImage {
  const artwork = readFileSync(path.join(__dirname, 'icon.svg'), 'utf8');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024"><defs>${artwork}</defs>${drawing}</svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  }).render();
}
