import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

import { RECIPES } from './recipes';
import { renderSound } from './synthesis';

const FULL_SCALE = 2 ** 15;
const samplesOf = (file: Uint8Array) => Array.from(new WaveFile(file).getSamples() as Float64Array);
const bundled = (name: string) => samplesOf(readFileSync(`assets/sounds/${name}.wav`));
const peakOf = (samples: number[]) => Math.max(...samples.map(Math.abs));

describe.each(Object.entries(RECIPES))('the %s sound', (name, recipe) => {
  const samples = bundled(name);

  test('is what its recipe makes, to within rounding', () => {
    const fresh = samplesOf(renderSound(recipe));
    expect(fresh).toHaveLength(samples.length);
    expect(peakOf(fresh.map((sample, index) => sample - samples[index]))).toBeLessThanOrEqual(1);
  });

  test('starts and ends in silence, so that it cannot click', () => {
    expect(samples[0]).toBe(0);
    expect(peakOf(samples.slice(-100))).toBeLessThan(FULL_SCALE / 1000);
  });

  test.each(['solved', 'failed'])('does not clip when the %s sound plays over it', (result) => {
    expect(peakOf(samples) + peakOf(bundled(result))).toBeLessThan(FULL_SCALE);
  });
});
