import { findRecord, getRecord, listPropertyRecords } from '../../database/queries/records';
import { listStatutoryChecks, loadCheckedHouse } from '../../database/queries/statutoryChecks';
import { listWorkEntries } from '../../database/queries/workEntries';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { proposeDeadline } from '../../domain/defects/deadline';
import type { EntityRecord } from '../../domain/entities/registry';
import type { CheckKind } from '../../domain/entities/statutoryCheck';
import { deriveVoidId } from '../../domain/entities/voids';
import { AppError } from '../../domain/errors/appError';
import { listInvoicesInForce } from '../../domain/payments/invoiceAccount';
import { buildCheckEntries } from '../../domain/statutoryChecks/checkEntries';
import { listFeeInvoices } from '../../domain/statutoryChecks/checkFile';
import {
  assessCheckStart,
  buildCheckFindings,
  listOpenDefects,
  type CheckDraft,
  type CheckedHouse,
} from '../../domain/statutoryChecks/checkFindings';
import {
  canPerformCheck,
  canVoidCheck,
  getInspectorPosition,
} from '../../domain/statutoryChecks/inspector';
import { isFinishedByCheck } from '../../domain/statutoryChecks/statutoryTasks';
import type { StatutoryCheck } from '../../domain/statutoryChecks/surveyHistory';
import type { Session } from '../session/session';
import { finishVisit } from '../visits/finishVisit';
import { revertVisit } from '../visits/revertVisit';
import { voidEntries, writeWork, type WorkTransaction } from '../work/workEntries';

type CheckSession = Pick<Session, 'store' | 'user' | 'platform'>;

export interface RecordedCheck {
  check: StatutoryCheck;
  /** Null unless the check has finished its appointment. */
  visit: EntityRecord<'visit'> | null;
}

/**
 * Stores the check with its work entries, which are its visit's evidence as a reading's are. An
 * appointment of which nothing else is left to do is finished with it.
 */
export function recordCheck(
  session: CheckSession,
  draft: CheckDraft,
  appointmentId?: string,
): Promise<RecordedCheck> {
  return writeWork(session, async (transaction) => {
    const { writer, timestamp } = transaction;
    const inspector = await getPermittedInspector(transaction, draft.kind);
    const house = await loadCheckedHouse(writer.db, draft.propertyId);
    assertRecordable(draft, house);
    const defects = [...house.defects, ...(await createBanDefects(transaction, draft, house))];
    const check = await writer.createRecord('statutoryCheck', {
      ...buildCheckFindings(draft, { ...house, defects }),
      userId: inspector.id,
      inspectorName: inspector.name,
      inspectorPosition: getInspectorPosition(inspector),
      createdAt: timestamp,
    });
    await writer.createRecords('workEntry', buildCheckEntries(check));

    const appointment = await findRecord(writer.db, 'appointment', appointmentId);
    if (!appointment || !isFinishedByCheck(appointment, check, toLocalDate(timestamp))) {
      return { check, visit: null };
    }
    return { check, visit: await finishVisit(transaction, appointment, { outcome: 'done' }) };
  });
}

/**
 * Voids the check and its work entries, and undoes an unsigned visit that did nothing else. A billed
 * check is refused, because entering it again would bill it twice.
 */
export function voidCheck(session: CheckSession, check: StatutoryCheck): Promise<void> {
  const { id, version, updatedAt, ...values } = check;
  return writeWork(session, async (transaction) => {
    const { writer, user, timestamp } = transaction;
    const { db } = writer;
    if (!canVoidCheck(await getPermittedInspector(transaction, check.kind), check)) {
      throw new AppError('checkNotPermitted', `user ${user.id} may not void statutoryCheck ${id}`);
    }
    if (!(await listStatutoryChecks(db, check.propertyId)).some((other) => other.id === id)) return;
    await assertNotBilled(transaction, check);

    await writer.createRecord('statutoryCheck', {
      ...values,
      id: deriveVoidId(id),
      voidsId: id,
      userId: user.id,
      createdAt: timestamp,
    });
    const entryIds = new Set(buildCheckEntries(check).map((entry) => entry.id));
    const entries = await listWorkEntries(db, check.propertyId);
    await voidEntries(
      transaction,
      entries.filter((entry) => entryIds.has(entry.id)),
    );
    const visit = (await listPropertyRecords(db, 'visit', check.propertyId)).find(
      ({ evidenceIds }) => evidenceIds.some((entryId) => entryIds.has(entryId)),
    );
    if (visit && !visit.signatureId && visit.tasks.length === 1) {
      await revertVisit(transaction, visit.id);
    }
  });
}

/** The user's own record. Throws unless they may do a check of this `kind`. */
export async function getPermittedInspector(
  { writer, user }: WorkTransaction,
  kind: CheckKind,
): Promise<EntityRecord<'user'>> {
  const inspector = await getRecord(writer.db, 'user', user.id);
  if (!canPerformCheck(inspector, kind)) {
    throw new AppError('checkNotPermitted', `user ${user.id} may not do a check of kind ${kind}`);
  }
  return inspector;
}

function assertRecordable(draft: CheckDraft, house: CheckedHouse): void {
  if (!house.installations.some(({ id }) => draft.checkedIds.includes(id))) {
    throw new AppError('nothingChecked', 'checkedIds names no installation of the property');
  }
  const { tooRecentSurveyDate } = assessCheckStart(house, draft);
  if (tooRecentSurveyDate && !draft.earlyReason) {
    throw new AppError(
      'earlyReasonMissing',
      `earlyReason is required within three years of the survey of ${tooRecentSurveyDate}`,
    );
  }
}

async function assertNotBilled(
  { writer }: WorkTransaction,
  { id, propertyId }: StatutoryCheck,
): Promise<void> {
  const invoices = await listPropertyRecords(writer.db, 'invoice', propertyId);
  const decreeIds = (await listPropertyRecords(writer.db, 'decree', propertyId))
    .filter(({ sourceId }) => sourceId === id)
    .map((decree) => decree.id);
  const [invoice] = listFeeInvoices(listInvoicesInForce(invoices), [id, ...decreeIds]);
  if (!invoice) return;
  throw new AppError('checkIsBilled', `invoice ${invoice.id} bills statutoryCheck ${id}`, {
    number: invoice.number ?? '',
  });
}

/** Only a defect keeps an installation that must not be used in the open work. */
function createBanDefects(
  { writer, user }: WorkTransaction,
  { propertyId, kind, date, checkedIds, banReasons }: CheckDraft,
  { installations, defects }: CheckedHouse,
): Promise<EntityRecord<'defect'>[]> {
  const severity = kind === 'acceptance' ? 'major' : 'danger';
  const inputs = installations.flatMap(({ id: installationId, kind: area }) => {
    const text = banReasons[installationId];
    const isRecorded = listOpenDefects(defects, installationId).some(
      (defect) => defect.text === text,
    );
    if (!text || isRecorded || !checkedIds.includes(installationId)) return [];
    const dates = { foundOn: date, deadline: proposeDeadline(severity, date) };
    return { propertyId, installationId, userId: user.id, area, severity, text, ...dates } as const;
  });
  return writer.createRecords('defect', inputs);
}
