/** Fixed keys keep node counts, and so the difficulty model's features, the same on every run. */
function scrambledKeys(seed: number): Int32Array {
  return Int32Array.from({ length: 16 * 64 }, (_, index) => {
    let bits = Math.imul(seed + index, 0x9e3779b1);
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return bits ^ (bits >>> 16);
  });
}

/** The two halves of a 64-bit key for each `piece << 6 | square`. */
export const Zobrist = { LOW: scrambledKeys(1), HIGH: scrambledKeys(5000) } as const;
