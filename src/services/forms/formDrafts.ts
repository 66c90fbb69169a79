import { loadAddressBook } from '../../database/queries/contacts';
import { findRecord, getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { getLocale } from '../../documents/frame/locale';
import { buildMandateReference } from '../../domain/banking/bankIdentifiers';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { findAddressee } from '../../domain/documents/addressee';
import { buildRecipient } from '../../domain/documents/parties';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import {
  FORM_TEMPLATES,
  type FormTemplateName,
  type FormValues,
} from '../../domain/forms/formTemplates';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { saveDraftRecord } from '../documents/letterRecords';
import type { DraftOrigin } from '../invoices/proposeInvoice';

/** `id` is set once the draft is stored. */
export type FormDocDraft = { id?: string } & Pick<
  EntityValues<'formDoc'>,
  'propertyId' | 'template' | 'recipient' | 'fields'
>;

/** A new form, prefilled from the property. `uuid` makes a mandate's reference unique. */
export async function proposeForm(
  db: Database,
  { districtId, propertyId, appointmentId, today }: DraftOrigin,
  template: FormTemplateName,
  uuid: string,
): Promise<FormDocDraft> {
  const district = await getRecord(db, 'district', districtId);
  const property = await getRecord(db, 'property', propertyId);
  const addressee = findAddressee('billing', await loadAddressBook(db, propertyId), null);
  const appointment = await findRecord(db, 'appointment', appointmentId);
  const knownValues: FormValues = {
    place: property.city,
    mandateReference: buildMandateReference(property.customerNo, today, uuid),
    work: appointment?.tasks.map(getLocale(district.documentLanguage).getTaskLabel).join('\n'),
    plannedOn: appointment ? toLocalDate(appointment.start) : undefined,
  };
  const entries = FORM_TEMPLATES[template].fields.map(({ name, options }) => [
    name,
    knownValues[name] ?? options?.[0] ?? '',
  ]);
  return {
    propertyId,
    template,
    recipient: buildRecipient(addressee, property),
    fields: Object.fromEntries(entries),
  };
}

export function saveFormDraft(
  transaction: DocumentTransaction,
  { id, propertyId, template, recipient, fields }: FormDocDraft,
): Promise<EntityRecord<'formDoc'>> {
  return saveDraftRecord(transaction, 'formDoc', id, { propertyId, template, recipient, fields });
}
