import type { ReactElement } from 'react';
import * as yup from 'yup';
import {
  buildDateOrderTest,
  CheckRow,
  EditorScreen,
  EmptyState,
  FieldFrame,
  FlameIcon,
  FormDateField,
  FormSection,
  FormTextField,
  MenuSection,
  pastDateSchema,
  pickSchema,
  Screen,
  toggleValue,
  useExpandableList,
  useFieldProps,
  useFormField,
} from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { getJobKey } from '../../domain/certificates/foreignDecree';
import { DECREED_TASKS } from '../../domain/decrees/decreeSchedule';
import { describeFireplace } from '../../domain/decrees/requiredWork';
import { hasRecurringTask } from '../../domain/dueWork/dueDates';
import { listDueInstallations } from '../../domain/dueWork/dueInstallations';
import { defect } from '../../domain/entities/defect';
import { outsideProof } from '../../domain/entities/outsideProof';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../i18n/i18n';
import { recordOutsideProof, type ProofJob } from '../../services/decrees/outsideProofs';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { ProofDefectFields } from './ProofDefectFields';
import { ProofPhotoField } from './ProofPhotoField';
import { useDecreeText } from './useDecreeText';

const schema = pickSchema(outsideProof.fields, ['firmName', 'notes']).shape({
  date: pastDateSchema.required(),
  receivedOn: pastDateSchema
    .required()
    .test(buildDateOrderTest('date', () => i18n.t('decrees:proof.beforeWork'))),
  jobKeys: yup
    .array(yup.string().defined())
    .min(1, () => i18n.t('decrees:proof.noWork'))
    .defined(),
  defects: yup
    .array(pickSchema(defect.fields, ['text', 'area', 'severity', 'installationId']))
    .defined(),
  cachedPhotoUri: yup.string().nullable().defined(),
});

interface OfferedJob extends ProofJob {
  key: string;
  isDue: boolean;
}

export function OutsideProofEditorScreen(): ReactElement {
  return (
    <PropertyFileGate propertyId={useRouteParams<'OutsideProofEditor'>().propertyId} isReadOnly>
      {(file) => <OutsideProofEditor file={file} />}
    </PropertyFileGate>
  );
}

function OutsideProofEditor({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('decrees');
  const getProps = useFieldProps('outsideProof');
  const today = useToday();
  const { id: propertyId, outsideFirm } = file.property;
  const offeredJobs = listOfferedJobs(file, today);
  const header = { title: t('proof.title'), subtitle: formatStreetLine(file.property) };
  if (offeredJobs.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon={FlameIcon}
          title={t('editor.noFireplace')}
          message={t('editor.noFireplaceMessage')}
        />
      </Screen>
    );
  }

  return (
    <EditorScreen
      {...header}
      draftKey={`outsideProof:${propertyId}`}
      schema={schema}
      baseValues={{
        firmName: outsideFirm ?? '',
        date: '',
        receivedOn: today,
        jobKeys: offeredJobs.filter(({ isDue }) => isDue).map(({ key }) => key),
        defects: [],
        cachedPhotoUri: null,
        notes: null,
      }}
      onSave={({ jobKeys, ...values }, _changes, session) => {
        const jobs = offeredJobs.filter(({ key }) => jobKeys.includes(key));
        return recordOutsideProof(session, { ...values, propertyId, jobs });
      }}
    >
      <FormSection>
        <FormDateField {...getProps('date')} />
        <FormTextField {...getProps('firmName')} kind="name" />
      </FormSection>
      <ProofPhotoField />
      <JobChecklist file={file} jobs={offeredJobs} />
      <ProofDefectFields file={file} />
      <FormSection>
        <FormDateField {...getProps('receivedOn')} />
        <FormTextField {...getProps('notes')} isMultiline />
      </FormSection>
    </EditorScreen>
  );
}

function listOfferedJobs({ installations }: PropertyFile, today: string): OfferedJob[] {
  return DECREED_TASKS.flatMap((task) => {
    const dueFireplaces = listDueInstallations(installations, task, today);
    return installations
      .filter((installation) => hasRecurringTask(installation, task, today))
      .map((fireplace) => ({
        fireplace,
        task,
        key: getJobKey({ installationId: fireplace.id, task }),
        isDue: dueFireplaces.includes(fireplace),
      }));
  });
}

function JobChecklist({ file, jobs }: { file: PropertyFile; jobs: OfferedJob[] }): ReactElement {
  const { t } = useTranslation('decrees');
  const { getTaskLabel } = useRecordLabels();
  const text = useDecreeText();
  const { value: jobKeys, onChange, ...frame } = useFormField<string[]>('jobKeys');
  const { visibleItems, showAllButton } = useExpandableList(jobs, 8);
  return (
    <FieldFrame {...frame}>
      <MenuSection title={t('proof.work', { done: jobKeys.length, total: jobs.length })}>
        {visibleItems.map(({ key, task, fireplace }) => (
          <CheckRow
            key={key}
            label={getTaskLabel(task)}
            detail={text.describeFireplace(describeFireplace(fireplace, file))}
            value={jobKeys.includes(key)}
            onChange={() => onChange(toggleValue(jobKeys, key))}
          />
        ))}
        {showAllButton}
      </MenuSection>
    </FieldFrame>
  );
}
