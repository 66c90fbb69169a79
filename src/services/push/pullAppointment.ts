import { findRecord } from '../../database/queries/records';
import type { EntityRecord } from '../../domain/entities/registry';
import type { Session } from '../session/session';

const PULL_WAIT_MS = 1500;

/** Pulls and returns the appointment. On a slow connection it returns the device's copy, if any. */
export async function pullAppointment(
  { sync, store }: Pick<Session, 'sync' | 'store'>,
  appointmentId: string | undefined,
): Promise<EntityRecord<'appointment'> | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, PULL_WAIT_MS)));
  await Promise.race([sync.syncRecords(), timeout]);
  clearTimeout(timer);
  return findRecord(store.db, 'appointment', appointmentId);
}
