import { deriveRecordId } from '../../../src/domain/entities/recordId';
import { buildLineKey, type LineFacts } from '../statements/lineIdentity';

export function deriveBookingId(districtId: string, line: LineFacts, occurrence: number): string {
  return deriveRecordId(districtId, `bankBooking/${buildLineKey(line)}/${occurrence}`);
}

/** Returns a function that gives each new line the lowest occurrence whose booking id is free. */
export function createOccurrenceCounter(
  districtId: string,
  storedBookings: { id: string }[],
): (line: LineFacts) => number {
  const storedIds = new Set(storedBookings.map(({ id }) => id));
  const nextOccurrences = new Map<string, number>();
  return (line) => {
    const key = buildLineKey(line);
    let occurrence = nextOccurrences.get(key) ?? 0;
    while (storedIds.has(deriveBookingId(districtId, line, occurrence))) occurrence += 1;
    nextOccurrences.set(key, occurrence + 1);
    return occurrence;
  };
}
