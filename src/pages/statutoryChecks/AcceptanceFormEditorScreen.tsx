import { useNavigation } from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildFormValues,
  EditorScreen,
  FormSection,
  FormSwitchField,
  FormTextField,
  FullRow,
  IconButton,
  pickSchema,
  Screen,
  useAction,
  useConfirmDeletion,
  useFieldProps,
} from '../../components';
import { acceptanceForm } from '../../domain/entities/acceptanceForm';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import {
  createAcceptanceForm,
  deleteAcceptanceForm,
  updateAcceptanceForm,
} from '../../services/statutoryChecks/acceptanceForms';

const schema = pickSchema(acceptanceForm.fields, ['title', 'text', 'isFinalStage']);

export function AcceptanceFormEditorScreen(): ReactElement {
  const { t } = useTranslation(['statutoryChecks', 'records', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const confirmDeletion = useConfirmDeletion();
  const getFieldProps = useFieldProps('acceptanceForm');
  const { acceptanceFormId } = useRouteParams<'AcceptanceFormEditor'>();
  const form = useRecord('acceptanceForm', acceptanceFormId);
  const title = t('records:entities.acceptanceForm');

  const requestDeletion = useAction(async (id: string) => {
    const texts = { title: t('forms.deleteTitle'), message: t('forms.deleteMessage') };
    if (!(await confirmDeletion(texts))) return;
    await deleteAcceptanceForm(session, id);
    navigation.goBack();
  });

  if (form === undefined) return <Screen title={title} isLoading />;
  return (
    <EditorScreen
      title={title}
      actions={
        form && (
          <IconButton
            variant="danger"
            icon={Trash}
            label={t('common:delete')}
            onPress={() => requestDeletion(form.id)}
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
