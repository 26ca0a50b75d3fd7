import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { WaveFile } from 'wavefile';

const SAMPLE_RATE = 24_000;
const SEED = 1851;
const FADE_OUT_MS = 30;

/** One way in which a body rings. */
export interface Mode {
  hertz: number;
  /** The time it takes to fall to 1/e. */
  decayMs: number;
  gain: number;
}

export interface Strike {
  atMs: number;
  body: readonly Mode[];
  force: number;
  /** How long the two things touch: felt is slow and dull, bare wood quick and bright. */
  contactMs: number;
}

export interface Recipe {
  lengthMs: number;
  peakDecibels: number;
  strikes: readonly Strike[];
}

const samplesIn = (milliseconds: number): number => Math.round((milliseconds * SAMPLE_RATE) / 1000);

/** Modes at seeded random pitches. Wood's upper modes lie too close to tell apart, and make its "tk". */
export function scatteredHertz(count: number, lowest: number, highest: number): number[] {
  const random = xoroshiro128plus(SEED);
  return Array.from(
    { length: count },
    (_, index) => lowest * (highest / lowest) ** ((index + uniformFloat64(random)) / count),
  );
}

/** The push of a strike, sample by sample: half a sine whose area is its force. */
function pushOf({ force, contactMs }: Strike): number[] {
  const length = samplesIn(contactMs);
  return Array.from(
    { length },
    (_, index) => ((force * Math.PI) / (2 * length)) * Math.sin((Math.PI * (index + 0.5)) / length),
  );
}

/** Adds a mode's answer to a push: a two-pole resonator, which rings as a decaying sine. */
function addRinging(samples: Float64Array, push: readonly number[], { hertz, decayMs, gain }: Mode): void {
  const turn = (2 * Math.PI * hertz) / SAMPLE_RATE;
  const kept = Math.exp(-1 / samplesIn(decayMs));
  let [last, beforeLast] = [0, 0];
  for (let index = 0; index < samples.length; index++) {
    const driven = gain * Math.sin(turn) * (push[index] ?? 0);
    [last, beforeLast] = [driven + 2 * kept * Math.cos(turn) * last - kept ** 2 * beforeLast, last];
    samples[index] += last;
  }
}

function synthesise({ lengthMs, peakDecibels, strikes }: Recipe): Float64Array {
  const samples = new Float64Array(samplesIn(lengthMs));
  for (const strike of strikes) {
    // One sample late, so that every sound starts from silence.
    const fromStrike = samples.subarray(samplesIn(strike.atMs) + 1);
    for (const mode of strike.body) addRinging(fromStrike, pushOf(strike), mode);
  }
  const scale = 10 ** (peakDecibels / 20) / Math.max(...samples.map(Math.abs));
  const fadeAt = (index: number): number =>
    Math.min(1, (samples.length - 1 - index) / samplesIn(FADE_OUT_MS));
  return samples.map((sample, index) => sample * scale * fadeAt(index));
}

/** A 16-bit mono WAV file. */
export function renderSound(recipe: Recipe): Uint8Array {
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '64', synthesise(recipe));
  wave.toBitDepth('16');
  return wave.toBuffer();
}
