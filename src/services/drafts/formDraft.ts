import isEqual from 'fast-deep-equal';
import {
  deleteLocalValue,
  findLocalValue,
  saveLocalValue,
} from '../../database/queries/localValues';
import type { Database } from '../../database/schema';
import type { EditOrigin, Store } from '../../database/store';
import { findWaitingBaseVersion } from '../../database/sync/operationQueue';
import { DRAFT_KEY_PREFIX } from '../../database/sync/orphanedDrafts';
import type { RecordMetadata } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import { listChangedFields, pickFields } from '../../domain/sync/recordValues';

/** Unsaved input of one form. It holds only the edited fields, so others' edits show through. */
export interface FormDraft<Values> {
  baseValues: Values;
  /** `baseValues` with the stored edits applied. */
  initialValues: Values;
  isRestored: boolean;
  /** The fields of `values` that differ from `baseValues`, and those that are linked to them. */
  getChanges(values: Values): Partial<Values>;
  save(values: Values): Promise<void>;
  /** Pass the `transaction` that stores the input, so that both commit together. */
  discard(transaction?: Database): Promise<void>;
  /**
   * The session with which to store the input. Its first transaction discards the draft, and
   * updates the edited record from the version that the input started from.
   */
  bindSession<Bound extends { store: Store }>(session: Bound): Bound;
}

/** The whole record from which a form took its base values. */
export type EditedRecord = Pick<RecordMetadata, 'id' | 'version'>;

/** The record's version, and the base value of each edited field, when it was first edited. */
interface DraftOrigin {
  version: number;
  baseValues: UntypedValues;
}

type StoredDraft = UntypedValues & { draftOrigin?: DraftOrigin };

export interface DraftOptions {
  /** Fields that make sense only together, so a change of one counts as a change of all. */
  linkedFields?: readonly string[];
  /** The key under which an earlier release stored this form's draft. */
  formerKey?: string;
}

export async function openFormDraft<Values extends object>(
  db: Database,
  key: string,
  baseValues: Values,
  record?: EditedRecord | null,
  { linkedFields = [], formerKey }: DraftOptions = {},
): Promise<FormDraft<Values>> {
  const storageKey = getStorageKey(key);
  if (formerKey) await moveDraft(db, formerKey, key);
  const storedDraft = await findLocalValue<StoredDraft>(db, storageKey);
  const { draftOrigin: storedOrigin, ...storedChanges } = storedDraft ?? {};
  const shownValues = baseValues as UntypedValues;
  const shownRecord = record ? await loadEditOrigin(db, record) : undefined;
  let lastSavedChanges: UntypedValues = storedChanges;
  let draftOrigin = storedOrigin ?? (shownRecord && assumeFirstVersion(shownRecord, storedChanges));

  function getChanges(values: Values): Partial<Values> {
    const currentValues = values as UntypedValues;
    const names = listChangedFields(shownValues, currentValues);
    if (names.some((name) => linkedFields.includes(name))) names.push(...linkedFields);
    return pickFields(currentValues, names) as Partial<Values>;
  }

  /** The stored origin, if one of `changes` hides a value that has changed since it was edited. */
  function findOutdatedOrigin(changes: UntypedValues): DraftOrigin | undefined {
    const earlierValues = pickFields(draftOrigin?.baseValues ?? {}, Object.keys(changes));
    return listChangedFields(shownValues, earlierValues).length > 0 ? draftOrigin : undefined;
  }

  function discard(transaction = db): Promise<void> {
    return deleteLocalValue(transaction, storageKey);
  }

  async function save(values: Values): Promise<void> {
    const changes = getChanges(values);
    if (isEqual(changes, lastSavedChanges)) return;
    const names = Object.keys(changes);
    const outdatedOrigin = findOutdatedOrigin(changes);
    lastSavedChanges = changes;
    draftOrigin = shownRecord && {
      version: (outdatedOrigin ?? shownRecord).version,
      baseValues: pickFields({ ...shownValues, ...outdatedOrigin?.baseValues }, names),
    };
    if (names.length > 0) await saveLocalValue(db, storageKey, { ...changes, draftOrigin });
    else await discard();
  }

  function getEditOrigin(): EditOrigin | undefined {
    const outdatedOrigin = findOutdatedOrigin(lastSavedChanges);
    if (!shownRecord || !outdatedOrigin) return shownRecord;
    return { recordId: shownRecord.recordId, version: outdatedOrigin.version, seenValues: {} };
  }

  return {
    baseValues,
    initialValues: { ...baseValues, ...storedChanges },
    isRestored: storedDraft !== null,
    getChanges,
    save,
    discard,
    bindSession: (session) => ({
      ...session,
      store: bindStore(session.store, getEditOrigin(), discard),
    }),
  };
}

/** Those of `keys` under which a draft is stored. */
export async function listDraftKeys(db: Database, keys: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('localValue')
    .select('key')
    .where('key', 'in', keys.map(getStorageKey))
    .execute();
  return keys.filter((key) => rows.some((row) => row.key === getStorageKey(key)));
}

/** A draft that is stored under `toKey` stays. */
async function moveDraft(db: Database, fromKey: string, toKey: string): Promise<void> {
  const storedKeys = await listDraftKeys(db, [fromKey, toKey]);
  if (!storedKeys.includes(fromKey) || storedKeys.includes(toKey)) return;
  await db
    .updateTable('localValue')
    .set({ key: getStorageKey(toKey) })
    .where('key', '=', getStorageKey(fromKey))
    .execute();
}

function getStorageKey(key: string): string {
  return DRAFT_KEY_PREFIX + key;
}

/** A draft of version 1.0 has no origin, so it may hide any change since the record's creation. */
function assumeFirstVersion({ version }: EditOrigin, changes: UntypedValues): DraftOrigin {
  return { version: Math.min(version, 1), baseValues: changes };
}

/** A waiting edit can hide newer values from the form, so the form shares its base version. */
async function loadEditOrigin(db: Database, record: EditedRecord): Promise<EditOrigin> {
  const waitingVersion = await findWaitingBaseVersion(db, record.id);
  const version = Math.min(record.version, waitingVersion ?? Infinity);
  return { recordId: record.id, version, seenValues: record };
}

function bindStore(
  store: Store,
  editOrigin: EditOrigin | undefined,
  discardDraft: (transaction: Database) => Promise<void>,
): Store {
  // Background work that a save starts must not discard the next draft under the same key.
  let isStored = false;
  return {
    ...store,
    async write(work) {
      if (isStored) return store.write(work);
      const result = await store.write(async (writer) => {
        await discardDraft(writer.db);
        return work(writer);
      }, editOrigin);
      isStored = true;
      return result;
    },
  };
}
