import type { ValuesOf } from '../entities/description';
import { field, optional } from '../entities/fields';
import type { Recipient } from './parties';

/** The district's fields that name the competent authority. */
export const authorityFields = {
  authorityName: optional(field.text()),
  authorityDepartment: optional(field.text()),
  /** With the house number, or a post-office box. */
  authorityStreet: optional(field.text()),
  authorityPostcode: optional(field.text()),
  authorityCity: optional(field.text()),
  authorityEmail: optional(field.text()),
};

export function buildAuthorityRecipient(district: ValuesOf<typeof authorityFields>): Recipient {
  return {
    isAuthority: true,
    name: district.authorityName ?? '',
    addition: district.authorityDepartment ?? '',
    street: district.authorityStreet ?? '',
    postcode: district.authorityPostcode ?? '',
    city: district.authorityCity ?? '',
    country: '',
  };
}
