import { useNavigation } from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { EntityRecord } from '../../domain/entities/registry';
import type { DocumentChoices } from '../../domain/statutoryChecks/documentPlan';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { loadCheckFile } from '../../services/statutoryChecks/loadCheckFile';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { useNextStop } from '../visits/useNextStop';
import { CheckDocuments } from './CheckDocuments';

export function StatutoryCheckScreen(): ReactElement {
  const navigation = useNavigation();
  const { propertyId, finishedAppointmentId } = useRouteParams<'StatutoryCheck'>();
  return (
    <PropertyFileGate propertyId={propertyId}>
      {(file) => {
        const appointment = file.appointments.find(({ id }) => id === finishedAppointmentId);
        return appointment ? (
          <FinishedStop file={file} appointment={appointment} />
        ) : (
          <CheckLoader file={file} onDelivered={navigation.goBack} />
        );
      }}
    </PropertyFileGate>
  );
}

interface FinishedStopProps {
  file: PropertyFile;
  appointment: EntityRecord<'appointment'>;
}

/** The check has finished its appointment, so the next stop follows its documents. */
function FinishedStop({ file, appointment }: FinishedStopProps): ReactElement {
  const { loadNextStop, openNextStop } = useNextStop(appointment, formatStreetLine(file.property));
  return (
    <CheckLoader file={file} onDelivered={async () => openNextStop(await loadNextStop(), 'done')} />
  );
}

function CheckLoader(props: { file: PropertyFile; onDelivered(): unknown }): ReactElement {
  const { t } = useTranslation(['statutoryChecks', 'records']);
  const { checkId } = useRouteParams<'StatutoryCheck'>();
  const checkFile = useLocalQuery(loadCheckFile, checkId, useToday());
  const draft = useFormDraft<DocumentChoices>(`statutoryCheck:${checkId}`, {});
  const title = t('records:entities.statutoryCheck');

  if (checkFile === undefined || !draft) return <Screen title={title} isLoading />;
  if (checkFile) return <CheckDocuments {...props} checkFile={checkFile} draft={draft} />;
  return (
    <Screen title={title}>
      <EmptyState icon={Trash} title={t('takeBack.done')} message={t('takeBack.doneMessage')} />
    </Screen>
  );
}
