import { getRecord, listPropertyRecords } from '../../src/database/queries/records';
import { listWorkEntries } from '../../src/database/queries/workEntries';
import { addDays, toTimestamp } from '../../src/domain/dates/calendarDate';
import type { EntityInput, EntityRecord } from '../../src/domain/entities/registry';
import { createEmptyEntry } from '../../src/domain/measurement/measurementEntry';
import { createReport } from '../../src/services/documents/storeReport';
import { saveMeasurement } from '../../src/services/measurement/measurements';
import { finishVisit, type VisitResult } from '../../src/services/visits/finishVisit';
import { saveWorkMarks } from '../../src/services/visits/visitActions';
import { writeWork } from '../../src/services/work/workEntries';
import { createDocumentFixture } from './documentFixture';

export const FIRST_DAY = '2027-01-08';
export const LAST_YEAR = '2026-01-12';
export const GAS_BOILER = { fuel: 'naturalGas', applianceType: 'boiler', nominalKw: 20 } as const;
export const STOVE = { fuel: 'wood', applianceType: 'singleRoom' } as const;
export const READINGS = {
  pass: { o2_pct: '5', co_ppm: '20', flueTemp_C: '120', ambientTemp_C: '20' },
  fail: { o2_pct: '5', co_ppm: '1500', flueTemp_C: '120', ambientTemp_C: '20' },
  incomplete: { o2_pct: '5' },
};

export type VisitFixture = Awaited<ReturnType<typeof createVisitFixture>>;

/** A master's device without a server, with one property and a clock that starts on `FIRST_DAY`. */
export async function createVisitFixture() {
  let today = FIRST_DAY;
  let callCount = 0;
  const getNow = () => new Date(Date.parse(toTimestamp(today, '09:00')) + 10 * callCount++);
  const { session, propertyId, addRecord, readPdfBytes } = await createDocumentFixture({
    clock: { getNow },
  });
  const { db } = session.store;

  /** Each of `tasks` was last done on `date`. */
  async function addFireplace(
    input: Partial<EntityInput<'installation'>>,
    tasks: string[],
    date = LAST_YEAR,
  ) {
    const { id, unitId } = await addRecord('installation', { kind: 'fireplace', ...input });
    for (const task of tasks) {
      await addRecord('workEntry', { installationId: id, unitId, task, date, source: 'import' });
    }
    return id;
  }

  function planAppointment(tasks: string[]) {
    const span = { start: toTimestamp(today, '08:00'), end: toTimestamp(today, '10:00') };
    return addRecord('appointment', { ...span, userId: session.user.id, tasks });
  }

  function finishAppointment(appointment: EntityRecord<'appointment'>, result: VisitResult) {
    return writeWork(session, (transaction) => finishVisit(transaction, appointment, result));
  }

  return {
    session,
    propertyId,
    addRecord,
    addFireplace,
    planAppointment,
    finishAppointment,
    advanceDays: (count: number) => void (today = addDays(today, count)),
    listRecords: (entity: string) => listPropertyRecords(db, entity, propertyId),
    listEntries: () => listWorkEntries(db, propertyId),
    getInstallation: (id: string) => getRecord(db, 'installation', id),
    async addFlats(count: number) {
      const ids: string[] = [];
      for (let number = 1; number <= count; number++) {
        ids.push((await addRecord('unit', { label: `WE ${number}` })).id);
      }
      return ids;
    },
    /** Plans an appointment for today, marks `marks` and finishes it. */
    async makeVisit(tasks: string[], result: Partial<VisitResult> = {}, marks: string[] = []) {
      const appointment = await planAppointment(tasks);
      await saveWorkMarks(session, appointment.id, marks, true);
      return finishAppointment(appointment, { outcome: 'done', tasks, ...result });
    },
    saveReading: (installationId: string, texts: object, measurementId?: string) =>
      saveMeasurement(session, {
        entry: { ...createEmptyEntry(installationId), installationId, texts },
        type: 'routine',
        measurementId,
      }),
    /** The text of a report, with single spaces between its cells. */
    async readReport(request: Parameters<typeof createReport>[1]) {
      const { id } = await createReport(session, request);
      const html = (await readPdfBytes('document', id)).toString();
      return html.replace(/<style.*?<\/style>|<[^>]*>/gs, ' ').replace(/\s+/g, ' ');
    },
  };
}
