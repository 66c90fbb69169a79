import type { Database } from '../../database/schema';
import type { MeasurementType } from '../../domain/measurement/checkItems';
import { createEmptyEntry, type MeasurementEntry } from '../../domain/measurement/measurementEntry';
import { listDraftKeys, openFormDraft, type FormDraft } from '../drafts/formDraft';

// A new measurement has one draft per appliance and type, however its form was opened. Input that
// has no appliance yet is kept for the property.

export interface MeasurementDraftTarget {
  type: MeasurementType;
  propertyId: string;
  installationId: string | null;
}

type MeasurementDraft = FormDraft<MeasurementEntry>;

/** Without an appliance in `target`, it resumes the draft of the first of `applianceIds` that has one. */
export async function resumeMeasurementDraft(
  db: Database,
  target: MeasurementDraftTarget,
  applianceIds: string[],
): Promise<MeasurementDraft> {
  const getKey = (installationId: string | null): string =>
    getDraftKey({ ...target, installationId });
  const storedKeys = await listDraftKeys(db, [null, ...applianceIds].map(getKey));

  if (storedKeys.includes(getKey(null))) {
    const propertyDraft = await openDraft(db, { ...target, installationId: null });
    const entry = propertyDraft.initialValues;
    // Version 1.0 left the draft with the property after an appliance was chosen.
    const installationId = entry.installationId ?? target.installationId;
    if (!installationId) return propertyDraft;
    if (!target.installationId || target.installationId === installationId) {
      const draft = await moveEntry(db, { ...target, installationId }, propertyDraft, entry);
      return { ...draft, isRestored: true };
    }
  }
  const installationId =
    target.installationId ?? applianceIds.find((id) => storedKeys.includes(getKey(id))) ?? null;
  return openDraft(db, { ...target, installationId });
}

/**
 * The draft of the appliance that the user has chosen in an open form. `entry` moves along,
 * unless it was restored for another appliance.
 */
export function switchMeasurementDraft(
  db: Database,
  target: MeasurementDraftTarget,
  draft: MeasurementDraft,
  entry: MeasurementEntry,
): Promise<MeasurementDraft> {
  const isEarlierWork = draft.isRestored && entry.installationId !== null;
  return isEarlierWork ? openDraft(db, target) : moveEntry(db, target, draft, entry);
}

/** If `target` has a draft of its own, returns that one and keeps `source`. */
async function moveEntry(
  db: Database,
  target: MeasurementDraftTarget,
  source: MeasurementDraft,
  entry: MeasurementEntry,
): Promise<MeasurementDraft> {
  const draft = await openDraft(db, target);
  if (draft.isRestored) return draft;
  const initialValues = { ...entry, installationId: target.installationId };
  await draft.save(initialValues);
  await source.discard();
  return { ...draft, initialValues };
}

function openDraft(db: Database, target: MeasurementDraftTarget): Promise<MeasurementDraft> {
  return openFormDraft(db, getDraftKey(target), createEmptyEntry(target.installationId));
}

function getDraftKey({ type, propertyId, installationId }: MeasurementDraftTarget): string {
  return `measurement:${type}:${installationId ?? propertyId}`;
}
