import moment from 'moment';
import { useMemo } from 'react';
import { listCalendarEntries } from '../../database/queries/appointments';
import { listStreetHouses } from '../../database/queries/planning';
import type { Street } from '../../domain/addresses/street';
import { getEntryState } from '../../domain/calendar/calendarEntry';
import { getDaySpan } from '../../domain/calendar/timeSpan';
import { addToDate } from '../../domain/dates/calendarDate';
import { proposeAppointmentUserId } from '../../domain/district/loan';
import type { EntityRecord } from '../../domain/entities/registry';
import { planStreet, type PlanOptions, type StreetPlan } from '../../domain/planning/streetPlan';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';

export interface PlanValues extends Pick<
  PlanOptions,
  'date' | 'startTime' | 'minutesPerStop' | 'order' | 'inclusions'
> {
  street: Street | null;
  /** Null for whoever has the street. */
  userId: string | null;
}

export interface AssignedPlan extends StreetPlan {
  assignee: EntityRecord<'user'>;
}

/** The days from Monday to Friday in the week after `today`. */
export function listNextWorkdays(today: string): string[] {
  return Array.from({ length: 7 }, (_, index) => addToDate(today, index + 1, 'days')).filter(
    (date) => moment(date).isoWeekday() <= 5,
  );
}

/** Undefined without a street, and while its inputs load. */
export function useStreetPlan(values: PlanValues): AssignedPlan | undefined {
  const { user } = useSession();
  const houses = useLocalQuery(listStreetHouses, values.street);
  const userId = values.userId ?? proposeAppointmentUserId(user, houses?.[0]);
  const assignee = useRecord('user', userId);
  const dayEntries = useLocalQuery(listCalendarEntries, userId, getDaySpan(values.date));

  return useMemo(() => {
    if (!values.street || !houses || !assignee || !dayEntries) return undefined;
    const busySpans = dayEntries.filter((entry) => getEntryState(entry) !== 'cancelled');
    return {
      assignee,
      ...planStreet(houses, { ...values, busySpans, isForMaster: assignee.role === 'master' }),
    };
  }, [values, houses, assignee, dayEntries]);
}
