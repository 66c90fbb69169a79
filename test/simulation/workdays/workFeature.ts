import { listPropertyRecords } from '../../../src/database/queries/records';
import { addDays, toTimestamp } from '../../../src/domain/dates/calendarDate';
import { createEmptyEntry } from '../../../src/domain/measurement/measurementEntry';
import { deleteLog, logDetectors } from '../../../src/services/detectors/detectors';
import { writeDocuments } from '../../../src/services/documents/documentTransaction';
import { saveMeasurement } from '../../../src/services/measurement/measurements';
import { saveWorkMarks, undoVisit } from '../../../src/services/visits/visitActions';
import { finishVisitWithDocuments } from '../../../src/services/visits/visitDocuments';
import { SIGNATURE } from '../../support/documentFixture';
import { READINGS } from '../../support/visitFixture';
import type { ActionContext, WorkdayFeature } from './feature';
import { checkDoneDates, checkVisitReport, WorkLedger } from './workInvariants';

const TASK_SETS = [
  ['inspection'],
  ['inspection', 'measurement'],
  ['sweep', 'inspection', 'detectors'],
  ['detectors'],
  ['defectCheck'],
];

async function listSortedRecords({ session, propertyId }: ActionContext, entity: string) {
  const records = await listPropertyRecords(session.store.db, entity, propertyId);
  return records.sort((first, second) => first.id.localeCompare(second.id));
}

async function findOrPlanAppointment(context: ActionContext) {
  const { session, propertyId, today, random } = context;
  const appointments = await listSortedRecords(context, 'appointment');
  return (
    appointments.find(({ status }) => status === 'planned') ??
    session.createRecord('appointment', {
      propertyId,
      userId: session.user.id,
      start: toTimestamp(today, '08:00'),
      end: toTimestamp(today, '09:00'),
      tasks: random.pickItem(TASK_SETS),
    })
  );
}

async function finishAppointment(context: ActionContext, ledger: WorkLedger) {
  const { session, today, random } = context;
  const appointment = await findOrPlanAppointment(context);
  const flatIds = (await listSortedRecords(context, 'unit'))
    .filter(() => random.getBoolean(0.4))
    .map(({ id }) => id);
  await saveWorkMarks(session, appointment.id, flatIds, true);
  const outcome = random.pickWeighted({ done: 4, partial: 5, noAccess: 2 });
  const hasFollowUp = outcome !== 'done' && random.getBoolean(0.6);
  const result = {
    outcome,
    tasks: appointment.tasks.filter(() => random.getBoolean(0.8)),
    followUp: hasFollowUp ? { date: addDays(today, 7), time: '10:00' } : undefined,
  };
  const options = {
    signature: random.getBoolean(0.3) ? SIGNATURE : null,
    invoice: null,
    sendsEmail: false,
  };
  const earlierIds = (await listSortedRecords(context, 'visit')).map(({ id }) => id);
  await writeDocuments(session, (transaction) =>
    finishVisitWithDocuments(transaction, appointment, result, options),
  );

  const visit = (await listSortedRecords(context, 'visit')).find(
    ({ id }) => !earlierIds.includes(id),
  );
  await ledger.addVisit(session, visit);
  if (outcome !== 'noAccess') await checkVisitReport(session, visit);
  return `${visit.id} ${visit.outcome}`;
}

async function undoUnsignedVisit(context: ActionContext, ledger: WorkLedger) {
  const visits = (await listSortedRecords(context, 'visit')).filter((visit) => !visit.signatureId);
  if (visits.length === 0) return null;
  const { id } = context.random.pickItem(visits);
  await undoVisit(context.session, id);
  ledger.addUndo(id);
  return id;
}

async function measureBoiler(context: ActionContext) {
  const { session, random } = context;
  const installations = await listSortedRecords(context, 'installation');
  const boilers = installations.filter(({ fuel }) => fuel === 'naturalGas');
  if (boilers.length === 0) return null;
  const installationId = random.pickItem(boilers).id;
  const texts = READINGS[random.pickWeighted({ pass: 6, fail: 2, incomplete: 1 })];
  const entry = { ...createEmptyEntry(installationId), installationId, texts };
  const { id, verdict } = await saveMeasurement(session, { entry, type: 'routine' });
  return `${id} ${verdict}`;
}

async function testDetectors(context: ActionContext) {
  const { session, random } = context;
  const detectors = (await listSortedRecords(context, 'detector')).filter(() =>
    random.getBoolean(0.8),
  );
  await logDetectors(session, detectors, { result: 'ok' });
  return `${detectors.length} detectors`;
}

async function deleteDetectorTest(context: ActionContext) {
  const logs = await listSortedRecords(context, 'detectorLog');
  if (logs.length === 0) return null;
  const { id } = context.random.pickItem(logs);
  await deleteLog(context.session, id);
  return id;
}

export function createWorkFeature(): WorkdayFeature {
  const ledger = new WorkLedger();
  return {
    actions: {
      finishVisit: { weight: 24, perform: (context) => finishAppointment(context, ledger) },
      undoVisit: { weight: 7, perform: (context) => undoUnsignedVisit(context, ledger) },
      measureBoiler: { weight: 12, perform: measureBoiler },
      testDetectors: { weight: 5, perform: testDetectors },
      deleteDetectorTest: { weight: 2, perform: deleteDetectorTest },
    },
    async checkFinalState(state) {
      checkDoneDates(state);
      ledger.checkVisits(state);
    },
  };
}
