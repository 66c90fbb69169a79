import type { InferType } from 'yup';
import { pickSchema } from '../../components';
import { contact } from '../../domain/entities/contact';
import { property } from '../../domain/entities/property';
import { textSchema } from '../../domain/entities/schemas';
import { isEmailAddress } from '../../domain/mail/emailAddress';
import { i18n } from '../../i18n/i18n';

// Stricter than the entities, which also accept the incomplete data of an office system.

const optionalText = textSchema.nullable();

const postcodeSchema = optionalText.test(
  'postcode',
  () => i18n.t('validation.postcode', { ns: 'contacts' }),
  (value, { parent }) => !value || Boolean(parent.country) || /^\d{5}$/.test(value),
);

const phoneSchema = optionalText.test(
  'phone',
  () => i18n.t('validation.phone', { ns: 'contacts' }),
  (value) => !value || value.replace(/\D/g, '').length >= 3,
);

const emailSchema = optionalText.test('email', (value) => !value || isEmailAddress(value));

export const propertyAddressSchema = pickSchema(property.fields, [
  'street',
  'houseNo',
  'cityDistrict',
  'country',
]).shape({ postcode: postcodeSchema.required(), city: textSchema.required() });

/** May be left empty as a whole. */
export const personSchema = pickSchema(contact.fields, ['givenName']).shape({
  familyName: optionalText.test(
    'required',
    (value, { parent }) => Boolean(value) || !Object.values(parent).some(Boolean),
  ),
  phone: phoneSchema,
  email: emailSchema,
});

export const contactSchema = pickSchema(contact.fields, [
  'role',
  'unitId',
  'isInvoiceRecipient',
  'salutation',
  'title',
  'organisation',
  'careOf',
  'houseNo',
  'floor',
  'city',
  'cityDistrict',
  'country',
])
  .concat(personSchema)
  .shape({
    familyName: optionalText.test(
      'name',
      () => i18n.t('validation.name', { ns: 'contacts' }),
      (value, { parent }) => Boolean(value || parent.organisation),
    ),
    street: optionalText.test(
      'street',
      () => i18n.t('validation.street', { ns: 'contacts' }),
      (value, { parent }) => Boolean(value) || !(parent.houseNo || parent.postcode || parent.city),
    ),
    postcode: postcodeSchema,
    mobile: phoneSchema,
  });

export type PropertyAddressValues = InferType<typeof propertyAddressSchema>;
