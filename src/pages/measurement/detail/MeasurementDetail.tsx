import { useNavigation } from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { Button, Columns, IconButton, Screen, useAction, useToast } from '../../../components';
import type { PropertyFile } from '../../../database/queries/propertyFile';
import { getCertificateType } from '../../../documents/kinds/measurementCertificate';
import type { EntityRecord } from '../../../domain/entities/registry';
import { describeMeasurement } from '../../../domain/measurement/describeMeasurement';
import { useFormat } from '../../../hooks/useFormat';
import { useRecord } from '../../../hooks/useRecord';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../hooks/useTranslation';
import { deleteMeasurement } from '../../../services/measurement/measurements';
import { useCreateReport } from '../../documents/useCreateReport';
import { HistoryMenu } from '../../office/HistoryMenu';
import { useConfirmRecordDeletion } from '../../recordArchive/useConfirmRecordDeletion';
import { useApplianceText } from '../useApplianceText';
import { VerdictBanner } from '../VerdictBanner';
import { CertificateBanner } from './CertificateBanner';
import { DefectProposalCard } from './DefectProposalCard';
import { RevisionSections } from './RevisionSections';
import { ValueRows } from './ValueRows';

interface MeasurementDetailProps {
  measurement: EntityRecord<'measurement'>;
  file: PropertyFile;
}

export function MeasurementDetail({ measurement, file }: MeasurementDetailProps): ReactElement {
  const { t } = useTranslation(['measurement', 'common', 'records']);
  const { language, formatDateTime } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const { showToast } = useToast();
  const confirmDeletion = useConfirmRecordDeletion();
  const session = useSession();
  const navigation = useNavigation();
  const [createReport, isCreatingReport] = useCreateReport();
  const describeAppliance = useApplianceText(file.units);

  const { id: measurementId, propertyId, type } = measurement;
  const sweep = useRecord('user', measurement.userId);
  const installation = file.installations.find(({ id }) => id === measurement.installationId);
  const appliance = installation && describeAppliance(installation);
  const { valueRows, checkRows, ...verdict } = describeMeasurement(measurement, language);
  const recordRows = [
    { label: t('form.appliance'), value: appliance?.label ?? '', detail: appliance?.detail },
    { label: t('detail.source'), value: getValueLabel('measurementSource', measurement.source) },
    { label: t('detail.analyzerId'), value: measurement.analyzerId ?? '' },
    { label: t('detail.measuredBy'), value: sweep?.name ?? '' },
    { label: t('records:fields.notes'), value: measurement.notes ?? '' },
  ].filter(({ value }) => value !== '');

  const requestDeletion = useAction(async () => {
    const isConfirmed = await confirmDeletion(
      { entity: 'measurement', recordId: measurementId },
      {
        title: t('detail.deleteTitle'),
        message: t('detail.deleteMessage'),
      },
    );
    if (!isConfirmed) return;
    await deleteMeasurement(session, measurementId);
    showToast(t('common:deleted'));
    navigation.goBack();
  });

  return (
    <Screen
      title={t(`titles.${type}`)}
      subtitle={formatDateTime(measurement.takenAt)}
      footer={
        <Button
          icon={DocumentText}
          label={getValueLabel('reportType', getCertificateType(measurement))}
          isBusy={isCreatingReport}
          onPress={() => createReport({ type: 'measurementCertificate', measurementId })}
        />
      }
      actions={
        <>
          <IconButton
            icon={Trash}
            variant="danger"
            label={t('common:delete')}
            onPress={requestDeletion}
          />
          <IconButton
            icon={Edit2}
            label={t('detail.correct')}
            onPress={() => navigation.navigate('Measurement', { propertyId, measurementId })}
          />
        </>
      }
    >
      <VerdictBanner {...verdict} />
      <CertificateBanner measurement={measurement} />
      <DefectProposalCard measurement={measurement} />
      <Columns
        left={<ValueRows title={t('detail.values')} rows={valueRows} />}
        right={
          <>
            {Object.keys(measurement.checkResults).length > 0 && (
              <ValueRows
                title={t('facts.checkResults')}
                rows={checkRows.map(({ label, result, isDefective }) => ({
                  label,
                  value: result,
                  isExceeded: isDefective,
                }))}
              />
            )}
            <ValueRows title={t('detail.record')} rows={recordRows} />
            <RevisionSections measurement={measurement} />
            <HistoryMenu entity="measurement" recordId={measurementId} />
          </>
        }
      />
    </Screen>
  );
}
