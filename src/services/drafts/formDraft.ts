import isEqual from 'fast-deep-equal';
import {
  deleteLocalValue,
  findLocalValue,
  saveLocalValue,
} from '../../database/queries/localValues';
import type { Database } from '../../database/schema';

/** Unsaved input of one form. It holds only the edited fields, so others' edits show through. */
export interface FormDraft<Values> {
  baseValues: Values;
  /** `baseValues` with the stored edits applied. */
  initialValues: Values;
  isRestored: boolean;
  /** The fields of `values` that differ from `baseValues`. */
  getChanges(values: Values): Partial<Values>;
  save(values: Values): Promise<void>;
  /** Pass the `transaction` that stores the input, so that both commit together. */
  discard(transaction?: Database): Promise<void>;
}

export async function openFormDraft<Values extends object>(
  db: Database,
  key: string,
  baseValues: Values,
): Promise<FormDraft<Values>> {
  const storageKey = `draft:${key}`;
  const storedChanges = await findLocalValue<Partial<Values>>(db, storageKey);
  let lastSavedChanges = storedChanges ?? {};

  function getChanges(values: Values): Partial<Values> {
    const entries = Object.entries(values).filter(
      ([name, value]) => !isEqual(value, baseValues[name as keyof Values]),
    );
    return Object.fromEntries(entries) as Partial<Values>;
  }

  function discard(transaction = db): Promise<void> {
    return deleteLocalValue(transaction, storageKey);
  }

  async function save(values: Values): Promise<void> {
    const changes = getChanges(values);
    if (isEqual(changes, lastSavedChanges)) return;
    lastSavedChanges = changes;
    await (Object.keys(changes).length > 0 ? saveLocalValue(db, storageKey, changes) : discard());
  }

  return {
    baseValues,
    initialValues: { ...baseValues, ...storedChanges },
    isRestored: storedChanges !== null,
    getChanges,
    save,
    discard,
  };
}
