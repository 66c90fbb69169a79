export const DEFAULT_MINUTES_PER_STOP = 20;

/** Each further flat takes half as long as a house. */
export function estimateStopMinutes(minutesPerStop: number, flatCount: number): number {
  return minutesPerStop * Math.ceil((Math.max(1, flatCount) + 1) / 2);
}
