import * as yup from 'yup';
import { nearDateTest } from '../../components';
import type { Recipient } from '../../domain/documents/parties';
import { textSchema } from '../../domain/entities/schemas';
import {
  FORM_TEMPLATES,
  type FormField,
  type FormFieldName,
  type FormTemplateName,
  type FormValues,
} from '../../domain/forms/formTemplates';
import { isFieldValueValid } from '../../domain/forms/formValues';
import { LIMITS } from '../../domain/limits';
import { i18n } from '../../i18n/i18n';
import { completeRecipientSchema } from '../documents/RecipientSection';
import { priceSchema } from '../invoices/invoiceSchema';

export interface FormEditorValues {
  recipient: Recipient;
  /** A cleared control holds null. */
  fields: Partial<Record<FormFieldName, string | null>>;
}

function buildFieldSchema(field: FormField): yup.StringSchema<string> {
  const { type } = field;
  switch (type) {
    case 'iban':
    case 'bic':
    case 'mandateReference':
      return textSchema.test(
        type,
        () => i18n.t(`documents:validation.${type}`),
        (value) => !value || isFieldValueValid(field, value),
      );
    case 'date':
      return textSchema.test(nearDateTest);
    case 'amount':
      return priceSchema;
    case 'longText':
      return textSchema.max(LIMITS.longTextLength);
    default:
      return textSchema;
  }
}

export function buildFormSchema(template: FormTemplateName): yup.ObjectSchema<FormEditorValues> {
  const entries = FORM_TEMPLATES[template].fields.map((field) => {
    const schema = buildFieldSchema(field);
    return [field.name, field.isRequired ? schema.required() : schema.notRequired()] as const;
  });
  return yup.object({
    recipient: completeRecipientSchema,
    fields: yup.object(Object.fromEntries(entries)),
  });
}

export function omitEmptyFields(fields: FormEditorValues['fields']): FormValues {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
}
