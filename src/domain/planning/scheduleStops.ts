import type { MinuteRange } from '../calendar/timeSpan';

interface Stop {
  /** The time within which the stop must lie; null for any time. */
  allowedRange: MinuteRange | null;
}

interface WorkingDay extends MinuteRange {
  minutesPerStop: number;
  busyRanges: readonly MinuteRange[];
}

type StopChooser<S> = (fittingStops: S[], pendingStops: S[], slot: MinuteRange) => S | undefined;

/**
 * Gives the stops consecutive free slots in their order. A stop with an allowed range moves out of
 * order only as far as it must. Stops that do not fit are missing from the result.
 */
export function scheduleStops<S extends Stop>(
  stops: readonly S[],
  day: WorkingDay,
): Map<S, MinuteRange> {
  return fillSlots(stops, day, (fittingStops, pendingStops, slot) => {
    function countUnschedulableStops(chosenStop: S | undefined): number {
      const restricted = pendingStops.filter((stop) => stop.allowedRange && stop !== chosenStop);
      return (
        restricted.length - fillSlots(restricted, { ...day, start: slot.end }, findMostUrgent).size
      );
    }

    const [nextStop] = fittingStops;
    const urgentStop = findMostUrgent(fittingStops);
    return countUnschedulableStops(nextStop) > countUnschedulableStops(urgentStop)
      ? urgentStop
      : nextStop;
  });
}

function fillSlots<S extends Stop>(
  stops: readonly S[],
  day: WorkingDay,
  chooseStop: StopChooser<S>,
): Map<S, MinuteRange> {
  const slotsByStop = new Map<S, MinuteRange>();
  let slot = findFreeSlot(day, day.start);
  while (slot.end <= day.end) {
    const pendingStops = stops.filter((stop) => !slotsByStop.has(stop));
    const chosenStop = chooseStop(
      pendingStops.filter((stop) => fitsSlot(stop, slot)),
      pendingStops,
      slot,
    );
    if (chosenStop) slotsByStop.set(chosenStop, slot);
    slot = findFreeSlot(day, chosenStop ? slot.end : findNextRangeStart(pendingStops, slot.start));
  }
  return slotsByStop;
}

function findFreeSlot(day: WorkingDay, start: number): MinuteRange {
  const end = start + day.minutesPerStop;
  const overlap = day.busyRanges.find((busy) => busy.start < end && busy.end > start);
  return overlap ? findFreeSlot(day, overlap.end) : { start, end };
}

function fitsSlot({ allowedRange }: Stop, slot: MinuteRange): boolean {
  return !allowedRange || (allowedRange.start <= slot.start && slot.end <= allowedRange.end);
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
