import { useState, type ReactElement } from 'react';
import { Screen } from '../../components';
import { recipientSchema } from '../../domain/documents/parties';
import { useFirm } from '../../hooks/useFirm';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { proposeForm } from '../../services/forms/formDrafts';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { FormEditor } from './FormEditor';
import type { FormEditorValues } from './formSchema';

export function FormEditorScreen(): ReactElement {
  const { propertyId } = useRouteParams<'FormEditor'>();
  return <PropertyFileGate propertyId={propertyId}>{() => <FormLoader />}</PropertyFileGate>;
}

function FormLoader(): ReactElement {
  const { getValueLabel } = useRecordLabels();
  const { propertyId, template, formDocId, appointmentId } = useRouteParams<'FormEditor'>();
  const { user, platform } = useSession();
  const today = useToday();
  const firm = useFirm();
  const [uuid] = useState(() => platform.cryptography.createUuid());
  const storedDraft = useRecord('formDoc', formDocId);
  const origin = { districtId: user.districtId, propertyId, appointmentId, today };
  const proposal = useRetainedLocalQuery(proposeForm, origin, template, uuid);
  const source = storedDraft === null ? proposal : storedDraft;
  const formDraft = useFormDraft<FormEditorValues>(
    `formDoc:${formDocId ?? `new:${template}:${propertyId}`}`,
    source && {
      recipient: source.recipient ?? recipientSchema.getDefault(),
      fields: source.fields,
    },
    storedDraft,
  );

  if (!firm || !formDraft)
    return <Screen title={getValueLabel('formTemplate', template)} isLoading />;
  return (
    <FormEditor
      key={formDocId}
      identity={{ id: formDocId, propertyId, template }}
      firm={firm}
      formDraft={formDraft}
    />
  );
}
