import { buildDisplayName } from '../../../src/domain/addresses/contactName';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { LAST_WORK_FIELDS } from '../../../src/domain/import/importFields';
import { areEquivalent } from '../list/identityKeys';
import { appendLine } from '../values/appendLine';
import { stripLeadingZeros } from './matchProperties';

const NOTE_FIELDS = ['notes', 'accessNotes'];

/**
 * The fields of `current` that a list changes. A value counts only if it differs from the one
 * last imported, so importing a list again never undoes an edit made in the app.
 */
export function computeChanges(
  listed: UntypedValues,
  current: UntypedValues,
  imported: UntypedValues = {},
): UntypedValues {
  const changes: UntypedValues = {};
  for (const [name, listedValue] of Object.entries(listed)) {
    if (listedValue === imported[name]) continue;
    if (name === 'customerNo' && listedValue === stripLeadingZeros(String(current[name]))) continue;
    const currentValue = current[name];
    const wasSetInApp = typeof currentValue === 'string' && currentValue !== imported[name];
    const value = wasSetInApp ? mergeText(name, String(listedValue), currentValue) : listedValue;
    if (value !== currentValue) changes[name] = value;
  }
  return 'name' in changes ? completeName(changes, listed, current) : changes;
}

function mergeText(name: string, listedText: string, currentText: string): string {
  if (areEquivalent(listedText, currentText)) return currentText;
  // A list calls every contact an operator whose role it does not state.
  if (name === 'role' && listedText === 'operator') return currentText;
  if (NOTE_FIELDS.includes(name)) return appendLine(currentText, listedText);
  const isLastWorkDate = LAST_WORK_FIELDS.some((field) => field === name);
  return isLastWorkDate && currentText > listedText ? currentText : listedText;
}

/** A list without given names must not shorten a contact's display name. */
function completeName(
  { name: listedName, ...changes }: UntypedValues,
  listed: UntypedValues,
  current: UntypedValues,
): UntypedValues {
  const name = listed.familyName ? buildDisplayName({ ...current, ...changes }) : listedName;
  return name === current.name ? changes : { ...changes, name };
}
