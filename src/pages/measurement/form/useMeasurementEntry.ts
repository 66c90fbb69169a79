import { useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { useAction, useDraftAutosave } from '../../../components';
import type { MeasurementEntry } from '../../../domain/measurement/measurementEntry';
import { useSession } from '../../../hooks/useSession';
import type { FormDraft } from '../../../services/drafts/formDraft';
import {
  switchMeasurementDraft,
  type MeasurementDraftTarget,
} from '../../../services/measurement/measurementDrafts';

interface MeasurementEntryState {
  entry: MeasurementEntry;
  setEntry: Dispatch<SetStateAction<MeasurementEntry>>;
  /** The draft of the selected appliance, in which `entry` is kept. */
  draft: FormDraft<MeasurementEntry>;
  restoredBanner: ReactElement | null;
  selectAppliance(installationId: string): unknown;
}

export function useMeasurementEntry(
  initialDraft: FormDraft<MeasurementEntry>,
  target: Omit<MeasurementDraftTarget, 'installationId'>,
): MeasurementEntryState {
  const { db } = useSession().store;
  const [draft, setDraft] = useState(initialDraft);
  const [entry, setEntry] = useState(draft.initialValues);
  const { restoredBanner } = useDraftAutosave(draft, entry, setEntry);

  const selectAppliance = useAction(async (installationId: string) => {
    if (installationId === entry.installationId) return;
    const newDraft = await switchMeasurementDraft(db, { ...target, installationId }, draft, entry);
    setDraft(newDraft);
    setEntry(newDraft.initialValues);
  });

  return { entry, setEntry, draft, restoredBanner, selectAppliance };
}
