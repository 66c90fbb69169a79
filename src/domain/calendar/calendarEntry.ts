import type { AppointmentStatus } from '../entities/appointment';
import type { VisitOutcome } from '../entities/visit';
import type { NoticeSummary } from '../notices/noticeState';
import { isOverlapping, type TimeSpan } from './timeSpan';

/** An appointment with what the calendar shows of its property. */
export interface CalendarEntry extends TimeSpan {
  id: string;
  propertyId: string;
  userId: string;
  userName: string | null;
  tasks: string[];
  unitIds: string[];
  status: AppointmentStatus;
  /** The outcome of the visit that gave the appointment its status. */
  visitOutcome: VisitOutcome | null;
  /** Null if the property is no longer assigned to the user. */
  street: string | null;
  houseNo: string | null;
  contactName: string | null;
  /** Set by `addNoticeSummaries`, if the appointment has notices. */
  noticeSummary?: NoticeSummary;
}

export type EntryState = AppointmentStatus | VisitOutcome;

export function getEntryState(entry: Pick<CalendarEntry, 'status' | 'visitOutcome'>): EntryState {
  return entry.visitOutcome ?? entry.status;
}

export function findOverlappingEntry(
  entries: readonly CalendarEntry[],
  span: TimeSpan,
  ignoredId?: string,
): CalendarEntry | undefined {
  return entries.find(
    (entry) => entry.id !== ignoredId && entry.status !== 'cancelled' && isOverlapping(entry, span),
  );
}

export interface StreetGroup extends Pick<CalendarEntry, 'street' | 'userId' | 'userName'> {
  entries: CalendarEntry[];
}

/** Splits each user's entries, which are ordered by time, wherever the street changes. */
export function groupConsecutiveByStreet(entries: readonly CalendarEntry[]): StreetGroup[] {
  const groups: StreetGroup[] = [];
  for (const entry of entries) {
    const { street, userId, userName } = entry;
    const lastGroup = groups.findLast((group) => group.userId === userId);
    if (lastGroup?.street === street) lastGroup.entries.push(entry);
    else groups.push({ street, userId, userName, entries: [entry] });
  }
  return groups;
}

/** The first open entry from `earliestStart` on, or else the first one that was skipped. */
export function findNextStop(
  entries: readonly CalendarEntry[],
  earliestStart = '',
): CalendarEntry | undefined {
  const openEntries = entries.filter((entry) => getEntryState(entry) === 'planned');
  return openEntries.find(({ start }) => start >= earliestStart) ?? openEntries[0];
}
