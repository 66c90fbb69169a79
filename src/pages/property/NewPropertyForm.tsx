import Call from 'iconsax-react-nativejs/dist/cjs/Call';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactElement } from 'react';
import {
  buildFormValues,
  EditorScreen,
  FormSection,
  FormTextField,
  useFieldProps,
} from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { createProperty } from '../../services/property/properties';
import { personSchema, propertyAddressSchema } from '../contacts/addressSchemas';
import { PropertyAddressFields } from '../contacts/PropertyAddressFields';
import { HouseFields, houseSchema } from './HouseFields';

const propertySchema = propertyAddressSchema.concat(houseSchema);
const formSchema = propertySchema.shape({ operator: personSchema });

interface NewPropertyFormProps {
  onBack?(): void;
  onSaved(propertyId: string): void;
}

export function NewPropertyForm({ onBack, onSaved }: NewPropertyFormProps): ReactElement {
  const { t } = useTranslation('contacts');
  const session = useSession();
  const getOperatorProps = useFieldProps('contact', 'operator.');

  return (
    <EditorScreen
      title={t('newProperty')}
      draftKey="property:new"
      schema={formSchema}
      baseValues={{
        ...buildFormValues('property', propertySchema, { assignedUserId: session.user.id }),
        operator: buildFormValues('contact', personSchema),
      }}
      onSave={({ operator, ...property }) => createProperty(session, property, operator)}
      onBack={onBack}
      onSaved={({ id }) => onSaved(id)}
    >
      <PropertyAddressFields />
      <FormSection title={t('filter.operator')}>
        <FormTextField {...getOperatorProps('givenName')} kind="name" />
        <FormTextField {...getOperatorProps('familyName')} kind="name" />
        <FormTextField {...getOperatorProps('phone')} kind="phone" icon={Call} />
        <FormTextField {...getOperatorProps('email')} kind="email" icon={Sms} />
      </FormSection>
      <HouseFields />
    </EditorScreen>
  );
}
