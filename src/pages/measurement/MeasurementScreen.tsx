import { useState, type ReactElement } from 'react';
import { Screen } from '../../components';
import { listMeasurements } from '../../database/queries/measurements';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { findDefaultAppliance } from '../../domain/measurement/appliances';
import { createCorrectionEntry, createEmptyEntry } from '../../domain/measurement/measurementEntry';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { DeletedRecordScreen, PropertyFileGate } from '../property/PropertyFileGate';
import { MeasurementForm } from './form/MeasurementForm';

export function MeasurementScreen(): ReactElement {
  const { propertyId } = useRouteParams<'Measurement'>();
  return (
    <PropertyFileGate propertyId={propertyId}>
      {(file) => <FormLoader file={file} />}
    </PropertyFileGate>
  );
}

function FormLoader({ file }: { file: PropertyFile }): ReactElement {
  const { propertyId, measurementId, ...params } = useRouteParams<'Measurement'>();
  const district = useRecord('district', useSession().user.districtId);
  const measurements = useLocalQuery(listMeasurements, propertyId);

  const original = measurements?.find(({ id }) => id === measurementId);
  const type = original?.type ?? params.type ?? 'routine';
  const installationId =
    params.installationId ?? findDefaultAppliance(file.installations, type)?.id ?? null;
  // Adding an appliance can change the default one, which must not switch the open draft.
  const [draftKey] = useState(
    `measurement:${measurementId ?? `${type}:${installationId ?? propertyId}`}`,
  );
  const draft = useFormDraft(
    draftKey,
    measurements && (original ? createCorrectionEntry(original) : createEmptyEntry(installationId)),
    original,
  );

  if (!measurements || !draft || district === undefined) return <Screen title="" isLoading />;
  if (measurementId && !original) return <DeletedRecordScreen />;
  return (
    <MeasurementForm
      type={type}
      file={file}
      district={district}
      measurements={measurements}
      original={original}
      draft={draft}
    />
  );
}
