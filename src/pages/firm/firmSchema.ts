import type { StringSchema } from 'yup';
import { pickSchema } from '../../components';
import {
  isBic,
  isCreditorId,
  isSepaIban,
  normalizeIdentifier,
} from '../../domain/banking/bankIdentifiers';
import { district } from '../../domain/entities/district';
import { dateSchema, textSchema } from '../../domain/entities/schemas';
import { isEmailAddress } from '../../domain/mail/emailAddress';
import { i18n } from '../../i18n/i18n';

const VAT_ID_PATTERN = /^DE\d{9}$/;

/** Accepts any spacing and letter case, and yields the electronic form. */
function buildIdentifierSchema(
  name: 'iban' | 'bic' | 'creditorId' | 'vatId',
  isValid: (identifier: string) => boolean,
): StringSchema<string | null> {
  return textSchema
    .nullable()
    .transform((value: string | null) => value && normalizeIdentifier(value))
    .test(
      name,
      () => i18n.t(`documents:validation.${name}`),
      (value) => value === null || isValid(value),
    );
}

export const optionalEmailSchema = textSchema.nullable().test(
  'email',
  () => i18n.t('validation.email'),
  (value) => value === null || isEmailAddress(value),
);

export const firmSchema = pickSchema(district.fields, [
  'name',
  'firmName',
  'ownerName',
  'officialTitle',
  'chamber',
  'street',
  'houseNo',
  'postcode',
  'city',
  'federalState',
  'phone',
  'website',
  'taxNumber',
  'smallBusiness',
  'defaultTaxRate',
  'paymentTermDays',
  'acceptsCash',
  'bankName',
  'documentLanguage',
]).shape({
  email: optionalEmailSchema,
  taxStatusStart: dateSchema.nullable(),
  vatId: buildIdentifierSchema('vatId', (vatId) => VAT_ID_PATTERN.test(vatId)),
  iban: buildIdentifierSchema('iban', isSepaIban),
  bic: buildIdentifierSchema('bic', isBic),
  creditorId: buildIdentifierSchema('creditorId', isCreditorId),
});
