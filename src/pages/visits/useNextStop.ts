import { StackActions, useNavigation } from '@react-navigation/native';
import { useLayout, useToast } from '../../components';
import { listCalendarEntries } from '../../database/queries/appointments';
import { findNextStop } from '../../domain/calendar/calendarEntry';
import { getDaySpan } from '../../domain/calendar/timeSpan';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';
import type { VisitOutcome } from '../../domain/entities/visit';
import { usePlatform } from '../../hooks/usePlatform';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

export interface Stop {
  propertyId: string;
  appointmentId: string;
}

interface NextStopActions {
  /**
   * Today's next open stop, if any. Call it before saving the visit: a query after the commit
   * would wait while the screens that are about to close render the saved visit.
   */
  loadNextStop(): Promise<Stop | undefined>;
  /** Confirms the visit's `outcome`, and opens `stop` or else the calendar. */
  openNextStop(stop: Stop | undefined, outcome: VisitOutcome): void;
}

/** Leads on from the visit of `appointment` at the street line `address`. */
export function useNextStop(
  appointment: EntityRecord<'appointment'>,
  address: string,
): NextStopActions {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const { db } = useSession().store;
  const { clock } = usePlatform();
  const { isWide } = useLayout();
  const { showToast } = useToast();
  const { getValueLabel } = useRecordLabels();

  return {
    async loadNextStop() {
      const entries = await listCalendarEntries(
        db,
        appointment.userId,
        getDaySpan(toLocalDate(clock.getNow())),
      );
      const otherEntries = entries.filter(({ id }) => id !== appointment.id);
      const entry = findNextStop(otherEntries, appointment.start);
      return entry && { propertyId: entry.propertyId, appointmentId: entry.id };
    },
    openNextStop(stop, outcome) {
      showToast(t('finished', { address, outcome: getValueLabel('visitOutcome', outcome) }));
      if (stop && !isWide) {
        navigation.dispatch(StackActions.popToTop());
        navigation.navigate('Property', stop);
      } else {
        const params = { date: toLocalDate(clock.getNow()), stop };
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Calendar', params }));
      }
    },
  };
}
