import { toLocalDate } from '../dates/calendarDate';
import type { EntityValues } from '../entities/registry';

type Appointment = Pick<EntityValues<'appointment'>, 'start' | 'status'>;

/** Today's first planned appointment, else today's last finished one, else the next planned one. */
export function findDoorAppointment<Item extends Appointment>(
  appointments: readonly Item[],
  today: string,
): Item | undefined {
  const fromToday = appointments
    .filter(({ start, status }) => status !== 'cancelled' && toLocalDate(start) >= today)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  const ofToday = fromToday.filter(({ start }) => toLocalDate(start) === today);
  const isPlanned = ({ status }: Item): boolean => status === 'planned';
  return ofToday.find(isPlanned) ?? ofToday.at(-1) ?? fromToday.find(isPlanned);
}

/** The appointment that work at the door is booked on: the opened one, or else one of today. */
export function findWorkAppointment<Item extends Appointment & { id: string }>(
  appointments: readonly Item[],
  openedId: string | undefined,
  today: string,
): Item | undefined {
  const openedAppointment = appointments.find(({ id }) => id === openedId);
  if (openedAppointment) return openedAppointment;
  const ofToday = appointments.filter(({ start }) => toLocalDate(start) === today);
  return findDoorAppointment(ofToday, today);
}
