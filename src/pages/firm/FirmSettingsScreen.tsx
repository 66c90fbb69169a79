import type { ReactElement } from 'react';
import {
  buildFormValues,
  EditorScreen,
  FormChoiceField,
  FormNumberField,
  FormSection,
  FormSegmentedControl,
  FormSwitchField,
  FormTextField,
  FullRow,
  Screen,
  useFieldProps,
} from '../../components';
import { formatIban } from '../../domain/banking/bankIdentifiers';
import { getTaxStatusStart } from '../../domain/invoices/taxStatus';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { updateFirm } from '../../services/firm/firmSettings';
import { firmSchema } from './firmSchema';
import { LogoSection } from './LogoSection';
import { TaxSection } from './TaxSection';

export function FirmSettingsScreen(): ReactElement {
  const { t } = useTranslation(['firm', 'documents']);
  const { getOptions } = useRecordLabels();
  const getFieldProps = useFieldProps('district');
  const district = useRecord('district', useSession().user.districtId);
  if (!district) return <Screen title={t('title')} isLoading />;

  return (
    <EditorScreen
      title={t('title')}
      draftKey="firm"
      schema={firmSchema}
      baseValues={{
        ...buildFormValues('district', firmSchema, {
          ...district,
          iban: district.iban && formatIban(district.iban),
        }),
        taxStatusStart: getTaxStatusStart(district),
      }}
      record={district}
      onSave={({ taxStatusStart }, changes, session) =>
        updateFirm(session, 'smallBusiness' in changes ? { ...changes, taxStatusStart } : changes)
      }
    >
      <FormSection title={t('address')}>
        <FullRow>
          <FormTextField {...getFieldProps('firmName')} kind="name" isFitted />
        </FullRow>
        <FormTextField {...getFieldProps('ownerName')} kind="name" />
        <FormChoiceField
          {...getFieldProps('officialTitle')}
          isClearable
          hint={t('officialTitleHint')}
          options={getOptions('officialTitle')}
        />
        <FormTextField {...getFieldProps('name')} kind="name" />
        <FormTextField {...getFieldProps('chamber')} kind="name" />
        <FormTextField {...getFieldProps('street')} kind="name" />
        <FormTextField {...getFieldProps('houseNo')} />
        <FormTextField {...getFieldProps('postcode')} kind="digits" />
        <FormTextField {...getFieldProps('city')} kind="name" />
        <FormChoiceField
          {...getFieldProps('federalState')}
          hint={t('federalStateHint')}
          options={getOptions('federalState')}
        />
      </FormSection>
      <TaxSection district={district} />
      <FormSection title={t('bank')} hint={t('bankHint')}>
        <FullRow>
          <FormTextField {...getFieldProps('iban')} kind="code" />
        </FullRow>
        <FormTextField {...getFieldProps('bic')} kind="code" />
        <FormTextField {...getFieldProps('bankName')} kind="name" />
        <FormTextField {...getFieldProps('creditorId')} kind="code" />
      </FormSection>
      <FormSection title={t('contact')}>
        <FormTextField {...getFieldProps('phone')} kind="phone" />
        <FormTextField {...getFieldProps('email')} kind="email" />
        <FormTextField {...getFieldProps('website')} kind="url" />
      </FormSection>
      <FormSection title={t('documents:title')}>
        <FormSegmentedControl
          {...getFieldProps('documentLanguage')}
          options={getOptions('documentLanguage')}
        />
        <FormNumberField {...getFieldProps('paymentTermDays')} />
        <FormSwitchField {...getFieldProps('acceptsCash')} />
      </FormSection>
      <LogoSection district={district} />
    </EditorScreen>
  );
}
