import type { SoundName } from '../../src/sound/sounds';
import { scatteredHertz, type Mode, type Recipe, type Strike } from './synthesis';

/** Wood loses a fixed share of its energy in each cycle, so its high modes die first. */
const wood = (hertz: number, gain: number, cycles: number): Mode => ({
  hertz,
  gain,
  decayMs: (1000 * cycles) / hertz,
});

/** A board on a table: uneven plate modes, strongest from 400 Hz up, where a phone's speaker works. */
const BOARD: readonly Mode[] = [
  wood(196, 0.35, 4),
  wood(317, 0.55, 5),
  wood(468, 1, 7),
  wood(641, 0.9, 8),
  wood(873, 0.8, 9),
  ...scatteredHertz(28, 1000, 7000).map((hertz, index) => wood(hertz, index % 2 === 0 ? 0.4 : -0.4, 11)),
];

/** A turned piece, damped by the fingers that hold it. A smaller one has a higher `lowest` mode. */
const piece = (lowest: number): Mode[] => [
  wood(lowest, 0.9, 14),
  wood(lowest * 1.83, -0.6, 16),
  wood(lowest * 2.91, 0.4, 18),
];

const setDown = (atMs: number, force: number, contactMs: number): Strike => ({
  atMs,
  force,
  contactMs,
  body: [...BOARD, ...piece(1180)],
});

const knockTogether = (atMs: number, force: number): Strike => ({
  atMs,
  force,
  contactMs: 0.2,
  body: [...piece(1180), ...piece(1570), ...piece(2090)],
});

/** A marimba bar under a soft mallet. Its overtone is tuned two octaves up. */
const note = (atMs: number, hertz: number, force: number, decayMs: number): Strike => ({
  atMs,
  force,
  contactMs: 450 / hertz,
  body: [
    { hertz, gain: 1, decayMs },
    { hertz: hertz * 4, gain: 0.9, decayMs: decayMs / 4 },
  ],
});

const PITCH = { F4: 349.23, A4: 440, C5: 523.25, E5: 659.26, G5: 783.99, B5: 987.77 };

/** A piece lands on its rim and settles flat, which is the second, lighter strike. */
export const RECIPES: Record<SoundName, Recipe> = {
  move: { lengthMs: 150, peakDecibels: -5, strikes: [setDown(0, 1, 0.55), setDown(11, 0.2, 0.8)] },
  capture: {
    lengthMs: 200,
    peakDecibels: -3,
    strikes: [knockTogether(0, 0.8), knockTogether(17, 0.2), setDown(48, 1, 0.4), setDown(58, 0.25, 0.7)],
  },
  check: {
    lengthMs: 280,
    peakDecibels: -3,
    strikes: [setDown(0, 1, 0.3), setDown(9, 0.25, 0.6), note(0, PITCH.B5, 0.8, 48)],
  },
  // The results start late, to follow the sound of the move that brings them.
  solved: {
    lengthMs: 900,
    peakDecibels: -17,
    strikes: [note(70, PITCH.C5, 0.7, 90), note(160, PITCH.E5, 0.8, 90), note(250, PITCH.G5, 1, 120)],
  },
  failed: {
    lengthMs: 750,
    peakDecibels: -18,
    strikes: [note(70, PITCH.A4, 0.9, 70), note(210, PITCH.F4, 1, 100)],
  },
};
