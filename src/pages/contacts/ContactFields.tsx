import Call from 'iconsax-react-nativejs/dist/cjs/Call';
import Mobile from 'iconsax-react-nativejs/dist/cjs/Mobile';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactElement } from 'react';
import {
  FieldPair,
  FormChoiceField,
  FormSection,
  FormSwitchField,
  FormTextField,
  FullRow,
  Text,
  useFieldProps,
  useFormField,
} from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatAddress } from '../../domain/addresses/addressFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { UnitField } from '../property/UnitField';
import { HOUSE_NUMBER_INPUT } from './PropertyAddressFields';

export function ContactFields({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('contacts');
  const { getOptions } = useRecordLabels();
  const getProps = useFieldProps('contact');
  const country = useFormField<string | null>('country').value;

  return (
    <>
      <FormSection title={t('person')}>
        <FormChoiceField {...getProps('role')} options={getOptions('contactRole')} />
        <FieldPair>
          <FormTextField {...getProps('salutation')} kind="name" />
          <FormTextField {...getProps('title')} kind="name" />
        </FieldPair>
        <FormTextField {...getProps('givenName')} kind="name" />
        <FormTextField {...getProps('familyName')} kind="name" />
        <FormTextField {...getProps('organisation')} kind="name" />
        {file.units.length > 0 && <UnitField units={file.units} />}
        <FullRow>
          <FormSwitchField {...getProps('isInvoiceRecipient')} />
        </FullRow>
      </FormSection>
      <FormSection title={t('channels')}>
        <FormTextField {...getProps('phone')} kind="phone" icon={Call} />
        <FormTextField {...getProps('mobile')} kind="phone" icon={Mobile} />
        <FormTextField {...getProps('email')} kind="email" icon={Sms} />
      </FormSection>
      <FormSection title={t('postalAddress')}>
        <FullRow>
          <Text variant="detail" color="secondaryText">
            {t('postalAddressHint', { address: formatAddress(file.property) })}
          </Text>
        </FullRow>
        <FormTextField {...getProps('street')} kind="name" />
        <FormTextField {...getProps('houseNo')} {...HOUSE_NUMBER_INPUT} />
        <FieldPair>
          <FormTextField {...getProps('postcode')} kind={country ? 'code' : 'digits'} />
          <FormTextField {...getProps('city')} kind="name" />
        </FieldPair>
        <FieldPair>
          <FormTextField {...getProps('cityDistrict')} kind="name" />
          <FormTextField {...getProps('country')} kind="name" placeholder={t('defaultCountry')} />
        </FieldPair>
        <FieldPair>
          <FormTextField {...getProps('careOf')} kind="name" />
          <FormTextField {...getProps('floor')} />
        </FieldPair>
      </FormSection>
    </>
  );
}
