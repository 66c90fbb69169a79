import { assertFirmDetails } from '../../domain/documents/firmDetails';
import { assertRecipientComplete } from '../../domain/documents/parties';
import type { EntityRecord } from '../../domain/entities/registry';
import { FORM_TEMPLATES } from '../../domain/forms/formTemplates';
import { finalizeFormValues } from '../../domain/forms/formValues';
import type { DocumentTransaction } from '../documents/documentTransaction';
import {
  captureLetterValues,
  deleteDraftIfStored,
  saveRecordHtml,
} from '../documents/letterRecords';
import type { FormDocDraft } from './formDrafts';

/** Stores the form as a new, read-only record, and deletes the stored draft. */
export async function signForm(
  transaction: DocumentTransaction,
  draft: FormDocDraft,
  signatureId: string,
): Promise<EntityRecord<'formDoc'>> {
  const fields = finalizeFormValues(draft.template, draft.fields);
  return storeFinalForm(transaction, { ...draft, fields }, signatureId);
}

/** `signatureId` is null for a form that was signed on paper. */
export async function storeFinalForm(
  transaction: DocumentTransaction,
  { id, propertyId, template, recipient, fields }: FormDocDraft,
  signatureId: string | null,
): Promise<EntityRecord<'formDoc'>> {
  const { writer, user, letterhead, timestamp } = transaction;
  assertFirmDetails(letterhead.issuer, FORM_TEMPLATES[template].firmDetails);
  assertRecipientComplete(recipient);
  const form = await writer.createRecord('formDoc', {
    ...(await captureLetterValues(writer.db, transaction, { propertyId, recipient })),
    propertyId,
    template,
    fields,
    userId: user.id,
    createdAt: timestamp,
    signatureId,
    status: 'signed',
  });
  await saveRecordHtml(transaction, 'formDoc', form);
  await deleteDraftIfStored(writer, 'formDoc', id);
  return form;
}
