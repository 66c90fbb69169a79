import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useToast } from '../../../components';
import type { MeasurementEntry } from '../../../domain/measurement/measurementEntry';
import type { FormDraft } from '../../../services/drafts/formDraft';

/** The form's state, which is written to `draft` on every change. */
export function useMeasurementEntry(
  draft: FormDraft<MeasurementEntry>,
): [MeasurementEntry, Dispatch<SetStateAction<MeasurementEntry>>] {
  const { showError } = useToast();
  const [entry, setEntry] = useState(draft.initialValues);
  useEffect(() => {
    draft.save(entry).catch(showError);
  }, [draft, entry, showError]);
  return [entry, setEntry];
}
