const START_TIME_MS = Date.parse('2027-01-04T09:00:00+01:00');

let startedAtMs = Date.now();

/** Every run starts at the same time, so that a seed gives the same events on any date. */
export function resetClock(): void {
  startedAtMs = Date.now();
}

export function getSimulatedNow(offsetMs = 0): Date {
  return new Date(START_TIME_MS + Date.now() - startedAtMs + offsetMs);
}
