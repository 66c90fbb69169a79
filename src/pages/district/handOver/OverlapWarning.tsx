import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { listCalendarEntries } from '../../../database/queries/appointments';
import { findOverlappingEntry, type CalendarEntry } from '../../../domain/calendar/calendarEntry';
import { getDaySpan } from '../../../domain/calendar/timeSpan';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useTranslation } from '../../../hooks/useTranslation';

interface OverlapWarningProps {
  date: string;
  entries: readonly CalendarEntry[];
  recipient: { id: string; name: string };
}

export function OverlapWarning({
  date,
  entries,
  recipient,
}: OverlapWarningProps): ReactElement | null {
  const { t } = useTranslation('district');
  const recipientEntries = useLocalQuery(listCalendarEntries, recipient.id, getDaySpan(date)) ?? [];
  const count = entries.filter((entry) =>
    findOverlappingEntry(recipientEntries, entry, entry.id),
  ).length;
  if (count === 0) return null;
  return (
    <Banner tone="warning" message={t('transfer.overlaps', { count, name: recipient.name })} />
  );
}
