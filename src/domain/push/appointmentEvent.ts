import type { EntityRecord } from '../entities/registry';

type Appointment = EntityRecord<'appointment'>;

export type AppointmentEventKind =
  'added' | 'changed' | 'done' | 'cancelled' | 'deleted' | 'handedOver' | 'confirmed' | 'noted';

/** What someone else did to one of a user's appointments. */
export interface AppointmentEvent {
  kind: AppointmentEventKind;
  appointmentId: string;
  streetLine: string;
  start: string;
  end: string;
}

export interface AppointmentEventBatch {
  /** One event for each appointment, earliest start first, at most `EVENTS_PER_BATCH`. */
  events: AppointmentEvent[];
  appointmentCount: number;
  /** The `after` parameter of the next request. */
  cursor: number;
}

export const EVENTS_PER_BATCH = 100;
/** Below the idle timeout of common proxies and mobile networks. */
export const LONG_POLL_SECONDS = 25;

export interface AppointmentEffect {
  kind: AppointmentEventKind;
  /** The state that its `userId` is told about. A former owner learns nothing of the new one. */
  appointment: Appointment;
}

/** What a write means to the appointment's owners. `before` or `after` is null if it is absent. */
export function listAppointmentEffects(
  before: Appointment | null,
  after: Appointment | null,
): AppointmentEffect[] {
  if (before && after && before.userId === after.userId) {
    return [{ kind: classifyUpdate(before, after), appointment: after }];
  }
  const effects: AppointmentEffect[] = [];
  if (before?.status === 'planned') {
    effects.push({ kind: after ? 'handedOver' : 'deleted', appointment: before });
  }
  if (after?.status === 'planned') effects.push({ kind: 'added', appointment: after });
  return effects;
}

function classifyUpdate(before: Appointment, after: Appointment): AppointmentEventKind {
  if (after.status === 'cancelled') return 'cancelled';
  if (after.status === before.status) return 'changed';
  return after.status === 'planned' ? 'added' : 'done';
}

/** Reduces `events`, oldest first, to the one of each appointment that its user needs most. */
export function collapseEvents(events: AppointmentEvent[]): AppointmentEvent[] {
  const eventsById = new Map<string, AppointmentEvent>();
  for (const event of events) {
    const earlierKind = eventsById.get(event.appointmentId)?.kind;
    const kind = earlierKind ? mergeKinds(earlierKind, event.kind) : event.kind;
    eventsById.set(event.appointmentId, { ...event, kind });
  }
  return [...eventsById.values()].sort((first, second) => first.start.localeCompare(second.start));
}

/** An edited new appointment stays new, and a customer's reply hides no change. */
function mergeKinds(
  earlier: AppointmentEventKind,
  later: AppointmentEventKind,
): AppointmentEventKind {
  if (later === 'changed' && earlier === 'added') return earlier;
  const isReply = later === 'confirmed' || later === 'noted';
  return isReply && earlier !== 'confirmed' ? earlier : later;
}
