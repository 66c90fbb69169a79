import { StackActions, useNavigation } from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import { type ReactElement } from 'react';
import * as yup from 'yup';
import {
  Banner,
  Button,
  EditorScreen,
  EmptyState,
  FormDateField,
  FormSection,
  FormTextField,
  FullRow,
  pastDateSchema,
  Screen,
  useAction,
  useConfirmDeletion,
} from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { listVisitJobs } from '../../database/queries/workProofs';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { foreignDecreeSchema, rowNumberSchema } from '../../domain/certificates/foreignDecree';
import type { ProvenJob } from '../../domain/certificates/workProof';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { createWorkProof, removeForeignDecree } from '../../services/visits/workProof';
import { useApplianceText } from '../measurement/useApplianceText';
import { DeletedRecordScreen, PropertyFileGate } from '../property/PropertyFileGate';

/** Asks for what the Formblatt quotes from the decree, and then opens it. */
export function WorkProofScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const { visitId } = useRouteParams<'WorkProof'>();
  const visit = useRecord('visit', visitId);
  const jobs = useLocalQuery(listVisitJobs, visitId);
  if (visit === undefined || !jobs) return <Screen title={t('workProof.title')} isLoading />;
  if (visit === null) return <DeletedRecordScreen />;
  if (jobs.length === 0) {
    return (
      <Screen title={t('workProof.title')}>
        <EmptyState
          icon={DocumentText}
          title={t('workProof.emptyTitle')}
          message={t('workProof.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <PropertyFileGate propertyId={visit.propertyId}>
      {(file) => <WorkProofForm file={file} visit={visit} jobs={jobs} />}
    </PropertyFileGate>
  );
}

interface WorkProofFormProps {
  file: PropertyFile;
  visit: EntityRecord<'visit'>;
  jobs: ProvenJob[];
}

function WorkProofForm({ file, visit, jobs }: WorkProofFormProps): ReactElement {
  const { t } = useTranslation(['documents', 'records']);
  const { getTaskLabel } = useRecordLabels();
  const navigation = useNavigation();
  const session = useSession();
  const confirmDeletion = useConfirmDeletion();
  const describeAppliance = useApplianceText(file.units);
  const district = useRecord('district', session.user.districtId);
  const { property } = file;
  const { districtMaster = '', objectNo = '', issuedOn = '' } = property.foreignDecree ?? {};
  const numbers = Object.fromEntries(jobs.map(({ jobKey, number }) => [jobKey, number]));
  const schema = foreignDecreeSchema.pick(['districtMaster', 'objectNo']).shape({
    issuedOn: pastDateSchema.required(),
    numbers: yup.object(Object.fromEntries(jobs.map(({ jobKey }) => [jobKey, rowNumberSchema]))),
  });

  const requestRemoval = useAction(async () => {
    if (
      !(await confirmDeletion({
        title: t('workProof.removeTitle'),
        message: t('workProof.removeMessage'),
      }))
    )
      return;
    await removeForeignDecree(session, property.id);
    navigation.goBack();
  });

  return (
    <EditorScreen
      title={t('workProof.title')}
      subtitle={formatStreetLine(property)}
      draftKey={`workProof:${visit.id}`}
      schema={schema}
      baseValues={{ districtMaster, objectNo, issuedOn, numbers }}
      record={property}
      onSave={({ numbers: enteredNumbers, ...decree }, _changes, formSession) => {
        const decreeRows = Object.entries(enteredNumbers).map(([jobKey, number]) => ({
          jobKey,
          number,
        }));
        return createWorkProof(formSession, visit, { ...decree, decreeRows });
      }}
      onSaved={({ id }) =>
        navigation.dispatch(
          StackActions.replace('DocumentViewer', { entity: 'document', recordId: id }),
        )
      }
    >
      {district && !district.chamber && (
        <Banner tone="warning" message={t('workProof.noChamber')} />
      )}
      <FormSection title={t('workProof.decree')} hint={t('workProof.decreeHint')}>
        <FullRow>
          <FormTextField
            name="districtMaster"
            label={t('records:fields.districtMaster')}
            kind="name"
            isMultiline
          />
        </FullRow>
        <FormTextField name="objectNo" label={t('records:fields.objectNo')} kind="code" />
        <FormDateField name="issuedOn" label={t('records:fields.issuedOn')} />
      </FormSection>
      <FormSection title={t('workProof.numbers')}>
        {jobs.map(({ jobKey, task, installation }) => {
          const appliance = installation && describeAppliance(installation);
          return (
            <FormTextField
              key={jobKey}
              name={`numbers.${jobKey}`}
              label={joinDetails([getTaskLabel(task), appliance?.label])}
              hint={appliance?.detail}
            />
          );
        })}
      </FormSection>
      {property.foreignDecree && (
        <Button variant="plain" label={t('workProof.remove')} onPress={requestRemoval} />
      )}
    </EditorScreen>
  );
}
