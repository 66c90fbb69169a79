import type { ReactElement } from 'react';
import {
  buildFormValues,
  EditorDeleteButton,
  EditorScreen,
  FormChoiceField,
  FormDateField,
  FormSection,
  FormSegmentedControl,
  FormTextField,
  FullRow,
  pastDateSchema,
  pickSchema,
  Screen,
  useFieldProps,
} from '../../components';
import { listActiveUsers } from '../../database/queries/users';
import { analyzer as analyzerEntity } from '../../domain/entities/analyzer';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  createAnalyzer,
  deleteAnalyzer,
  updateAnalyzer,
} from '../../services/analyzer/analyzerRegister';
import { DeletedRecordScreen } from '../property/PropertyFileGate';

const schema = pickSchema(analyzerEntity.fields, [
  'label',
  'kind',
  'userId',
  'makerCode',
  'serialNo',
  'testBody',
]).shape({ checkedOn: pastDateSchema.required() });

export function AnalyzerEditorScreen(): ReactElement {
  const { t } = useTranslation('analyzer');
  const { analyzerId } = useRouteParams<'AnalyzerEditor'>();
  const session = useSession();
  const analyzer = useRecord('analyzer', analyzerId);
  const title = t(analyzerId ? 'register.edit' : 'register.add');

  if (analyzer === undefined) return <Screen title={title} isLoading />;
  if (analyzerId && !analyzer) return <DeletedRecordScreen />;
  return (
    <EditorScreen
      title={title}
      actions={
        analyzer && (
          <EditorDeleteButton
            question={t('register.deleteTitle')}
            consequence={t('register.deleteMessage')}
            onDelete={() => deleteAnalyzer(session, analyzer.id)}
          />
        )
      }
      draftKey={`analyzer:${analyzerId ?? 'new'}`}
      schema={schema}
      baseValues={buildFormValues('analyzer', schema, analyzer ?? {})}
      record={analyzer}
      onSave={(values, changes, formSession) =>
        analyzer
          ? updateAnalyzer(formSession, analyzer.id, changes)
          : createAnalyzer(formSession, values)
      }
    >
      <RegisterFields />
    </EditorScreen>
  );
}

function RegisterFields(): ReactElement {
  const { t } = useTranslation('analyzer');
  const { getOptions } = useRecordLabels();
  const getProps = useFieldProps('analyzer');
  const users = useLocalQuery(listActiveUsers) ?? [];
  return (
    <>
      <FormSection>
        <FormTextField {...getProps('label')} placeholder="testo 300" />
        <FormChoiceField
          {...getProps('userId')}
          isClearable
          options={users.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <FullRow>
          <FormSegmentedControl {...getProps('kind')} options={getOptions('analyzerKind')} />
        </FullRow>
      </FormSection>
      <FormSection title={t('register.identification')} hint={t('register.identificationHint')}>
        <FormTextField {...getProps('makerCode')} kind="code" />
        <FormTextField {...getProps('serialNo')} kind="code" />
        <FormTextField {...getProps('testBody')} kind="code" />
        <FormDateField {...getProps('checkedOn')} />
      </FormSection>
    </>
  );
}
