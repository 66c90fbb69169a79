import type { AppointmentStatus } from '../entities/appointment';
import type { VisitOutcome } from '../entities/visit';
import type { TimeSpan } from './timeSpan';

/** An appointment with what the calendar shows of its property. */
export interface CalendarEntry extends TimeSpan {
  id: string;
  propertyId: string;
  userId: string;
  userName: string | null;
  tasks: string[];
  status: AppointmentStatus;
  /** The outcome of the appointment's latest visit. */
  visitOutcome: VisitOutcome | null;
  /** Null if the property is no longer assigned to the user. */
  street: string | null;
  houseNo: string | null;
  contactName: string | null;
}

export type EntryState = AppointmentStatus | VisitOutcome;

/** A visit outranks the status, which an office's concurrent edit can have superseded. */
export function getEntryState(entry: Pick<CalendarEntry, 'status' | 'visitOutcome'>): EntryState {
  return entry.visitOutcome ?? entry.status;
}

export function findOverlappingEntry(
  entries: readonly CalendarEntry[],
  span: TimeSpan,
  ignoredId?: string,
): CalendarEntry | undefined {
  return entries.find(
    ({ id, status, start, end }) =>
      id !== ignoredId && status !== 'cancelled' && start < span.end && end > span.start,
  );
}
