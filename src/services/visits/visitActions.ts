import { addWorkMarks, loadVisitPlan } from '../../database/queries/visitPlan';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';
import type { VisitPlan } from '../../domain/visits/visitWork';
import type { Session } from '../session/session';
import { writeWork } from '../work/workEntries';
import { finishVisit } from './finishVisit';
import { revertVisit } from './revertVisit';

type VisitSession = Pick<Session, 'store' | 'user' | 'platform'>;

/** Unlike a screen's cached plan, it holds every mark that has been made. */
export function loadCurrentPlan(
  { store, platform }: VisitSession,
  appointment: EntityRecord<'appointment'>,
): Promise<VisitPlan> {
  const today = toLocalDate(platform.clock.getNow());
  return loadVisitPlan(store.db, appointment, today);
}

export function finishVisitAsPlanned(
  session: VisitSession,
  appointment: EntityRecord<'appointment'>,
): Promise<EntityRecord<'visit'>> {
  return writeWork(session, (transaction) =>
    finishVisit(transaction, appointment, { outcome: 'done' }),
  );
}

export function undoVisit(session: VisitSession, visitId: string): Promise<void> {
  return writeWork(session, (transaction) => revertVisit(transaction, visitId));
}

/** `keys` are flats' ids or fireplaces' target keys. */
export function saveWorkMarks(
  { store }: Pick<Session, 'store'>,
  appointmentId: string,
  keys: readonly string[],
  isDone: boolean,
): Promise<void> {
  return store.write(({ db }) => addWorkMarks(db, appointmentId, keys, isDone));
}
