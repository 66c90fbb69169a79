import { StackActions, useNavigation } from '@react-navigation/native';
import Eye from 'iconsax-react-nativejs/dist/cjs/Eye';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, Form, FormSection, FullRow, Screen, useAction, useToast } from '../../components';
import { buildFormText } from '../../documents/kinds/form';
import { assertFirmDetails } from '../../domain/documents/firmDetails';
import { FORM_TEMPLATES } from '../../domain/forms/formTemplates';
import { finalizeFormValues } from '../../domain/forms/formValues';
import type { Firm } from '../../hooks/useFirm';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  createSignature,
  writeDocuments,
  type SignatureInput,
} from '../../services/documents/documentTransaction';
import type { FormDraft } from '../../services/drafts/formDraft';
import { saveFormDraft, type FormDocDraft } from '../../services/forms/formDrafts';
import { signForm } from '../../services/forms/signForm';
import { DraftMenu } from '../documents/DraftMenu';
import { RecipientSection } from '../documents/RecipientSection';
import { useDocumentForm } from '../documents/useDocumentForm';
import { MissingFirmDetails } from '../firm/FirmDetailsPrompt';
import { FormReading } from './FormReading';
import { buildFormSchema, omitEmptyFields, type FormEditorValues } from './formSchema';
import { TemplateField } from './TemplateField';

interface FormEditorProps {
  identity: Pick<FormDocDraft, 'id' | 'propertyId' | 'template'>;
  firm: Firm;
  formDraft: FormDraft<FormEditorValues>;
}

export function FormEditor({ identity, firm, formDraft }: FormEditorProps): ReactElement {
  const { t } = useTranslation(['forms', 'documents', 'letters']);
  const { getValueLabel } = useRecordLabels();
  const session = useSession();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const schema = useMemo(() => buildFormSchema(identity.template), [identity.template]);
  const { form, restoredBanner, readValues, discardInput } = useDocumentForm(formDraft, schema);
  const [draftToSign, setDraftToSign] = useState<FormDocDraft | null>(null);
  const template = FORM_TEMPLATES[identity.template];

  const startReading = useAction(async () => {
    const values = await readValues();
    if (!values) return;
    assertFirmDetails(firm.issuer, template.firmDetails);
    const fields = finalizeFormValues(identity.template, omitEmptyFields(values.fields));
    setDraftToSign({ ...identity, recipient: values.recipient, fields });
  });

  async function signAndOpenForm(draft: FormDocDraft, input: SignatureInput): Promise<void> {
    const signedForm = await writeDocuments(session, async (transaction) => {
      const signature = await createSignature(transaction, draft.propertyId, input);
      await discardInput(transaction.writer.db);
      return signForm(transaction, draft, signature.id);
    });
    showToast(t('signed'));
    navigation.dispatch(
      StackActions.replace('DocumentViewer', { entity: 'formDoc', recordId: signedForm.id }),
    );
  }

  // A draft may lack what only the customer knows, such as the IBAN.
  async function saveDraft(): Promise<boolean> {
    const { recipient, fields } = form.values;
    const draft = { ...identity, recipient, fields: omitEmptyFields(fields) };
    await writeDocuments(formDraft.bindSession(session), (transaction) =>
      saveFormDraft(transaction, draft),
    );
    return true;
  }

  if (draftToSign) {
    return (
      <FormReading
        text={buildFormText(firm, draftToSign)}
        signerName={form.values.recipient.name}
        onSign={(input) => signAndOpenForm(draftToSign, input)}
        onBack={() => setDraftToSign(null)}
      />
    );
  }

  return (
    <Form form={form}>
      <Screen
        title={getValueLabel('formTemplate', identity.template)}
        subtitle={t('documents:payment.draft')}
        footer={<Button label={t('read')} icon={Eye} onPress={startReading} />}
      >
        {restoredBanner}
        <MissingFirmDetails requiredDetails={template.firmDetails} />
        <RecipientSection
          title={t(`letters:forms.signers.${template.signer}`)}
          propertyId={identity.propertyId}
        />
        <FormSection title={t('details')}>
          {template.fields.map((field) =>
            field.type === 'longText' ? (
              <FullRow key={field.name}>
                <TemplateField field={field} />
              </FullRow>
            ) : (
              <TemplateField key={field.name} field={field} />
            ),
          )}
        </FormSection>
        <DraftMenu
          entity="formDoc"
          draftId={identity.id}
          saveDraft={saveDraft}
          discardInput={discardInput}
        />
      </Screen>
    </Form>
  );
}
