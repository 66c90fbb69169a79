import { useState, type ReactElement } from 'react';
import {
  buildDateOrderTest,
  EditorScreen,
  FormDateField,
  FormSection,
  FullRow,
  pastDateSchema,
  Screen,
} from '../../components';
import { FORM_TEMPLATES } from '../../domain/forms/formTemplates';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../i18n/i18n';
import { enterPaperMandate } from '../../services/banking/mandates';
import { writeDocuments } from '../../services/documents/documentTransaction';
import { proposeForm } from '../../services/forms/formDrafts';
import { PropertyPicker } from '../contacts/PropertyPicker';
import { RecipientSection } from '../documents/RecipientSection';
import { MissingFirmDetails } from '../firm/FirmDetailsPrompt';
import { buildFormSchema, omitEmptyFields } from '../forms/formSchema';
import { TemplateField } from '../forms/TemplateField';

const TEMPLATE = FORM_TEMPLATES.sepaMandate;

const paperMandateSchema = buildFormSchema('sepaMandate').shape({
  signedOnPaper: pastDateSchema.required(),
  lastCollectedOn: pastDateSchema
    .nullable()
    .test(buildDateOrderTest('signedOnPaper', () => i18n.t('banking:paperMandate.beforeSigning'))),
});

export function PaperMandateScreen(): ReactElement {
  const { t } = useTranslation('banking', { keyPrefix: 'paperMandate' });
  const { getEntityLabel } = useRecordLabels();
  const [propertyId, setPropertyId] = useState<string | null>(null);
  const propertySection = (
    <FormSection hint={t('hint')}>
      <FullRow>
        <PropertyPicker
          label={getEntityLabel('property')}
          value={propertyId}
          onChange={setPropertyId}
        />
      </FullRow>
    </FormSection>
  );
  if (!propertyId) return <Screen title={t('title')}>{propertySection}</Screen>;
  return (
    <PaperMandateEditor
      key={propertyId}
      propertyId={propertyId}
      propertySection={propertySection}
    />
  );
}

function PaperMandateEditor({
  propertyId,
  propertySection,
}: {
  propertyId: string;
  propertySection: ReactElement;
}): ReactElement {
  const { t } = useTranslation(['banking', 'letters']);
  const origin = { districtId: useSession().user.districtId, propertyId, today: useToday() };
  const proposal = useLocalQuery(proposeForm, origin, 'sepaMandate', propertyId);
  if (!proposal?.recipient) return <Screen title={t('paperMandate.title')} isLoading />;

  return (
    <EditorScreen
      title={t('paperMandate.title')}
      draftKey={`paperMandate:${propertyId}`}
      schema={paperMandateSchema}
      baseValues={{
        recipient: proposal.recipient,
        // The customer's bank knows the mandate by the reference on the paper.
        fields: { ...proposal.fields, mandateReference: '' },
        signedOnPaper: '',
        lastCollectedOn: null,
      }}
      onSave={({ fields, ...values }, _changes, session) =>
        writeDocuments(session, (transaction) =>
          enterPaperMandate(transaction, {
            ...values,
            propertyId,
            fields: omitEmptyFields(fields),
          }),
        )
      }
    >
      <MissingFirmDetails requiredDetails={TEMPLATE.firmDetails} />
      {propertySection}
      <RecipientSection title={t('letters:forms.signers.accountHolder')} propertyId={propertyId} />
      <FormSection>
        {TEMPLATE.fields.map((field) => (
          <TemplateField key={field.name} field={field} />
        ))}
        <FormDateField name="signedOnPaper" label={t('paperMandate.signedOn')} />
        <FormDateField
          name="lastCollectedOn"
          label={t('letters:forms.fields.lastCollectedOn')}
          hint={t('paperMandate.lastCollectedHint')}
          isClearable
        />
      </FormSection>
    </EditorScreen>
  );
}
