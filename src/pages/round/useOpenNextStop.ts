import { StackActions, useNavigation } from '@react-navigation/native';
import { useLayout, useToast } from '../../components';
import { listCalendarEntries } from '../../database/queries/appointments';
import { getRecord } from '../../database/queries/records';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { findNextStop } from '../../domain/appointments/calendarEntry';
import { getDaySpan } from '../../domain/appointments/timeSpan';
import { getToday } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';
import type { VisitOutcome } from '../../domain/entities/visit';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

/** Confirms a finished visit and opens today's next stop, or the calendar if none is left. */
export function useOpenNextStop(
  appointment: EntityRecord<'appointment'>,
): (outcome: VisitOutcome) => Promise<void> {
  const { t } = useTranslation('round');
  const navigation = useNavigation();
  const { db } = useSession().store;
  const { isWide } = useLayout();
  const { showToast } = useToast();
  const { getValueLabel } = useRecordLabels();

  return async (outcome) => {
    const date = getToday();
    const address = formatStreetLine(await getRecord(db, 'property', appointment.propertyId));
    const entries = await listCalendarEntries(db, appointment.userId, getDaySpan(date));
    const nextStop = findNextStop(entries, appointment.start);
    const stop = nextStop && { propertyId: nextStop.propertyId, appointmentId: nextStop.id };

    showToast(t('finished', { address, outcome: getValueLabel('visitOutcome', outcome) }));
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'Calendar',
        params: { date, stop: isWide ? stop : undefined },
      }),
    );
    if (stop && !isWide) navigation.navigate('Property', stop);
  };
}
