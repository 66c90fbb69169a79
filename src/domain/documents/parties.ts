import * as yup from 'yup';
import { formatCityLine, formatStreetLine } from '../addresses/addressFormat';
import { isGermany } from '../addresses/country';
import type { EntityValues } from '../entities/registry';
import { textSchema, uuidSchema } from '../entities/schemas';
import { AppError } from '../errors/appError';
import { LIMITS } from '../limits';
import { greetingSchema } from './greeting';

const lineSchema = textSchema.default('');

/** The firm as a document names it. A detail that the firm lacks is empty. */
export const issuerSchema = yup.object({
  firmName: lineSchema,
  ownerName: lineSchema,
  /** The owner's official title with the district. */
  office: textSchema.max(2 * LIMITS.shortTextLength).optional(),
  street: lineSchema,
  postcode: lineSchema,
  city: lineSchema,
  phone: lineSchema,
  email: lineSchema,
  website: lineSchema,
  taxNumber: lineSchema,
  vatId: lineSchema,
  smallBusiness: yup.boolean().default(false),
  bankName: lineSchema,
  iban: lineSchema,
  bic: lineSchema,
  creditorId: lineSchema,
});
export type Issuer = yup.InferType<typeof issuerSchema>;

/** The address in a letter's window. `street` includes the house number. */
export const recipientSchema = yup.object({
  /** The contact from whom the address was taken. Documents of version 1.0 lack it. */
  contactId: uuidSchema.nullable().optional(),
  /** The letter goes to the competent authority, and never to a contact. */
  isAuthority: yup.boolean().optional(),
  /** The letter names nobody, and may go only to an owner or manager. */
  isOwnerMissing: yup.boolean().optional(),
  name: lineSchema,
  addition: lineSchema,
  street: lineSchema,
  postcode: lineSchema,
  city: lineSchema,
  country: lineSchema,
  /** Set when an invoice or form is issued. */
  greeting: greetingSchema.optional().default(undefined),
});
export type Recipient = yup.InferType<typeof recipientSchema>;

type Contact = EntityValues<'contact'>;

const OFFICIAL_TITLES = {
  masculine: 'Bevollmächtigter Bezirksschornsteinfeger',
  feminine: 'Bevollmächtigte Bezirksschornsteinfegerin',
};

export function buildIssuer(district: EntityValues<'district'>): Issuer {
  const { officialTitle } = district;
  return {
    firmName: district.firmName ?? '',
    ownerName: district.ownerName ?? '',
    ...(officialTitle && { office: `${OFFICIAL_TITLES[officialTitle]}, ${district.name}` }),
    street: formatStreetLine(district),
    postcode: district.postcode ?? '',
    city: district.city ?? '',
    phone: district.phone ?? '',
    email: district.email ?? '',
    website: district.website ?? '',
    taxNumber: district.taxNumber ?? '',
    vatId: district.vatId ?? '',
    smallBusiness: district.smallBusiness,
    bankName: district.bankName ?? '',
    iban: district.iban ?? '',
    bic: district.bic ?? '',
    creditorId: district.creditorId ?? '',
  };
}

/** A contact without a street lives at the property. */
export function buildRecipient(
  contact: (Contact & { id: string }) | null | undefined,
  property: EntityValues<'property'>,
): Recipient {
  const address = contact?.street ? contact : property;
  const organisation = contact?.organisation === contact?.name ? null : contact?.organisation;
  const careOf = contact?.careOf && `c/o ${contact.careOf.replace(/^c\/o\s*/i, '')}`;
  const country = address.country ?? '';
  return {
    contactId: contact?.id ?? null,
    name: contact?.name ?? '',
    addition: [organisation, careOf].filter(Boolean).join(', '),
    street: formatStreetLine(address),
    postcode: address.postcode ?? '',
    city: address.city ?? '',
    country: isGermany(country) ? '' : country,
  };
}

export function listAddressLines(recipient: Recipient): string[] {
  const { name, addition, street, country } = recipient;
  return [name, addition, street, formatCityLine(recipient), country].filter(Boolean);
}

/** UStG § 14(4) no. 1 requires the recipient's full name and address. */
export function isRecipientComplete(recipient: Recipient | null): boolean {
  return Boolean(recipient?.name && recipient.street && recipient.postcode && recipient.city);
}

export function assertRecipientComplete(recipient: Recipient | null): void {
  if (!isRecipientComplete(recipient)) {
    throw new AppError('recipientIncomplete', 'recipient needs name, street, postcode and city');
  }
}
