import type { FirmDetail } from '../documents/firmDetails';

export const FORM_TEMPLATE_NAMES = [
  'sepaMandate',
  'workOrder',
  'standardForm',
  'privacyReceipt',
] as const;
export type FormTemplateName = (typeof FORM_TEMPLATE_NAMES)[number];

export const FORM_FIELD_NAMES = [
  'iban',
  'bic',
  'bankName',
  'mandateReference',
  'paymentType',
  'work',
  'plannedOn',
  'agreedPrice',
  'subject',
  'statement',
  'remarks',
  'place',
  'signedOnPaper',
  'lastCollectedOn',
] as const;
export type FormFieldName = (typeof FORM_FIELD_NAMES)[number];

export type FormValues = Partial<Record<FormFieldName, string>>;

export type FormOption = 'recurring' | 'oneOff';

type FormClause =
  | 'debitAuthorisation'
  | 'refundNotice'
  | 'order'
  | 'orderPrice'
  | 'confirmation'
  | 'controller'
  | 'purposes'
  | 'dataRecipients'
  | 'retention'
  | 'rights'
  | 'complaint'
  | 'receipt';

export interface FormField {
  name: FormFieldName;
  type: 'text' | 'longText' | 'date' | 'amount' | 'choice' | 'iban' | 'bic' | 'mandateReference';
  isRequired?: boolean;
  /** For a `choice`. The first is preselected. */
  options?: readonly FormOption[];
}

/** The editor, the reading view and the PDF are all built from this. Texts are looked up by name. */
interface FormTemplate {
  /** The role in which the customer signs. */
  signer: 'accountHolder' | 'client' | 'customer';
  firmDetails: readonly FirmDetail[];
  fields: readonly FormField[];
  clauses: readonly FormClause[];
}

const PLACE_FIELD: FormField = { name: 'place', type: 'text', isRequired: true };

export const FORM_TEMPLATES: Record<FormTemplateName, FormTemplate> = {
  sepaMandate: {
    signer: 'accountHolder',
    firmDetails: ['name', 'address', 'creditorId'],
    fields: [
      { name: 'iban', type: 'iban', isRequired: true },
      { name: 'bic', type: 'bic' },
      { name: 'bankName', type: 'text' },
      { name: 'mandateReference', type: 'mandateReference', isRequired: true },
      { name: 'paymentType', type: 'choice', isRequired: true, options: ['recurring', 'oneOff'] },
      PLACE_FIELD,
    ],
    clauses: ['debitAuthorisation', 'refundNotice'],
  },
  workOrder: {
    signer: 'client',
    firmDetails: ['name', 'address'],
    fields: [
      { name: 'work', type: 'longText', isRequired: true },
      { name: 'plannedOn', type: 'date' },
      { name: 'agreedPrice', type: 'amount' },
      { name: 'remarks', type: 'longText' },
      PLACE_FIELD,
    ],
    clauses: ['order', 'orderPrice'],
  },
  standardForm: {
    signer: 'customer',
    firmDetails: ['name', 'address'],
    fields: [
      { name: 'subject', type: 'text', isRequired: true },
      { name: 'statement', type: 'longText', isRequired: true },
      PLACE_FIELD,
    ],
    clauses: ['confirmation'],
  },
  // GDPR Art. 13. The signature confirms receipt and is no consent.
  privacyReceipt: {
    signer: 'customer',
    firmDetails: ['name', 'address'],
    fields: [PLACE_FIELD],
    clauses: [
      'controller',
      'purposes',
      'dataRecipients',
      'retention',
      'rights',
      'complaint',
      'receipt',
    ],
  },
};
