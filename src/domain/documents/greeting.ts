import * as yup from 'yup';
import { getNameParts } from '../addresses/contactName';
import type { EntityValues } from '../entities/registry';
import { textSchema } from '../entities/schemas';

const GREETING_FORMS = ['masculine', 'feminine', 'family', 'organisation', 'neutral'] as const;

/** How a letter greets its recipient. */
export const greetingSchema = yup.object({
  form: yup.string().oneOf(GREETING_FORMS).defined(),
  name: textSchema,
});
export type Greeting = yup.InferType<typeof greetingSchema>;

const SALUTATION_PATTERNS: [Greeting['form'], RegExp][] = [
  ['masculine', /^(herrn?|hr|mr)\.?$/i],
  ['feminine', /^(frau|fr|mrs|ms|miss)\.?$/i],
  ['family', /^(familie|fam)\.?$/i],
];
// DIN 5008: of all titles, only these belong in a greeting.
const GREETED_TITLE_PATTERN = /Prof\.|Dr\./g;

/** `contact` counts only if the letter is addressed to their very name. */
export function buildGreeting(name: string, contact: EntityValues<'contact'> | null): Greeting {
  if (contact?.name !== name) return { form: 'neutral', name };
  const { title, givenName, familyName } = getNameParts(contact);
  if (!familyName) return { form: givenName ? 'neutral' : 'organisation', name };
  const salutation = contact.salutation?.trim() ?? '';
  const [form] = SALUTATION_PATTERNS.find(([, pattern]) => pattern.test(salutation)) ?? [];
  if (!form) return { form: 'neutral', name };
  return { form, name: [...(title?.match(GREETED_TITLE_PATTERN) ?? []), familyName].join(' ') };
}
