import {
  isBic,
  isMandateReference,
  isSepaIban,
  normalizeIdentifier,
} from '../banking/bankIdentifiers';
import { dateSchema, decimalSchema } from '../entities/schemas';
import { AppError } from '../errors/appError';
import {
  FORM_TEMPLATES,
  type FormField,
  type FormTemplateName,
  type FormValues,
} from './formTemplates';

/** Whether the non-empty `value` is valid for the type of `field`. */
export function isFieldValueValid(field: FormField, value: string): boolean {
  switch (field.type) {
    case 'iban':
      return isSepaIban(value);
    case 'bic':
      return isBic(value);
    case 'mandateReference':
      return isMandateReference(value);
    case 'date':
      return dateSchema.isValidSync(value);
    case 'amount':
      return decimalSchema.isValidSync(value);
    case 'choice':
      return field.options?.some((option) => option === value) ?? false;
    case 'text':
    case 'longText':
      return true;
  }
}

/** The values as a signed form keeps them. Throws if one is missing or invalid. */
export function finalizeFormValues(template: FormTemplateName, values: FormValues): FormValues {
  const finalValues: FormValues = {};
  for (const field of FORM_TEMPLATES[template].fields) {
    const value = values[field.name]?.trim();
    if (!value && !field.isRequired) continue;
    if (!value || !isFieldValueValid(field, value)) {
      throw new AppError('formIncomplete', `${template}.${field.name} is missing or invalid`);
    }
    const isIdentifier = field.type === 'iban' || field.type === 'bic';
    finalValues[field.name] = isIdentifier ? normalizeIdentifier(value) : value;
  }
  return finalValues;
}
