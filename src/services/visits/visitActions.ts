import { markFlats } from '../../database/queries/visits';
import type { EntityRecord } from '../../domain/entities/registry';
import type { Session } from '../session/session';
import { finishVisit, getPlannedResult, revertVisit } from './finishVisit';

export async function finishVisitAsPlanned(
  { store, user, platform }: Pick<Session, 'store' | 'user' | 'platform'>,
  appointment: EntityRecord<'appointment'>,
): Promise<void> {
  const timestamp = platform.clock.getNow().toISOString();
  await store.write((writer) =>
    finishVisit({ writer, user, timestamp }, appointment, getPlannedResult(appointment)),
  );
}

export function undoVisit({ store }: Pick<Session, 'store'>, visitId: string): Promise<void> {
  return store.write((writer) => revertVisit(writer, visitId));
}

export function saveFlatMarks(
  { store }: Pick<Session, 'store'>,
  appointmentId: string,
  unitIds: string[],
  isDone: boolean,
): Promise<void> {
  return store.write(({ db }) => markFlats(db, appointmentId, unitIds, isDone));
}
