const STEPS = [5, 10, 25, 50, 100, 250, 500, 1000];
const MOST_INTERVALS = 4;

/** Round ratings, lowest first, that enclose the given ones. */
export function axisTicks(ratings: readonly number[]): number[] {
  const ticksBy = (step: number): number[] => {
    const first = Math.floor(Math.min(...ratings) / step);
    const intervals = Math.max(1, Math.ceil(Math.max(...ratings) / step) - first);
    return Array.from({ length: intervals + 1 }, (_, index) => (first + index) * step);
  };
  const axes = STEPS.map(ticksBy);
  return axes.find((ticks) => ticks.length <= MOST_INTERVALS + 1) ?? axes[axes.length - 1];
}
