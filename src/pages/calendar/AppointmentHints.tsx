import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { listCalendarEntries } from '../../database/queries/appointments';
import { findOverlappingEntry } from '../../domain/calendar/calendarEntry';
import {
  isWithinPreferredWindow,
  parsePreferredWindow,
} from '../../domain/calendar/preferredWindow';
import { addDays, toLocalDate, toTimestamp } from '../../domain/dates/calendarDate';
import type { EntityInput } from '../../domain/entities/registry';
import { isDuplicateAppointment } from '../../domain/planning/duplicateAppointments';
import { isStatutoryTask } from '../../domain/statutoryChecks/statutoryTasks';
import { useBackfill } from '../../hooks/useBackfill';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePropertyRecords, useRecord } from '../../hooks/useRecord';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { LoanHint } from '../district/LoanHint';
import { PlannedCheckHints } from '../statutoryChecks/PlannedCheckHints';
import { useDayOffText } from './useDayOffText';
import { useEntryLabels } from './useEntryLabels';
import { usePreferredWindowText } from './usePreferredWindowText';

interface AppointmentHintsProps {
  /** As it would be saved. */
  appointment: Omit<EntityInput<'appointment'>, 'propertyId'> & { propertyId: string | null };
  /** The stored appointment that saving changes or closes. */
  replacedId: string | undefined;
}

/** Warnings that do not block saving. */
export function AppointmentHints({ appointment, replacedId }: AppointmentHintsProps): ReactElement {
  const { t } = useTranslation(['calendar', 'sync']);
  const { formatDateTime, formatTimeRange } = useFormat();
  const { getAddressLabel } = useEntryLabels();
  const getWindowText = usePreferredWindowText();
  const today = useToday();
  const backfill = useBackfill();
  const { propertyId, userId, start, end } = appointment;
  const { preferredWindow = null, status = 'planned', tasks = [], unitIds = [] } = appointment;
  const date = toLocalDate(start);
  // An appointment of the day before can last past midnight.
  const nearbySpan = { start: toTimestamp(addDays(date, -1)), end };
  const nearbyEntries = useLocalQuery(listCalendarEntries, userId, nearbySpan);
  const propertyAppointments = usePropertyRecords('appointment', propertyId ?? '');
  const property = useRecord('property', propertyId);
  const user = useRecord('user', userId);
  const dayOffText = useDayOffText(userId)(date);

  const isPlanned = status === 'planned';
  const overlap = findOverlappingEntry(nearbyEntries ?? [], appointment, replacedId);
  const duplicate = propertyAppointments?.find(
    (other) =>
      other.id !== replacedId && isDuplicateAppointment(other, { start, status, tasks, unitIds }),
  );
  const replaced = propertyAppointments?.find(({ id }) => id === replacedId);
  const preferred = parsePreferredWindow(preferredWindow);
  const messages = [
    isPlanned && date < today && t('pastHint'),
    isPlanned && dayOffText && t('dayOffHint', { reason: dayOffText }),
    overlap &&
      t('overlapHint', {
        address: getAddressLabel(overlap),
        time: formatTimeRange(overlap.start, overlap.end),
      }),
    backfill && t('sync:backfill.overlapsUnchecked'),
    duplicate && t('duplicateHint', { time: formatDateTime(duplicate.start) }),
    preferred &&
      !isWithinPreferredWindow(preferred, appointment) &&
      t('outsideWindowHint', { preferredWindow: getWindowText(preferredWindow) }),
  ];

  return (
    <>
      {messages.map((message) =>
        message ? <Banner key={message} tone="warning" message={message} /> : null,
      )}
      {isPlanned && property && user && tasks.some(isStatutoryTask) && (
        <PlannedCheckHints
          propertyId={property.id}
          tasks={tasks}
          date={date}
          user={user}
          isNewDate={!replaced || toLocalDate(replaced.start) !== date}
        />
      )}
      {property && user && <LoanHint properties={[property]} user={user} />}
    </>
  );
}
