export { seededRandom } from '../../tools/seededRandom';

/** Shaped like a version 4 UUID, so that stored sizes are true to life. */
export function randomId(random: () => number): string {
  const hex = (digits: number): string =>
    Math.floor(random() * 16 ** digits)
      .toString(16)
      .padStart(digits, '0');
  return `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`;
}
