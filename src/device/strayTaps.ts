import type { GestureResponderEvent, View } from 'react-native';
import { create } from 'zustand';

/**
 * The one guard against double taps. When a tap puts something else under the finger (a screen, a dialog, another
 * button), that spot alone is shielded for a moment. A tap anywhere else, or on a control that has stayed, counts.
 */

/** The slowest double click that systems allow by default. */
const DOUBLE_TAP_MS = 500;
/** How far the second half of a double tap may land from the first, in points. */
export const SHIELD_REACH = 22;
/** Too short to take in a screen that came unasked, and to aim at something on it. */
const REACTION_MS = 400;

export interface Spot {
  readonly x: number;
  readonly y: number;
}

let lastTap: (Spot & { readonly control: string }) | undefined;
let expiry: ReturnType<typeof setTimeout> | undefined;

export const useShield = create<{ readonly spot?: Spot; readonly coversAll?: boolean }>(() => ({}));

function forgetTap(): void {
  clearTimeout(expiry);
  lastTap = undefined;
  if (useShield.getState().spot) useShield.setState({ spot: undefined });
}

function forgetTapSoon(): void {
  clearTimeout(expiry);
  expiry = setTimeout(forgetTap, DOUBLE_TAP_MS);
}

/** Where on the screen a finger or a mouse pressed. A key or a screen reader presses nowhere. */
export function spotOf(event: GestureResponderEvent | undefined): Spot | undefined {
  const { pageX, pageY, detail }: { pageX?: number; pageY?: number; detail?: number } =
    event?.nativeEvent ?? {};
  return pageX === undefined || pageY === undefined || detail === 0 ? undefined : { x: pageX, y: pageY };
}

export function noteTap(control: string, spot: Spot | undefined): void {
  forgetTap();
  if (!spot) return;
  lastTap = { ...spot, control };
  forgetTapSoon();
}

/** To be called when what lies under the finger changes. With `control`, only if that is what was tapped. */
export function shieldLastTap(control = lastTap?.control): void {
  if (!lastTap || control !== lastTap.control) return;
  useShield.setState({ spot: lastTap });
  forgetTapSoon();
}

/** To be called when the app moves on by itself, since a finger may be on its way to what was there. */
export function shieldWholeScreen(): void {
  useShield.setState({ coversAll: true });
  setTimeout(() => useShield.setState({ coversAll: false }), REACTION_MS);
}

/** A phone may have aimed a tap before the shield was drawn, so controls ask as well. */
export function isShielded(spot: Spot): boolean {
  const { spot: shield, coversAll = false } = useShield.getState();
  if (coversAll || !shield) return coversAll;
  return Math.max(Math.abs(spot.x - shield.x), Math.abs(spot.y - shield.y)) < SHIELD_REACH - 1;
}

/** The control that was tapped is there again, so another tap means "once more". */
export function admitTapsFor(control: string): void {
  if (control === lastTap?.control) forgetTap();
}

/** Takes the shield off a view on which every touch is meant. */
export function admitTapsOn(view: View | null): void {
  const tap = lastTap;
  if (!tap || !useShield.getState().spot) return;
  view?.measure((_x, _y, width, height, left, top) => {
    const isOnView = tap.x >= left && tap.x <= left + width && tap.y >= top && tap.y <= top + height;
    if (isOnView && tap === lastTap) forgetTap();
  });
}
