import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Columns, Screen, useAction } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { EntityRecord } from '../../domain/entities/registry';
import { listConnectedInstallations } from '../../domain/installations/connections';
import { isFireplaceInUse } from '../../domain/installations/fireplaceInUse';
import { assessOldAppliance, type OperatingGround } from '../../domain/installations/oldAppliances';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { updateInstallation } from '../../services/installations/installations';
import { DefectList } from '../defects/DefectList';
import { PendingMatters } from '../enforcement/PendingMatters';
import { MeasurementHistory } from '../measurement/MeasurementHistory';
import { InstallationPhotos } from '../photos/InstallationPhotos';
import { DeletedRecordScreen, PropertyFileGate } from '../property/PropertyFileGate';
import { RecordMenu } from '../property/RecordMenu';
import { DueWorkSection } from '../visits/DueWorkSection';
import { InstallationData } from './InstallationData';
import { InstallationSection } from './InstallationSection';
import { OperatingGroundSection } from './OperatingGroundSection';
import { UsageSection } from './UsageSection';
import { useInstallationText } from './useInstallationText';

export function InstallationScreen(): ReactElement {
  const { installationId } = useRouteParams<'Installation'>();
  const installation = useRecord('installation', installationId);
  if (installation === undefined) return <Screen title="" isLoading />;
  if (installation === null) return <DeletedRecordScreen />;
  return (
    <PropertyFileGate propertyId={installation.propertyId} isReadOnly>
      {(file) => <InstallationDetail file={file} installation={installation} />}
    </PropertyFileGate>
  );
}

interface InstallationDetailProps {
  file: PropertyFile;
  installation: EntityRecord<'installation'>;
}

function InstallationDetail({ file, installation }: InstallationDetailProps): ReactElement {
  const { t } = useTranslation('installations');
  const navigation = useNavigation();
  const name = useInstallationText().getName(installation);
  const session = useSession();
  const today = useToday();
  const isFireplace = installation.kind === 'fireplace';
  const mayBeOld =
    isFireplaceInUse(installation, today) && assessOldAppliance(installation) !== null;
  const saveGround = useAction((operatingGround: OperatingGround | null) =>
    updateInstallation(session, installation, { operatingGround }),
  );

  return (
    <Screen
      title={name}
      subtitle={formatStreetLine(file.property)}
      actions={
        <RecordMenu
          entity="installation"
          recordId={installation.id}
          name={name}
          onDeleted={navigation.goBack}
        />
      }
    >
      <Columns
        left={
          <>
            <InstallationData
              installation={installation}
              unit={file.units.find(({ id }) => id === installation.unitId)}
            />
            {isFireplace && (
              <DueWorkSection fireplace={installation} installations={file.installations} />
            )}
            {mayBeOld && <OperatingGroundSection facts={installation} onChange={saveGround} />}
            {installation.retrofitDueOn && (
              <PendingMatters
                propertyId={file.property.id}
                types={['oldAppliance']}
                sourceIds={[installation.id]}
              />
            )}
            {isFireplace && <UsageSection installation={installation} />}
          </>
        }
        right={
          <>
            <InstallationPhotos installation={installation} />
            <DefectList propertyId={file.property.id} installationId={installation.id} />
            <MeasurementHistory installationId={installation.id} />
            <InstallationSection
              title={t('connected')}
              file={file}
              installations={listConnectedInstallations(installation, file.installations)}
            />
          </>
        }
      />
    </Screen>
  );
}
