import { loadMandateBook } from '../../database/queries/mandates';
import { findRecord, getRecord } from '../../database/queries/records';
import { findRecipientMandate } from '../../domain/banking/mandates';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { deriveRecordId } from '../../domain/entities/recordId';
import type { EntityRecord } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import { finalizeFormValues } from '../../domain/forms/formValues';
import type { DocumentTransaction } from '../documents/documentTransaction';
import type { FormDocDraft } from '../forms/formDrafts';
import { storeFinalForm } from '../forms/signForm';
import type { RecordSession } from '../session/session';

interface PaperMandate extends Pick<FormDocDraft, 'propertyId' | 'recipient' | 'fields'> {
  signedOnPaper: string;
  /** By whatever program collected before. The 36 months run from it. */
  lastCollectedOn: string | null;
}

/** Stores a mandate whose signed original the firm keeps on paper. */
export async function enterPaperMandate(
  transaction: DocumentTransaction,
  { signedOnPaper, lastCollectedOn, ...form }: PaperMandate,
): Promise<EntityRecord<'formDoc'>> {
  const book = await loadMandateBook(transaction.writer.db, form.propertyId, transaction.today);
  // It would replace that mandate, although it may be the older one.
  const validMandate = findRecipientMandate(book, form.recipient);
  if (validMandate) {
    throw new AppError('mandateExists', `The recipient has the valid mandate ${validMandate.id}`, {
      reference: validMandate.reference,
    });
  }
  const fields = {
    ...finalizeFormValues('sepaMandate', form.fields),
    signedOnPaper,
    ...(lastCollectedOn && { lastCollectedOn }),
  };
  return storeFinalForm(transaction, { ...form, template: 'sepaMandate', fields }, null);
}

export function revokeMandate(
  { platform, store, user }: RecordSession,
  mandateId: string,
): Promise<void> {
  return store.write(async (writer) => {
    const { propertyId } = await getRecord(writer.db, 'formDoc', mandateId);
    const id = deriveRecordId(mandateId, 'revocation');
    if (await findRecord(writer.db, 'mandateRevocation', id)) return;
    const date = toLocalDate(platform.clock.getNow());
    await writer.createRecord('mandateRevocation', {
      id,
      propertyId,
      mandateId,
      date,
      userId: user.id,
    });
  });
}
