import { type ReactElement } from 'react';
import { Screen } from '../../components';
import { listMeasurements } from '../../database/queries/measurements';
import type { PropertyFile } from '../../database/queries/propertyFile';
import type { Database } from '../../database/schema';
import { findDefaultAppliance, listAppliances } from '../../domain/measurement/appliances';
import {
  createCorrectionEntry,
  type MeasurementEntry,
} from '../../domain/measurement/measurementEntry';
import { useOpenedDraft } from '../../hooks/useFormDraft';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { openFormDraft, type FormDraft } from '../../services/drafts/formDraft';
import { resumeMeasurementDraft } from '../../services/measurement/measurementDrafts';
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
  const today = useToday();
  const measurements = useLocalQuery(listMeasurements, propertyId);

  const original = measurements?.find(({ id }) => id === measurementId);
  const type = original?.type ?? params.type ?? 'routine';

  function openDraft(db: Database): Promise<FormDraft<MeasurementEntry>> {
    if (original) {
      return openFormDraft(
        db,
        `measurement:${original.id}`,
        createCorrectionEntry(original),
        original,
      );
    }
    const installationId =
      params.installationId ?? findDefaultAppliance(file.installations, type, today)?.id ?? null;
    const applianceIds = listAppliances(file.installations, type, today).map(({ id }) => id);
    return resumeMeasurementDraft(db, { type, propertyId, installationId }, applianceIds);
  }
  const draft = useOpenedDraft(measurementId ?? propertyId, measurements && openDraft);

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
