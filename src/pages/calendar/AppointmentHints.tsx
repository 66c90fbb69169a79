import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { listCalendarEntries } from '../../database/queries/appointments';
import { findOverlappingEntry } from '../../domain/calendar/calendarEntry';
import {
  isWithinPreferredWindow,
  parsePreferredWindow,
} from '../../domain/calendar/preferredWindow';
import { getDaySpan } from '../../domain/calendar/timeSpan';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { LoanHint } from '../district/LoanHint';
import { toTimeSpan, type AppointmentFormValues } from './appointmentForm';
import { useEntryLabels } from './useEntryLabels';
import { usePreferredWindowText } from './usePreferredWindowText';

export function AppointmentHints({ values }: { values: AppointmentFormValues }): ReactElement {
  const { t } = useTranslation('calendar');
  const { appointmentId } = useRouteParams<'AppointmentEditor'>();
  const { formatTimeRange } = useFormat();
  const { getAddressLabel } = useEntryLabels();
  const getWindowText = usePreferredWindowText();
  const dayEntries = useLocalQuery(listCalendarEntries, values.userId, getDaySpan(values.date));
  const property = useRecord('property', values.propertyId);
  const user = useRecord('user', values.userId);

  const span = toTimeSpan(values);
  const overlap = findOverlappingEntry(dayEntries ?? [], span, appointmentId);
  const preferred = parsePreferredWindow(values.preferredWindow);

  return (
    <>
      {overlap && (
        <Banner
          tone="warning"
          message={t('overlapHint', {
            address: getAddressLabel(overlap),
            time: formatTimeRange(overlap.start, overlap.end),
          })}
        />
      )}
      {preferred && !isWithinPreferredWindow(preferred, span) && (
        <Banner
          tone="warning"
          message={t('outsideWindowHint', {
            preferredWindow: getWindowText(values.preferredWindow),
          })}
        />
      )}
      {property && user && <LoanHint properties={[property]} user={user} />}
    </>
  );
}
