import { useFormikContext } from 'formik';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import { memo, useState, type ReactElement } from 'react';
import {
  ChoiceField,
  FormSection,
  FormTextField,
  FullRow,
  ListCard,
  Section,
} from '../../components';
import { verifyRecipientContact } from '../../domain/documents/addressee';
import {
  buildRecipient,
  isRecipientComplete,
  listAddressLines,
  recipientSchema,
  type Recipient,
} from '../../domain/documents/parties';
import { textSchema } from '../../domain/entities/schemas';
import { usePropertyRecords, useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';

export const completeRecipientSchema = recipientSchema.shape({
  name: textSchema.required(),
  street: textSchema.required(),
  postcode: textSchema.required(),
  city: textSchema.required(),
});

interface RecipientSectionProps {
  title: string;
  propertyId: string;
}

/** Binds the form's `recipient`. A complete address stays collapsed until it is tapped. */
export const RecipientSection = memo(function RecipientSection({
  title,
  propertyId,
}: RecipientSectionProps): ReactElement {
  const { t } = useTranslation('documents');
  const { getFieldLabel, getValueLabel } = useRecordLabels();
  const { values, setFieldValue } = useFormikContext<{ recipient: Recipient }>();
  const property = useRecord('property', propertyId);
  const contacts = usePropertyRecords('contact', propertyId) ?? [];
  const { contactId } = verifyRecipientContact(contacts, values.recipient);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && !isRecipientComplete(values.recipient)) setIsExpanded(true);

  if (!isExpanded) {
    const [name = '', ...addressLines] = listAddressLines(values.recipient);
    return (
      <Section title={title}>
        <ListCard
          icon={User}
          title={name}
          detail={addressLines.join(', ')}
          onPress={() => setIsExpanded(true)}
        />
      </Section>
    );
  }

  return (
    <FormSection title={title}>
      {property && contacts.some(({ id }) => id !== contactId) && (
        <FullRow>
          <ChoiceField
            icon={User}
            label={t('recipient.contact')}
            options={contacts.map(({ id, name, role }) => ({
              value: id,
              label: name,
              detail: getValueLabel('contactRole', role),
            }))}
            value={contactId ?? null}
            onChange={(chosenId) => {
              const contact = contacts.find(({ id }) => id === chosenId);
              void setFieldValue('recipient', buildRecipient(contact, property));
            }}
          />
        </FullRow>
      )}
      <FormTextField name="recipient.name" kind="name" label={t('recipient.name')} />
      <FormTextField name="recipient.addition" kind="name" label={t('recipient.addition')} />
      <FormTextField name="recipient.street" kind="name" label={t('recipient.street')} />
      <FormTextField
        name="recipient.postcode"
        kind={values.recipient.country ? 'code' : 'digits'}
        label={getFieldLabel('contact', 'postcode')}
      />
      <FormTextField name="recipient.city" kind="name" label={getFieldLabel('contact', 'city')} />
      <FormTextField
        name="recipient.country"
        kind="name"
        label={getFieldLabel('contact', 'country')}
      />
    </FormSection>
  );
});
