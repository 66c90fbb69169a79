import { listPropertyRecords } from '../../../src/database/queries/records';
import { saveSweepSignature } from '../../../src/database/queries/sweepSignature';
import type { ReportRequest } from '../../../src/documents/kinds';
import { getDeliveryStatus } from '../../../src/domain/mail/delivery';
import { createCorrectionEntry, enterText } from '../../../src/domain/measurement/measurementEntry';
import { updateContact } from '../../../src/services/contacts/contacts';
import { groupOpenDefectsByFlat } from '../../../src/services/defects/defectNotices';
import { writeDocuments } from '../../../src/services/documents/documentTransaction';
import { createReport } from '../../../src/services/documents/storeReport';
import { withdrawEmail } from '../../../src/services/mail/emailWithdrawal';
import { queueForAddressees } from '../../../src/services/mail/queueEmail';
import {
  recordProposedDefect,
  saveMeasurement,
} from '../../../src/services/measurement/measurements';
import { SIGNATURE } from '../../support/documentFixture';
import type { ActionContext } from './feature';

async function pickRecord(
  { session, propertyId, random }: ActionContext,
  entity,
  isEligible: (record) => boolean = () => true,
) {
  const records = (await listPropertyRecords(session.store.db, entity, propertyId))
    .filter(isEligible)
    .sort((first, second) => first.id.localeCompare(second.id));
  return records.length > 0 ? random.pickItem(records) : null;
}

/** Sets a measurement's CO to `co_ppm`. Returns its id, or null if the property has none. */
export async function correctCo(context: ActionContext, co_ppm: number): Promise<string | null> {
  const { session } = context;
  const measurement = await pickRecord(context, 'measurement', ({ values }) => 'co_ppm' in values);
  if (!measurement) return null;
  const { id: measurementId, type, installationId } = measurement;
  const entry = {
    ...enterText(createCorrectionEntry(measurement), 'co_ppm', `${co_ppm}`),
    installationId,
  };
  const { verdict } = await saveMeasurement(session, { type, entry, measurementId });
  const defect = await pickRecord(
    context,
    'defect',
    (record) => record.measurementId === measurementId,
  );
  if (verdict === 'fail' && !defect) await recordProposedDefect(session, measurementId);
  return measurementId;
}

export async function mailReport(context: ActionContext) {
  const { session, propertyId, random } = context;
  const measurement = await pickRecord(context, 'measurement');
  const detector = await pickRecord(context, 'detector');
  const defectGroups = await groupOpenDefectsByFlat(session.store.db, propertyId);
  const requests: ReportRequest[] = defectGroups.map(({ defectIds }) => ({
    type: 'defectNotice',
    propertyId,
    defectIds,
  }));
  if (measurement) requests.push({ type: 'measurementCertificate', measurementId: measurement.id });
  else if (detector)
    requests.push({ type: 'detectorReport', propertyId, unitId: detector.unitId ?? undefined });
  if (requests.length === 0) return null;

  await saveSweepSignature(session, SIGNATURE.svgPath);
  const { id } = await createReport(session, random.pickItem(requests));
  return queueDocument(context, 'document', id);
}

export async function mailInvoice(context: ActionContext) {
  const invoice = await pickRecord(context, 'invoice', ({ status }) => status !== 'draft');
  return invoice && queueDocument(context, 'invoice', invoice.id);
}

async function queueDocument({ session, propertyId }: ActionContext, entity, recordId: string) {
  await writeDocuments(session, (transaction) =>
    queueForAddressees(transaction, propertyId, [{ entity, recordId }]),
  );
  return recordId;
}

export async function withdrawQueuedEmail(context: ActionContext) {
  const email = await pickRecord(
    context,
    'email',
    (record) => getDeliveryStatus(record) === 'queued',
  );
  if (email) await withdrawEmail(context.session, email.id);
  return email?.id ?? null;
}

export async function markInvoiceRecipient(context: ActionContext) {
  const contact = await pickRecord(context, 'contact');
  if (contact) await updateContact(context.session, contact.id, { isInvoiceRecipient: true });
  return contact?.name ?? null;
}
