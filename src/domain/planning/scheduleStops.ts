import type { MinuteRange } from '../calendar/timeSpan';

export interface Stop {
  minutes: number;
  /** The time within which the stop must lie; null for any time. */
  allowedRange: MinuteRange | null;
}

type StopChooser<S> = (fittingStops: S[], pendingStops: S[], start: number) => S | undefined;

/**
 * Gives the stops consecutive slots of `freeRanges` in their order. A stop with an allowed range
 * moves out of order only as far as it must. Stops that do not fit are missing from the result.
 */
export function scheduleStops<S extends Stop>(
  stops: readonly S[],
  freeRanges: readonly MinuteRange[],
): Map<S, MinuteRange> {
  return fillRanges(stops, freeRanges, (fittingStops, pendingStops, start) => {
    function countUnschedulableStops(chosenStop: S): number {
      const restricted = pendingStops.filter((stop) => stop.allowedRange && stop !== chosenStop);
      const laterRanges = subtractRanges(freeRanges, [
        { start: 0, end: start + chosenStop.minutes },
      ]);
      return restricted.length - fillRanges(restricted, laterRanges, findMostUrgent).size;
    }

    const [nextStop] = fittingStops;
    const urgentStop = findMostUrgent(fittingStops);
    if (!nextStop || !urgentStop || nextStop === urgentStop) return nextStop;
    return countUnschedulableStops(nextStop) > countUnschedulableStops(urgentStop)
      ? urgentStop
      : nextStop;
  });
}

/** What is left of `ranges` without `busyRanges`, in the same order. */
export function subtractRanges(
  ranges: readonly MinuteRange[],
  busyRanges: readonly MinuteRange[],
): MinuteRange[] {
  let freeRanges = [...ranges];
  for (const busy of busyRanges) {
    freeRanges = freeRanges
      .flatMap(({ start, end }) => [
        { start, end: Math.min(end, busy.start) },
        { start: Math.max(start, busy.end), end },
      ])
      .filter(({ start, end }) => start < end);
  }
  return freeRanges;
}

function fillRanges<S extends Stop>(
  stops: readonly S[],
  freeRanges: readonly MinuteRange[],
  chooseStop: StopChooser<S>,
): Map<S, MinuteRange> {
  const slotsByStop = new Map<S, MinuteRange>();
  for (const range of freeRanges) {
    let { start } = range;
    while (start < range.end) {
      const pendingStops = stops.filter((stop) => !slotsByStop.has(stop));
      const fittingStops = pendingStops.filter((stop) => fitsRange(stop, start, range.end));
      const chosenStop = chooseStop(fittingStops, pendingStops, start);
      if (chosenStop) slotsByStop.set(chosenStop, { start, end: start + chosenStop.minutes });
      start = chosenStop ? start + chosenStop.minutes : findNextRangeStart(pendingStops, start);
    }
  }
  return slotsByStop;
}

function fitsRange({ minutes, allowedRange }: Stop, start: number, latestEnd: number): boolean {
  const end = start + minutes;
  return (
    end <= latestEnd && (!allowedRange || (allowedRange.start <= start && end <= allowedRange.end))
  );
}

function findMostUrgent<S extends Stop>(stops: S[]): S | undefined {
  const getDeadline = (stop: S): number => stop.allowedRange?.end ?? Infinity;
  const earliestDeadline = Math.min(...stops.map(getDeadline));
  return stops.find((stop) => getDeadline(stop) === earliestDeadline);
}

/** Infinity if no allowed range starts after `minute`. */
function findNextRangeStart(stops: readonly Stop[], minute: number): number {
  const starts = stops.map(({ allowedRange }) => allowedRange?.start ?? 0);
  return Math.min(...starts.filter((start) => start > minute));
}
