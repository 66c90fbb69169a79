import { listPropertyRecords } from '../../../src/database/queries/records';
import { toTimestamp } from '../../../src/domain/dates/calendarDate';
import { writeDocuments } from '../../../src/services/documents/documentTransaction';
import { getPlannedResult } from '../../../src/services/visits/finishVisit';
import { finishVisitWithDocuments } from '../../../src/services/visits/visitDocuments';
import type { ActionContext, WorkdayFeature } from './feature';

async function finishVisit({ session, propertyId, today }: ActionContext) {
  const appointments = await listPropertyRecords(session.store.db, 'appointment', propertyId);
  const appointment =
    appointments.find(({ status }) => status === 'planned') ??
    (await session.createRecord('appointment', {
      propertyId,
      userId: session.user.id,
      start: toTimestamp(today, '08:00'),
      end: toTimestamp(today, '09:00'),
      tasks: ['inspection'],
    }));
  const options = { signature: null, invoice: null, sendsEmail: false };
  await writeDocuments(session, (transaction) =>
    finishVisitWithDocuments(transaction, appointment, getPlannedResult(appointment), options),
  );
  return appointment.id;
}

export function createWorkFeature(): WorkdayFeature {
  return { actions: { finishVisit: { weight: 20, perform: finishVisit } } };
}
