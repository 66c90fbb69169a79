import assert from 'node:assert';
import { listPropertyRecords } from '../../../src/database/queries/records';
import { RECURRING_TASKS } from '../../../src/domain/dueWork/dueWorkFields';
import type { EntityRecord } from '../../../src/domain/entities/registry';
import { createRecordLabels } from '../../../src/i18n/recordLabels';
import { ensurePdf } from '../../../src/services/documents/pdfRendering';
import type { TestDevice } from '../../support/testDevice';
import type { FinalState } from './feature';

type Visit = EntityRecord<'visit'>;
type WorkEntry = EntityRecord<'workEntry'>;

const { getTaskLabel } = createRecordLabels('de');

/** Stated apart from the app's code. */
function filterStandingEntries(entries: WorkEntry[]): WorkEntry[] {
  return entries.filter(
    ({ id, voidsId }) => !voidsId && !entries.some((other) => other.voidsId === id),
  );
}

function listRows({ recordsById }: FinalState, entity: string) {
  return [...recordsById.values()]
    .filter((record) => record.entity === entity)
    .map(({ row }) => row);
}

/** Each flat that the report's table calls done, with its date and the heading of its column. */
function listReportedWork(html: string) {
  const rows = [...html.matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
    [...row.matchAll(/<t[dh][ >].*?<\/t[dh]>/gs)].map(([cell]) =>
      cell.replace(/<[^>]*>/g, '').trim(),
    ),
  );
  const headings = rows.findLast(([first, second]) => first === 'Wohnung' && second === 'Etage');
  return rows.flatMap((cells) =>
    cells.flatMap((cell, index) => {
      const [, day, month, year] = /^Erledigt am (\d+)\.(\d+)\.(\d+)$/.exec(cell) ?? [];
      return day
        ? { label: cells[0], heading: headings![index], date: `${year}-${month}-${day}` }
        : [];
    }),
  );
}

/** Every flat and date in the new visit's report has an entry, and each fireplace of it is there. */
export async function checkVisitReport(session: TestDevice, visit: Visit): Promise<void> {
  const listRecords = (entity: string) =>
    listPropertyRecords(session.store.db, entity, visit.propertyId);
  const report = (await listRecords('document')).find(({ sourceId }) => sourceId === visit.id);
  const reference = { entity: 'document', recordId: report.id } as const;
  const fileKey = await ensurePdf(session, reference);
  const html = Buffer.from(await session.files.readFile({ ...reference, fileKey })).toString();
  const reportedWork = listReportedWork(html);
  const labels = new Map((await listRecords('unit')).map(({ id, label }) => [id, label]));
  const entries = filterStandingEntries(await listRecords('workEntry'));
  const isSameWork = (entry: WorkEntry, { label, heading, date }: (typeof reportedWork)[number]) =>
    labels.get(entry.unitId) === label &&
    entry.date === date &&
    heading.startsWith(getTaskLabel(entry.task));

  for (const work of reportedWork) {
    assert(
      entries.some((entry) => isSameWork(entry, work)),
      `Unrecorded: report ${report.id} states ${JSON.stringify(work)}`,
    );
  }
  const flatEntries = entries.filter((entry) => entry.visitId === visit.id && entry.unitId);
  for (const entry of flatEntries) {
    assert(
      reportedWork.some((work) => isSameWork(entry, work)),
      `Unreported: report ${report.id} lacks entry ${entry.id}`,
    );
  }
}

export function checkDoneDates(state: FinalState): void {
  const entries = filterStandingEntries(listRows(state, 'workEntry'));
  for (const installation of listRows(state, 'installation')) {
    for (const task of RECURRING_TASKS) {
      const dates = entries
        .filter((entry) => entry.installationId === installation.id && entry.task === task)
        .map(({ date }) => date);
      const message = `Wrong rollup: ${task}DoneOn of installation ${installation.id}`;
      assert.strictEqual(installation[`${task}DoneOn`], dates.sort().at(-1) ?? null, message);
    }
  }
}

/** Remembers what each visit recorded on its device. */
export class WorkLedger {
  private readonly entryIdsByVisitId = new Map<string, string[]>();
  private readonly undoneVisitIds = new Set<string>();

  async addVisit({ store }: TestDevice, visit: Visit): Promise<void> {
    const entries = await listPropertyRecords(store.db, 'workEntry', visit.propertyId);
    const ids = entries.filter(({ visitId }) => visitId === visit.id).map(({ id }) => id);
    this.entryIdsByVisitId.set(visit.id, ids);
  }

  addUndo(visitId: string): void {
    this.undoneVisitIds.add(visitId);
  }

  /** On the server, a visit's entries stand exactly if nobody undid it. */
  checkVisits(state: FinalState): void {
    const standingIds = filterStandingEntries(listRows(state, 'workEntry')).map(({ id }) => id);
    for (const [visitId, entryIds] of this.entryIdsByVisitId) {
      const isUndone = this.undoneVisitIds.has(visitId);
      for (const id of entryIds) {
        const message = `${isUndone ? 'Not voided' : 'Lost'}: entry ${id} of visit ${visitId}`;
        assert.strictEqual(standingIds.includes(id), !isUndone, message);
      }
      const isStored = state.recordsById.has(visitId);
      assert.strictEqual(isStored, !isUndone, `Half undone: visit ${visitId}`);
    }
  }
}
