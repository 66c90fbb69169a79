import * as yup from 'yup';

const ADDRESS_LENGTH = 254;

// yup's rule accepts a domain without a dot, which is a typing error in a customer's address.
const addressSchema = yup
  .string()
  .required()
  .max(ADDRESS_LENGTH)
  .email()
  .matches(/@.+\.[^.]{2,}$/);

/** Whether `text` is exactly one address, without a display name or line break. */
export function isEmailAddress(text: string): boolean {
  return addressSchema.isValidSync(text);
}
