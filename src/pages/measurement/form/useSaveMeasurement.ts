import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useToast } from '../../../components';
import type { EntryEvaluation } from '../../../domain/measurement/evaluateEntry';
import type { MeasurementEntry } from '../../../domain/measurement/measurementEntry';
import { VERDICT_TONES } from '../../../domain/measurement/verdictTones';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../hooks/useTranslation';
import type { FormDraft } from '../../../services/drafts/formDraft';
import {
  saveMeasurement,
  type MeasurementRequest,
} from '../../../services/measurement/measurements';
import type { FieldFocus } from './useFieldFocus';

interface SaveOptions extends Omit<MeasurementRequest, 'entry'> {
  entry: MeasurementEntry;
  evaluation: EntryEvaluation;
  draft: FormDraft<MeasurementEntry>;
  focus: FieldFocus;
}

/** Saves and leaves the form, or says what blocks it. */
export function useSaveMeasurement({
  entry,
  evaluation,
  draft,
  focus,
  ...request
}: SaveOptions): () => Promise<void> {
  const { t } = useTranslation('measurement');
  const { getValueLabel } = useRecordLabels();
  const { showToast } = useToast();
  const session = useSession();
  const navigation = useNavigation();
  // The button can still be tapped while the screen slides away.
  const hasSaved = useRef(false);

  return async () => {
    const { installationId } = entry;
    const invalidName = evaluation.groups
      .flatMap(({ quantities }) => quantities)
      .find((name) => evaluation.problems[name]);
    if (invalidName) {
      focus.focusField(invalidName);
      return showToast(t('form.fixValues'), 'bad');
    }
    if (!installationId) return showToast(t('form.chooseAppliance'), 'warning');
    if (evaluation.isEmpty) return showToast(t('form.empty'), 'warning');
    if (hasSaved.current) return;

    const { id, verdict } = await saveMeasurement(draft.bindSession(session), {
      ...request,
      entry: { ...entry, installationId },
    });
    hasSaved.current = true;
    showToast(
      t('form.saved', { verdict: getValueLabel('verdict', verdict) }),
      VERDICT_TONES[verdict],
    );
    // A new failure leads on to its proposed defect.
    if (verdict === 'fail' && !request.measurementId) {
      navigation.dispatch(StackActions.replace('MeasurementDetail', { measurementId: id }));
    } else {
      navigation.goBack();
    }
  };
}
