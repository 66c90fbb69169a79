import { buildSearchText } from '../text/searchText';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';

export const CONTACT_ROLES = ['owner', 'operator', 'tenant', 'manager'] as const;
export type ContactRole = (typeof CONTACT_ROLES)[number];

/** The address fields follow DIN 5008 and vCard (RFC 6350). */
export const contact = describeEntity(
  {
    propertyId: field.propertyId(),
    unitId: optional(field.reference('unit', 'clear')),
    role: field.choice(CONTACT_ROLES),
    /** The display name. */
    name: field.requiredText(),
    salutation: optional(field.text()),
    title: optional(field.text()),
    givenName: optional(field.text()),
    familyName: optional(field.text()),
    organisation: optional(field.text()),
    careOf: optional(field.text()),
    /** Null if the contact lives at the property. */
    street: optional(field.text()),
    houseNo: optional(field.text()),
    floor: optional(field.text()),
    postcode: optional(field.text()),
    city: optional(field.text()),
    cityDistrict: optional(field.text()),
    country: optional(field.text()),
    phone: optional(field.text()),
    mobile: optional(field.text()),
    email: optional(field.text()),
    isInvoiceRecipient: field.flag(),
    searchText: withDefault(field.longText(), ''),
    sortKey: withDefault(field.longText(), ''),
  },
  {
    scope: 'property',
    mergeGroups: [['name', 'title', 'givenName', 'familyName', 'organisation']],
    deriveFields: (values) => ({
      // The search expects the house number first.
      searchText: buildSearchText([
        values.houseNo,
        values.street,
        values.postcode,
        values.city,
        values.name,
        values.organisation,
      ]),
      sortKey: buildSearchText([values.familyName ?? values.name, values.givenName]),
    }),
  },
);
