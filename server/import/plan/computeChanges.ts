import isDeepEqual from 'fast-deep-equal';
import { buildDisplayName } from '../../../src/domain/addresses/contactName';
import type { IntervalOverride } from '../../../src/domain/dueWork/dueWorkFields';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { LAST_WORK_FIELDS } from '../../../src/domain/import/importFields';
import { areEquivalent } from '../list/identityKeys';
import { hasOnlyKeptCells, joinNotes } from '../values/notes';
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
    if (isDeepEqual(listedValue, imported[name])) continue;
    if (name === 'customerNo' && listedValue === stripLeadingZeros(String(current[name]))) continue;
    const value = mergeValue(name, listedValue, current[name], imported[name]);
    if (!isDeepEqual(value, current[name])) changes[name] = value;
  }
  return 'name' in changes ? completeName(changes, listed, current) : changes;
}

function mergeValue(name: string, listed: unknown, current: unknown, imported: unknown): unknown {
  if (name === 'intervalOverrides') {
    return mergeOverrides(listed as IntervalOverride[], current as IntervalOverride[]);
  }
  if (typeof current !== 'string') return listed;
  // Cells that one list keeps in the notes must not replace the note of another list.
  const replacesOwnValue = current === imported && !hasOnlyKeptCells(String(listed));
  return replacesOwnValue ? listed : mergeText(name, String(listed), current);
}

/** The master's intervals for the other tasks stay. */
function mergeOverrides(
  listed: IntervalOverride[],
  current: IntervalOverride[],
): IntervalOverride[] {
  return [
    ...new Map([...current, ...listed].map((override) => [override.task, override])).values(),
  ];
}

function mergeText(name: string, listedText: string, currentText: string): string {
  if (areEquivalent(listedText, currentText)) return currentText;
  // A list calls every contact an operator whose role it does not state.
  if (name === 'role' && listedText === 'operator') return currentText;
  if (NOTE_FIELDS.includes(name)) return joinNotes(currentText, listedText) ?? currentText;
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
