import type { ReactElement } from 'react';
import {
  buildFormValues,
  EditorDeleteButton,
  EditorScreen,
  FormSection,
  FormSwitchField,
  FormTextField,
  FullRow,
  pickSchema,
  Screen,
  useFieldProps,
} from '../../components';
import { acceptanceForm } from '../../domain/entities/acceptanceForm';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  createAcceptanceForm,
  deleteAcceptanceForm,
  updateAcceptanceForm,
} from '../../services/statutoryChecks/acceptanceForms';

const schema = pickSchema(acceptanceForm.fields, ['title', 'text', 'isFinalStage']);

export function AcceptanceFormEditorScreen(): ReactElement {
  const { t } = useTranslation(['statutoryChecks', 'records']);
  const session = useSession();
  const getFieldProps = useFieldProps('acceptanceForm');
  const { acceptanceFormId } = useRouteParams<'AcceptanceFormEditor'>();
  const form = useRecord('acceptanceForm', acceptanceFormId);
  const title = t('records:entities.acceptanceForm');

  if (form === undefined) return <Screen title={title} isLoading />;
  return (
    <EditorScreen
      title={title}
      actions={
        form && (
          <EditorDeleteButton
            question={t('forms.deleteTitle')}
            consequence={t('forms.deleteMessage')}
            onDelete={() => deleteAcceptanceForm(session, form.id)}
          />
        )
      }
      draftKey={`acceptanceForm:${acceptanceFormId ?? 'new'}`}
      schema={schema}
      baseValues={buildFormValues('acceptanceForm', schema, form ?? {})}
      record={form}
      onSave={(values, changes, formSession) =>
        form
          ? updateAcceptanceForm(formSession, form.id, changes)
          : createAcceptanceForm(formSession, values)
      }
    >
      <FormSection>
        <FullRow>
          <FormTextField {...getFieldProps('title')} isFitted />
        </FullRow>
        <FormTextField name="text" label={t('forms.text')} hint={t('forms.textHint')} isMultiline />
        <FullRow>
          <FormSwitchField
            {...getFieldProps('isFinalStage')}
            detail={t('forms.finalStageDetail')}
          />
        </FullRow>
      </FormSection>
    </EditorScreen>
  );
}
