import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import {
  buildFormValues,
  EditorScreen,
  FormSection,
  FormSwitchField,
  useFormField,
} from '../../components';
import { listDetectorLogs } from '../../database/queries/findings';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { createDetectors, updateDetector } from '../../services/detectors/detectors';
import { RecordGate } from '../property/RecordGate';
import { RecordMenu } from '../property/RecordMenu';
import { UnitField } from '../property/UnitField';
import { DeviceSection, PlacementSection } from './DetectorFields';
import { buildDetectorSchema } from './detectorSchemas';
import { DetectorStatusSection, LogSection } from './DetectorSections';

const newDetectorSchema = buildDetectorSchema().shape({ isInEveryUnit: yup.boolean().defined() });

export function DetectorEditorScreen(): ReactElement {
  const { propertyId, detectorId, unitId } = useRouteParams<'DetectorEditor'>();
  return (
    <RecordGate propertyId={propertyId} entity="detector" recordId={detectorId}>
      {(file, detector) =>
        detector ? (
          // A replacement, and its undo, change the device while this form stays open.
          <DetectorForm
            key={[detector.maker, detector.serialNo, detector.expiresOn].join()}
            file={file}
            detector={detector}
          />
        ) : (
          <NewDetectorForm file={file} unitId={unitId} />
        )
      }
    </RecordGate>
  );
}

function NewDetectorForm({ file, unitId }: { file: PropertyFile; unitId?: string }): ReactElement {
  const { t } = useTranslation('detectors');
  const session = useSession();
  const { property, units } = file;
  const defaults = { type: 'smoke', unitId, installedOn: useToday() } as const;

  function saveDetectors({
    isInEveryUnit,
    ...values
  }: yup.InferType<typeof newDetectorSchema>): Promise<unknown> {
    const unitIds = isInEveryUnit && units.length > 0 ? units.map(({ id }) => id) : [values.unitId];
    const serialNo = isInEveryUnit ? null : values.serialNo;
    return createDetectors(
      session,
      unitIds.map((id) => ({ ...values, serialNo, unitId: id, propertyId: property.id })),
    );
  }

  return (
    <EditorScreen
      title={t('newTitle')}
      subtitle={formatStreetLine(property)}
      draftKey={`detector:new:${unitId ?? property.id}`}
      schema={newDetectorSchema}
      baseValues={{
        ...buildFormValues('detector', newDetectorSchema, defaults),
        isInEveryUnit: false,
      }}
      onSave={saveDetectors}
    >
      <PlacementSection />
      {units.length > 0 && <UnitsChoice units={units} />}
      <NewDeviceSection />
    </EditorScreen>
  );
}

function NewDeviceSection(): ReactElement {
  const { t } = useTranslation('detectors');
  const { value: isInEveryUnit } = useFormField<boolean>('isInEveryUnit');
  return <DeviceSection title={t('device')} hasSerialNo={!isInEveryUnit} />;
}

function UnitsChoice({ units }: Pick<PropertyFile, 'units'>): ReactElement {
  const { t } = useTranslation('detectors');
  const { value: isInEveryUnit } = useFormField<boolean>('isInEveryUnit');
  return (
    <FormSection>
      <FormSwitchField
        name="isInEveryUnit"
        label={t('inEveryFlat')}
        detail={t('flatCount', { count: units.length })}
      />
      {!isInEveryUnit && <UnitField units={units} />}
    </FormSection>
  );
}

function DetectorForm({
  file: { property, units },
  detector,
}: {
  file: PropertyFile;
  detector: EntityRecord<'detector'>;
}): ReactElement {
  const { t } = useTranslation('detectors');
  const navigation = useNavigation();
  const unit = units.find(({ id }) => id === detector.unitId);
  const firstLog = useLocalQuery(listDetectorLogs, property.id, detector.id)?.at(-1);
  const detectorSchema = buildDetectorSchema(firstLog?.date);
  return (
    <EditorScreen
      title={detector.room}
      subtitle={joinDetails([formatStreetLine(property), unit?.label])}
      actions={
        <RecordMenu
          entity="detector"
          recordId={detector.id}
          name={t('name', { room: detector.room })}
          onDeleted={navigation.goBack}
        />
      }
      draftKey={`detector:${detector.id}`}
      schema={detectorSchema}
      baseValues={buildFormValues('detector', detectorSchema, detector)}
      record={detector}
      onSave={(_values, changes, session) => updateDetector(session, detector.id, changes)}
    >
      <DetectorStatusSection detector={detector} />
      <LogSection detector={detector} />
      <PlacementSection title={t('placement')}>
        {units.length > 0 && <UnitField units={units} />}
      </PlacementSection>
      <DeviceSection title={t('device')} />
    </EditorScreen>
  );
}
